import type { Localizer } from '../../i18n/createLocalizer';
import { describeStatus, describeTarget } from '../../i18n/describeStatus';
import { getStatusInterval } from '../schedule/getStatusInterval';
import type { ExchangeMarket } from '../schedule/types';
import { SECOND_MS } from '../time/units';
import {
  getSnapshotColors,
  toEpochSeconds,
  toFlagEmoji,
} from './snapshotValues';
import type { LiveCountdown } from './types';

export type LiveCountdownInput = {
  market: ExchangeMarket;
  localizer: Localizer;
  theme: number;
};

function buildLiveCountdown(
  { market, localizer, theme }: LiveCountdownInput,
  nowMs: number,
): LiveCountdown {
  const { t, formatTime } = localizer;
  const { id, code, country } = market.exchange;
  const interval = getStatusInterval(market, nowMs);
  const { countdownTargetMs, countdownKind } = interval;
  const colors = getSnapshotColors(theme, 'dark');
  // Nothing redraws a countdown before its target, so it may name only a
  // status that lasts until then: after-hours, for one, does not.
  const isStatusStable = interval.endMs === countdownTargetMs;
  return {
    exchangeId: id,
    code,
    flag: toFlagEmoji(country),
    title: isStatusStable
      ? describeStatus(localizer, code, interval)
      : t('liveCountdown.untilOpen', { market: code }),
    subtitle: describeTarget(localizer, interval, nowMs),
    staleTitle: t(`liveCountdown.outcomes.${countdownKind}`, {
      market: code,
      time: formatTime(countdownTargetMs),
    }),
    progressStart: toEpochSeconds(interval.startMs),
    target: toEpochSeconds(countdownTargetMs),
    statusColor: isStatusStable ? colors[interval.status] : colors.accent,
    colors,
  };
}

/** `count` countdowns from `nowMs` on. Each starts at the previous one's target. */
export function buildLiveCountdowns(
  input: LiveCountdownInput,
  nowMs: number,
  count: number,
): LiveCountdown[] {
  const countdowns: LiveCountdown[] = [];
  let startMs = nowMs;
  while (countdowns.length < count) {
    const countdown = buildLiveCountdown(input, startMs);
    countdowns.push(countdown);
    startMs = countdown.target * SECOND_MS;
  }
  return countdowns;
}

import { getNextFundingMs } from '../../domain/schedule/funding';
import type { Overlap } from '../../domain/schedule/overlaps';
import type { Schedule } from '../../domain/schedule/types';
import { containsInstant } from '../../domain/time/instantRange';
import { getNextFuturesTransition } from '../../domain/timeline/futuresHours';
import type { Localizer } from '../../i18n/createLocalizer';
import type { ColorName } from '../../theme/theme';

/** What an overview card and its sheet both say. */
export type Countdown = {
  /** The word for `color`. */
  status: string;
  color: ColorName;
  targetMs: number;
  /** Names the target and its time: "Halt at 22:00". */
  caption: string;
};

export function describeFuturesCountdown(
  { t, formatUpcomingTime }: Localizer,
  schedule: Schedule,
  nowMs: number,
): Countdown {
  const { boundary, atMs } = getNextFuturesTransition(schedule, nowMs);
  const status = boundary === 'open' ? 'closed' : 'open';
  return {
    status: t(`phases.${status}`),
    color: status,
    targetMs: atMs,
    caption: t(`futures.targets.${boundary}`, {
      time: formatUpcomingTime(atMs, nowMs),
    }),
  };
}

export function describeOverlapCountdown(
  { t, formatUpcomingTime }: Localizer,
  overlap: Overlap,
  nowMs: number,
): Countdown {
  const isInProgress = containsInstant(overlap, nowMs);
  const targetMs = isInProgress ? overlap.endMs : overlap.startMs;
  return {
    status: t(isInProgress ? 'overlaps.inProgress' : 'overlaps.upcoming'),
    color: isInProgress ? 'open' : 'closed',
    targetMs,
    caption: t(isInProgress ? 'overlaps.until' : 'overlaps.from', {
      time: formatUpcomingTime(targetMs, nowMs),
    }),
  };
}

export function describeFundingCountdown(
  { t, formatTime }: Localizer,
  { bundle: { funding } }: Schedule,
  nowMs: number,
): Countdown {
  const targetMs = getNextFundingMs(funding, nowMs);
  return {
    status: t('funding.schedule', { hours: funding.intervalHours }),
    color: 'pre',
    targetMs,
    caption: t('funding.next', { time: formatTime(targetMs) }),
  };
}

import { getHolidayKind } from '../domain/schedule/daySessions';
import type { ExchangeMarket, StatusInterval } from '../domain/schedule/types';
import type { Localizer } from './createLocalizer';
import { describeStatus, describeTarget } from './describeStatus';

/** The holiday that closes the market now, or that changes the hours counted to. */
export function describeIrregularDay(
  { t, getHolidayName }: Localizer,
  market: ExchangeMarket,
  interval: StatusInterval,
): string | undefined {
  if (interval.holidayName) {
    return getHolidayName(interval.holidayName);
  }
  const { holiday } = interval.targetDay;
  return (
    holiday &&
    `${t(`holidayKinds.${getHolidayKind(market, holiday)}`)} · ${getHolidayName(holiday.name)}`
  );
}

/** "until the close, 21:00". The time stays on one line. */
export function describeCountdown(
  { t, formatUpcomingTime }: Localizer,
  interval: StatusInterval,
  nowMs: number,
): string {
  const time = formatUpcomingTime(interval.countdownTargetMs, nowMs);
  return t(`countdownCaptionsWithTime.${interval.countdownKind}`, {
    time: time.replaceAll(' ', '\u00a0'),
  });
}

/** What a screen reader says for a market. It changes once a minute at most. */
export function describeMarket(
  localizer: Localizer,
  market: ExchangeMarket,
  interval: StatusInterval,
  nowMs: number,
): string {
  const { t, getCityName, formatDuration } = localizer;
  return [
    describeStatus(localizer, market.exchange.code, interval),
    getCityName(market.exchange.city),
    describeIrregularDay(localizer, market, interval),
    describeTarget(localizer, interval, nowMs),
    t('time.inDuration', {
      duration: formatDuration(interval.countdownTargetMs - nowMs),
    }),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}

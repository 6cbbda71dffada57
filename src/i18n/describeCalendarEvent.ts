import type { RateDecision } from '../domain/schedule/decisions';
import type { HolidayEntry } from '../domain/schedule/holidays';
import type { Localizer } from './createLocalizer';

/** "Closed" or "Closes early, 04:00", in the user's time. */
export function describeHolidayHours(
  { t, formatDayTime }: Localizer,
  { kind, tradingDay }: HolidayEntry,
): string {
  if (kind === 'closed' || !tradingDay) {
    return t('holidayKinds.closed');
  }
  const instantMs =
    kind === 'earlyClose'
      ? tradingDay.regular.endMs
      : tradingDay.regular.startMs;
  return t(`holidayHours.${kind}`, {
    time: formatDayTime(instantMs, tradingDay.date),
  });
}

/** Marks `timeText` as an estimate if the bank has no fixed time. */
export function qualifyDecisionTime(
  { t }: Localizer,
  decision: RateDecision,
  timeText: string,
): string {
  return decision.centralBank.hasFixedTime
    ? timeText
    : t('time.around', { time: timeText });
}

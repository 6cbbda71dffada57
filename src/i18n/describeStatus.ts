import type { StatusInterval } from '../domain/schedule/types';
import type { Localizer } from './createLocalizer';

/** The holiday's name while closed for one, otherwise the phase: "Overnight". */
export function getStatusLabel(
  { t, getHolidayName }: Localizer,
  interval: StatusInterval,
): string {
  return interval.holidayName
    ? getHolidayName(interval.holidayName)
    : t(`phases.${interval.phase}`);
}

/** "Closes 21:00" or "Opens Tue 14:30" */
export function describeTarget(
  { t, formatUpcomingTime }: Localizer,
  interval: StatusInterval,
  nowMs: number,
): string {
  return t(`targets.${interval.countdownKind}`, {
    time: formatUpcomingTime(interval.countdownTargetMs, nowMs),
  });
}

/** "NYSE is open" or "NYSE is in pre-market" */
export function describeStatus(
  { t }: Localizer,
  code: string,
  interval: StatusInterval,
): string {
  return t(`statusSentences.${interval.phase}`, { market: code });
}

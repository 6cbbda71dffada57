import { addCalendarDays } from '../time/calendarDate';
import { getZonedDate, toInstantMs } from '../time/zonedTime';

/** The local time of an alert on the day before its subject. */
export const EVE_ALERT_TIME = '18:00';

export function getEveMs(instantMs: number, timeZone: string): number {
  const eveDate = addCalendarDays(getZonedDate(instantMs, timeZone), -1);
  return toInstantMs(eveDate, EVE_ALERT_TIME, timeZone);
}

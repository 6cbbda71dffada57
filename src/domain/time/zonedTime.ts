import {
  addCalendarDays,
  fromEpochDay,
  listDates,
  toEpochDay,
  toMinuteOfDay,
  type CalendarDate,
  type WallTime,
} from './calendarDate';
import type { InstantRange } from './instantRange';
import { DAY_MS, MINUTE_MS } from './units';
import { getUtcOffsetMs } from './utcOffset';

/**
 * The instant at which clocks in `timeZone` show `time` on `date`. A skipped
 * time moves forward by the gap; a repeated time gives its first occurrence.
 */
export function toInstantMs(
  date: CalendarDate,
  time: WallTime,
  timeZone: string,
): number {
  const wallClockMs =
    toEpochDay(date) * DAY_MS + toMinuteOfDay(time) * MINUTE_MS;
  const beforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isValidOffset = (offsetMs: number): boolean =>
    getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  const isAfterChange =
    beforeMs !== afterMs && !isValidOffset(beforeMs) && isValidOffset(afterMs);
  return wallClockMs - (isAfterChange ? afterMs : beforeMs);
}

/** `instantMs` shifted so that its UTC fields show the time in `timeZone`. */
export function toWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getUtcOffsetMs(instantMs, timeZone);
}

export function getZonedDate(
  instantMs: number,
  timeZone: string,
): CalendarDate {
  return fromEpochDay(Math.floor(toWallClockMs(instantMs, timeZone) / DAY_MS));
}

/** One calendar day in `timeZone`, which can last 23 or 25 hours. */
export function getDayRange(
  date: CalendarDate,
  timeZone: string,
): InstantRange {
  return {
    startMs: toInstantMs(date, '00:00', timeZone),
    endMs: toInstantMs(addCalendarDays(date, 1), '00:00', timeZone),
  };
}

/** The dates in `timeZone` that `range` touches. */
export function listZonedDates(
  range: InstantRange,
  timeZone: string,
): CalendarDate[] {
  return listDates(
    getZonedDate(range.startMs, timeZone),
    getZonedDate(range.endMs - 1, timeZone),
  );
}

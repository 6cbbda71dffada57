import { DAY_MS } from './units';

/** `YYYY-MM-DD`, without a zone. String order is chronological order. */
export type CalendarDate = string;

/** `HH:mm` on a 24-hour clock, without a zone. */
export type WallTime = string;

/** Monday to Friday as ISO weekday numbers. */
export const WEEKDAYS = [1, 2, 3, 4, 5];

export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Every date from `firstDate` to `lastDate`, both included. */
export function listDates(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate[] {
  const firstDay = toEpochDay(firstDate);
  const length = toEpochDay(lastDate) - firstDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(firstDay + index));
}

export function toMinuteOfDay(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

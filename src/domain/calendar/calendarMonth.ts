import {
  addCalendarDays,
  getIsoWeekday,
  listDates,
  type CalendarDate,
} from '../time/calendarDate';

/** `YYYY-MM`. String order is chronological order. */
export type CalendarMonth = string;

const DAYS_PER_WEEK = 7;

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  const date = new Date(getFirstDate(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthOfDate(date.toISOString());
}

export function getLastDate(month: CalendarMonth): CalendarDate {
  return addCalendarDays(getFirstDate(addMonths(month, 1)), -1);
}

/** Whole weeks from Monday to Sunday, so they include adjacent months' dates. */
export function listWeeks(month: CalendarMonth): CalendarDate[][] {
  const firstDate = getFirstDate(month);
  const firstMonday = addCalendarDays(firstDate, 1 - getIsoWeekday(firstDate));
  return listDates(firstMonday, getLastDate(month))
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map(monday =>
      listDates(monday, addCalendarDays(monday, DAYS_PER_WEEK - 1)),
    );
}

import type { TFunction } from 'i18next';
import { getOrCreate } from '../domain/getOrCreate';
import {
  addCalendarDays,
  toEpochDay,
  toMinuteOfDay,
  type CalendarDate,
  type WallTime,
} from '../domain/time/calendarDate';
import type { InstantRange } from '../domain/time/instantRange';
import { DAY_MS, MINUTE_MS } from '../domain/time/units';
import { getMinuteOfDay } from '../domain/time/utcOffset';
import { getZonedDate, toWallClockMs } from '../domain/time/zonedTime';

const DATE_STYLES = {
  weekdayNarrow: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  dayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  monthYear: { month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type TimePreferences = {
  locale: string;
  use24h: boolean;
  timeZone: string;
};

/** Every `timeZone` parameter defaults to the user's zone. */
export type TimeFormatter = {
  /** "14:30" or "2:30 PM" */
  formatTime(instantMs: number, timeZone?: string): string;
  formatWallTime(time: WallTime): string;
  /** "14:30–21:00" */
  formatTimeRange(range: InstantRange, timeZone?: string): string;
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** The date on which `instantMs` falls. */
  formatInstantDate(
    instantMs: number,
    style?: DateStyle,
    timeZone?: string,
  ): string;
  /** `isoWeekday` is 1 for Monday. */
  formatWeekday(isoWeekday: number, style?: DateStyle): string;
  /** "Today", "Tomorrow" or "Wed 27 Jan" */
  formatRelativeDay(instantMs: number, nowMs: number): string;
  /** "14:30" on `referenceDate`, "Mon 14:30" within a week, else with the date. */
  formatDayTime(
    instantMs: number,
    referenceDate: CalendarDate,
    timeZone?: string,
  ): string;
  /** As `formatDayTime`, but without the day within the next 24 hours. */
  formatUpcomingTime(instantMs: number, nowMs: number): string;
};

/** Japanese counts the 12 hours from 0: noon is 午後0:00. */
export function getHourCycle(
  locale: string,
  use24h: boolean,
): 'h11' | 'h12' | 'h23' {
  if (use24h) {
    return 'h23';
  }
  return locale.startsWith('ja') ? 'h11' : 'h12';
}

const SUNDAY = '2023-01-01';

/**
 * Instants are shifted by their offset and formatted as UTC, so one formatter
 * per style serves every zone. Constructing one is slow on Android.
 */
export function createTimeFormatter(
  t: TFunction,
  { locale, use24h, timeZone: userTimeZone }: TimePreferences,
): TimeFormatter {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const timeTexts = new Map<number, string>();
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    hour: use24h ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(locale, use24h),
  });

  function formatMinuteOfDay(minuteOfDay: number): string {
    return getOrCreate(timeTexts, minuteOfDay, () =>
      // A no-break space keeps "PM" with its time.
      timeFormat.format(minuteOfDay * MINUTE_MS).replace(' ', '\u00a0'),
    );
  }

  function formatTime(instantMs: number, timeZone = userTimeZone): string {
    return formatMinuteOfDay(
      getMinuteOfDay(toWallClockMs(instantMs, timeZone)),
    );
  }

  function formatDate(
    date: CalendarDate,
    style: DateStyle = 'dayMonth',
  ): string {
    const dateFormat = getOrCreate(
      dateFormats,
      style,
      () =>
        new Intl.DateTimeFormat(locale, {
          timeZone: 'UTC',
          ...DATE_STYLES[style],
        }),
    );
    return dateFormat.format(Date.parse(date));
  }

  function formatDayTime(
    instantMs: number,
    referenceDate: CalendarDate,
    timeZone = userTimeZone,
  ): string {
    const date = getZonedDate(instantMs, timeZone);
    const time = formatTime(instantMs, timeZone);
    const dayCount = Math.abs(toEpochDay(date) - toEpochDay(referenceDate));
    return dayCount === 0
      ? time
      : t('time.dayAndTime', {
          day: formatDate(date, dayCount < 7 ? 'weekday' : 'dayMonth'),
          time,
        });
  }

  function formatRelativeDay(instantMs: number, nowMs: number): string {
    const date = getZonedDate(instantMs, userTimeZone);
    const today = getZonedDate(nowMs, userTimeZone);
    if (date === today) {
      return t('time.today');
    }
    return date === addCalendarDays(today, 1)
      ? t('time.tomorrow')
      : formatDate(date);
  }

  return {
    formatTime,
    formatDate,
    formatDayTime,
    formatRelativeDay,
    formatWallTime: time => formatMinuteOfDay(toMinuteOfDay(time)),
    formatTimeRange: (range, timeZone) =>
      `${formatTime(range.startMs, timeZone)}–${formatTime(range.endMs, timeZone)}`,
    formatInstantDate: (instantMs, style, timeZone = userTimeZone) =>
      formatDate(getZonedDate(instantMs, timeZone), style),
    formatWeekday: (isoWeekday, style = 'weekday') =>
      formatDate(addCalendarDays(SUNDAY, isoWeekday), style),
    formatUpcomingTime: (instantMs, nowMs) =>
      instantMs - nowMs < DAY_MS
        ? formatTime(instantMs)
        : formatDayTime(instantMs, getZonedDate(nowMs, userTimeZone)),
  };
}

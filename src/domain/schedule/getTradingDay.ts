import type { TimeRange } from '../../api/types';
import { getOrCreate } from '../getOrCreate';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { intersectRanges, type InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { getZonedDate, listZonedDates, toInstantMs } from '../time/zonedTime';
import {
  findRegularSession,
  getDaySessions,
  getSessionPhase,
} from './daySessions';
import type { Market, SessionInterval, TradingDay } from './types';

/** A range whose `start` is after its `end` begins on the evening before. */
export function toInstantRange(
  { start, end }: TimeRange,
  date: CalendarDate,
  timeZone: string,
): InstantRange {
  const startDate = start > end ? addCalendarDays(date, -1) : date;
  return {
    startMs: toInstantMs(startDate, start, timeZone),
    endMs: toInstantMs(date, end, timeZone),
  };
}

/** A half day has no lunch break, nor has a session that does not span it. */
function findLunch(
  market: Market,
  date: CalendarDate,
  regular: TimeRange,
): InstantRange | undefined {
  const { lunch } = market;
  const isHalfDay = market.holidays.get(date)?.earlyClose !== undefined;
  if (
    !lunch ||
    isHalfDay ||
    lunch.start <= regular.start ||
    lunch.end >= regular.end
  ) {
    return undefined;
  }
  return toInstantRange(lunch, date, market.tz);
}

function splitAtLunch(
  { startMs, endMs }: InstantRange,
  lunch: InstantRange | undefined,
): Pick<TradingDay, 'intervals' | 'boundaries'> {
  const open = { status: 'open', phase: 'open' } as const;
  if (!lunch) {
    return {
      intervals: [{ ...open, startMs, endMs }],
      boundaries: [
        { kind: 'open', atMs: startMs },
        { kind: 'close', atMs: endMs },
      ],
    };
  }
  return {
    intervals: [
      { ...open, startMs, endMs: lunch.startMs },
      { status: 'lunch', phase: 'lunch', ...lunch },
      { ...open, startMs: lunch.endMs, endMs },
    ],
    boundaries: [
      { kind: 'open', atMs: startMs },
      { kind: 'lunchStart', atMs: lunch.startMs },
      { kind: 'lunchEnd', atMs: lunch.endMs },
      { kind: 'close', atMs: endMs },
    ],
  };
}

function buildTradingDay(
  market: Market,
  date: CalendarDate,
): TradingDay | undefined {
  const sessions = getDaySessions(market, date);
  const regularSession = findRegularSession(sessions);
  if (!regularSession) {
    return undefined;
  }
  const regular = toInstantRange(regularSession, date, market.tz);
  const { intervals, boundaries } = splitAtLunch(
    regular,
    findLunch(market, date, regularSession),
  );
  for (const session of sessions) {
    if (session.kind !== 'regular') {
      intervals.push({
        status: session.kind,
        phase: getSessionPhase(session),
        ...toInstantRange(session, date, market.tz),
      });
    }
  }
  intervals.sort((first, second) => first.startMs - second.startMs);
  return {
    date,
    holiday: market.holidays.get(date),
    regular,
    intervals,
    boundaries,
  };
}

/** Undefined on a weekend or a full-day holiday. */
export function getTradingDay(
  market: Market,
  date: CalendarDate,
): TradingDay | undefined {
  return getOrCreate(market.tradingDayCache, date, () =>
    buildTradingDay(market, date),
  );
}

/**
 * The first trading day that closes after `instantMs`. The search ends because
 * a valid bundle gives every market a regular session without an end date.
 */
export function getUpcomingTradingDay(
  market: Market,
  instantMs: number,
): TradingDay {
  for (
    let date = getZonedDate(instantMs, market.tz);
    ;
    date = addCalendarDays(date, 1)
  ) {
    const day = getTradingDay(market, date);
    if (day && day.regular.endMs > instantMs) {
      return day;
    }
  }
}

/** Every trading day that can have a session in `range`. */
export function listTradingDays(
  market: Market,
  range: InstantRange,
): TradingDay[] {
  // The day after the range can start on the evening before.
  const dates = listZonedDates(
    { startMs: range.startMs, endMs: range.endMs + DAY_MS },
    market.tz,
  );
  return dates.flatMap(date => getTradingDay(market, date) ?? []);
}

/** The session intervals that intersect `range`, in order and unclipped. */
export function listSessionIntervals(
  market: Market,
  range: InstantRange,
): SessionInterval[] {
  return listTradingDays(market, range)
    .flatMap(day => day.intervals)
    .filter(interval => intersectRanges(interval, range));
}

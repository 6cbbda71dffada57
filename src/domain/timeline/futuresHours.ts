import { getStatusInterval } from '../schedule/getStatusInterval';
import {
  getTradingDay,
  getUpcomingTradingDay,
  toInstantRange,
} from '../schedule/getTradingDay';
import { listUpcomingHolidays } from '../schedule/holidays';
import type { Market, MarketHoliday, Schedule } from '../schedule/types';
import { addCalendarDays, getIsoWeekday } from '../time/calendarDate';
import type { InstantRange } from '../time/instantRange';
import { getZonedDate, toInstantMs } from '../time/zonedTime';

/** A `halt` ends on the same date at the exchange; a `close` lasts longer. */
export type FuturesTransition = {
  boundary: 'open' | 'halt' | 'close';
  atMs: number;
};

export type FuturesWeek = {
  openMs: number;
  /** Monday's daily halt. */
  firstHalt: InstantRange;
  /** Thursday's daily halt. */
  lastHalt: InstantRange;
  closeMs: number;
};

export type FuturesHoliday = {
  holiday: MarketHoliday;
  /** Absent when the date's session does not run at all. */
  stopMs?: number;
  reopenMs: number;
};

function getReopenMs(futures: Market, closedAtMs: number): number {
  return getUpcomingTradingDay(futures, closedAtMs).regular.startMs;
}

export function getNextFuturesTransition(
  { futures }: Schedule,
  nowMs: number,
): FuturesTransition {
  const { countdownKind, countdownTargetMs, targetDay } = getStatusInterval(
    futures,
    nowMs,
  );
  if (countdownKind === 'open') {
    return { boundary: 'open', atMs: countdownTargetMs };
  }
  const reopenMs = getReopenMs(futures, countdownTargetMs);
  const isHalt = getZonedDate(reopenMs, futures.tz) === targetDay.date;
  return { boundary: isHalt ? 'halt' : 'close', atMs: countdownTargetMs };
}

/** The usual hours of the week in progress, or on a weekend of the next one. */
export function getFuturesWeek(
  { bundle, futures }: Schedule,
  nowMs: number,
): FuturesWeek {
  const [{ tz, openSunday, dailyHalt, closeFriday }] = bundle.futures;
  const { date } = getUpcomingTradingDay(futures, nowMs);
  const sunday = addCalendarDays(date, -getIsoWeekday(date));
  return {
    openMs: toInstantMs(sunday, openSunday, tz),
    firstHalt: toInstantRange(dailyHalt, addCalendarDays(sunday, 1), tz),
    lastHalt: toInstantRange(dailyHalt, addCalendarDays(sunday, 4), tz),
    closeMs: toInstantMs(addCalendarDays(sunday, 5), closeFriday, tz),
  };
}

export function listFuturesHolidays(
  { futures }: Schedule,
  nowMs: number,
  maxCount: number,
): FuturesHoliday[] {
  return listUpcomingHolidays(futures, nowMs, maxCount).map(holiday => {
    const stopMs = getTradingDay(futures, holiday.date)?.regular.endMs;
    const closedAtMs = stopMs ?? toInstantMs(holiday.date, '00:00', futures.tz);
    return { holiday, stopMs, reopenMs: getReopenMs(futures, closedAtMs) };
  });
}

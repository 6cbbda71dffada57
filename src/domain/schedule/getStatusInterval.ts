import { getOrCreate } from '../getOrCreate';
import { containsInstant, type InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { getDayRange, getZonedDate } from '../time/zonedTime';
import {
  getTradingDay,
  getUpcomingTradingDay,
  listSessionIntervals,
} from './getTradingDay';
import type { Market, SessionInterval, StatusInterval } from './types';

/** The gap between `intervals` around `instantMs`, limited to `dayRange`. */
function findGap(
  intervals: SessionInterval[],
  dayRange: InstantRange,
  instantMs: number,
): InstantRange {
  const previous = intervals.filter(({ endMs }) => endMs <= instantMs).pop();
  const next = intervals.find(({ startMs }) => startMs > instantMs);
  return {
    startMs: previous?.endMs ?? dayRange.startMs,
    endMs: next?.startMs ?? dayRange.endMs,
  };
}

function buildStatusInterval(
  market: Market,
  instantMs: number,
): StatusInterval {
  const targetDay = getUpcomingTradingDay(market, instantMs);
  const [target] = targetDay.boundaries.filter(({ atMs }) => atMs > instantMs);
  const countdown = {
    countdownTargetMs: target.atMs,
    countdownKind: target.kind,
    targetDay,
  };

  const date = getZonedDate(instantMs, market.tz);
  const dayRange = getDayRange(date, market.tz);
  const intervals = listSessionIntervals(market, dayRange);
  const session = intervals.find(interval =>
    containsInstant(interval, instantMs),
  );
  if (session) {
    const isRegular = session.status === 'open' || session.status === 'lunch';
    return {
      ...session,
      ...countdown,
      progressRange: isRegular ? targetDay.regular : session,
    };
  }
  return {
    status: 'closed',
    phase: 'closed',
    ...findGap(intervals, dayRange, instantMs),
    ...countdown,
    holidayName: getTradingDay(market, date)
      ? undefined
      : market.holidays.get(date)?.name,
  };
}

function getCachedInterval(market: Market, instantMs: number): StatusInterval {
  const cachedIntervals = getOrCreate(
    market.statusIntervalCache,
    Math.floor(instantMs / DAY_MS),
    () => [],
  );
  let interval = cachedIntervals.find(cached =>
    containsInstant(cached, instantMs),
  );
  if (!interval) {
    interval = buildStatusInterval(market, instantMs);
    cachedIntervals.push(interval);
  }
  return interval;
}

/**
 * The interval that contains `instantMs`. A closed interval also ends at the
 * market's midnight, where a holiday can start or end. Repeated calls within
 * one interval cost two comparisons and return the same object.
 */
export function getStatusInterval(
  market: Market,
  instantMs: number,
): StatusInterval {
  if (
    !market.lastStatusInterval ||
    !containsInstant(market.lastStatusInterval, instantMs)
  ) {
    market.lastStatusInterval = getCachedInterval(market, instantMs);
  }
  return market.lastStatusInterval;
}

/** The first interval after `interval` that has another phase. */
export function getNextPhaseInterval(
  market: Market,
  interval: StatusInterval,
): StatusInterval {
  let next = interval;
  do {
    next = getCachedInterval(market, next.endMs);
  } while (next.phase === 'closed' && interval.phase === 'closed');
  return next;
}

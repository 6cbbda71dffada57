import type { TimeRange } from '../../api/types';
import {
  getIsoWeekday,
  WEEKDAYS,
  type CalendarDate,
} from '../time/calendarDate';
import { intersectRanges, type InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { listZonedDates } from '../time/zonedTime';
import { toInstantRange } from './getTradingDay';

export type ForexMarketId = 'tokyo' | 'london' | 'newYork';
export type OverlapId = 'tokyoLondon' | 'londonNewYork';

export type OverlapPair = {
  id: OverlapId;
  firstMarketId: ForexMarketId;
  secondMarketId: ForexMarketId;
};
export type Overlap = OverlapPair & InstantRange;

/** Tokyo uses its forex hours, because its stock hours never meet London's. */
export const FOREX_MARKETS: Record<
  ForexMarketId,
  TimeRange & { tz: string; city: string }
> = {
  tokyo: { city: 'Tokyo', tz: 'Asia/Tokyo', start: '09:00', end: '18:00' },
  london: { city: 'London', tz: 'Europe/London', start: '08:00', end: '16:30' },
  newYork: {
    city: 'New York',
    tz: 'America/New_York',
    start: '09:30',
    end: '16:00',
  },
};

export const OVERLAP_PAIRS: OverlapPair[] = [
  { id: 'tokyoLondon', firstMarketId: 'tokyo', secondMarketId: 'london' },
  { id: 'londonNewYork', firstMarketId: 'london', secondMarketId: 'newYork' },
];

/** Forex trades through stock holidays, except on these two dates. */
const CLOSED_MONTH_DAYS = ['12-25', '01-01'];

function getForexSession(
  marketId: ForexMarketId,
  date: CalendarDate,
): InstantRange {
  const market = FOREX_MARKETS[marketId];
  return toInstantRange(market, date, market.tz);
}

function getDayOverlaps(date: CalendarDate): Overlap[] {
  if (
    !WEEKDAYS.includes(getIsoWeekday(date)) ||
    CLOSED_MONTH_DAYS.includes(date.slice(5))
  ) {
    return [];
  }
  return OVERLAP_PAIRS.flatMap(pair => {
    const range = intersectRanges(
      getForexSession(pair.firstMarketId, date),
      getForexSession(pair.secondMarketId, date),
    );
    return range ? { ...pair, ...range } : [];
  });
}

/** The overlaps that intersect `range`, in order and unclipped. */
export function listOverlaps(range: InstantRange): Overlap[] {
  // Both overlaps lie within London's day.
  return listZonedDates(range, FOREX_MARKETS.london.tz)
    .flatMap(getDayOverlaps)
    .filter(overlap => intersectRanges(overlap, range));
}

/** The overlap in progress, or else the next one; of one pair if `id` is set. */
export function getUpcomingOverlap(nowMs: number, id?: OverlapId): Overlap {
  const overlaps = listOverlaps({ startMs: nowMs, endMs: nowMs + DAY_MS });
  return (
    overlaps.find(overlap => !id || overlap.id === id) ??
    getUpcomingOverlap(nowMs + DAY_MS, id)
  );
}

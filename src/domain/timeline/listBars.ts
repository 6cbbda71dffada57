import {
  findRegularSession,
  getHolidayKind,
  getUsualSessions,
} from '../schedule/daySessions';
import { getTradingDay, toInstantRange } from '../schedule/getTradingDay';
import type { Market } from '../schedule/types';
import type { CalendarDate } from '../time/calendarDate';
import { intersectRanges, type InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { listZonedDates } from '../time/zonedTime';
import type { TimelineBar } from './types';

const CLOSED = { status: 'closed', phase: 'closed' } as const;

/** A full-day holiday gives one closed bar over the hours that it removes. */
function listDateBars(market: Market, date: CalendarDate): TimelineBar[] {
  const marketHoliday = market.holidays.get(date);
  const holiday = marketHoliday && {
    name: marketHoliday.name,
    kind: getHolidayKind(market, marketHoliday),
  };
  const tradingDay = getTradingDay(market, date);
  if (tradingDay) {
    return tradingDay.intervals.map(interval =>
      interval.status === 'open' ? { ...interval, holiday } : interval,
    );
  }
  const usualSession = findRegularSession(getUsualSessions(market, date));
  return usualSession
    ? [{ ...CLOSED, ...toInstantRange(usualSession, date, market.tz), holiday }]
    : [];
}

/** The bars that intersect `range`, in order; one closed bar if none does. */
export function listBars(market: Market, range: InstantRange): TimelineBar[] {
  // The trading date after `range` can start on the evening before.
  const dates = listZonedDates(
    { startMs: range.startMs, endMs: range.endMs + DAY_MS },
    market.tz,
  );
  const bars = dates
    .flatMap(date => listDateBars(market, date))
    .filter(bar => intersectRanges(bar, range));
  return bars.length > 0 ? bars : [{ ...CLOSED, ...range }];
}

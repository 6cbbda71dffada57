import type { FuturesSchedule, ScheduleBundle, Session } from '../../api/types';
import { groupBy } from '../groupBy';
import type { ExchangeMarket, Market, MarketHoliday, Schedule } from './types';

function createMarket(
  { tz, sessions, lunch }: Pick<Market, 'tz' | 'sessions' | 'lunch'>,
  holidays: MarketHoliday[],
): Market {
  const sortedHolidays = [...holidays].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
  return {
    tz,
    sessions,
    lunch,
    holidays: new Map(sortedHolidays.map(holiday => [holiday.date, holiday])),
    tradingDayCache: new Map(),
    statusIntervalCache: new Map(),
  };
}

/** Each session opens on the evening before its trading date. */
function toFuturesSessions({
  openSunday,
  dailyHalt,
  closeFriday,
}: FuturesSchedule): Session[] {
  return [
    { kind: 'regular', start: openSunday, end: dailyHalt.start, days: [1] },
    {
      kind: 'regular',
      start: dailyHalt.end,
      end: dailyHalt.start,
      days: [2, 3, 4],
    },
    { kind: 'regular', start: dailyHalt.end, end: closeFriday, days: [5] },
  ];
}

/** Indexes `bundle`. Instants are computed later, on demand, and cached. */
export function buildSchedule(bundle: ScheduleBundle): Schedule {
  const holidaysByExchangeId = groupBy(
    bundle.holidays,
    holiday => holiday.exchangeId,
  );
  const markets = new Map<string, ExchangeMarket>();
  for (const exchange of bundle.exchanges) {
    const holidays = holidaysByExchangeId.get(exchange.id) ?? [];
    markets.set(exchange.id, { ...createMarket(exchange, holidays), exchange });
  }
  const [futures] = bundle.futures;
  return {
    bundle,
    markets,
    futures: createMarket(
      { tz: futures.tz, sessions: toFuturesSessions(futures) },
      bundle.futuresHolidays,
    ),
  };
}

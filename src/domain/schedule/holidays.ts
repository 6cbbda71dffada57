import type { CalendarDate } from '../time/calendarDate';
import { getZonedDate, toInstantMs } from '../time/zonedTime';
import {
  findRegularSession,
  getHolidayKind,
  getUsualSessions,
  type HolidayKind,
} from './daySessions';
import { getTradingDay } from './getTradingDay';
import type {
  ExchangeMarket,
  Market,
  MarketHoliday,
  TradingDay,
} from './types';

export type HolidayEntry = {
  /** Stable across bundles, so a reminder toggle survives an update. */
  key: string;
  market: ExchangeMarket;
  holiday: MarketHoliday;
  kind: HolidayKind;
  /** The hours that remain; absent on a full closure. */
  tradingDay?: TradingDay;
  /** The usual opening that is affected, or the opening of an extra session. */
  affectedOpenMs: number;
};

export function getHolidayKey(exchangeId: string, date: CalendarDate): string {
  return `holiday:${exchangeId}:${date}`;
}

export function toHolidayEntry(
  market: ExchangeMarket,
  holiday: MarketHoliday,
): HolidayEntry {
  const regular = findRegularSession([
    ...getUsualSessions(market, holiday.date),
    ...(holiday.sessions ?? []),
  ]);
  return {
    key: getHolidayKey(market.exchange.id, holiday.date),
    market,
    holiday,
    kind: getHolidayKind(market, holiday),
    tradingDay: getTradingDay(market, holiday.date),
    affectedOpenMs: toInstantMs(
      holiday.date,
      regular?.start ?? '00:00',
      market.tz,
    ),
  };
}

/** The holidays from `firstDate` to `lastDate`, both in the exchange's zone. */
export function listHolidayEntries(
  market: ExchangeMarket,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): HolidayEntry[] {
  return [...market.holidays.values()]
    .filter(({ date }) => firstDate <= date && date <= lastDate)
    .map(holiday => toHolidayEntry(market, holiday));
}

/** Includes a holiday that is in progress. */
export function listUpcomingHolidays(
  market: Market,
  nowMs: number,
  maxCount: number,
): MarketHoliday[] {
  const today = getZonedDate(nowMs, market.tz);
  return [...market.holidays.values()]
    .filter(({ date }) => date >= today)
    .slice(0, maxCount);
}

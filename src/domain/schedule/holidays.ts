import type { CalendarDate } from '../time/calendarDate';
import { getDayRange, getZonedDate } from '../time/zonedTime';
import {
  findRegularSession,
  getHolidayKind,
  getUsualSessions,
  type HolidayKind,
} from './daySessions';
import { getTradingDay, toInstantRange } from './getTradingDay';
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
  /** The day's close, or the usual close on a full closure. */
  affectedCloseMs: number;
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
  const tradingDay = getTradingDay(market, holiday.date);
  const affectedRange = regular
    ? toInstantRange(regular, holiday.date, market.tz)
    : getDayRange(holiday.date, market.tz);
  return {
    key: getHolidayKey(market.exchange.id, holiday.date),
    market,
    holiday,
    kind: getHolidayKind(market, holiday),
    tradingDay,
    affectedOpenMs: affectedRange.startMs,
    affectedCloseMs: (tradingDay?.regular ?? affectedRange).endMs,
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

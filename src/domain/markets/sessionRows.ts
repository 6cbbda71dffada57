import {
  getTradingDay,
  getUpcomingTradingDay,
} from '../schedule/getTradingDay';
import type { Market, SessionInterval, TradingDay } from '../schedule/types';
import { getZonedDate } from '../time/zonedTime';

/** The trading day in progress until its last session ends, then the next one. */
export function getCurrentTradingDay(
  market: Market,
  nowMs: number,
): TradingDay {
  const today = getTradingDay(market, getZonedDate(nowMs, market.tz));
  return today?.intervals.some(({ endMs }) => endMs > nowMs)
    ? today
    : getUpcomingTradingDay(market, nowMs);
}

/** The sessions of `day`, with regular trading as one row that spans lunch. */
export function listSessionRows(day: TradingDay): SessionInterval[] {
  const regular: SessionInterval = {
    status: 'open',
    phase: 'open',
    ...day.regular,
  };
  return [
    ...day.intervals.filter(({ status }) => status !== 'open'),
    regular,
  ].sort((first, second) => first.startMs - second.startMs);
}

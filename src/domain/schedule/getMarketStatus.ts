import { getProgress } from '../time/instantRange';
import { getStatusInterval } from './getStatusInterval';
import type { MarketStatus, Schedule } from './types';

export function getMarketStatus(
  schedule: Schedule,
  exchangeId: string,
  nowMs: number,
): MarketStatus {
  const market = schedule.markets.get(exchangeId);
  if (!market) {
    throw new RangeError(`exchangeId ${exchangeId} is not in the schedule`);
  }
  const interval = getStatusInterval(market, nowMs);
  return {
    status: interval.status,
    progress: interval.progressRange
      ? getProgress(interval.progressRange, nowMs)
      : 0,
    countdownTargetMs: interval.countdownTargetMs,
    interval,
  };
}

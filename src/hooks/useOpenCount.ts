import { filterOpenMarkets } from '../domain/markets/marketGroups';
import type { ExchangeMarket } from '../domain/schedule/types';
import { useClockValue } from './useClock';

export function useOpenCount(markets: ExchangeMarket[]): number {
  return useClockValue(nowMs => filterOpenMarkets(markets, nowMs).length);
}

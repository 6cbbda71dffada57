import { useMemo } from 'react';
import {
  buildSearchIndex,
  searchMarkets,
} from '../domain/markets/searchMarkets';
import type { ExchangeMarket } from '../domain/schedule/types';
import { selectAllMarkets } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useLocalizer } from './useLocalizer';

/** The markets that match `query`, in English or in the interface language. */
export function useMarketSearch(query: string): ExchangeMarket[] {
  const markets = useAppSelector(selectAllMarkets);
  const { getCityName, getCountryName, getExchangeName } = useLocalizer();
  const isSearching = query.trim() !== '';
  const index = useMemo(
    () =>
      isSearching
        ? buildSearchIndex(markets, exchange => [
            getCityName(exchange.city),
            getCountryName(exchange),
            getExchangeName(exchange),
          ])
        : undefined,
    [getCityName, getCountryName, getExchangeName, isSearching, markets],
  );
  return useMemo(
    () => (index ? searchMarkets(index, query) : markets),
    [index, markets, query],
  );
}

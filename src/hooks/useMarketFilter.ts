import { useMemo, useState } from 'react';
import { filterOpenMarkets, type Region } from '../domain/markets/marketGroups';
import type { ExchangeMarket } from '../domain/schedule/types';
import { useClockValue } from './useClock';
import { useMarketSearch } from './useMarketSearch';

export type MarketFilter = {
  query: string;
  region: Region | 'all';
  isOpenOnly: boolean;
};

export const EMPTY_FILTER: MarketFilter = {
  query: '',
  region: 'all',
  isOpenOnly: false,
};

type MarketFilterState = {
  filter: MarketFilter;
  setFilter(filter: MarketFilter): void;
  isFiltering: boolean;
  /** The markets that match the query and the region, whether open or not. */
  candidates: ExchangeMarket[];
  markets: ExchangeMarket[];
};

export function useMarketFilter(): MarketFilterState {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { query, region, isOpenOnly } = filter;
  const searchResults = useMarketSearch(query);
  const candidates = useMemo(
    () =>
      searchResults.filter(
        market => region === 'all' || market.exchange.region === region,
      ),
    [region, searchResults],
  );
  // A string, so that the list re-renders only when a market opens or closes.
  const visibleIds = useClockValue(nowMs =>
    (isOpenOnly ? filterOpenMarkets(candidates, nowMs) : candidates)
      .map(market => market.exchange.id)
      .join(),
  );
  const markets = useMemo(
    () =>
      candidates.filter(market =>
        visibleIds.split(',').includes(market.exchange.id),
      ),
    [candidates, visibleIds],
  );

  return {
    filter,
    setFilter,
    isFiltering: query.trim() !== '' || region !== 'all' || isOpenOnly,
    candidates,
    markets,
  };
}

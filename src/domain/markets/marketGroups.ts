import type { Exchange } from '../../api/types';
import { getStatusInterval } from '../schedule/getStatusInterval';
import type { ExchangeMarket } from '../schedule/types';

export type Region = Exchange['region'];

export type MarketGroup = {
  id: Region | 'favorites';
  markets: ExchangeMarket[];
};

export const REGIONS: Region[] = ['americas', 'europe', 'asiaPacific'];

/** Favorites, then each region. A market appears once; no group is empty. */
export function buildMarketGroups(
  markets: ExchangeMarket[],
  favoriteMarkets: ExchangeMarket[],
): MarketGroup[] {
  const otherMarkets = markets.filter(
    market => !favoriteMarkets.includes(market),
  );
  const groups: MarketGroup[] = [
    {
      id: 'favorites',
      markets: favoriteMarkets.filter(market => markets.includes(market)),
    },
    ...REGIONS.map(id => ({
      id,
      markets: otherMarkets.filter(market => market.exchange.region === id),
    })),
  ];
  return groups.filter(group => group.markets.length > 0);
}

export function filterOpenMarkets(
  markets: ExchangeMarket[],
  nowMs: number,
): ExchangeMarket[] {
  return markets.filter(
    market => getStatusInterval(market, nowMs).status === 'open',
  );
}

/** Of `markets`, none of which is open, the one that starts trading first. */
export function findNextToOpen(
  markets: ExchangeMarket[],
  nowMs: number,
): ExchangeMarket | undefined {
  const getOpenMs = (market: ExchangeMarket): number =>
    getStatusInterval(market, nowMs).countdownTargetMs;
  return [...markets].sort(
    (first, second) => getOpenMs(first) - getOpenMs(second),
  )[0];
}

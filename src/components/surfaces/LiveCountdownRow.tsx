import type { ExchangeMarket } from '../../domain/schedule/types';

export function LiveCountdownRow(_props: { market: ExchangeMarket }): null {
  return null;
}

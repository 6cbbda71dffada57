import type { ExchangeMarket } from '../../domain/schedule/types';

export function PinButton(_props: { market: ExchangeMarket }): null {
  return null;
}

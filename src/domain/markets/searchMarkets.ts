import type { Exchange } from '../../api/types';
import type { ExchangeMarket } from '../schedule/types';

export type MarketSearchIndex = { market: ExchangeMarket; text: string }[];

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Ignores case, accents and character width. */
function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** `getTranslatedTerms` adds names in English and in the interface language. */
export function buildSearchIndex(
  markets: ExchangeMarket[],
  getTranslatedTerms: (exchange: Exchange) => string[],
): MarketSearchIndex {
  return markets.map(market => {
    const { id, code, name, city, country, aliases } = market.exchange;
    const terms = [
      id,
      code,
      name,
      city,
      country,
      ...aliases,
      ...getTranslatedTerms(market.exchange),
    ];
    // Without spaces inside a term, "hongkong" matches as well as "hong kong".
    const text = terms
      .map(term => normalizeText(term).replace(/\s/g, ''))
      .join(' ');
    return { market, text };
  });
}

/** The markets that contain every word of `query`; all of them if it is blank. */
export function searchMarkets(
  index: MarketSearchIndex,
  query: string,
): ExchangeMarket[] {
  const words = normalizeText(query).split(/\s+/);
  return index
    .filter(({ text }) => words.every(word => text.includes(word)))
    .map(({ market }) => market);
}

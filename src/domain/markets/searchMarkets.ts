import type { Exchange } from '../../api/types';
import type { ExchangeMarket } from '../schedule/types';

export type MarketSearchIndex = { market: ExchangeMarket; text: string }[];

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s.,&'’()/·・-]+/g;

/** Ignores case, accents and character width. */
function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** "Hong Kong" gives " hongkong kong", so a query can omit the separators. */
function toIndexText(term: string): string {
  return normalizeText(term)
    .split(WORD_SEPARATORS)
    .map((_, index, words) => ` ${words.slice(index).join('')}`)
    .join('');
}

/**
 * Latin text matches from the start of a word, or "TSE" would find "FTSE".
 * Other scripts match anywhere, since some put no spaces between words.
 */
function toSearchPattern(queryWord: string): string {
  const word = queryWord.replace(WORD_SEPARATORS, '') || queryWord;
  return /^[a-z0-9]/.test(word) ? ` ${word}` : word;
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
    return { market, text: terms.map(toIndexText).join('') };
  });
}

/** The markets that match every word of `query`; all of them if it is blank. */
export function searchMarkets(
  index: MarketSearchIndex,
  query: string,
): ExchangeMarket[] {
  const patterns = normalizeText(query).split(/\s+/).map(toSearchPattern);
  return index
    .filter(({ text }) => patterns.every(pattern => text.includes(pattern)))
    .map(({ market }) => market);
}

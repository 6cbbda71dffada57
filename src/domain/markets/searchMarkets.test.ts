import { schedule } from '../../../test/fixtures';
import { buildSearchIndex, searchMarkets } from './searchMarkets';

const TRANSLATED_TERMS = {
  XLON: ['Londres'],
  XNYS: ['ニューヨーク証券取引所'],
  XKRX: ['한국거래소'],
};
const index = buildSearchIndex(
  [...schedule.markets.values()],
  ({ id }) => TRANSLATED_TERMS[id] ?? [],
);

function searchIds(query) {
  return searchMarkets(index, query).map(({ exchange }) => exchange.id);
}

describe('searchMarkets', () => {
  test.each([
    ['a code', 'hkex', ['XHKG']],
    ['a MIC', 'XTSE', ['XTSE']],
    ['a name', 'euronext', ['XPAR', 'XAMS', 'XMIL']],
    ['the start of a city', 'tok', ['XTKS']],
    ['a country', 'japan', ['XTKS']],
    ['a country code', 'US', ['XNYS', 'XNAS']],
    ['an alias', 'nifty', ['XNSE']],
    ['a translated name', 'londres', ['XLON']],
    ['text without accents, after a space', ' sao paulo', ['BVMF']],
    ['upper case with accents', 'ZÜRICH', ['XSWX']],
    ['Japanese', '東京', ['XTKS']],
    ['the middle of a Japanese name', '証券', ['XNYS']],
    ['the middle of a Korean name', '거래소', ['XKRX']],
    ['full-width letters', 'ＮＹＳＥ', ['XNYS']],
    ['half-width katakana', 'ﾆｭｰﾖｰｸ', ['XNYS']],
    ['a name without its space', 'hongkong', ['XHKG']],
    ['a name with a hyphen', 'sao-paulo', ['BVMF']],
    ['an alias with punctuation', 's&p 500', ['XNYS']],
    ['words from different fields', 'nasdaq new york', ['XNAS']],
  ])('matches %s', (_name, query, expected) => {
    expect(searchIds(query)).toEqual(expected);
  });

  test.each([
    ['TSE', 'XTKS'],
    ['SSE', 'XSHG'],
    ['NSE', 'XNSE'],
  ])('does not find %s inside other words', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  test.each(['', ' \u3000'])(
    'lists every market for the blank query %j',
    query => {
      expect(searchIds(query)).toHaveLength(18);
    },
  );

  test.each(['atlantis', '.*', '('])('finds nothing for %s', query => {
    expect(searchIds(query)).toEqual([]);
  });
});

import { schedule } from '../../../test/fixtures';
import {
  buildMarketGroups,
  filterOpenMarkets,
  findNextToOpen,
} from './marketGroups';
import { findMarkets } from './trackedMarkets';

const allMarkets = [...schedule.markets.values()];

function toIds(markets) {
  return markets.map(({ exchange }) => exchange.id);
}

function buildSectionIds(exchangeIds, favoriteIds) {
  return buildMarketGroups(
    findMarkets(schedule, exchangeIds),
    findMarkets(schedule, favoriteIds),
  ).map(({ id, markets }) => [id, toIds(markets)]);
}

describe('buildMarketGroups', () => {
  test('leads with favorites and lists each market once', () => {
    expect(buildSectionIds(['XNYS', 'XHKG', 'XTKS'], ['XTKS'])).toEqual([
      ['favorites', ['XTKS']],
      ['americas', ['XNYS']],
      ['asiaPacific', ['XHKG']],
    ]);
  });

  test('omits a favorite that a filter has removed', () => {
    expect(buildSectionIds(['XLON'], ['XTKS'])).toEqual([['europe', ['XLON']]]);
  });
});

describe('filterOpenMarkets', () => {
  test('lists the Americas and Europe on Tuesday at 15:00 in London', () => {
    expect(
      toIds(
        filterOpenMarkets(allMarkets, Date.parse('2027-01-12T15:00Z')),
      ).join(' '),
    ).toBe('XNYS XNAS XTSE BVMF XLON XETR XPAR XAMS XSWX XMIL XMAD');
  });

  test('excludes lunch breaks and the overnight session', () => {
    expect(
      toIds(filterOpenMarkets(allMarkets, Date.parse('2027-01-12T04:30Z'))),
    ).toEqual(['XTKS', 'XKRX', 'XNSE', 'XASX']);
  });
});

describe('findNextToOpen', () => {
  test('finds Sydney at the weekend', () => {
    expect(
      findNextToOpen(allMarkets, Date.parse('2027-01-16T12:00Z')).exchange.id,
    ).toBe('XASX');
  });
});

import { schedule } from '../../../test/fixtures';
import { createStoredAlarm } from '../../../test/planFixtures';
import { getPinnedMarket, getTrackedMarkets } from './trackedMarkets';

function getTrackedIds(favoriteExchangeIds, alarms = []) {
  const settings = { favoriteExchangeIds, pinnedExchangeId: 'XNYS' };
  return getTrackedMarkets(schedule, settings, alarms).map(
    ({ exchange }) => exchange.id,
  );
}

describe('getTrackedMarkets', () => {
  test('joins favorites, the pinned market and markets with an alarm', () => {
    expect(
      getTrackedIds(['XLON'], [createStoredAlarm({ exchangeId: 'XASX' })]),
    ).toEqual(['XLON', 'XNYS', 'XASX']);
  });

  test('lists a market once', () => {
    expect(getTrackedIds(['XNYS'], [createStoredAlarm()])).toEqual(['XNYS']);
  });

  test('ignores a disabled alarm', () => {
    expect(
      getTrackedIds(
        [],
        [createStoredAlarm({ exchangeId: 'XASX', enabled: false })],
      ),
    ).toEqual(['XNYS']);
  });

  test('ignores an exchange that is not in the bundle', () => {
    expect(getTrackedIds(['XXXX'])).toEqual(['XNYS']);
  });
});

describe('getPinnedMarket', () => {
  test('returns the pinned exchange', () => {
    expect(getPinnedMarket(schedule, 'XTKS').exchange.id).toBe('XTKS');
  });

  test('falls back to the first exchange', () => {
    expect(getPinnedMarket(schedule, 'XXXX').exchange.id).toBe('XNYS');
  });
});

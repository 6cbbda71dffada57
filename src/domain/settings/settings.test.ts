import { builtInBundle } from '../schedule/builtInBundle';
import { getDefaultSettings, resolveSettings } from './settings';

const updatedAt = '2027-01-12T15:00:00.000Z';
const defaults = getDefaultSettings(builtInBundle.exchanges, 'Europe/London');

describe('getDefaultSettings', () => {
  test.each([
    ['Europe/London', ['XNYS', 'XLON', 'XTKS']],
    ['America/New_York', ['XNYS', 'XLON', 'XTKS']],
    ['Pacific/Auckland', ['XNYS', 'XLON', 'XTKS']],
    ['Australia/Sydney', ['XNYS', 'XLON', 'XTKS', 'XASX']],
    ['Asia/Kolkata', ['XNYS', 'XLON', 'XTKS', 'XNSE']],
    ['Asia/Calcutta', ['XNYS', 'XLON', 'XTKS', 'XNSE']],
  ])('picks the favorites for %s', (timeZone, expected) => {
    expect(
      getDefaultSettings(builtInBundle.exchanges, timeZone).favoriteExchangeIds,
    ).toEqual(expected);
  });

  test('pins NYSE', () => {
    expect(defaults.pinnedExchangeId).toBe('XNYS');
  });
});

describe('resolveSettings', () => {
  test('replaces only the changed fields', () => {
    const changed = { favoriteExchangeIds: { value: [], updatedAt } };
    expect(resolveSettings(defaults, changed, [])).toEqual({
      ...defaults,
      favoriteExchangeIds: [],
    });
  });

  test('indexes reminder toggles by key', () => {
    const reminders = [
      { key: 'decision:FED:2027-01-27', enabled: false, updatedAt },
    ];
    expect(resolveSettings(defaults, {}, reminders).reminders).toEqual({
      'decision:FED:2027-01-27': false,
    });
  });
});

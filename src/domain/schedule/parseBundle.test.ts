import { createNewerBundle } from '../../../test/planFixtures';
import { builtInBundle } from './builtInBundle';
import { parseBundle } from './parseBundle';

function parseEditedBundle(edit) {
  return parseBundle(JSON.stringify(createNewerBundle(edit)));
}

function findRegularSessions(bundle, exchangeId) {
  return bundle.exchanges
    .find(({ id }) => id === exchangeId)
    .sessions.filter(({ kind }) => kind === 'regular');
}

describe('the built-in bundle', () => {
  test('is valid', () => {
    expect(parseBundle(JSON.stringify(builtInBundle))).toEqual(builtInBundle);
  });

  test('has 18 exchanges', () => {
    expect(builtInBundle.exchanges).toHaveLength(18);
  });

  test('has four lunch breaks', () => {
    expect(
      builtInBundle.exchanges.filter(({ lunch }) => lunch).map(({ id }) => id),
    ).toEqual(['XTKS', 'XHKG', 'XSHG', 'XSES']);
  });
});

describe('parseBundle', () => {
  test('accepts a property from a newer format', () => {
    expect(() =>
      parseEditedBundle(bundle => (bundle.holidays[0].note = 'new')),
    ).not.toThrow();
  });

  test('accepts seasonal hours that change over a weekend', () => {
    expect(() =>
      parseEditedBundle(
        bundle =>
          (findRegularSessions(bundle, 'BVMF')[2].validThrough = '2027-03-12'),
      ),
    ).not.toThrow();
  });

  test('refuses truncated JSON', () => {
    expect(() =>
      parseBundle(JSON.stringify(builtInBundle).slice(0, -1)),
    ).toThrow(/JSON/);
  });

  test('refuses more than 1,000,000 characters before parsing them', () => {
    expect(() => parseBundle('x'.repeat(1_000_001))).toThrow(
      'Bundle length 1000001 exceeds 1000000',
    );
  });

  test.each([
    ['a missing section', bundle => delete bundle.funding, 'funding'],
    ['no exchanges', bundle => (bundle.exchanges = []), 'exchanges'],
    [
      'a date that does not exist',
      bundle => (bundle.holidays[0].date = '2027-02-30'),
      'holidays',
    ],
    [
      'an invalid time',
      bundle => (bundle.exchanges[0].sessions[0].end = '25:00'),
      'sessions',
    ],
    [
      'a duplicate exchange',
      bundle => bundle.exchanges.push(bundle.exchanges[0]),
      'duplicate exchange id',
    ],
    [
      'a reversed session',
      bundle => (findRegularSessions(bundle, 'XNYS')[0].start = '17:00'),
      'XNYS has start 17:00 at or after end 16:00',
    ],
    [
      'a reversed lunch break',
      bundle => (bundle.exchanges[0].lunch = { start: '13:00', end: '12:00' }),
      'XNYS has start 13:00 at or after end 12:00',
    ],
    [
      'an early close before the open',
      bundle => (bundle.holidays[0].earlyClose = '01:00'),
      'XNYS has start 09:30 at or after end 01:00',
    ],
  ])('refuses %s', (_name, edit, expectedMessage) => {
    expect(() => parseEditedBundle(edit)).toThrow(expectedMessage);
  });

  test.each(['exchanges', 'centralBanks', 'futures'])(
    'refuses an unknown zone in %s',
    section => {
      expect(() =>
        parseEditedBundle(bundle => (bundle[section][1].tz = 'Asia/Tokio')),
      ).toThrow('Time zone Asia/Tokio is unknown');
    },
  );

  test.each([
    ['end', 'XNYS', { validThrough: '2027-12-31' }],
    ['have not started', 'XNYS', { validFrom: '9999-01-01' }],
    ['pause between seasons', 'BVMF', { validFrom: '2028-11-13' }],
  ])('refuses regular hours that %s', (_name, exchangeId, validity) => {
    expect(() =>
      parseEditedBundle(bundle =>
        Object.assign(findRegularSessions(bundle, exchangeId).pop(), validity),
      ),
    ).toThrow('without a regular session');
  });
});

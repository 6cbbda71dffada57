import fc from 'fast-check';
import { toIso, toRange } from '../../../test/fixtures';
import { HOUR_MS } from './units';
import {
  getDayRange,
  getZonedDate,
  listZonedDates,
  toInstantMs,
  toWallClockMs,
} from './zonedTime';

describe('toInstantMs', () => {
  test.each([
    [
      'standard time',
      '2027-01-12',
      '09:30',
      'America/New_York',
      '2027-01-12T14:30:00Z',
    ],
    [
      'daylight time',
      '2027-03-15',
      '09:30',
      'America/New_York',
      '2027-03-15T13:30:00Z',
    ],
    [
      'the minute before a gap',
      '2027-03-14',
      '01:59',
      'America/New_York',
      '2027-03-14T06:59:00Z',
    ],
    [
      'the minute after a gap',
      '2027-03-14',
      '03:00',
      'America/New_York',
      '2027-03-14T07:00:00Z',
    ],
    [
      "a time in another zone's gap",
      '2027-03-14',
      '02:30',
      'Asia/Tokyo',
      '2027-03-13T17:30:00Z',
    ],
    [
      'a 45-minute offset',
      '2027-01-12',
      '09:00',
      'Pacific/Chatham',
      '2027-01-11T19:15:00Z',
    ],
    [
      'the largest offset',
      '2027-01-12',
      '00:00',
      'Pacific/Kiritimati',
      '2027-01-11T10:00:00Z',
    ],
  ])('converts %s', (_name, date, time, timeZone, expected) => {
    expect(toIso(toInstantMs(date, time, timeZone))).toBe(expected);
  });

  test.each([
    ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30:00Z'],
    ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00Z'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45:00Z'],
  ])('moves a skipped time forward in %s', (timeZone, date, time, expected) => {
    expect(toIso(toInstantMs(date, time, timeZone))).toBe(expected);
  });

  test.each([
    ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
    ['Pacific/Auckland', '2027-04-04', '02:30', '2027-04-03T13:30:00Z'],
  ])(
    'takes the first of a repeated time in %s',
    (timeZone, date, time, expected) => {
      expect(toIso(toInstantMs(date, time, timeZone))).toBe(expected);
    },
  );
});

describe('getDayRange', () => {
  test('lasts 23 hours when the clocks go forward', () => {
    expect(getDayRange('2027-03-28', 'Europe/London')).toEqual(
      toRange('2027-03-28T00:00Z', '2027-03-28T23:00Z'),
    );
  });

  test('lasts 25 hours when the clocks go back', () => {
    expect(getDayRange('2027-10-31', 'Europe/London')).toEqual(
      toRange('2027-10-30T23:00Z', '2027-11-01T00:00Z'),
    );
  });

  test('starts at 01:00 where midnight is skipped', () => {
    expect(getDayRange('2027-09-05', 'America/Santiago')).toEqual(
      toRange('2027-09-05T04:00Z', '2027-09-06T03:00Z'),
    );
  });
});

describe('zoned dates', () => {
  test('reads the date in the given zone', () => {
    expect(getZonedDate(Date.parse('2027-01-12T15:00Z'), 'Asia/Tokyo')).toBe(
      '2027-01-13',
    );
  });

  test('excludes the date on which a range ends at midnight', () => {
    expect(
      listZonedDates(toRange('2027-12-31T12:00Z', '2028-01-02T00:00Z'), 'UTC'),
    ).toEqual(['2027-12-31', '2028-01-01']);
  });
});

describe('for any hour of 2027', () => {
  const instants = fc
    .integer({ min: 0, max: 365 * 24 - 1 })
    .map(hour => Date.parse('2027-01-01') + hour * HOUR_MS);
  const timeZones = fc.constantFrom(
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Havana',
    'Africa/Cairo',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Europe/London',
  );
  const options = { seed: 1, numRuns: 1000 };

  test('the wall clock equals that of Intl', () => {
    fc.assert(
      fc.property(instants, timeZones, (instantMs, timeZone) => {
        const expected = new Date(instantMs).toLocaleString('sv-SE', {
          timeZone,
        });
        expect(toIso(toWallClockMs(instantMs, timeZone))).toBe(
          `${expected.replace(' ', 'T')}Z`,
        );
      }),
      options,
    );
  });

  test('the range of its date contains it', () => {
    fc.assert(
      fc.property(instants, timeZones, (instantMs, timeZone) => {
        const { startMs, endMs } = getDayRange(
          getZonedDate(instantMs, timeZone),
          timeZone,
        );
        return startMs <= instantMs && instantMs < endMs;
      }),
      options,
    );
  });
});

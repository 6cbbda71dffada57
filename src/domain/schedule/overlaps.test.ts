import { createTestLocalizer, toIso, toRange } from '../../../test/fixtures';
import { getDayRange } from '../time/zonedTime';
import { getUpcomingOverlap, listOverlaps } from './overlaps';

const { formatTimeRange } = createTestLocalizer();

function listLondonHours(date) {
  return listOverlaps(getDayRange(date, 'Europe/London')).map(overlap =>
    formatTimeRange(overlap),
  );
}

describe('listOverlaps', () => {
  test.each([
    ['2027-01-12', '08:00–09:00', '14:30–16:30'],
    ['2027-03-12', '08:00–09:00', '14:30–16:30'],
    ['2027-03-15', '08:00–09:00', '13:30–16:30'],
    ['2027-03-26', '08:00–09:00', '13:30–16:30'],
    ['2027-03-29', '08:00–10:00', '14:30–16:30'],
    ['2027-10-29', '08:00–10:00', '14:30–16:30'],
    ['2027-11-01', '08:00–09:00', '13:30–16:30'],
    ['2027-11-05', '08:00–09:00', '13:30–16:30'],
    ['2027-11-08', '08:00–09:00', '14:30–16:30'],
  ])(
    'on %s London meets Tokyo at %s and New York at %s',
    (date, tokyoHours, newYorkHours) => {
      expect(listLondonHours(date)).toEqual([tokyoHours, newYorkHours]);
    },
  );

  test.each([
    ['a Saturday', '2027-01-16'],
    ['a Sunday', '2027-01-17'],
    ['25 December', '2026-12-25'],
    ['1 January', '2027-01-01'],
  ])('has none on %s', (_name, date) => {
    expect(listLondonHours(date)).toEqual([]);
  });

  test('keeps both on a stock holiday', () => {
    expect(listLondonHours('2027-01-18')).toEqual([
      '08:00–09:00',
      '14:30–16:30',
    ]);
  });
});

describe('getUpcomingOverlap', () => {
  test('returns the overlap in progress', () => {
    expect(getUpcomingOverlap(Date.parse('2027-01-12T15:00Z'))).toEqual({
      id: 'londonNewYork',
      firstMarketId: 'london',
      secondMarketId: 'newYork',
      ...toRange('2027-01-12T14:30Z', '2027-01-12T16:30Z'),
    });
  });

  test('skips a holiday and a weekend for one pair', () => {
    const { startMs } = getUpcomingOverlap(
      Date.parse('2026-12-31T16:30Z'),
      'londonNewYork',
    );
    expect(toIso(startMs)).toBe('2027-01-04T14:30:00Z');
  });
});

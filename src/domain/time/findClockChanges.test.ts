import { toIso, toRange } from '../../../test/fixtures';
import { findClockChanges } from './findClockChanges';

describe('findClockChanges', () => {
  test.each([
    ['America/New_York', ['2027-03-14T07:00:00Z', '2027-11-07T06:00:00Z']],
    ['Europe/London', ['2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z']],
    ['Australia/Lord_Howe', ['2027-04-03T15:00:00Z', '2027-10-02T15:30:00Z']],
    ['Asia/Tokyo', []],
  ])('finds the changes of 2027 in %s', (timeZone, expected) => {
    expect(
      findClockChanges(toRange('2027-01-01', '2028-01-01'), timeZone).map(
        toIso,
      ),
    ).toEqual(expected);
  });

  test("includes the range's start and excludes its end", () => {
    const range = toRange('2027-03-28T01:00Z', '2027-10-31T01:00Z');
    expect(findClockChanges(range, 'Europe/London').map(toIso)).toEqual([
      '2027-03-28T01:00:00Z',
    ]);
  });
});

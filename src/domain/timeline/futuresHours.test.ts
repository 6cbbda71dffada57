import { schedule, toIso, toRange } from '../../../test/fixtures';
import {
  getFuturesWeek,
  getNextFuturesTransition,
  listFuturesHolidays,
} from './futuresHours';

test.each([
  ['a weekday', '2027-01-27T15:00Z', 'halt', '2027-01-27T22:00:00Z'],
  ['the daily halt', '2027-01-27T22:30Z', 'open', '2027-01-27T23:00:00Z'],
  ['a Friday', '2027-01-29T15:00Z', 'close', '2027-01-29T22:00:00Z'],
  ['a Saturday', '2027-01-30T15:00Z', 'open', '2027-01-31T23:00:00Z'],
  ['an early halt', '2027-01-18T15:00Z', 'halt', '2027-01-18T18:00:00Z'],
  ['Good Friday eve', '2027-03-25T15:00Z', 'close', '2027-03-25T21:00:00Z'],
])('the next transition during %s', (_name, now, boundary, expectedTime) => {
  expect(getNextFuturesTransition(schedule, Date.parse(now))).toEqual({
    boundary,
    atMs: Date.parse(expectedTime),
  });
});

test("a weekend shows the coming week, after Chicago's clock change", () => {
  expect(getFuturesWeek(schedule, Date.parse('2027-03-13T12:00Z'))).toEqual({
    openMs: Date.parse('2027-03-14T22:00Z'),
    firstHalt: toRange('2027-03-15T21:00Z', '2027-03-15T22:00Z'),
    lastHalt: toRange('2027-03-18T21:00Z', '2027-03-18T22:00Z'),
    closeMs: Date.parse('2027-03-19T21:00Z'),
  });
});

test.each([
  ['2027-01-18', '2027-01-18T18:00:00Z', '2027-01-18T23:00:00Z'],
  ['2027-03-26', undefined, '2027-03-28T22:00:00Z'],
  ['2027-11-26', '2027-11-26T18:15:00Z', '2027-11-28T23:00:00Z'],
  ['2028-12-25', undefined, '2028-12-25T23:00:00Z'],
])('the holiday %s stops at %s and reopens at %s', (date, stop, reopen) => {
  const [{ stopMs, reopenMs }] = listFuturesHolidays(
    schedule,
    Date.parse(`${date}T12:00Z`),
    1,
  );

  expect([stopMs && toIso(stopMs), toIso(reopenMs)]).toEqual([stop, reopen]);
});

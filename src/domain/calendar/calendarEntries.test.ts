import { schedule, toIso } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { findCalendarEntry, listCalendarEntries } from './calendarEntries';
import { getCalendarSources, getUnpublishedSources } from './calendarFilter';

const LONDON = 'Europe/London';
const favorites = [getMarket('XNYS')];

function listFebruaryKeys(filter) {
  const sources = getCalendarSources(schedule, filter, favorites);
  return listCalendarEntries(
    { schedule, sources, timeZone: LONDON },
    '2027-02-01',
    '2027-02-28',
  ).map(({ key }) => key);
}

test("Favorites lists every decision and the favorites' holidays by date", () => {
  expect(listFebruaryKeys({ kind: 'favorites' })).toEqual([
    'decision:BOE:2027-02-04',
    'decision:ECB:2027-02-04',
    'holiday:XNYS:2027-02-15',
  ]);
});

test('Central banks lists no holiday', () => {
  expect(listFebruaryKeys({ kind: 'centralBanks' })).toEqual([
    'decision:BOE:2027-02-04',
    'decision:ECB:2027-02-04',
  ]);
});

test('an exchange lists only its own holidays', () => {
  expect(listFebruaryKeys({ kind: 'exchange', exchangeId: 'XTKS' })).toEqual([
    'holiday:XTKS:2027-02-11',
    'holiday:XTKS:2027-02-23',
  ]);
});

test("a decision is listed under the user's date", () => {
  expect(
    findCalendarEntry(schedule, 'decision:FED:2027-01-27', 'Pacific/Auckland')
      .date,
  ).toBe('2027-01-28');
});

test("a holiday is listed under the exchange's date", () => {
  expect(
    findCalendarEntry(schedule, 'holiday:XTKS:2027-02-11', 'America/Chicago')
      .date,
  ).toBe('2027-02-11');
});

test("a holiday lasts until the exchange's midnight", () => {
  const entry = findCalendarEntry(schedule, 'holiday:XNYS:2027-02-15', LONDON);

  expect(toIso(entry.endMs)).toBe('2027-02-16T05:00:00Z');
});

test('a key is found in any case', () => {
  expect(
    findCalendarEntry(schedule, 'HOLIDAY:xnys:2027-02-15', LONDON).key,
  ).toBe('holiday:XNYS:2027-02-15');
});

test.each([
  '',
  'holiday',
  'holiday:XNYS:2027-13-45',
  'holiday:XNYS:2027-02-16',
])('the key "%s" has no entry', key => {
  expect(findCalendarEntry(schedule, key, LONDON)).toBeUndefined();
});

test.each([
  ['2027-12', []],
  ['2028-01', ['BOJ', 'BOE']],
])('the banks with no calendar for %s are %j', (month, expectedBanks) => {
  const sources = getCalendarSources(schedule, { kind: 'centralBanks' }, []);

  expect(
    getUnpublishedSources(sources, month).centralBanks.map(({ bank }) => bank),
  ).toEqual(expectedBanks);
});

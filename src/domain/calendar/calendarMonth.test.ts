import { addMonths, getLastDate, listWeeks } from './calendarMonth';

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test('February of a leap year ends on the 29th', () => {
  expect(getLastDate('2028-02')).toBe('2028-02-29');
});

test('a month that starts on a Monday has no leading dates', () => {
  expect(listWeeks('2027-02').map(([monday]) => monday)).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
  ]);
});

test('a month that starts on a Sunday spans six whole weeks', () => {
  const weeks = listWeeks('2027-08');

  expect([weeks[0][0], weeks[5][6]]).toEqual(['2027-07-26', '2027-09-05']);
});

import { createTestLocalizer } from '../../test/fixtures';

const london = createTestLocalizer();
const NOW_MS = Date.parse('2027-01-12T15:00Z');

describe('formatTime', () => {
  test.each([
    ['2027-01-12T00:05Z', undefined, '00:05'],
    ['2027-07-12T13:30Z', undefined, '14:30'],
    ['2027-01-12T03:45Z', 'Asia/Kolkata', '09:15'],
    // 02:30 does not exist in New York on this date.
    ['2027-03-14T02:30Z', undefined, '02:30'],
  ])('formats %s in zone %s as %s', (iso, timeZone, expected) => {
    expect(london.formatTime(Date.parse(iso), timeZone)).toBe(expected);
  });

  test.each([
    ['00:05', /^12:05\sAM$/],
    ['12:00', /^12:00\sPM$/],
    ['14:30', /^2:30\sPM$/],
  ])('formats %s on a 12-hour clock', (time, expected) => {
    expect(
      createTestLocalizer({ locale: 'en-US', use24h: false }).formatWallTime(
        time,
      ),
    ).toMatch(expected);
  });

  test('keeps a 24-hour clock in a 12-hour locale', () => {
    expect(
      createTestLocalizer({ locale: 'en-US' }).formatWallTime('00:00'),
    ).toBe('00:00');
  });
});

describe('dates', () => {
  test.each([
    ['en-GB', 'Wed 27 Jan'],
    ['en-US', 'Wed, Jan 27'],
  ])('follow the locale %s', (locale, expected) => {
    expect(createTestLocalizer({ locale }).formatDate('2027-01-27')).toBe(
      expected,
    );
  });

  test("are read in the user's zone", () => {
    expect(
      createTestLocalizer({ timeZone: 'Pacific/Auckland' }).formatInstantDate(
        NOW_MS,
      ),
    ).toBe('Wed 13 Jan');
  });

  test('number the weekdays from Monday', () => {
    expect([1, 7].map(weekday => london.formatWeekday(weekday))).toEqual([
      'Mon',
      'Sun',
    ]);
  });
});

describe('formatRelativeDay', () => {
  test.each([
    ['2027-01-12T23:59Z', 'Today'],
    ['2027-01-13T00:00Z', 'Tomorrow'],
    ['2027-01-14T00:00Z', 'Thu 14 Jan'],
  ])('formats %s as %s', (iso, expected) => {
    expect(london.formatRelativeDay(Date.parse(iso), NOW_MS)).toBe(expected);
  });
});

describe('formatUpcomingTime', () => {
  test.each([
    ['2027-01-13T14:59Z', '14:59'],
    ['2027-01-13T15:00Z', 'Wed 15:00'],
    ['2027-01-18T08:00Z', 'Mon 08:00'],
    ['2027-01-19T08:00Z', 'Tue 19 Jan 08:00'],
  ])('formats %s as %s', (iso, expected) => {
    expect(london.formatUpcomingTime(Date.parse(iso), NOW_MS)).toBe(expected);
  });
});

test('Japanese shows noon on a 12-hour clock as hour 0', () => {
  const { formatWallTime } = createTestLocalizer({
    language: 'ja',
    locale: 'ja-JP',
    use24h: false,
  });

  expect(formatWallTime('12:00')).toBe('午後0:00');
});

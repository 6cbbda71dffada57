import { createTestLocalizer } from '../../test/fixtures';

const { getHolidayName, getZoneName } = createTestLocalizer();

describe('getHolidayName', () => {
  test('translates a known name', () => {
    expect(getHolidayName("Presidents' Day")).toBe('Presidents’ Day');
  });

  test.each([
    'Day of Mourning',
    '中秋',
    'Constructor',
    '{{count}} $t(common.back)',
  ])('returns the unknown name %s as it is', name => {
    expect(getHolidayName(name)).toBe(name);
  });
});

describe('getZoneName', () => {
  test.each([
    ['America/Sao_Paulo', 'São Paulo'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Asia/Calcutta', 'Kolkata'],
    ['UTC', 'UTC'],
  ])('names %s', (timeZone, expected) => {
    expect(getZoneName(timeZone)).toBe(expected);
  });
});

test('a name with a typographic apostrophe is translated', () => {
  expect(
    createTestLocalizer({ language: 'de' }).getHolidayName('New Year’s Day'),
  ).toBe('Neujahr');
});

test.each([
  ['Etc/GMT+5', 'UTC−5'],
  ['Etc/GMT-9', 'UTC+9'],
])('%s is named %s', (timeZone, expectedName) => {
  expect(createTestLocalizer().getZoneName(timeZone)).toBe(expectedName);
});

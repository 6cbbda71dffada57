import { createTestLocalizer } from '../../test/fixtures';
import { builtInBundle } from '../domain/schedule/builtInBundle';
import { toNameKey } from './createNameTranslator';
import { createEnglishTranslation } from './locales/en';

const { getHolidayName, getZoneName } = createTestLocalizer();
const { exchanges, holidays, futuresHolidays } = builtInBundle;

describe('the built-in bundle', () => {
  test.each([
    ['holidays', [...holidays, ...futuresHolidays].map(({ name }) => name)],
    ['exchanges', exchanges.map(({ name }) => name)],
    ['cities', exchanges.map(({ city }) => city)],
    ['countries', exchanges.map(({ country }) => country)],
  ])('has a translation key for all %s', (group, names) => {
    const translations = createEnglishTranslation()[group];
    expect(names.filter(name => !translations[toNameKey(name)])).toEqual([]);
  });
});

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

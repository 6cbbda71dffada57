import { resolveLocale } from './languages';

describe('resolveLocale', () => {
  test.each([
    ['en-GB', 'en'],
    ['de-CH', 'de'],
    ['pt-PT', 'pt-BR'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-Hant-CN', 'zh-Hant'],
  ])('follows a device set to %s', (locale, language) => {
    expect(resolveLocale(null, [locale])).toEqual({ language, locale });
  });

  test("takes the device's first supported language", () => {
    expect(resolveLocale(null, ['sv-SE', 'fr-CA', 'en-US'])).toEqual({
      language: 'fr',
      locale: 'fr-CA',
    });
  });

  test('falls back to English', () => {
    expect(resolveLocale(null, ['sv-SE'])).toEqual({
      language: 'en',
      locale: 'en',
    });
  });

  test("prefers the chosen language to the device's", () => {
    expect(resolveLocale('ja', ['en-GB'])).toEqual({
      language: 'ja',
      locale: 'ja',
    });
  });

  test('ignores a chosen language that this version lacks', () => {
    expect(resolveLocale('sv', ['de-DE'])).toEqual({
      language: 'de',
      locale: 'de-DE',
    });
  });
});

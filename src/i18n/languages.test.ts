import { resolveLocale } from './languages';

describe('resolveLocale', () => {
  it.each([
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

  it("takes the device's first supported language", () => {
    expect(resolveLocale(null, ['sv-SE', 'fr-CA', 'en-US'])).toEqual({
      language: 'fr',
      locale: 'fr-CA',
    });
  });

  it('falls back to English', () => {
    expect(resolveLocale(null, ['sv-SE'])).toEqual({
      language: 'en',
      locale: 'en',
    });
  });

  it("prefers the chosen language to the device's", () => {
    expect(resolveLocale('ja', ['en-GB'])).toEqual({
      language: 'ja',
      locale: 'ja',
    });
  });

  it('ignores a chosen language that this version lacks', () => {
    expect(resolveLocale('sv', ['de-DE'])).toEqual({
      language: 'de',
      locale: 'de-DE',
    });
  });
});

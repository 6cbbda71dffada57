/** Each language by its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  hi: 'हिन्दी',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

function matchLanguage(localeTag: string): Language | undefined {
  const [languageCode] = localeTag.split('-');
  if (languageCode === 'zh') {
    return /^zh-(Hant|TW|HK|MO)/.test(localeTag) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find(language => language.split('-')[0] === languageCode);
}

/**
 * Picks the interface language and the locale for dates and times. The device's
 * region is kept where its language matches, so en-GB shows "27 Jan".
 */
export function resolveLocale(
  chosenLocale: string | null,
  deviceLocales: string[],
): { language: Language; locale: string } {
  const candidates = chosenLocale
    ? [chosenLocale, ...deviceLocales]
    : deviceLocales;
  const language = candidates.map(matchLanguage).find(Boolean) ?? 'en';
  return {
    language,
    locale:
      deviceLocales.find(tag => matchLanguage(tag) === language) ?? language,
  };
}

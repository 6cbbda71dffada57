import type { Language } from './languages';
import { createEnglishTranslation, type Translation } from './locales/en';

/** Functions, so that only the language in use is evaluated. */
export const TRANSLATION_FACTORIES: Partial<
  Record<Language, () => Translation>
> = {
  en: createEnglishTranslation,
};

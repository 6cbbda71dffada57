import type { Language } from './languages';
import { createGermanTranslation } from './locales/de';
import { createEnglishTranslation, type Translation } from './locales/en';
import { createSpanishTranslation } from './locales/es';
import { createFrenchTranslation } from './locales/fr';
import { createHindiTranslation } from './locales/hi';
import { createItalianTranslation } from './locales/it';
import { createJapaneseTranslation } from './locales/ja';
import { createKoreanTranslation } from './locales/ko';
import { createDutchTranslation } from './locales/nl';
import { createPortugueseTranslation } from './locales/pt-BR';
import { createSimplifiedChineseTranslation } from './locales/zh-Hans';
import { createTraditionalChineseTranslation } from './locales/zh-Hant';

/** Functions, so that only the language in use is evaluated. */
export const TRANSLATION_FACTORIES: Record<Language, () => Translation> = {
  en: createEnglishTranslation,
  es: createSpanishTranslation,
  fr: createFrenchTranslation,
  de: createGermanTranslation,
  it: createItalianTranslation,
  nl: createDutchTranslation,
  'pt-BR': createPortugueseTranslation,
  ja: createJapaneseTranslation,
  ko: createKoreanTranslation,
  'zh-Hans': createSimplifiedChineseTranslation,
  'zh-Hant': createTraditionalChineseTranslation,
  hi: createHindiTranslation,
};

// Hermes has no Intl.PluralRules, and i18next would use English rules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { getOrCreate } from '../domain/getOrCreate';
import type { Language } from './languages';
import { TRANSLATION_FACTORIES } from './translationFactories';

const instancesByLanguage = new Map<Language, I18n>();

export function getI18n(language: Language): I18n {
  return getOrCreate(instancesByLanguage, language, () => {
    const instance = createInstance();
    instance.init({
      lng: language,
      // Every translation is complete, by type and by test.
      fallbackLng: false,
      initAsync: false,
      resources: {
        [language]: {
          translation: TRANSLATION_FACTORIES[language](),
        },
      },
      // The text is never HTML.
      interpolation: { escapeValue: false },
    });
    return instance;
  });
}

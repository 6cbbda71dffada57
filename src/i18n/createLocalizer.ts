import type { TFunction } from 'i18next';
import {
  createDurationFormatter,
  type DurationFormatter,
} from './createDurationFormatter';
import {
  createNameTranslator,
  type NameTranslator,
} from './createNameTranslator';
import {
  createTimeFormatter,
  type TimeFormatter,
  type TimePreferences,
} from './createTimeFormatter';
import { getI18n } from './getI18n';
import type { Language } from './languages';

export type LocalizerOptions = TimePreferences & { language: Language };

/** Turns data into the user's language, clock format and zone. */
export type Localizer = LocalizerOptions &
  TimeFormatter &
  DurationFormatter &
  NameTranslator & { t: TFunction };

export function createLocalizer(options: LocalizerOptions): Localizer {
  const t = getI18n(options.language).getFixedT(options.language);
  return {
    ...options,
    t,
    ...createTimeFormatter(t, options),
    ...createDurationFormatter(t),
    ...createNameTranslator(t),
  };
}

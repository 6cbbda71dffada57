import type { TFunction } from 'i18next';
import { getOrCreate } from '../domain/getOrCreate';
import type { Localizer } from './createLocalizer';

/**
 * A localizer that translates each distinct text once, for a batch in which
 * most texts repeat. Its cache has no limit, so discard it after the batch.
 */
export function cacheTranslations(localizer: Localizer): Localizer {
  const texts = new Map<string, string>();
  const translate = localizer.t as (key: string, values?: object) => string;
  const t = (key: string, values?: object): string =>
    getOrCreate(texts, key + JSON.stringify(values), () =>
      translate(key, values),
    );
  return { ...localizer, t: t as TFunction };
}

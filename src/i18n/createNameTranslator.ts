import type { TFunction } from 'i18next';
import type { Exchange } from '../api/types';
import { getOrCreate } from '../domain/getOrCreate';
import { getCanonicalTimeZone } from '../domain/settings/settings';

/** Translates the bundle's English names. An unknown name stays in English. */
export type NameTranslator = {
  getCityName(city: string): string;
  getCountryName(exchange: Exchange): string;
  getExchangeName(exchange: Exchange): string;
  getHolidayName(name: string): string;
  /** "Europe/London" gives "London". */
  getZoneName(timeZone: string): string;
};

/** "Presidents' Day" gives "presidentsDay". */
export function toNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+(.?)/g, (_, letter: string) => letter.toUpperCase());
}

function toZoneCity(timeZone: string): string {
  // IANA inverts the sign of these zones: Etc/GMT+5 is five hours behind UTC.
  if (/^Etc\/GMT[+-]/.test(timeZone)) {
    return timeZone.replace('Etc/GMT+', 'UTC−').replace('Etc/GMT-', 'UTC+');
  }
  return getCanonicalTimeZone(timeZone).replace(/.*\//, '').replace(/_/g, ' ');
}

export function createNameTranslator(t: TFunction): NameTranslator {
  const translations = new Map<string, string>();

  function translateName(group: string, name: string): string {
    // The name is a value, not a template, so it bypasses `defaultValue`.
    return getOrCreate(
      translations,
      `${group}.${name}`,
      () => t(`${group}.${toNameKey(name)}`, { defaultValue: '' }) || name,
    );
  }
  return {
    getCityName: city => translateName('cities', city),
    getCountryName: exchange => translateName('countries', exchange.country),
    getExchangeName: exchange => translateName('exchanges', exchange.name),
    getHolidayName: name => translateName('holidays', name),
    getZoneName: timeZone => translateName('cities', toZoneCity(timeZone)),
  };
}

export const URL_PREFIX = 'bellhour://';

export const ALARMS_URL = `${URL_PREFIX}alarms`;
export const TRADING_DAY_URL = `${URL_PREFIX}trading-day`;
export const OVERLAPS_URL = `${TRADING_DAY_URL}/overlaps`;

export function getMarketUrl(exchangeId: string): string {
  return `${URL_PREFIX}market/${exchangeId}`;
}

/** `entryKey` is the key of a holiday or a rate decision. */
export function getCalendarUrl(entryKey: string): string {
  return `${URL_PREFIX}calendar/${entryKey}`;
}

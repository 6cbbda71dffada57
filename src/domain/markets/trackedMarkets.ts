import type { Alarm } from '../alarms/types';
import type { ExchangeMarket, Schedule } from '../schedule/types';
import type { Settings } from '../settings/settings';

/** Skips repeated ids, and ids that a newer bundle has removed. */
export function findMarkets(
  schedule: Schedule,
  exchangeIds: string[],
): ExchangeMarket[] {
  return [...new Set(exchangeIds)].flatMap(
    id => schedule.markets.get(id) ?? [],
  );
}

/** Falls back to the bundle's first exchange if the pinned one was removed. */
export function getPinnedMarket(
  schedule: Schedule,
  pinnedExchangeId: string,
): ExchangeMarket {
  return findMarkets(schedule, [
    pinnedExchangeId,
    ...schedule.markets.keys(),
  ])[0];
}

/** Favorites, the pinned market and markets with an enabled alarm. */
export function getTrackedMarkets(
  schedule: Schedule,
  settings: Settings,
  alarms: Alarm[],
): ExchangeMarket[] {
  const alarmExchangeIds = alarms
    .filter(alarm => alarm.enabled)
    .map(alarm => alarm.exchangeId);
  return findMarkets(schedule, [
    ...settings.favoriteExchangeIds,
    settings.pinnedExchangeId,
    ...alarmExchangeIds,
  ]);
}

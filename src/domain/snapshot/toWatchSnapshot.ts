import { DAY_MS } from '../time/units';
import { toEpochSeconds } from './snapshotValues';
import type { Snapshot } from './types';

/** Keeps the JSON under 200 kB; WatchConnectivity refuses 262 kB. */
const WATCH_DURATION_MS = 21 * DAY_MS;

export function toWatchSnapshot(snapshot: Snapshot): Snapshot {
  const expiresAt = snapshot.generatedAt + toEpochSeconds(WATCH_DURATION_MS);
  return {
    ...snapshot,
    expiresAt,
    markets: snapshot.markets.map(market => ({
      ...market,
      intervals: market.intervals.filter(({ start }) => start < expiresAt),
    })),
  };
}

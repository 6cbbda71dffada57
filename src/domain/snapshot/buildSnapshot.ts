import type { Localizer } from '../../i18n/createLocalizer';
import { getStatusLabel } from '../../i18n/describeStatus';
import { getOrCreate } from '../getOrCreate';
import { findMarkets, getPinnedMarket } from '../markets/trackedMarkets';
import type { Schedule, StatusInterval } from '../schedule/types';
import type { Settings } from '../settings/settings';
import type { InstantRange } from '../time/instantRange';
import { DAY_MS } from '../time/units';
import { buildSnapshotLabels } from './buildSnapshotLabels';
import { listStatusChanges } from './listStatusChanges';
import {
  getSnapshotColors,
  toEpochSeconds,
  toFlagEmoji,
} from './snapshotValues';
import type { Snapshot, SnapshotInterval } from './types';

/** Today, and 45 whole days after it. */
const SNAPSHOT_DURATION_MS = 46 * DAY_MS;

export type SnapshotInput = Pick<
  Settings,
  'theme' | 'mode' | 'pinnedExchangeId' | 'favoriteExchangeIds'
> & { schedule: Schedule; localizer: Localizer };

/** Starts at UTC midnight, so a snapshot needs rebuilding once a day. */
export function getSnapshotRange(nowMs: number): InstantRange {
  const startMs = nowMs - (nowMs % DAY_MS);
  return { startMs, endMs: startMs + SNAPSHOT_DURATION_MS };
}

function toSnapshotInterval(
  interval: StatusInterval,
  labelIndex: number,
): SnapshotInterval {
  const { progressRange } = interval;
  return {
    start: toEpochSeconds(interval.startMs),
    status: interval.status,
    labelIndex,
    target: toEpochSeconds(interval.countdownTargetMs),
    targetKind: interval.countdownKind,
    ...(progressRange && {
      progressStart: toEpochSeconds(progressRange.startMs),
      progressEnd: toEpochSeconds(progressRange.endMs),
    }),
  };
}

export function buildSnapshot(input: SnapshotInput, nowMs: number): Snapshot {
  const { schedule, localizer } = input;
  const range = getSnapshotRange(nowMs);
  const statusLabels: string[] = [];
  const labelIndexes = new Map<string, number>();

  // Translates each label once, not once for each of thousands of intervals.
  function getLabelIndex(interval: StatusInterval): number {
    return getOrCreate(
      labelIndexes,
      interval.holidayName ?? interval.phase,
      () => statusLabels.push(getStatusLabel(localizer, interval)) - 1,
    );
  }

  const markets = [...schedule.markets.values()].map(market => ({
    id: market.exchange.id,
    code: market.exchange.code,
    name: localizer.getExchangeName(market.exchange),
    city: localizer.getCityName(market.exchange.city),
    flag: toFlagEmoji(market.exchange.country),
    intervals: listStatusChanges(market, range).map(interval =>
      toSnapshotInterval(interval, getLabelIndex(interval)),
    ),
  }));

  return {
    formatVersion: 1,
    generatedAt: toEpochSeconds(nowMs),
    expiresAt: toEpochSeconds(range.endMs),
    locale: localizer.locale,
    use24h: localizer.use24h,
    mode: input.mode,
    colors: {
      light: getSnapshotColors(input.theme, 'light'),
      dark: getSnapshotColors(input.theme, 'dark'),
    },
    labels: buildSnapshotLabels(localizer),
    statusLabels,
    pinnedExchangeId: getPinnedMarket(schedule, input.pinnedExchangeId).exchange
      .id,
    favoriteExchangeIds: findMarkets(schedule, input.favoriteExchangeIds).map(
      market => market.exchange.id,
    ),
    markets,
  };
}

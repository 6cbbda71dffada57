import { buildSnapshot } from '../src/domain/snapshot/buildSnapshot';
import { getMarketStatus } from '../src/domain/schedule/getMarketStatus';
import { getStatusLabel } from '../src/i18n/describeStatus';
import { createTestLocalizer, schedule } from './fixtures';

const localizer = createTestLocalizer();

export function createTestSnapshot(nowMs, overrides = {}) {
  return buildSnapshot(
    {
      schedule,
      localizer,
      theme: 1,
      mode: 'system',
      pinnedExchangeId: 'XNYS',
      favoriteExchangeIds: ['XNYS', 'XLON', 'XTKS'],
      ...overrides,
    },
    nowMs,
  );
}

/** What a snapshot's reader must show at `now` (epoch seconds), by the engine. */
export function getExpectedState(exchangeId, now) {
  const { status, progress, interval } = getMarketStatus(
    schedule,
    exchangeId,
    now * 1000,
  );
  return {
    status,
    label: getStatusLabel(localizer, interval),
    target: interval.countdownTargetMs / 1000,
    targetKind: interval.countdownKind,
    progress,
  };
}

import {
  buildSnapshot,
  getSnapshotRange,
} from '../../domain/snapshot/buildSnapshot';
import { listStatusChanges } from '../../domain/snapshot/listStatusChanges';
import type { AppThunk } from '../types';
import { selectSnapshotInput } from './surfaceSelectors';

/** Does nothing unless an input or the day has changed. */
export function updateSnapshot(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, published }) => {
    const { widgets, clock } = services;
    const input = selectSnapshotInput(getState());
    const nowMs = clock.getNowMs();
    const range = getSnapshotRange(nowMs);
    if (
      published.snapshot?.input === input &&
      published.snapshot.startMs === range.startMs
    ) {
      return;
    }
    // Fills the cache one market at a time, so that no tap waits for all of them.
    for (const market of input.schedule.markets.values()) {
      await widgets.waitUntilIdle();
      listStatusChanges(market, range);
    }
    await widgets.publishSnapshot(buildSnapshot(input, nowMs));
    published.snapshot = { input, startMs: range.startMs };
  };
}

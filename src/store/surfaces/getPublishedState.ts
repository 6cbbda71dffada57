import type { SnapshotInput } from '../../domain/snapshot/buildSnapshot';
import type { ThunkExtra } from '../types';

/**
 * What this process last handed to the OS. It is not stored, because a restored
 * backup or a reboot loses the OS's copy, and a new process must replace it.
 */
type PublishedState = {
  snapshot?: { input: SnapshotInput; startMs: number };
  liveCountdown?: { json: string; shownAtMs: number } | 'ended';
};

const statesByStore = new WeakMap<ThunkExtra, PublishedState>();

export function getPublishedState(extra: ThunkExtra): PublishedState {
  const state = statesByStore.get(extra) ?? {};
  statesByStore.set(extra, state);
  return state;
}

import type { SnapshotInput } from '../../domain/snapshot/buildSnapshot';

/**
 * What this process last handed to the OS. It is not stored, because a restored
 * backup or a reboot loses the OS's copy, and a new process must replace it.
 */
export type PublishedSurfaces = {
  snapshot?: { input: SnapshotInput; startMs: number };
  liveCountdown?: { json: string; shownAtMs: number } | 'ended';
};

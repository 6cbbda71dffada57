import type { Snapshot } from '../domain/snapshot/types';

export interface WidgetService {
  /** Resolves once no input or rendering is waiting for the JavaScript thread. */
  waitUntilIdle(): Promise<void>;
  /** Hands `snapshot` to the widgets, the voice assistant and the watch. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}

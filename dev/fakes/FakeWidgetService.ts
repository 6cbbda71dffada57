import type { Snapshot } from '../../src/domain/snapshot/types';
import type { WidgetService } from '../../src/services/WidgetService';

export class FakeWidgetService implements WidgetService {
  snapshot?: Snapshot;
  publishCount = 0;
  shouldFail = false;

  async waitUntilIdle(): Promise<void> {}

  async publishSnapshot(snapshot: Snapshot): Promise<void> {
    if (this.shouldFail) {
      throw new Error('publishSnapshot failed because shouldFail is true');
    }
    this.snapshot = snapshot;
    this.publishCount += 1;
  }
}

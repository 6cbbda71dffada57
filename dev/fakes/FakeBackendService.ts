import type { BackendService } from '../../src/services/BackendService';
import type { FakeConnectivityService } from './FakeConnectivityService';

export class FakeBackendService implements BackendService {
  /** Served whatever version the app has; undefined means "current". */
  bundleJson?: string;

  constructor(private readonly connectivity: FakeConnectivityService) {}

  async fetchBundleJson(): Promise<string | undefined> {
    if (!this.connectivity.isOnline) {
      throw new Error('The fake device is offline');
    }
    return this.bundleJson;
  }
}

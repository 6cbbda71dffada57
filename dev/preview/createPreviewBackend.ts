import { createBackendService } from '../../src/api/createBackendService';
import type { BackendService } from '../../src/services/BackendService';
import type { FakeConnectivityService } from '../fakes/FakeConnectivityService';

/** The real client, whose calls fail while the control panel says offline. */
export function createPreviewBackend(
  serverUrl: string,
  connectivity: FakeConnectivityService,
): BackendService {
  const backend = createBackendService(serverUrl);
  return {
    fetchBundleJson: sinceVersion =>
      connectivity.isOnline
        ? backend.fetchBundleJson(sinceVersion)
        : Promise.reject(new Error('The preview is offline')),
  };
}

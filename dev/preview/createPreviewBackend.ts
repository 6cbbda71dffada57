import { createBackendService } from '../../src/api/createBackendService';
import {
  BackendError,
  type BackendService,
} from '../../src/services/BackendService';
import type { FakeConnectivityService } from '../fakes/FakeConnectivityService';

/** The real client, whose calls fail while the control panel says offline. */
export function createPreviewBackend(
  serverUrl: string,
  connectivity: FakeConnectivityService,
): BackendService {
  const backend = createBackendService(serverUrl);

  function requireConnection<Arguments extends unknown[], Result>(
    method: (...args: Arguments) => Promise<Result>,
  ): typeof method {
    return (...args) =>
      connectivity.isOnline
        ? method(...args)
        : Promise.reject(new BackendError('unreachable'));
  }

  return {
    fetchBundleJson: requireConnection(backend.fetchBundleJson),
    requestCode: requireConnection(backend.requestCode),
    verifyCode: requireConnection(backend.verifyCode),
    revokeToken: requireConnection(backend.revokeToken),
    deleteAccount: requireConnection(backend.deleteAccount),
    fetchSyncState: requireConnection(backend.fetchSyncState),
    pushChanges: requireConnection(backend.pushChanges),
  };
}

import type { Credentials, SyncChanges, SyncState } from '../../src/api/types';
import {
  BackendError,
  type BackendService,
} from '../../src/services/BackendService';
import type { FakeConnectivityService } from './FakeConnectivityService';
import { FakeServer } from './FakeServer';

export class FakeBackendService implements BackendService {
  /** Served whatever version the app has; undefined means "current". */
  bundleJson?: string;
  /** Give several devices the same server to sync them. */
  server = new FakeServer();
  /** Runs after the server has acted. Throwing loses the response. */
  beforeResponse?: (method: keyof BackendService) => unknown;

  constructor(private readonly connectivity: FakeConnectivityService) {}

  fetchBundleJson(): Promise<string | undefined> {
    return this.sendRequest('fetchBundleJson', () => this.bundleJson);
  }

  requestCode(email: string): Promise<void> {
    return this.sendRequest('requestCode', () =>
      this.server.requestCode(email),
    );
  }

  verifyCode(email: string, code: string): Promise<Credentials> {
    return this.sendRequest('verifyCode', () =>
      this.server.verifyCode(email, code),
    );
  }

  revokeToken(token: string): Promise<void> {
    return this.sendRequest('revokeToken', () =>
      this.server.revokeToken(token),
    );
  }

  deleteAccount(token: string): Promise<void> {
    return this.sendRequest('deleteAccount', () =>
      this.server.deleteAccount(token),
    );
  }

  fetchSyncState(token: string): Promise<SyncState> {
    return this.sendRequest('fetchSyncState', () =>
      this.server.fetchSyncState(token),
    );
  }

  pushChanges(token: string, changes: SyncChanges): Promise<SyncState> {
    return this.sendRequest('pushChanges', () =>
      this.server.pushChanges(token, changes),
    );
  }

  private async sendRequest<Result>(
    method: keyof BackendService,
    handleRequest: () => Result,
  ): Promise<Result> {
    if (!this.connectivity.isOnline) {
      throw new BackendError('unreachable');
    }
    const result = handleRequest();
    await this.beforeResponse?.(method);
    return result;
  }
}

import { mergeRecords } from '../../server/src/services/sync/mergeRecords';
import { getApiSchema } from '../../src/api/getApiSchema';
import type { Credentials, SyncChanges, SyncState } from '../../src/api/types';
import { getOrCreate } from '../../src/domain/getOrCreate';
import { toChanges } from '../../src/domain/sync/records';
import { BackendError } from '../../src/services/BackendService';

type Account = { id: string; email: string; records: SyncChanges };

/** Accounts in memory, merged by the real server's function. It has no limits. */
export class FakeServer {
  readonly codesByEmail = new Map<string, string>();
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  private lastId = 100_000;

  constructor(private readonly getNowMs: () => number = Date.now) {}

  requestCode(email: string): void {
    if (!/^\S+@\S+\.\S+$/.test(email)) {
      throw new BackendError('invalid_request');
    }
    this.codesByEmail.set(email, this.createId());
  }

  verifyCode(email: string, code: string): Credentials {
    if (this.codesByEmail.get(email) !== code) {
      throw new BackendError('invalid_code');
    }
    this.codesByEmail.delete(email);
    const account = getOrCreate(this.accountsByEmail, email, () => ({
      id: this.createId(),
      email,
      records: toChanges([]),
    }));
    const token = this.createId();
    this.accountsByToken.set(token, account);
    return { token, accountId: account.id };
  }

  revokeToken(token: string): void {
    this.accountsByToken.delete(token);
  }

  deleteAccount(token: string): void {
    this.accountsByEmail.delete(this.authenticate(token).email);
  }

  fetchSyncState(token: string): SyncState {
    const { id, records } = this.authenticate(token);
    const serverTime = new Date(this.getNowMs()).toISOString();
    // Parsing copies the records, as a response would.
    return getApiSchema('SyncState').parse({
      ...records,
      accountId: id,
      serverTime,
    });
  }

  pushChanges(token: string, changes: SyncChanges): SyncState {
    const account = this.authenticate(token);
    account.records = mergeRecords(account.records, changes);
    return this.fetchSyncState(token);
  }

  private authenticate(token: string): Account {
    const account = this.accountsByToken.get(token);
    if (!account || this.accountsByEmail.get(account.email) !== account) {
      throw new BackendError('unauthorized');
    }
    return account;
  }

  /** Six digits, so that it also serves as a code. */
  private createId(): string {
    this.lastId += 1;
    return String(this.lastId);
  }
}

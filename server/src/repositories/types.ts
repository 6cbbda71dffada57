import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { SyncRecords } from '../schemas/sync.js';

export interface StoredCode {
  emailHash: Buffer;
  codeHash: Buffer;
  expiresAt: Date;
}

export interface CodeRepository {
  /** Replaces the address's previous code and resets its attempt count. */
  save(code: StoredCode): Promise<void>;
  /** Atomically counts one attempt; returns the hash only if the attempt is allowed. */
  countAttempt(
    emailHash: Buffer,
    now: Date,
    maxAttempts: number,
  ): Promise<Buffer | undefined>;
  /** Deletes the code; returns true to only one of several concurrent callers. */
  consume(emailHash: Buffer, codeHash: Buffer): Promise<boolean>;
  deleteExpired(now: Date): Promise<void>;
}

export interface Session {
  accountId: string;
  expiresAt: Date;
}

export interface SessionWithRecords extends Session {
  records: SyncRecords;
}

export interface NewSession {
  emailHash: Buffer;
  tokenHash: Buffer;
  expiresAt: Date;
}

export interface SessionRepository {
  /** Also creates the account if the address has none. Returns the account id. */
  create(session: NewSession): Promise<string>;
  find(tokenHash: Buffer): Promise<Session | undefined>;
  findWithRecords(tokenHash: Buffer): Promise<SessionWithRecords | undefined>;
  extend(tokenHash: Buffer, expiresAt: Date): Promise<void>;
  delete(tokenHash: Buffer): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export interface AccountRepository {
  /**
   * Runs `update` under the account's lock; if it throws, nothing is stored.
   * Returns undefined for a deleted account.
   */
  updateRecords(
    accountId: string,
    update: (stored: SyncRecords) => SyncRecords,
  ): Promise<SyncRecords | undefined>;
  /** Also deletes the account's sessions. */
  deleteById(accountId: string): Promise<void>;
  /** Returns whether the address had an account. */
  deleteByEmailHash(emailHash: Buffer): Promise<boolean>;
}

export interface BundleRepository {
  findJsonNewerThan(version: number): Promise<string | undefined>;
  /** Returns false, storing nothing, unless `version` exceeds the stored version. */
  saveIfNewer(version: number, json: string): Promise<boolean>;
}

export interface Repositories {
  accounts: AccountRepository;
  bundles: BundleRepository;
  codes: CodeRepository;
  sessions: SessionRepository;
  createRateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Rejects when the storage cannot serve requests. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export const EMPTY_RECORDS: SyncRecords = {
  alarms: [],
  deletedAlarms: [],
  settings: {},
  reminders: [],
};

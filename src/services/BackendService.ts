import type {
  ApiErrorCode,
  Credentials,
  SyncChanges,
  SyncState,
} from '../api/types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** `unreachable`: no response came, though the server may have acted. */
export type BackendErrorCode =
  ApiErrorCode | 'unreachable' | 'invalid_response';

type BackendErrorDetails = {
  /** The records that made the server refuse a push. */
  refusedIds?: string[];
  retryAfterSeconds?: number;
};

export class BackendError extends Error {
  constructor(
    readonly code: BackendErrorCode,
    readonly details: BackendErrorDetails = {},
  ) {
    super(`Backend request failed with code ${code}`);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: BackendErrorCode[]
): error is BackendError {
  return error instanceof BackendError && codes.includes(error.code);
}

/** The app's own server. A call settles within the timeout, or rejects with a `BackendError`. */
export interface BackendService {
  /** The newest bundle, unvalidated, or undefined if `sinceVersion` is current. */
  fetchBundleJson(sinceVersion: number): Promise<string | undefined>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Credentials>;
  revokeToken(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  fetchSyncState(token: string): Promise<SyncState>;
  /** Resolves with the whole account, after the merge. */
  pushChanges(token: string, changes: SyncChanges): Promise<SyncState>;
}

import { randomBytes } from 'node:crypto';
import { ApiError } from '../../core/ApiError.js';
import { hashToken } from '../../core/hashing.js';
import { DAY_MS, HOUR_MS } from '../../core/time.js';
import type {
  Repositories,
  Session,
  SessionWithRecords,
} from '../../repositories/types.js';
import type { VerifyResponse } from '../../schemas/auth.js';
import type { CodeAttempt, CodeService } from './codeService.js';

const TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Extending on every request would turn each read into a write. */
const MIN_SESSION_EXTENSION_MS = HOUR_MS;

/** Methods that take a token throw unauthorized unless its session is valid. */
export interface AccountService {
  signIn(attempt: CodeAttempt): Promise<VerifyResponse>;
  /** Returns the account id. */
  authenticate(token: string): Promise<string>;
  /** Also reads the account's records, in the same query. */
  authenticateWithRecords(token: string): Promise<SessionWithRecords>;
  signOut(token: string): Promise<void>;
  deleteByToken(token: string): Promise<void>;
  /** Returns whether the address had an account. */
  deleteByCode(attempt: CodeAttempt): Promise<boolean>;
}

export function createAccountService(
  { accounts, sessions }: Repositories,
  codeService: CodeService,
): AccountService {
  async function requireSession<Found extends Session>(
    token: string,
    findSession: (tokenHash: Buffer) => Promise<Found | undefined>,
  ): Promise<Found> {
    const tokenHash = hashToken(token);
    const session = await findSession(tokenHash);
    if (!session || session.expiresAt.getTime() <= Date.now()) {
      throw new ApiError('unauthorized', 'The token is unknown or expired.');
    }
    const expiresAt = new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
    if (
      expiresAt.getTime() - session.expiresAt.getTime() >=
      MIN_SESSION_EXTENSION_MS
    ) {
      await sessions.extend(tokenHash, expiresAt);
    }
    return session;
  }

  async function authenticate(token: string): Promise<string> {
    return (await requireSession(token, sessions.find)).accountId;
  }

  return {
    authenticate,
    authenticateWithRecords: token =>
      requireSession(token, sessions.findWithRecords),

    async signIn(attempt): Promise<VerifyResponse> {
      const emailHash = await codeService.consumeCode(attempt);
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const accountId = await sessions.create({
        emailHash,
        tokenHash: hashToken(token),
        expiresAt: new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS),
      });
      return { token, accountId };
    },

    async signOut(token): Promise<void> {
      await authenticate(token);
      await sessions.delete(hashToken(token));
    },

    async deleteByToken(token): Promise<void> {
      await accounts.deleteById(await authenticate(token));
    },

    async deleteByCode(attempt): Promise<boolean> {
      return accounts.deleteByEmailHash(await codeService.consumeCode(attempt));
    },
  };
}

import { randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../core/ApiError.js';
import type { KeyedHash } from '../../core/hashing.js';
import { MINUTE_MS } from '../../core/time.js';
import type { CodePurpose, Mailer } from '../../mail/types.js';
import type { CodeRepository } from '../../repositories/types.js';
import type { RateLimitService } from './rateLimitService.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

export interface CodeAttempt {
  email: string;
  code: string;
  clientIp: string;
}

export interface CodeService {
  sendCode(request: {
    email: string;
    purpose: CodePurpose;
    clientIp: string;
  }): Promise<void>;
  /** Returns the hash of the proven address, or throws invalid_code. */
  consumeCode(attempt: CodeAttempt): Promise<Buffer>;
}

interface Dependencies {
  codes: CodeRepository;
  hash: KeyedHash;
  mailer: Mailer;
  rateLimits: RateLimitService;
}

export function createCodeService({
  codes,
  hash,
  mailer,
  rateLimits,
}: Dependencies): CodeService {
  const hashCode = (email: string, code: string): Buffer =>
    hash('code', `${email}:${code}`);

  return {
    async sendCode({ email, purpose, clientIp }): Promise<void> {
      await rateLimits.countCodeRequest(clientIp);
      await rateLimits.countEmail(email);
      const code = randomInt(1_000_000).toString().padStart(6, '0');
      try {
        await mailer.sendCode({
          email,
          code,
          purpose,
          lifetimeMinutes: CODE_LIFETIME_MINUTES,
        });
      } catch (cause) {
        await rateLimits.refundEmail(email);
        throw new ApiError(
          'service_unavailable',
          'The e-mail could not be sent.',
          { cause },
        );
      }
      // Saved only once sent: a refunded request must not grant five more guesses.
      await codes.save({
        emailHash: hash('email', email),
        codeHash: hashCode(email, code),
        expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
      });
    },

    async consumeCode({ email, code, clientIp }): Promise<Buffer> {
      await rateLimits.countVerification(clientIp);
      const emailHash = hash('email', email);
      const storedHash = await codes.countAttempt(
        emailHash,
        new Date(),
        MAX_ATTEMPTS,
      );
      const isValid =
        storedHash !== undefined &&
        timingSafeEqual(storedHash, hashCode(email, code)) &&
        (await codes.consume(emailHash, storedHash));
      if (!isValid) {
        throw new ApiError(
          'invalid_code',
          'The code is wrong, expired or out of attempts.',
        );
      }
      // The address's owner can sign in on a second device without waiting.
      await rateLimits.clearResendDelay(email);
      return emailHash;
    },
  };
}

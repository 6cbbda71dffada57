import type {
  CodeRepository,
  StoredCode,
} from '../../src/repositories/types.js';
import { deleteWhere } from './deleteWhere.js';

export function createMemoryCodeRepository(): CodeRepository {
  const codesByEmailHash = new Map<
    string,
    StoredCode & { attemptCount: number }
  >();
  return {
    async save(code): Promise<void> {
      codesByEmailHash.set(code.emailHash.toString('hex'), {
        ...code,
        attemptCount: 0,
      });
    },

    async countAttempt(
      emailHash,
      now,
      maxAttempts,
    ): Promise<Buffer | undefined> {
      const code = codesByEmailHash.get(emailHash.toString('hex'));
      if (!code || code.expiresAt <= now || code.attemptCount >= maxAttempts) {
        return undefined;
      }
      code.attemptCount += 1;
      return code.codeHash;
    },

    async consume(emailHash, codeHash): Promise<boolean> {
      const key = emailHash.toString('hex');
      const isMatch =
        codesByEmailHash.get(key)?.codeHash.equals(codeHash) ?? false;
      return isMatch && codesByEmailHash.delete(key);
    },

    async deleteExpired(now): Promise<void> {
      deleteWhere(codesByEmailHash, code => code.expiresAt <= now);
    },
  };
}

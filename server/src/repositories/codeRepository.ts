import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables.js';
import type { CodeRepository } from './types.js';

export function createCodeRepository(database: Kysely<Tables>): CodeRepository {
  return {
    async save({ emailHash, codeHash, expiresAt }): Promise<void> {
      const columns = {
        code_hash: codeHash,
        attempt_count: 0,
        expires_at: expiresAt,
      };
      await database
        .insertInto('sign_in_codes')
        .values({ email_hash: emailHash, ...columns })
        .onConflict(conflict =>
          conflict.column('email_hash').doUpdateSet(columns),
        )
        .execute();
    },

    async countAttempt(
      emailHash,
      now,
      maxAttempts,
    ): Promise<Buffer | undefined> {
      const row = await database
        .updateTable('sign_in_codes')
        .set(expression => ({
          attempt_count: expression('attempt_count', '+', 1),
        }))
        .where('email_hash', '=', emailHash)
        .where('expires_at', '>', now)
        .where('attempt_count', '<', maxAttempts)
        .returning('code_hash')
        .executeTakeFirst();
      return row?.code_hash;
    },

    async consume(emailHash, codeHash): Promise<boolean> {
      const row = await database
        .deleteFrom('sign_in_codes')
        .where('email_hash', '=', emailHash)
        .where('code_hash', '=', codeHash)
        .returning('email_hash')
        .executeTakeFirst();
      return row !== undefined;
    },

    async deleteExpired(now): Promise<void> {
      await database
        .deleteFrom('sign_in_codes')
        .where('expires_at', '<=', now)
        .execute();
    },
  };
}

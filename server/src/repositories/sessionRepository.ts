import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables.js';
import {
  EMPTY_RECORDS,
  type Session,
  type SessionRepository,
  type SessionWithRecords,
} from './types.js';

export function createSessionRepository(
  database: Kysely<Tables>,
): SessionRepository {
  return {
    create({ emailHash, tokenHash, expiresAt }): Promise<string> {
      return database.transaction().execute(async transaction => {
        // The no-op update returns an existing account and locks it against deletion.
        const account = await transaction
          .insertInto('accounts')
          .values({
            email_hash: emailHash,
            sync_records: JSON.stringify(EMPTY_RECORDS),
          })
          .onConflict(conflict =>
            conflict
              .column('email_hash')
              .doUpdateSet({ email_hash: emailHash }),
          )
          .returning('id')
          .executeTakeFirstOrThrow();
        await transaction
          .insertInto('sessions')
          .values({
            token_hash: tokenHash,
            account_id: account.id,
            expires_at: expiresAt,
          })
          .execute();
        return account.id;
      });
    },

    find(tokenHash): Promise<Session | undefined> {
      return database
        .selectFrom('sessions')
        .select(['account_id as accountId', 'expires_at as expiresAt'])
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst();
    },

    findWithRecords(tokenHash): Promise<SessionWithRecords | undefined> {
      return database
        .selectFrom('sessions')
        .innerJoin('accounts', 'accounts.id', 'account_id')
        .select([
          'account_id as accountId',
          'expires_at as expiresAt',
          'sync_records as records',
        ])
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst();
    },

    async extend(tokenHash, expiresAt): Promise<void> {
      await database
        .updateTable('sessions')
        .set({ expires_at: expiresAt })
        .where('token_hash', '=', tokenHash)
        .execute();
    },

    async delete(tokenHash): Promise<void> {
      await database
        .deleteFrom('sessions')
        .where('token_hash', '=', tokenHash)
        .execute();
    },

    async deleteExpired(now): Promise<void> {
      await database
        .deleteFrom('sessions')
        .where('expires_at', '<=', now)
        .execute();
    },
  };
}

import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables.js';
import type { SyncRecords } from '../schemas/sync.js';
import type { AccountRepository } from './types.js';

export function createAccountRepository(
  database: Kysely<Tables>,
): AccountRepository {
  return {
    updateRecords(accountId, update): Promise<SyncRecords | undefined> {
      return database.transaction().execute(async transaction => {
        const row = await transaction
          .selectFrom('accounts')
          .select('sync_records')
          .where('id', '=', accountId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!row) {
          return undefined;
        }
        const records = update(row.sync_records);
        await transaction
          .updateTable('accounts')
          .set({ sync_records: JSON.stringify(records) })
          .where('id', '=', accountId)
          .execute();
        return records;
      });
    },

    async deleteById(accountId): Promise<void> {
      await database
        .deleteFrom('accounts')
        .where('id', '=', accountId)
        .execute();
    },

    async deleteByEmailHash(emailHash): Promise<boolean> {
      const result = await database
        .deleteFrom('accounts')
        .where('email_hash', '=', emailHash)
        .executeTakeFirst();
      return result.numDeletedRows > 0;
    },
  };
}

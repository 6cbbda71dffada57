import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables.js';
import type { BundleRepository } from './types.js';

export function createBundleRepository(
  database: Kysely<Tables>,
): BundleRepository {
  return {
    async findJsonNewerThan(version): Promise<string | undefined> {
      const row = await database
        .selectFrom('schedule_bundle')
        .select('json')
        .where('version', '>', version)
        .executeTakeFirst();
      return row?.json;
    },

    async saveIfNewer(version, json): Promise<boolean> {
      const row = await database
        .insertInto('schedule_bundle')
        .values({ version, json })
        .onConflict(conflict =>
          conflict
            .column('is_singleton')
            .doUpdateSet({ version, json })
            .where('schedule_bundle.version', '<', version),
        )
        .returning('is_singleton')
        .executeTakeFirst();
      return row !== undefined;
    },
  };
}

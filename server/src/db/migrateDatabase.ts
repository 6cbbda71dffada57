import {
  Kysely,
  Migrator,
  PostgresDialect,
  type MigrationProvider,
} from 'kysely';
import * as createTables from './migrations/001_createTables.js';
import { createPool } from './pool.js';

const provider: MigrationProvider = {
  getMigrations: () => Promise.resolve({ '001_createTables': createTables }),
};

/** Applies pending migrations under a lock and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
  });
  const migrator = new Migrator({
    db: database,
    provider,
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}

import { Kysely, PostgresDialect } from 'kysely';
import {
  RateLimiterPostgres,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { createRequestPool } from '../db/pool.js';
import type { Tables } from '../db/tables.js';
import { createAccountRepository } from './accountRepository.js';
import { createBundleRepository } from './bundleRepository.js';
import { createCodeRepository } from './codeRepository.js';
import { createSessionRepository } from './sessionRepository.js';
import type { Repositories } from './types.js';

export function createPostgresRepositories(databaseUrl: string): Repositories {
  const pool = createRequestPool(databaseUrl);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
  });
  return {
    accounts: createAccountRepository(database),
    bundles: createBundleRepository(database),
    codes: createCodeRepository(database),
    sessions: createSessionRepository(database),

    createRateLimiter(options): RateLimiterAbstract {
      return new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      });
    },

    // Reads a table, so that a database without migrations is unhealthy too.
    async checkHealth(): Promise<void> {
      await database.selectFrom('accounts').select('id').limit(1).execute();
    },

    close: () => pool.end(),
  };
}

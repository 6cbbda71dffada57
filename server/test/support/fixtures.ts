import { createServer } from 'node:http';
import { pino } from 'pino';
import { test as baseTest, inject, vi } from 'vitest';
import { createMemoryRepositories } from '../../dev/memory/createMemoryRepositories.js';
import { createApp, type AppOptions } from '../../src/createApp.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createSmtpMailer } from '../../src/mail/createSmtpMailer.js';
import { createPostgresRepositories } from '../../src/repositories/createPostgresRepositories.js';
import type { Repositories } from '../../src/repositories/types.js';
import { createClient, type Client, type Device } from './createClient.js';
import { createTemporaryDatabase, runQuery } from './database.js';
import { listenOnLoopback } from './listenOnLoopback.js';
import { NOW } from './records.js';
import { startSmtpListener, type SmtpListener } from './smtpListener.js';

declare module 'vitest' {
  interface ProvidedContext {
    storage: 'memory' | 'postgres';
  }
}

export const MAIL_FROM = 'Bellhour <codes@bellhour.test>';
export const HASH_SECRET = 'a-secret-of-at-least-32-characters';

interface Fixtures {
  clock: { advance(durationMs: number): void };
  /** Migrated, and shared by the tests of one file. Empty for in-memory storage. */
  databaseUrl: string;
  repositories: Repositories;
  smtp: SmtpListener;
  logLines: string[];
  startInstance(overrides?: Partial<AppOptions>): Promise<Client>;
  client: Client;
  /** Signed in as EMAIL. */
  device: Device;
}

const isPostgres = inject('storage') === 'postgres';

export const test = baseTest.extend<Fixtures>({
  clock: async ({}, use) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(NOW) });
    await use({
      advance: durationMs => vi.setSystemTime(Date.now() + durationMs),
    });
    vi.useRealTimers();
  },

  databaseUrl: [
    async ({}, use) => {
      if (!isPostgres) {
        return use('');
      }
      const database = await createTemporaryDatabase();
      await migrateDatabase(database.url);
      await use(database.url);
      await database.drop();
    },
    { scope: 'file' },
  ],

  repositories: async ({ databaseUrl }, use) => {
    if (!isPostgres) {
      return use(createMemoryRepositories());
    }
    const repositories = createPostgresRepositories(databaseUrl);
    await use(repositories);
    await repositories.close();
    await runQuery(
      databaseUrl,
      'delete from accounts; delete from sign_in_codes; delete from rate_limits; delete from schedule_bundle',
    );
  },

  smtp: async ({}, use) => {
    const smtp = await startSmtpListener();
    await use(smtp);
    await smtp.close();
  },

  logLines: ({}, use) => use([]),

  startInstance: async (
    { clock: _clock, repositories, smtp, logLines, onTestFinished },
    use,
  ) => {
    await use(async overrides => {
      const app = createApp({
        repositories,
        mailer: createSmtpMailer(smtp.url, MAIL_FROM),
        logger: pino(
          { base: null, timestamp: false },
          { write: line => logLines.push(line) },
        ),
        hashSecret: HASH_SECRET,
        trustedProxies: [],
        ...overrides,
      });
      const server = createServer(app);
      onTestFinished(() => void server.close());
      return createClient(
        `http://127.0.0.1:${await listenOnLoopback(server)}`,
        smtp,
      );
    });
  },

  client: async ({ startInstance }, use) => use(await startInstance()),

  device: async ({ client }, use) => use(await client.signIn()),
});

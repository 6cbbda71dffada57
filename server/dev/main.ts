import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { runCommand } from '../src/commands/runCommand.js';
import { loadConfig } from '../src/core/config.js';
import { createApp } from '../src/createApp.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createSmtpMailer } from '../src/mail/createSmtpMailer.js';
import { createPostgresRepositories } from '../src/repositories/createPostgresRepositories.js';
import type { Repositories } from '../src/repositories/types.js';
import { publishBundleFile } from '../src/services/bundle/publishBundleFile.js';
import { startServer } from '../src/startServer.js';
import { devConfigSchema } from './config.js';
import { consoleMailer } from './consoleMailer.js';
import { createMemoryRepositories } from './memory/createMemoryRepositories.js';

const APP_BUNDLE_FILE = new URL(
  '../../src/assets/schedule-bundle.json',
  import.meta.url,
);

async function openRepositories(
  databaseUrl: string | undefined,
): Promise<Repositories> {
  if (databaseUrl === undefined) {
    console.log(
      'DATABASE_URL is not set: accounts are kept in memory until the server stops.',
    );
    return createMemoryRepositories();
  }
  await migrateDatabase(databaseUrl);
  return createPostgresRepositories(databaseUrl);
}

runCommand('Server start', async () => {
  const config = loadConfig(devConfigSchema, process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const repositories = await openRepositories(config.DATABASE_URL);

  const { version, isPublished } = await publishBundleFile(
    repositories.bundles,
    APP_BUNDLE_FILE,
  );
  if (!isPublished) {
    console.log(
      `The database already has schedule bundle version ${version} or higher.`,
    );
  }

  const app = express().use(
    cors({ origin: config.PREVIEW_ORIGIN, exposedHeaders: ['Retry-After'] }),
    createApp({
      repositories,
      logger,
      mailer: config.SMTP_URL
        ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM)
        : consoleMailer,
      hashSecret: config.HASH_SECRET,
      trustedProxies: config.TRUSTED_PROXIES,
    }),
  );
  const port = await startServer({
    app,
    port: config.PORT,
    repositories,
    logger,
  });
  console.log(`Server listening on http://localhost:${port}`);
});

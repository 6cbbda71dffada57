import { pino } from 'pino';
import { runCommand } from './commands/runCommand.js';
import { configSchema, loadConfig } from './core/config.js';
import { createApp } from './createApp.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';
import { createPostgresRepositories } from './repositories/createPostgresRepositories.js';
import { startServer } from './startServer.js';

runCommand('Server start', async () => {
  const config = loadConfig(configSchema, process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const repositories = createPostgresRepositories(config.DATABASE_URL);
  const app = createApp({
    repositories,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    hashSecret: config.HASH_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
  });
  const port = await startServer({
    app,
    port: config.PORT,
    repositories,
    logger,
  });
  logger.info({ port }, 'Listening');
});

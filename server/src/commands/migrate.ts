import { configSchema, loadConfig } from '../core/config.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { runCommand } from './runCommand.js';

runCommand('Migration', async () => {
  const config = loadConfig(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const names = await migrateDatabase(config.DATABASE_URL);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'No pending migrations.',
  );
});

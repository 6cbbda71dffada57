import { resolve } from 'node:path';
import { configSchema, loadConfig } from '../core/config.js';
import { createPostgresRepositories } from '../repositories/createPostgresRepositories.js';
import { publishBundleFile } from '../services/bundle/publishBundleFile.js';
import { runCommand } from './runCommand.js';

runCommand('Publishing', async () => {
  const [file, ...extraArguments] = process.argv.slice(2);
  if (file === undefined || extraArguments.length > 0) {
    throw new Error('Expected one file: npm run bundle:publish -- FILE');
  }
  const config = loadConfig(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const repositories = createPostgresRepositories(config.DATABASE_URL);
  // npm runs scripts in server/ and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const { version, isPublished } = await publishBundleFile(
    repositories.bundles,
    path,
  );
  await repositories.close();
  if (!isPublished) {
    throw new Error(
      `version: Expected a higher version than the published one (found ${version})`,
    );
  }
  console.log(`Published bundle version ${version}.`);
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { readAppBundle } from '../support/appBundle.js';
import { createEmptyDatabase } from '../support/createEmptyDatabase.js';
import { test } from '../support/fixtures.js';
import { spawnScript } from '../support/spawnScript.js';

async function publishBundle(databaseUrl: string, overrides: object) {
  const directory = await mkdtemp(join(tmpdir(), 'bellhour-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(
    join(directory, 'bundle.json'),
    JSON.stringify({ ...readAppBundle(), ...overrides }),
  );
  return spawnScript(['src/commands/publishBundle.ts', 'bundle.json'], {
    DATABASE_URL: databaseUrl,
    INIT_CWD: directory,
  }).result;
}

test('two concurrent migrate commands apply each migration once', async () => {
  const databaseUrl = await createEmptyDatabase();
  const runMigrate = () =>
    spawnScript(['src/commands/migrate.ts'], { DATABASE_URL: databaseUrl })
      .result;
  const results = await Promise.all([runMigrate(), runMigrate()]);
  expect(results.map(({ output }) => output).toSorted()).toEqual([
    'Applied 001_createTables.\n',
    'No pending migrations.\n',
  ]);
});

test('bundle:publish updates a running server', async ({
  client,
  databaseUrl,
}) => {
  await publishBundle(databaseUrl, { version: 7 });
  expect((await client.http.get('/bundle')).body.version).toBe(7);
});

test('bundle:publish fails for a version that is not higher', async ({
  repositories,
  databaseUrl,
}) => {
  await repositories.bundles.saveIfNewer(7, '{}');
  expect(await publishBundle(databaseUrl, { version: 7 })).toEqual({
    exitCode: 1,
    output:
      'Publishing failed. version: Expected a higher version than the published one (found 7)\n',
  });
});

test('bundle:publish fails for an invalid bundle', async ({ databaseUrl }) => {
  expect(await publishBundle(databaseUrl, { holydays: [] })).toEqual({
    exitCode: 1,
    output:
      'Publishing failed. Invalid bundle:\n  holydays: Unknown key (found [])\n',
  });
});

import { expect } from 'vitest';
import { MINUTE_MS } from '../../src/core/time.js';
import { purgeExpired } from '../../src/services/auth/purgeExpired.js';
import { runQuery } from '../support/database.js';
import { test } from '../support/fixtures.js';
import { buildAlarm, buildList } from '../support/records.js';

test('stores no readable address, code, token or IP address', async ({
  client,
  device,
  databaseUrl,
}) => {
  const code = await client.receiveCode();
  const rows = await runQuery(
    databaseUrl,
    `select encode(email_hash, 'escape') || sync_records as content from accounts
     union all select encode(token_hash, 'escape') from sessions
     union all select encode(email_hash || code_hash, 'escape') from sign_in_codes
     union all select key from rate_limits`,
  );
  const secrets = ['example.com', '127.0.0.1', code, device.token];
  expect(
    secrets.filter(secret => JSON.stringify(rows).includes(secret)),
  ).toEqual([]);
});

test('creates no account before verification', async ({
  client,
  databaseUrl,
}) => {
  await client.receiveCode();
  expect(await runQuery(databaseUrl, 'select id from accounts')).toEqual([]);
});

test('leaves no account or session row when a deletion races with PUTs', async ({
  device,
  databaseUrl,
}) => {
  await Promise.all([
    ...buildList(10, index => device.putSync({ alarms: [buildAlarm(index)] })),
    device.deleteAccount().expect(204),
  ]);
  expect(
    await runQuery(
      databaseUrl,
      'select id from accounts union all select account_id from sessions',
    ),
  ).toEqual([]);
});

test('the purge deletes an expired code', async ({
  client,
  clock,
  repositories,
  databaseUrl,
}) => {
  await client.receiveCode();
  clock.advance(10 * MINUTE_MS);
  await purgeExpired(repositories);
  expect(await runQuery(databaseUrl, 'select 1 from sign_in_codes')).toEqual(
    [],
  );
});

import { expect } from 'vitest';
import { buildWrongCode, type Client } from '../support/createClient.js';
import { runQuery } from '../support/database.js';
import { test as baseTest } from '../support/fixtures.js';
import { openRepositories } from '../support/openRepositories.js';
import { buildAlarm, buildList, NO_CHANGES } from '../support/records.js';

const test = baseTest.extend<{ secondClient: Client }>({
  secondClient: async ({ startInstance, databaseUrl }, use) =>
    use(await startInstance({ repositories: openRepositories(databaseUrl) })),
});

test('shares the resend limit between instances', async ({
  client,
  secondClient,
}) => {
  await client.requestCode();
  expect((await secondClient.requestCode()).status).toBe(429);
});

test('verifies a code that another instance sent', async ({
  client,
  secondClient,
}) => {
  expect(
    (await secondClient.verifyCode(await client.receiveCode())).status,
  ).toBe(200);
});

test('counts 50 concurrent guesses as 5 attempts', async ({
  client,
  secondClient,
  databaseUrl,
}) => {
  const wrongCode = buildWrongCode(await client.receiveCode());
  await Promise.all(
    buildList(50, index =>
      (index % 2 ? client : secondClient).verifyCode(wrongCode).expect(400),
    ),
  );
  expect(
    await runQuery(databaseUrl, 'select attempt_count from sign_in_codes'),
  ).toEqual([{ attempt_count: 5 }]);
});

test('keeps the alarms of concurrent PUTs to two instances', async ({
  client,
  secondClient,
  device,
}) => {
  await Promise.all(
    buildList(24, index =>
      (index % 2 ? client : secondClient).http
        .put('/sync')
        .set(device.headers)
        .send({ ...NO_CHANGES, alarms: [buildAlarm(index)] })
        .expect(200),
    ),
  );
  expect((await device.getSync()).body.alarms).toHaveLength(24);
});

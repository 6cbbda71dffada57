import { expect } from 'vitest';
import { hashToken } from '../../src/core/hashing.js';
import { DAY_MS } from '../../src/core/time.js';
import { purgeExpired } from '../../src/services/auth/purgeExpired.js';
import { test } from '../support/fixtures.js';
import { buildAlarm } from '../support/records.js';
import { getRefusal } from '../support/responses.js';

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

test.for([
  ['get', '/sync'],
  ['put', '/sync'],
  ['post', '/auth/sign-out'],
  ['delete', '/account'],
] as const)(
  '%s %s refuses an unknown token',
  async ([method, path], { client }) => {
    const response = await client.http[method](path)
      .set('Authorization', 'Bearer unknown')
      .send({});
    expect(getRefusal(response)).toEqual(UNAUTHORIZED);
  },
);

test('refuses a request without a token', async ({ client }) => {
  expect(getRefusal(await client.http.get('/sync'))).toEqual(UNAUTHORIZED);
});

test('expires a token after 90 idle days', async ({ device, clock }) => {
  clock.advance(90 * DAY_MS);
  expect(getRefusal(await device.getSync())).toEqual(UNAUTHORIZED);
});

test('extends a token on use', async ({ device, clock }) => {
  clock.advance(89 * DAY_MS);
  await device.getSync();
  clock.advance(89 * DAY_MS);
  expect((await device.getSync()).status).toBe(200);
});

test('sign-out revokes the token', async ({ device }) => {
  await device.signOut().expect(204);
  expect(getRefusal(await device.getSync())).toEqual(UNAUTHORIZED);
});

test('sign-out leaves other devices signed in', async ({ client, device }) => {
  await (await client.signIn()).signOut();
  expect((await device.getSync()).status).toBe(200);
});

test('account deletion signs out every device', async ({ client, device }) => {
  await (await client.signIn()).deleteAccount().expect(204);
  expect(getRefusal(await device.getSync())).toEqual(UNAUTHORIZED);
});

test('account deletion leaves other accounts intact', async ({
  client,
  device,
}) => {
  await (await client.signIn('other@example.com')).deleteAccount();
  expect((await device.getSync()).status).toBe(200);
});

test('a sign-in after deletion starts a new, empty account', async ({
  client,
  device,
}) => {
  await device.putSync({ alarms: [buildAlarm(1)] });
  await device.deleteAccount();
  const response = await (await client.signIn()).getSync();
  expect(response.body).toMatchObject({
    alarms: [],
    accountId: expect.not.stringContaining(device.accountId),
  });
});

test('the purge deletes an expired session', async ({
  device,
  clock,
  repositories,
}) => {
  clock.advance(90 * DAY_MS);
  await purgeExpired(repositories);
  expect(
    await repositories.sessions.find(hashToken(device.token)),
  ).toBeUndefined();
});

test('the purge keeps a valid session', async ({ device, repositories }) => {
  await purgeExpired(repositories);
  expect((await device.getSync()).status).toBe(200);
});

test('the purge keeps a valid code', async ({ client, repositories }) => {
  const code = await client.receiveCode();
  await purgeExpired(repositories);
  expect((await client.verifyCode(code)).status).toBe(200);
});

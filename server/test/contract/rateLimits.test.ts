import { expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time.js';
import type { Client } from '../support/createClient.js';
import { test } from '../support/fixtures.js';
import { buildList } from '../support/records.js';
import { countStatuses, getRefusal } from '../support/responses.js';

function verifyFromIp(client: Client, ip: string) {
  return client.verifyCode('000000').set('X-Forwarded-For', ip);
}

async function exhaustIpLimit(client: Client, ip: string) {
  for (let index = 0; index < 200; index++) {
    await verifyFromIp(client, ip).expect(400);
  }
}

test('refuses a second code within a minute', async ({ client }) => {
  await client.requestCode();
  expect(getRefusal(await client.requestCode('TRADER@example.com'))).toEqual({
    status: 429,
    code: 'rate_limited',
  });
});

test('reports the remaining delay in Retry-After', async ({
  client,
  clock,
}) => {
  await client.requestCode();
  clock.advance(18_000);
  expect((await client.requestCode()).get('Retry-After')).toBe('42');
});

test('sends one code for 20 concurrent requests', async ({ client }) => {
  expect(
    await countStatuses(buildList(20, () => client.requestCode())),
  ).toEqual({ 204: 1, 429: 19 });
});

test('does not count refused requests', async ({ client, clock }) => {
  await Promise.all(buildList(20, () => client.requestCode()));
  clock.advance(MINUTE_MS);
  expect((await client.requestCode()).status).toBe(204);
});

test('allows a new code right after a sign-in', async ({ client }) => {
  await client.signIn();
  expect((await client.requestCode()).status).toBe(204);
});

test('refuses a sixth code until the hour ends', async ({ client, clock }) => {
  for (let index = 0; index < 5; index++) {
    clock.advance(MINUTE_MS);
    await client.requestCode().expect(204);
  }
  expect((await client.requestCode()).get('Retry-After')).toBe('3360');
});

test('refuses an eleventh code until the day ends', async ({
  client,
  clock,
}) => {
  for (let index = 0; index < 10; index++) {
    await client.requestCode().expect(204);
    clock.advance(HOUR_MS);
  }
  expect((await client.requestCode()).get('Retry-After')).toBe('50400');
});

test('does not count messages that the SMTP server rejected', async ({
  client,
  smtp,
}) => {
  smtp.setBeforeReply(() => Promise.reject(new Error('Rejected')));
  for (let index = 0; index < 10; index++) {
    await client.requestCode().expect(503);
  }
  smtp.setBeforeReply(() => Promise.resolve());
  expect((await client.requestCode()).status).toBe(204);
});

test('sends 60 codes an hour for one IP address', async ({ client }) => {
  const requests = buildList(61, index =>
    client.requestCode(`trader${index}@example.com`),
  );
  expect(await countStatuses(requests)).toEqual({ 204: 60, 429: 1 });
});

test('ignores X-Forwarded-For without a trusted proxy', async ({ client }) => {
  await exhaustIpLimit(client, '192.0.2.1');
  expect((await verifyFromIp(client, '192.0.2.2')).status).toBe(429);
});

test('limits each client behind a trusted proxy separately', async ({
  startInstance,
}) => {
  const client = await startInstance({ trustedProxies: ['127.0.0.1'] });
  await exhaustIpLimit(client, '192.0.2.1');
  expect((await verifyFromIp(client, '192.0.2.2')).status).toBe(400);
});

test('limits an IPv6 /64 as one client', async ({ startInstance }) => {
  const client = await startInstance({ trustedProxies: ['127.0.0.1'] });
  await exhaustIpLimit(client, '2001:db8::1');
  expect((await verifyFromIp(client, '2001:db8::ffff:2')).status).toBe(429);
});

import pg from 'pg';
import { describe, expect } from 'vitest';
import { createSmtpMailer } from '../../src/mail/createSmtpMailer.js';
import type { Client } from '../support/createClient.js';
import { runQuery } from '../support/database.js';
import { test as baseTest, MAIL_FROM } from '../support/fixtures.js';
import { openRepositories } from '../support/openRepositories.js';
import { buildAlarm } from '../support/records.js';
import { getRefusal } from '../support/responses.js';
import { startProxy } from '../support/startProxy.js';

type Proxy = Awaited<ReturnType<typeof startProxy>>;

const UNAVAILABLE = { status: 503, code: 'service_unavailable' };

const test = baseTest.extend<{
  databaseProxy: Proxy;
  smtpProxy: Proxy;
  client: Client;
}>({
  databaseProxy: async ({ databaseUrl }, use) =>
    use(await startProxy(databaseUrl)),
  smtpProxy: async ({ smtp }, use) => use(await startProxy(smtp.url)),
  client: async ({ startInstance, databaseProxy, smtpProxy }, use) =>
    use(
      await startInstance({
        repositories: openRepositories(databaseProxy.url),
        mailer: createSmtpMailer(smtpProxy.url, MAIL_FROM),
      }),
    ),
});

describe('with PostgreSQL down', () => {
  test.for(['/health', '/bundle', '/sync'])(
    'GET %s answers 503',
    async (path, { client, device, databaseProxy }) => {
      databaseProxy.stop();
      expect(
        getRefusal(await client.http.get(path).set(device.headers)),
      ).toEqual(UNAVAILABLE);
    },
  );

  test('a code request answers 503', async ({ client, databaseProxy }) => {
    databaseProxy.stop();
    expect(getRefusal(await client.requestCode())).toEqual(UNAVAILABLE);
  });

  test('sync recovers without a restart', async ({ device, databaseProxy }) => {
    databaseProxy.stop();
    await device.getSync().expect(503);
    await databaseProxy.restart();
    expect((await device.getSync()).status).toBe(200);
  });

  test('a PUT that loses its connection in a transaction answers 503', async ({
    device,
    databaseUrl,
    databaseProxy,
  }) => {
    const lockHolder = new pg.Client(databaseUrl);
    await lockHolder.connect();
    await lockHolder.query('begin; select from accounts for update');
    const response = device
      .putSync({ alarms: [buildAlarm(1)] })
      .then(getRefusal);
    const blockedQuery =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await expect
      .poll(() => runQuery(databaseUrl, blockedQuery), { timeout: 4000 })
      .toHaveLength(1);
    databaseProxy.stop();
    await lockHolder.end();
    expect(await response).toEqual(UNAVAILABLE);
  });
});

describe('with PostgreSQL unresponsive', () => {
  test('a new connection times out with 503', async ({
    client,
    databaseProxy,
  }) => {
    databaseProxy.setDroppingData(true);
    expect(getRefusal(await client.http.get('/bundle'))).toEqual(UNAVAILABLE);
  });

  test('a connection that timed out is not reused', async ({
    client,
    databaseProxy,
  }) => {
    await client.http.get('/bundle').expect(204);
    databaseProxy.setDroppingData(true);
    await client.http.get('/bundle').expect(503);
    databaseProxy.setDroppingData(false);
    expect((await client.http.get('/bundle')).status).toBe(204);
  });
});

describe('with SMTP down', () => {
  test('a code request answers 503', async ({ client, smtpProxy }) => {
    smtpProxy.stop();
    expect(getRefusal(await client.requestCode())).toEqual(UNAVAILABLE);
  });

  test('a code request succeeds as soon as SMTP returns', async ({
    client,
    smtpProxy,
  }) => {
    smtpProxy.stop();
    await client.requestCode().expect(503);
    await smtpProxy.restart();
    expect((await client.requestCode()).status).toBe(204);
  });

  test('a stalled delivery times out with 503', async ({ client, smtp }) => {
    smtp.setBeforeReply(() => new Promise(() => {}));
    expect(getRefusal(await client.requestCode())).toEqual(UNAVAILABLE);
  });
});

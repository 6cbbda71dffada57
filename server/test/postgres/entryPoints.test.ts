import { describe, expect } from 'vitest';
import { createClient } from '../support/createClient.js';
import { createEmptyDatabase } from '../support/createEmptyDatabase.js';
import { HASH_SECRET, MAIL_FROM, test } from '../support/fixtures.js';
import type { SmtpListener } from '../support/smtpListener.js';
import { spawnScript } from '../support/spawnScript.js';

const PREVIEW_ORIGIN = 'http://localhost:5173';

async function startEntryPoint(
  file: string,
  smtp: SmtpListener,
  env: Record<string, string> = {},
) {
  const script = spawnScript([file], { PORT: '0', ...env });
  const port = await script.waitForOutput(/(?:"port":|localhost:)(\d+)/);
  return { ...script, client: createClient(`http://127.0.0.1:${port}`, smtp) };
}

function startProduction(databaseUrl: string, smtp: SmtpListener) {
  return startEntryPoint('src/main.ts', smtp, {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM,
    HASH_SECRET,
  });
}

describe('the production entry', () => {
  test('refuses to start without its secret', async ({ databaseUrl, smtp }) => {
    const { result } = spawnScript(['src/main.ts'], {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM,
    });
    expect(await result).toEqual({
      exitCode: 1,
      output: expect.stringContaining(
        'HASH_SECRET: Expected at least 32 characters',
      ),
    });
  });

  test('is unhealthy on a database without migrations', async ({ smtp }) => {
    const { client } = await startProduction(await createEmptyDatabase(), smtp);
    expect((await client.http.get('/health')).status).toBe(503);
  });

  test('allows no browser origin', async ({ databaseUrl, smtp }) => {
    const { client } = await startProduction(databaseUrl, smtp);
    const response = await client.http
      .get('/health')
      .set('Origin', PREVIEW_ORIGIN)
      .expect(200);
    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });

  test('finishes a request in flight before it exits on SIGTERM', async ({
    databaseUrl,
    smtp,
  }) => {
    const server = await startProduction(databaseUrl, smtp);
    smtp.setBeforeReply(async () => {
      server.child.kill('SIGTERM');
      await server.waitForOutput(/(Stopping)/);
    });
    const response = await server.client
      .requestCode()
      .set('Connection', 'keep-alive');
    expect([response.status, (await server.result).exitCode]).toEqual([204, 0]);
  });
});

describe('the development entry', () => {
  test('prints a code that signs in', async ({ smtp }) => {
    const { client, waitForOutput } = await startEntryPoint(
      'dev/main.ts',
      smtp,
    );
    await client.requestCode();
    const code = await waitForOutput(
      /^Sign-in code for trader@example\.com: (\d{6})$/m,
    );
    expect((await client.verifyCode(code)).status).toBe(200);
  });

  test("allows the preview's origin", async ({ smtp }) => {
    const { client } = await startEntryPoint('dev/main.ts', smtp);
    const response = await client.http
      .options('/sync')
      .set('Origin', PREVIEW_ORIGIN);
    expect(response.get('Access-Control-Allow-Origin')).toBe(
      'http://localhost:5173',
    );
  });

  test("migrates DATABASE_URL and publishes the app's bundle", async ({
    smtp,
  }) => {
    const { client } = await startEntryPoint('dev/main.ts', smtp, {
      DATABASE_URL: await createEmptyDatabase(),
    });
    expect((await client.http.get('/bundle')).body.exchanges).toHaveLength(18);
  });
});

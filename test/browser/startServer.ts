import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

async function readServerUrl(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const port = line.match(/listening on \S+:(\d+)/)?.[1];
    if (port) {
      return `http://127.0.0.1:${port}`;
    }
  }
  throw new Error('server/dev/main.ts exited before it was listening');
}

/**
 * Starts the real server on a free port, with an SMTP listener and a temporary
 * database beside DATABASE_URL. Browsers may call it from `previewUrl`.
 */
export async function startServer(previewUrl: string) {
  // The server's modules are ESM, and this file is loaded as CommonJS.
  const { createTemporaryDatabase } =
    await import('../../server/test/support/database.js');
  const { startSmtpListener } =
    await import('../../server/test/support/smtpListener.js');

  const database = await createTemporaryDatabase();
  const smtp = await startSmtpListener();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      PREVIEW_ORIGIN: previewUrl,
      LOG_LEVEL: 'silent',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill();
    await exit;
    await smtp.close();
    await database.drop();
  }

  /** The code in the latest message to `email`. */
  function getCode(email: string) {
    return smtp.messages
      .findLast(({ to }) => to[0].address === email)
      ?.text.match(/\d{6}/)[0];
  }

  try {
    return { url: await readServerUrl(child), getCode, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

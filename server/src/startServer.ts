import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { summarizeError } from './core/logging.js';
import { HOUR_MS } from './core/time.js';
import type { Repositories } from './repositories/types.js';
import { purgeExpired } from './services/auth/purgeExpired.js';

/** Exceeds the 60 seconds for which load balancers commonly reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
  app: RequestListener;
  port: number;
  repositories: Repositories;
  logger: Logger;
}

async function drainConnections(server: Server): Promise<void> {
  // close() leaves a keep-alive connection open if it has a request in flight.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const forceTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}

/** Serves until SIGINT or SIGTERM, then finishes requests in flight. Returns the port. */
export async function startServer({
  app,
  port,
  repositories,
  logger,
}: ServerOptions): Promise<number> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port), 'listening');

  const runPurge = (): void => {
    purgeExpired(repositories).catch((error: unknown) =>
      logger.warn(summarizeError(error), 'Purge failed'),
    );
  };
  const purgeTimer = setInterval(runPurge, HOUR_MS);
  runPurge();

  // Under npm, one Ctrl-C arrives twice: from the terminal and forwarded.
  const stopSignal = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  void stopSignal.then(async () => {
    logger.info('Stopping');
    clearInterval(purgeTimer);
    await drainConnections(server);
    await repositories.close();
  });

  return (server.address() as AddressInfo).port;
}

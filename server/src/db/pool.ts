import pg from 'pg';

// Together these stay under the app's 10-second request timeout.
const CONNECT_TIMEOUT_MS = 3000;
const CHECKOUT_TIMEOUT_MS = 5000;

export function createPool(
  databaseUrl: string,
  options: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  // Without listeners, a lost connection would end the process. The pool
  // discards that connection, and any query on it rejects with the error.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** A pool on which neither a request nor a row lock can hang. */
export function createRequestPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, {
    statement_timeout: CHECKOUT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: CHECKOUT_TIMEOUT_MS,
  });
  // pg's query_timeout would return an unresponsive connection to the pool.
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', client => {
    timers.set(
      client,
      setTimeout(() => void client.end(), CHECKOUT_TIMEOUT_MS),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
  return pool;
}

import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<unknown>;
}

export async function runQuery(
  url: string,
  sql: string,
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `bellhour_test_${randomBytes(6).toString('hex')}`;
  await runQuery(SERVER_URL, `create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runQuery(SERVER_URL, `drop database ${name}`),
  };
}

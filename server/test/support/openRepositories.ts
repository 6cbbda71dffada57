import { onTestFinished } from 'vitest';
import { createPostgresRepositories } from '../../src/repositories/createPostgresRepositories.js';

/** Repositories on a connection pool of their own, closed after the test. */
export function openRepositories(databaseUrl: string) {
  const repositories = createPostgresRepositories(databaseUrl);
  onTestFinished(() => repositories.close());
  return repositories;
}

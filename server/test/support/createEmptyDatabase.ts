import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from './database.js';

/** Returns the URL of a database without migrations, dropped after the test. */
export async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(async () => void (await database.drop()));
  return database.url;
}

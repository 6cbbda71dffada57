import { describeFailure } from '../../src/commands/runCommand.js';
import { createTemporaryDatabase } from './database.js';

/** Ends the run with one message, in place of one failure per test. */
export async function setup() {
  try {
    await (await createTemporaryDatabase()).drop();
  } catch (error) {
    console.error(
      `The server's tests need PostgreSQL (${describeFailure(error)}).\n` +
        'Start it, and set DATABASE_URL to a role that may create databases, such as postgres://user:password@localhost:5432/postgres.',
    );
    process.exit(1);
  }
}

// Stops `npm test` with one message when something is missing. The server's
// tests, which run next, do the same for PostgreSQL.
import { existsSync } from 'node:fs';
import { findChromium } from './findChromium';

try {
  findChromium();
  if (!existsSync('server/node_modules')) {
    throw new Error(
      "The server's packages are missing. Run `npm ci --prefix server`.",
    );
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

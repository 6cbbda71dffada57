import type { Repositories } from '../../repositories/types.js';

/** Rate limiters purge their own entries. */
export async function purgeExpired({
  codes,
  sessions,
}: Repositories): Promise<void> {
  const now = new Date();
  await codes.deleteExpired(now);
  await sessions.deleteExpired(now);
}

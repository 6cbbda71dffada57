import { createHash, createHmac } from 'node:crypto';

/** `purpose` keeps a hash from one table from matching a hash in another. */
export type KeyedHash = (
  purpose: 'email' | 'code' | 'rateLimit',
  value: string,
) => Buffer;

export function createKeyedHash(secret: string): KeyedHash {
  return (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}

/** A token has 256 random bits, so its hash needs no key. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

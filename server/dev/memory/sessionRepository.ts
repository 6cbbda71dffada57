import { randomUUID } from 'node:crypto';
import {
  EMPTY_RECORDS,
  type Session,
  type SessionRepository,
} from '../../src/repositories/types.js';
import { findAccount, type MemoryAccount } from './accountRepository.js';
import { deleteWhere } from './deleteWhere.js';

export function createMemorySessionRepository(
  accountsById: Map<string, MemoryAccount>,
): SessionRepository {
  const sessionsByTokenHash = new Map<string, Session>();
  return {
    async create({ emailHash, tokenHash, expiresAt }): Promise<string> {
      const account = findAccount(accountsById, emailHash) ?? {
        id: randomUUID(),
        emailHash,
        records: EMPTY_RECORDS,
      };
      accountsById.set(account.id, account);
      sessionsByTokenHash.set(tokenHash.toString('hex'), {
        accountId: account.id,
        expiresAt,
      });
      return account.id;
    },

    async find(tokenHash): Promise<Session | undefined> {
      const session = sessionsByTokenHash.get(tokenHash.toString('hex'));
      return session && accountsById.has(session.accountId)
        ? session
        : undefined;
    },

    async extend(tokenHash, expiresAt): Promise<void> {
      const session = sessionsByTokenHash.get(tokenHash.toString('hex'));
      if (session) {
        session.expiresAt = expiresAt;
      }
    },

    async delete(tokenHash): Promise<void> {
      sessionsByTokenHash.delete(tokenHash.toString('hex'));
    },

    async deleteExpired(now): Promise<void> {
      deleteWhere(sessionsByTokenHash, session => session.expiresAt <= now);
    },
  };
}

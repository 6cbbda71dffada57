import { randomUUID } from 'node:crypto';
import {
  EMPTY_RECORDS,
  type Session,
  type SessionRepository,
  type SessionWithRecords,
} from '../../src/repositories/types.js';
import { findAccount, type MemoryAccount } from './accountRepository.js';
import { deleteWhere } from './deleteWhere.js';

export function createMemorySessionRepository(
  accountsById: Map<string, MemoryAccount>,
): SessionRepository {
  const sessionsByTokenHash = new Map<string, Session>();

  async function findWithRecords(
    tokenHash: Buffer,
  ): Promise<SessionWithRecords | undefined> {
    const session = sessionsByTokenHash.get(tokenHash.toString('hex'));
    const account = session && accountsById.get(session.accountId);
    return account && { ...session, records: account.records };
  }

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

    find: findWithRecords,
    findWithRecords,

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

import type { AccountRepository } from '../../src/repositories/types.js';
import type { SyncRecords } from '../../src/schemas/sync.js';

export interface MemoryAccount {
  id: string;
  emailHash: Buffer;
  records: SyncRecords;
}

export function findAccount(
  accountsById: Map<string, MemoryAccount>,
  emailHash: Buffer,
): MemoryAccount | undefined {
  return [...accountsById.values()].find(account =>
    account.emailHash.equals(emailHash),
  );
}

export function createMemoryAccountRepository(
  accountsById: Map<string, MemoryAccount>,
): AccountRepository {
  return {
    async updateRecords(accountId, update): Promise<SyncRecords | undefined> {
      const account = accountsById.get(accountId);
      if (account) {
        account.records = update(account.records);
      }
      return account?.records;
    },

    async deleteById(accountId): Promise<void> {
      accountsById.delete(accountId);
    },

    async deleteByEmailHash(emailHash): Promise<boolean> {
      const account = findAccount(accountsById, emailHash);
      return account !== undefined && accountsById.delete(account.id);
    },
  };
}

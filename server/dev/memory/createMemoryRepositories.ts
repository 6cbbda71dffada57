import { RateLimiterMemory } from 'rate-limiter-flexible';
import type {
  BundleRepository,
  Repositories,
} from '../../src/repositories/types.js';
import {
  createMemoryAccountRepository,
  type MemoryAccount,
} from './accountRepository.js';
import { createMemoryCodeRepository } from './codeRepository.js';
import { createMemorySessionRepository } from './sessionRepository.js';

function createMemoryBundleRepository(): BundleRepository {
  let stored: { version: number; json: string } | undefined;
  return {
    async findJsonNewerThan(version): Promise<string | undefined> {
      return stored && stored.version > version ? stored.json : undefined;
    },

    async saveIfNewer(version, json): Promise<boolean> {
      if (stored && stored.version >= version) {
        return false;
      }
      stored = { version, json };
      return true;
    },
  };
}

/** No method awaits between a read and a write, which makes each one atomic. */
export function createMemoryRepositories(): Repositories {
  const accountsById = new Map<string, MemoryAccount>();
  return {
    accounts: createMemoryAccountRepository(accountsById),
    bundles: createMemoryBundleRepository(),
    codes: createMemoryCodeRepository(),
    sessions: createMemorySessionRepository(accountsById),
    createRateLimiter: options => new RateLimiterMemory(options),
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

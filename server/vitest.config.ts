import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 30_000, hookTimeout: 30_000 };

// The contract suite runs twice, once per kind of repository.
export default defineConfig({
  test: {
    projects: [
      { test: { ...timeouts, name: 'unit', include: ['src/**/*.test.ts'] } },
      {
        test: {
          ...timeouts,
          name: 'memory',
          include: ['test/contract/*.test.ts'],
          provide: { storage: 'memory' },
        },
      },
      {
        test: {
          ...timeouts,
          name: 'postgres',
          include: ['test/{contract,postgres}/*.test.ts'],
          provide: { storage: 'postgres' },
          globalSetup: 'test/support/requirePostgres.ts',
        },
      },
    ],
  },
});

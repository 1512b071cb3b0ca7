import os from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker can hold a database of 800 MB, or a browser.
const WORKER_BYTES = 1.5 * 2 ** 30;
const maxWorkers = Math.max(
  1,
  Math.min(os.availableParallelism(), Math.floor(os.totalmem() / WORKER_BYTES), 6),
);

export default defineConfig({
  test: {
    maxWorkers,
    projects: [
      { test: { name: 'core', include: ['packages/core/test/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: ['apps/server/test/support/global-setup.ts'],
          maxConcurrency: 3,
          testTimeout: 240_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: ['e2e/support/global-setup.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
          maxWorkers: Math.min(maxWorkers, 2),
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});

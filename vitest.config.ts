import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// A worker can hold a database of 800 MB, or a browser.
const WORKER_BYTES = 1.5 * 2 ** 30;
const maxWorkers = Math.max(
  1,
  Math.min(os.availableParallelism(), Math.floor(os.totalmem() / WORKER_BYTES), 6),
);

const withServer = {
  // A worker loads the server once for all its files. So a file must undo its mocks and fake timers.
  isolate: false,
  experimental: { fsModuleCache: true, fsModuleCachePath: 'test-output/cache/modules' },
  testTimeout: 240_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};
const POSTGRES = 'apps/server/test/support/shared-postgres.ts';

export default defineConfig({
  test: {
    maxWorkers,
    projects: [
      { test: { name: 'core', include: ['packages/core/test/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          ...withServer,
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: ['apps/server/test/support/global-setup.ts', POSTGRES],
          maxConcurrency: 3,
        },
      },
      {
        resolve: { alias: { '@/': fileURLToPath(new URL('./apps/mobile/src/', import.meta.url)) } },
        test: {
          ...withServer,
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: ['e2e/support/global-setup.ts', POSTGRES],
          maxWorkers: Math.min(maxWorkers, 3),
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});

import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

import importAliases from './importAliases.js';

// Each file has its own connection pool, and PostgreSQL allows 100 connections by default.
const workerCount = Math.min(4, availableParallelism());

export default defineConfig({
  resolve: { alias: importAliases },
  test: {
    hookTimeout: 120_000,
    maxWorkers: workerCount,
    maxConcurrency: workerCount,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: [
            '{server,packages/contract}/src/**/*.test.ts',
            '{dev,bench,scripts}/**/*.test.ts',
          ],
          globalSetup: ['dev/testing/setUpTemplateDatabase.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup: ['dev/testing/setUpTemplateDatabase.ts', 'e2e/support/previewBuild.ts'],
          testTimeout: 120_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});

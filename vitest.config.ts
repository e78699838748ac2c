import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const withPostgres = 'scripts/postgresForTests.ts';

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Nothing here keeps state in a module, so files can share a worker and load each library once.
    isolate: false,
    projects: [
      { name: 'core', include: ['core/**/*.test.ts'] },
      {
        name: 'mobile',
        include: ['mobile/**/*.test.ts'],
        exclude: ['**/node_modules/**', 'mobile/lib/sync/**'],
      },
      { name: 'sync', include: ['mobile/lib/sync/**/*.test.ts'], globalSetup: withPostgres },
      { name: 'server', include: ['{server,dev}/**/*.test.ts'], globalSetup: withPostgres },
      {
        name: 'trials',
        // `--mode long` runs each trial at full length, and adds those too slow for every run.
        include: ['trials/*.test.ts', ...(mode === 'long' ? ['trials/*.long.ts'] : [])],
        testTimeout: mode === 'long' ? 30 * 60_000 : 120_000,
        env: { TRIAL_LENGTH: mode === 'long' ? 'long' : 'short' },
        globalSetup: [withPostgres, 'trials/support/buildFirst.ts'],
      },
    ].map((test) => ({ extends: true as const, test })),
  },
}));

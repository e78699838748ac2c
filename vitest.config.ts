import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Nothing here keeps state in a module, so files can share a worker and load each library once.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'scripts/postgresForTests.ts',
        },
      },
      {
        extends: true,
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: {
          name: 'mobile',
          include: ['mobile/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'mobile/lib/sync/**'],
        },
      },
      {
        extends: true,
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: {
          name: 'sync',
          include: ['mobile/lib/sync/**/*.test.ts'],
          globalSetup: 'scripts/postgresForTests.ts',
        },
      },
    ],
  },
});

import { defineConfig } from '@playwright/test';
import { phone, systemChromium } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/buildFirst.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Generous, because other checks run on the same cores. Speed is the benchmarks' business.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...phone,
    // A sheet that slides between a press and its release loses the tap.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: systemChromium,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

import process from 'node:process';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';
import { SIZES } from './support/looks';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/serve-app.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only stop a hung test: a small or busy machine is slow.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Never the home's zone, so that a time shown in the phone's own is caught.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: SIZES.phone },
    },
    {
      name: 'tablet',
      use: { viewport: SIZES.tablet },
      grep: /\bacceptance \d/,
    },
  ],
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/hub,apps/server,bench,deploy,dev,packages}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    // These only stop a hung test: whole programs start slowly on a small or busy machine.
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: {
      poll: { timeout: 20_000, interval: 20 },
    },
  },
});

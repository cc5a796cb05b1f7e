import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The phone app's tests run under jest-expo.
    include: ['{packages,apps/api,apps/console,dev,bench}/**/*.test.ts'],
    setupFiles: ['vitest.setup.ts'],
    // Each worker opens its own pools, and a default PostgreSQL allows 100 connections.
    maxWorkers: 2,
    // Files share no state but modules, and importing the API again for each one takes a second.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

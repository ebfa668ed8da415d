import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

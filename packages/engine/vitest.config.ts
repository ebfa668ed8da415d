import { defineConfig } from 'vitest/config';

/** The property tests simulate hundreds of runs, which can exceed the default timeout on a loaded machine. */
export default defineConfig({ test: { testTimeout: 60_000 } });

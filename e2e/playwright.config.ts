import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'test',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  // A test mostly waits for a run's stimuli, so this does not depend on the core count.
  workers: 4,
  // The two-minute tests start first, so that the others run beside them.
  projects: [
    { name: 'slow', grep: /@slow/ },
    { name: 'standard', grepInvert: /@slow/ },
  ],
  reporter: 'list',
  // Leaves room for retakes of an interrupted run.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  // Tracing and video stay off: they stall frames, and the app discards a run with a stalled frame.
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
});

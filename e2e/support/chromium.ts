import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Playwright itself disables Chromium's background networking and updates. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('chromium is not on PATH: install Chromium, or set CHROMIUM_PATH to its executable');
  }
  return { executablePath };
}

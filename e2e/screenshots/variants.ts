import type { Browser, Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const ACTION_TIMEOUT_MS = 20_000;

const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  hasLongestValues: false,
};
export const VARIANTS = [
  { ...STANDARD_PHONE, name: 'light', colorScheme: 'light' },
  { ...STANDARD_PHONE, name: 'dark', colorScheme: 'dark' },
  {
    name: 'small',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    hasLongestValues: true,
  },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** One PNG for each variant. `showState` brings `page` to the state to capture. */
export interface Screenshot {
  name: string;
  showState: (page: Page, variant: Variant) => Promise<void>;
}

export async function openPage(browser: Browser, variant: Variant): Promise<Page> {
  const page = await browser.newPage({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without its WebSocket, a development preview cannot reload in the middle of a scenario.
  await page.routeWebSocket(/./, () => undefined);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  return page;
}

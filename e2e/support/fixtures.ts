import { startTemporaryServer, type TemporaryServer } from '@benchmark/server/temporary-server';
import { test as baseTest, expect, type Page } from '@playwright/test';

/** The server's and each device's date runs on from here. Its daily challenge is Visual Memory. */
export const START_DATE = new Date('2027-03-15T09:00:00Z');
const DATE_OFFSET_MS = START_DATE.getTime() - Date.now();

interface TestServer extends TemporaryServer {
  /** Moves the server's date only. */
  advanceDate: (durationMs: number) => void;
}

/** Opens a fresh install in a browser context of its own. `link` is the link that launches the app. */
export type OpenDevice = (options?: { link?: string; timezoneId?: string }) => Promise<Page>;

interface Fixtures {
  hasSamplePlayers: boolean;
  server: TestServer;
  openDevice: OpenDevice;
}

/** Runs in the page. Playwright's own clock would also replace `performance.now`, timers and animation frames. */
function shiftDate(offsetMs: number): void {
  const NativeDate = Date;
  const getShiftedTime = (): number => NativeDate.now() + offsetMs;
  globalThis.Date = new Proxy(NativeDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length === 0 ? [getShiftedTime()] : values, newTarget),
    get: (target, key) => (key === 'now' ? getShiftedTime : Reflect.get(target, key)),
  });
}

function getPreviewUrl(): string {
  if (process.env.PREVIEW_URL === undefined) {
    throw new Error('PREVIEW_URL must be set by global-setup.ts');
  }
  return process.env.PREVIEW_URL;
}

export const test = baseTest.extend<Fixtures>({
  hasSamplePlayers: [false, { option: true }],

  async server({ hasSamplePlayers }, use) {
    let offsetMs = DATE_OFFSET_MS;
    const server = await startTemporaryServer({
      port: 0,
      allowedOrigins: [getPreviewUrl()],
      hasSamplePlayers,
      getNow: () => new Date(Date.now() + offsetMs),
    });
    // A test may close the server before the teardown does.
    let closing: Promise<void> | undefined;
    const close = (): Promise<void> => (closing ??= server.close());
    await use({ ...server, close, advanceDate: (durationMs) => (offsetMs += durationMs) });
    await close();
  },

  async openDevice({ browser, server }, use) {
    const pageErrors: Error[] = [];
    await use(async ({ link, timezoneId } = {}) => {
      const page = await browser.newPage({ timezoneId });
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.addInitScript(shiftDate, DATE_OFFSET_MS);
      // Without its WebSocket, a development preview cannot reload in the middle of a test.
      await page.routeWebSocket(/./, () => undefined);
      await page.goto(`${getPreviewUrl()}/?${new URLSearchParams({ server: server.url, ...(link && { link }) })}`);
      await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

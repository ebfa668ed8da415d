// Writes a PNG of every scenario in every variant. Arguments restrict it to scenario names with those prefixes.
import { chromium, type Browser, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { getLaunchOptions } from '../support/chromium';
import { startPreviewServer } from '../support/preview-server';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
/** Covers the database reads and the chart layout that follow the first render. */
const SETTLE_TIME_MS = 700;
const ACTION_TIMEOUT_MS = 20_000;

const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  hasLongestValues: false,
};
const VARIANTS = [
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

type Variant = (typeof VARIANTS)[number];

/** The serialisable fields of the preview's `Scenario`. */
interface ScenarioScript {
  name: string;
  actions?: ({ press: string } | { fill: string; text: string } | { scrollTo: string })[];
  keyboardHeight?: number;
}

async function openPage(browser: Browser, variant: Variant): Promise<Page> {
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

async function performActions(page: Page, { actions = [] }: ScenarioScript): Promise<void> {
  for (const action of actions) {
    if ('press' in action) {
      await page
        .getByLabel(action.press, { exact: true })
        .or(page.getByText(action.press, { exact: true }))
        .filter({ visible: true })
        .last()
        .click();
    } else if ('fill' in action) {
      await page.getByRole('textbox', { name: action.fill }).fill(action.text);
    } else {
      await page
        .getByText(action.scrollTo)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    }
  }
}

async function captureScenario(
  page: Page,
  previewUrl: string,
  scenario: ScenarioScript,
  variant: Variant,
): Promise<void> {
  const { width, height } = variant.viewport;
  await page.setViewportSize({ width, height: height - (scenario.keyboardHeight ?? 0) });
  await page.goto(`${previewUrl}/?scenario=${scenario.name}${variant.hasLongestValues ? '&longest' : ''}`);
  await page.locator('#root').getByText(/\S/).filter({ visible: true }).first().waitFor();
  await performActions(page, scenario);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scenario.name}-${variant.name}.png` });
}

async function readScenarios(browser: Browser, previewUrl: string): Promise<ScenarioScript[]> {
  const page = await browser.newPage();
  await page.goto(`${previewUrl}/?scenarios`, { timeout: 0 });
  const scenarios = JSON.parse(await page.locator('pre').innerText()) as ScenarioScript[];
  await page.close();
  const prefixes = process.argv.slice(2);
  return scenarios.filter(({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)));
}

const preview = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
try {
  const scenarios = await readScenarios(browser, preview.url);
  await Promise.all(
    VARIANTS.map(async (variant) => {
      const page = await openPage(browser, variant);
      const reportFailure = (error: unknown): void => {
        console.error(`${page.url()}: ${String(error)}`);
        process.exitCode = 1;
      };
      page.on('pageerror', reportFailure);
      for (const scenario of scenarios) {
        await captureScenario(page, preview.url, scenario, variant).catch(reportFailure);
      }
    }),
  );
  console.log(`Captured ${scenarios.length} scenarios in ${VARIANTS.length} variants in ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  preview.close();
}

// Writes a PNG of every screen state in every variant. Arguments restrict it to the names with those prefixes.
import { chromium, type Browser } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';
import { startPreviewServer } from '../support/preview-server';
import { ARTWORK_SCREENSHOTS } from './artwork';
import { CHALLENGE_PAGE_SCREENSHOTS } from './challenge-page';
import { listScenarioScreenshots } from './scenarios';
import { openPage, OUTPUT_DIRECTORY, VARIANTS, type Screenshot, type Variant } from './variants';

function isRequested({ name }: Screenshot): boolean {
  const prefixes = process.argv.slice(2);
  return prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix));
}

/** Reports a failure through the exit code, and continues with the next screenshot. */
async function captureVariant(browser: Browser, variant: Variant, screenshots: Screenshot[]): Promise<void> {
  const page = await openPage(browser, variant);

  function reportFailure(error: unknown): void {
    console.error(`${page.url()}: ${String(error)}`);
    process.exitCode = 1;
  }

  page.on('pageerror', reportFailure);
  for (const { name, showState } of screenshots) {
    try {
      await showState(page, variant);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${variant.name}.png` });
    } catch (error) {
      reportFailure(error);
    }
  }
}

const preview = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
try {
  const scenarioScreenshots = await listScenarioScreenshots(browser, preview.url);
  const screenshots = [...ARTWORK_SCREENSHOTS, ...CHALLENGE_PAGE_SCREENSHOTS, ...scenarioScreenshots].filter(
    isRequested,
  );
  await Promise.all(VARIANTS.map((variant) => captureVariant(browser, variant, screenshots)));
  console.log(`Captured ${screenshots.length} states in ${VARIANTS.length} variants in ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  preview.close();
}

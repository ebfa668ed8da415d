import type { Browser, Page } from '@playwright/test';
import type { Screenshot, Variant } from './variants';

/** Covers the database reads and the chart layout that follow the first render. */
const SETTLE_TIME_MS = 700;

/** The serialisable fields of the preview's `Scenario`. */
interface ScenarioScript {
  name: string;
  actions?: ({ press: string } | { confirm: string } | { fill: string; text: string } | { scrollTo: string })[];
  keyboardHeight?: number;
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
    } else if ('confirm' in action) {
      await page.getByRole('dialog').getByRole('button', { name: action.confirm }).click();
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

async function showScenario(page: Page, previewUrl: string, scenario: ScenarioScript, variant: Variant): Promise<void> {
  const { width, height } = variant.viewport;
  await page.setViewportSize({ width, height: height - (scenario.keyboardHeight ?? 0) });
  await page.goto(`${previewUrl}/?scenario=${scenario.name}${variant.hasLongestValues ? '&longest' : ''}`);
  await page.locator('#root').getByText(/\S/).filter({ visible: true }).first().waitFor();
  await performActions(page, scenario);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

/** One screenshot for each scenario that the preview lists. */
export async function listScenarioScreenshots(browser: Browser, previewUrl: string): Promise<Screenshot[]> {
  const listPage = await browser.newPage();
  await listPage.goto(`${previewUrl}/?scenarios`, { timeout: 0 });
  const scenarios = JSON.parse(await listPage.locator('pre').innerText()) as ScenarioScript[];
  await listPage.close();
  return scenarios.map((scenario) => ({
    name: scenario.name,
    showState: (page, variant) => showScenario(page, previewUrl, scenario, variant),
  }));
}

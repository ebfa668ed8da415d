import { TEST_NAMES } from '@benchmark/contracts';
import type { TestId } from '@benchmark/engine';
import { expect, type Locator, type Page } from '@playwright/test';

// A covered screen stays in the document, so each locator selects visible elements only.

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getLabeledElement(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function completeFirstLaunch(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await pressButtons(page, 'Start');
  await expect(getButton(page, 'Start')).toBeHidden();
}

/** Starts on Home. */
export async function beginTest(page: Page, test: TestId): Promise<void> {
  await pressButtons(page, new RegExp(`^${TEST_NAMES[test]}, `), 'Begin');
}

/** Starts on Home. */
export async function openRankings(page: Page, tabName: string): Promise<void> {
  await pressButtons(page, 'Rankings');
  await selectTab(page, tabName);
}

/** Starts on Home, and ends on History. */
export async function deleteOnlyRun(page: Page): Promise<void> {
  await pressButtons(page, 'History', /, Verified$/, 'Delete run', 'Delete');
  await expect(getHeading(page, 'No runs yet')).toBeVisible();
}

/** Starts on Home. */
export async function requestDataDeletion(page: Page): Promise<void> {
  await pressButtons(page, 'Settings', 'Delete all my data', 'Delete everything');
}

/** Starts on Home, and ends on First launch. */
export async function deleteAllData(page: Page): Promise<void> {
  await requestDataDeletion(page);
  await expect(getButton(page, 'Start')).toBeVisible();
}

/** Presses a button that opens the share sheet, and returns the shared text. */
export async function shareText(page: Page, buttonName: string): Promise<string> {
  await pressButtons(page, buttonName);
  const text = await page.getByRole('dialog', { name: 'Share' }).getByRole('paragraph').innerText();
  await pressButtons(page, 'Done');
  return text;
}

/** Starts on Result, and returns the link. */
export async function shareChallenge(page: Page): Promise<string> {
  const text = await shareText(page, 'Challenge a friend');
  return text.slice(text.indexOf('http'));
}

/** Delivers `link` to the running app, as the operating system does. */
export async function openLink(page: Page, link: string): Promise<void> {
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('open-link', { detail })), link);
}

import { expect, type Page } from '@playwright/test';
import { hash } from 'node:crypto';
import { test } from '../support/fixtures';
import { expectVerified, playShortestRun } from '../support/runs';
import {
  completeFirstLaunch,
  deleteAllData,
  deleteOnlyRun,
  getButton,
  getHeading,
  getLabeledElement,
  getText,
  openRankings,
  pressButtons,
  requestDataDeletion,
  shareChallenge,
} from '../support/screens';
import { dumpDeviceStorage, dumpServerTables, queryServerDatabase, waitForToken } from '../support/storage';

let page: Page;

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
  await playShortestRun(page);
  await expectVerified(page);
});

/** Starts on Result, and ends on Home. */
async function expectPlayerInRankings(): Promise<void> {
  await pressButtons(page, 'Home');
  await openRankings(page, 'Visual Memory');
  await expect(getLabeledElement(page, 'Rank 1, north_star, 0 cells')).toBeVisible();
  await pressButtons(page, 'Back');
}

/** The names of the `values` that occur in `text`. */
function findValueNames(text: string, values: Record<string, string>): string[] {
  return Object.entries(values).flatMap(([name, value]) => (text.includes(value) ? name : []));
}

test('deleting one run removes it from History and from Rankings', async () => {
  await expectPlayerInRankings();

  await deleteOnlyRun(page);

  await expect(getButton(page, /^0 cells, /)).toBeHidden();
  await pressButtons(page, 'Back');
  await openRankings(page, 'Visual Memory');
  await expect(getHeading(page, 'No scores yet')).toBeVisible();
});

test('deleting all data opens First launch and removes the previous name from Rankings', async () => {
  await expectPlayerInRankings();

  await deleteAllData(page);

  await completeFirstLaunch(page, 'quickdraw');
  await openRankings(page, 'Visual Memory');
  await expect(getHeading(page, 'No scores yet')).toBeVisible();
});

test('deleting all data leaves no identity, name, token or run on the server or the device', async ({ server }) => {
  await shareChallenge(page);
  await expectPlayerInRankings();
  const token = await waitForToken(page);
  const [storedValues] = await queryServerDatabase(
    server.databaseUrl,
    `SELECT identity_id AS "identityId", runs.id AS "runId", seed, challenges.id AS "challengeId"
     FROM runs JOIN challenges ON run_id = runs.id`,
  );
  const values = { ...storedValues, name: 'north_star', token, tokenHash: hash('sha256', token) };
  const searchServer = async () => findValueNames(await dumpServerTables(server.databaseUrl), values);
  const searchDevice = async () => findValueNames(await dumpDeviceStorage(page), values);
  expect(await searchServer()).toEqual(['identityId', 'runId', 'seed', 'challengeId', 'name', 'tokenHash']);
  expect(await searchDevice()).toEqual(expect.arrayContaining(['runId', 'seed', 'name', 'token']));

  await deleteAllData(page);

  expect(await searchServer()).toEqual([]);
  expect(await searchDevice()).toEqual([]);
});

test('deleting all data with the server down shows an error and wipes nothing', async ({ server }) => {
  const token = await waitForToken(page);
  await pressButtons(page, 'Home');
  await server.close();

  await requestDataDeletion(page);

  await expect(getText(page, 'Couldn’t reach server — try again')).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Visual Memory, best 0 cells/)).toBeVisible();
  expect(await waitForToken(page)).toBe(token);
});

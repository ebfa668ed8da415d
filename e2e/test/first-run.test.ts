import { expect } from '@playwright/test';
import { tapPoints, waitForLayer, waitForShapes } from '../support/board';
import { test } from '../support/fixtures';
import { ONSET_MARGIN_MS, playReactionTrial } from '../support/players';
import { expectVerified, playRun, playShortestRun } from '../support/runs';
import {
  beginTest,
  completeFirstLaunch,
  getButton,
  getHeading,
  getLabeledElement,
  getText,
  openRankings,
} from '../support/screens';

test.describe('with sample players', () => {
  test.use({ hasSamplePlayers: true });

  test('goes from first launch through five trials to a verified score on the curve', async ({ openDevice }) => {
    const page = await openDevice();
    await completeFirstLaunch(page, 'north_star');
    await beginTest(page, 'reaction');

    const stimuli = await playRun(page, playReactionTrial);

    expect(stimuli).toHaveLength(5);
    await expectVerified(page);
    await expect(getHeading(page, /^Ahead of \d+%$/)).toBeVisible();
    await expect(page.getByRole('img', { name: /^Curve .* with yours at \d+ ms$/ }).getByText('You')).toBeVisible();
  });
});

test('keeps the run and the identity across a reload', async ({ openDevice }) => {
  const page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
  await playShortestRun(page);
  await expectVerified(page);

  await page.reload();

  await expect(getButton(page, /^Visual Memory, best 0 cells/)).toBeVisible();
  await openRankings(page, 'Visual Memory');
  await expect(getLabeledElement(page, 'Rank 1, You, 0 cells')).toBeVisible();
});

test('says that rankings are unavailable after an offline first launch', async ({ openDevice }) => {
  const page = await openDevice();
  await page.context().setOffline(true);

  await completeFirstLaunch(page, 'north_star');

  await expect(getText(page, 'Rankings unavailable')).toBeVisible();
});

test('a false start offline shows "Too soon" and restarts the trial without counting it', async ({ openDevice }) => {
  const page = await openDevice();
  await page.context().setOffline(true);
  await completeFirstLaunch(page, 'north_star');
  await beginTest(page, 'reaction');
  await expect(getButton(page, 'Quit')).toBeVisible();

  const redShapes = await waitForShapes(page, 'layer-red');
  await page.waitForTimeout(ONSET_MARGIN_MS);
  await tapPoints(page, redShapes);

  expect(await waitForLayer(page, 'idle')).toBe(true);
  await expect(getText(page, 'Too soon')).toBeVisible();
  expect(await waitForLayer(page, 'red')).toBe(true);
  await expect(getHeading(page, 'Trial 1 of 5')).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 5 done' })).toBeVisible();
});

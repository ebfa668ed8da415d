// Reaction Time is in first-run.test.ts.
import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { createPrecisionPlayer, createRecallPlayer, createScanPlayer, playFilterTrial } from '../support/players';
import { expectVerified, playRun } from '../support/runs';
import { beginTest, completeFirstLaunch, getLabeledElement } from '../support/screens';

let page: Page;

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
});

test('verifies a Filter run', { tag: '@slow' }, async () => {
  // A run takes two minutes, and may need a retake.
  test.slow();
  await beginTest(page, 'filter');

  await playRun(page, playFilterTrial);

  await expect(getLabeledElement(page, /^\d{2,3} ms$/)).toBeVisible();
  await expectVerified(page);
});

test('Overdrive ends after level 10 with a verified total in ms', async () => {
  await beginTest(page, 'overdrive');

  const stimuli = await playRun(page, createRecallPlayer(Infinity));

  expect(stimuli.map((cells) => cells.length)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  await expect(getLabeledElement(page, /^\d+,\d{3} ms$/)).toBeVisible();
  await expectVerified(page);
});

test('verifies a Precision run whose taps are all 18 px off on a 360 px field', async () => {
  await beginTest(page, 'precision');

  await playRun(page, createPrecisionPlayer(18));

  await expect(getLabeledElement(page, /^(4\.9\d|5\.0\d) ?%$/)).toBeVisible();
  await expectVerified(page);
});

test('verifies a Visual Memory run that recalls up to 4 cells', async () => {
  await beginTest(page, 'visual');

  await playRun(page, createRecallPlayer(4));

  await expect(getLabeledElement(page, '4 cells')).toBeVisible();
  await expectVerified(page);
});

test('verifies a Scan run that recalls up to 3 targets', async () => {
  await beginTest(page, 'scan');

  await playRun(page, createScanPlayer(3));

  await expect(getLabeledElement(page, '3 targets')).toBeVisible();
  await expectVerified(page);
});

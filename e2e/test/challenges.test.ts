import { DAY_MS } from '@benchmark/engine';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { createPrecisionPlayer } from '../support/players';
import { playChallenge, playRun, playShortestRun } from '../support/runs';
import { beginTest, completeFirstLaunch, getHeading, getLabeledElement, shareChallenge } from '../support/screens';

test('a challenge shows the friend the same positions in the same order, and names the better score', async ({
  openDevice,
}) => {
  const alice = await openDevice();
  await completeFirstLaunch(alice, 'Alice');
  await beginTest(alice, 'precision');
  const aliceDots = await playRun(alice, createPrecisionPlayer(0));
  const link = await shareChallenge(alice);

  const player = createPrecisionPlayer(18);
  const { page: bob, stimuli: bobDots } = await playChallenge(openDevice, { link, displayName: 'Bob', player });

  expect(aliceDots).toHaveLength(10);
  expect(bobDots).toEqual(aliceDots);
  await expect(getHeading(bob, 'Alice wins')).toBeVisible();
  await expect(getLabeledElement(bob, /^Alice: 0\.\d\d ?%, winner$/)).toBeVisible();
  await expect(getLabeledElement(bob, /^You: [45]\.\d\d ?%$/)).toBeVisible();
});

test('a challenge link older than 30 days cannot be opened', async ({ openDevice, server }) => {
  const alice = await openDevice();
  await completeFirstLaunch(alice, 'Alice');
  await playShortestRun(alice);
  const link = await shareChallenge(alice);
  server.advanceDate(30 * DAY_MS);

  const bob = await openDevice({ link });
  await completeFirstLaunch(bob, 'Bob');

  await expect(getHeading(bob, 'This challenge can’t be opened')).toBeVisible();
});

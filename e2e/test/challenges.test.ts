import { DAY_MS } from '@benchmark/engine';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { createPrecisionPlayer } from '../support/players';
import { playChallenge, playRun, playShortestRun } from '../support/runs';
import { beginTest, completeFirstLaunch, getHeading, getLabeledElement, shareChallenge } from '../support/screens';

test('a challenge shows the friend the same positions in the same order, and names the better score', async ({
  openDevice,
}) => {
  const playerPage = await openDevice();
  await completeFirstLaunch(playerPage, 'north_star');
  await beginTest(playerPage, 'precision');
  const playerDots = await playRun(playerPage, createPrecisionPlayer(0));
  const link = await shareChallenge(playerPage);

  const player = createPrecisionPlayer(18);
  const { page: friendPage, stimuli: friendDots } = await playChallenge(openDevice, {
    link,
    displayName: 'quickdraw',
    player,
  });

  expect(playerDots).toHaveLength(10);
  expect(friendDots).toEqual(playerDots);
  await expect(getHeading(friendPage, 'north_star wins')).toBeVisible();
  await expect(getLabeledElement(friendPage, /^north_star: 0\.\d\d ?%, winner$/)).toBeVisible();
  await expect(getLabeledElement(friendPage, /^You: [45]\.\d\d ?%$/)).toBeVisible();
});

test('a challenge link older than 30 days cannot be opened', async ({ openDevice, server }) => {
  const playerPage = await openDevice();
  await completeFirstLaunch(playerPage, 'north_star');
  await playShortestRun(playerPage);
  const link = await shareChallenge(playerPage);
  server.advanceDate(30 * DAY_MS);

  const friendPage = await openDevice({ link });
  await completeFirstLaunch(friendPage, 'quickdraw');

  await expect(getHeading(friendPage, 'This challenge can’t be opened')).toBeVisible();
});

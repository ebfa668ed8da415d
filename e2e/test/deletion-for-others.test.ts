import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { createRecallPlayer } from '../support/players';
import { expectVerified, playChallenge, playDaily, playShortestRun } from '../support/runs';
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
  selectTab,
  shareChallenge,
} from '../support/screens';
import { createSimulatedChallenge } from '../support/simulated-challenge';
import { waitForToken } from '../support/storage';

const DELETIONS = [
  { title: 'deleting the run', deleteData: deleteOnlyRun },
  { title: 'deleting all data', deleteData: deleteAllData },
];

for (const { title, deleteData } of DELETIONS) {
  test(`${title} removes the player from another player’s Daily rankings`, async ({ openDevice }) => {
    const playerPage = await openDevice();
    await completeFirstLaunch(playerPage, 'north_star');
    await playDaily(playerPage, 0);
    await expectVerified(playerPage);
    const friendPage = await openDevice();
    await completeFirstLaunch(friendPage, 'quickdraw');
    await openRankings(friendPage, 'Daily');
    await expect(getLabeledElement(friendPage, /^Rank 1, north_star, /)).toBeVisible();

    await pressButtons(playerPage, 'Home');
    await deleteData(playerPage);

    await pressButtons(friendPage, 'Back');
    await openRankings(friendPage, 'Daily');
    await expect(getHeading(friendPage, 'No scores yet')).toBeVisible();
  });

  test(`${title} removes the sender’s challenge from a friend’s Received list`, async ({ openDevice }) => {
    const playerPage = await openDevice();
    await completeFirstLaunch(playerPage, 'north_star');
    await playShortestRun(playerPage);
    const friendPage = await openDevice({ link: await shareChallenge(playerPage) });
    await completeFirstLaunch(friendPage, 'quickdraw');
    await expect(getText(friendPage, 'From north_star')).toBeVisible();
    await pressButtons(friendPage, 'Back', 'Challenges');
    await selectTab(friendPage, 'Received');
    await expect(getButton(friendPage, /^north_star, Visual Memory/)).toBeVisible();

    await pressButtons(playerPage, 'Home');
    await deleteData(playerPage);

    await pressButtons(friendPage, 'Back', 'Challenges');
    await selectTab(friendPage, 'Received');
    await expect(getHeading(friendPage, 'No challenges received')).toBeVisible();
  });

  test(`${title} removes the friend from the sender’s list of results`, async ({ openDevice, server }) => {
    const playerPage = await openDevice();
    await completeFirstLaunch(playerPage, 'north_star');
    const { link } = await createSimulatedChallenge(server.url, await waitForToken(playerPage));
    const { page: friendPage } = await playChallenge(openDevice, {
      link,
      displayName: 'quickdraw',
      player: createRecallPlayer(0),
    });
    await expectVerified(friendPage);
    await pressButtons(playerPage, /^Challenges/);
    await expect(getLabeledElement(playerPage, /^quickdraw: 0 cells\. You won/)).toBeVisible();

    await pressButtons(friendPage, 'Home');
    await deleteData(friendPage);

    await pressButtons(playerPage, 'Back', /^Challenges/);
    await expect(getText(playerPage, 'No results yet')).toBeVisible();
    await expect(getLabeledElement(playerPage, /^quickdraw: /)).toBeHidden();
  });
}

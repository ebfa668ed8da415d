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
    const alice = await openDevice();
    await completeFirstLaunch(alice, 'Alice');
    await playDaily(alice, 0);
    await expectVerified(alice);
    const bob = await openDevice();
    await completeFirstLaunch(bob, 'Bob');
    await openRankings(bob, 'Daily');
    await expect(getLabeledElement(bob, /^Rank 1, Alice, /)).toBeVisible();

    await pressButtons(alice, 'Home');
    await deleteData(alice);

    await pressButtons(bob, 'Back');
    await openRankings(bob, 'Daily');
    await expect(getHeading(bob, 'No scores yet')).toBeVisible();
  });

  test(`${title} removes the sender’s challenge from a friend’s Received list`, async ({ openDevice }) => {
    const alice = await openDevice();
    await completeFirstLaunch(alice, 'Alice');
    await playShortestRun(alice);
    const bob = await openDevice({ link: await shareChallenge(alice) });
    await completeFirstLaunch(bob, 'Bob');
    await expect(getText(bob, 'From Alice')).toBeVisible();
    await pressButtons(bob, 'Back', 'Challenges');
    await selectTab(bob, 'Received');
    await expect(getButton(bob, /^Alice, Visual Memory/)).toBeVisible();

    await pressButtons(alice, 'Home');
    await deleteData(alice);

    await pressButtons(bob, 'Back', 'Challenges');
    await selectTab(bob, 'Received');
    await expect(getHeading(bob, 'No challenges received')).toBeVisible();
  });

  test(`${title} removes the friend from the sender’s list of results`, async ({ openDevice, server }) => {
    const alice = await openDevice();
    await completeFirstLaunch(alice, 'Alice');
    const { link } = await createSimulatedChallenge(server.url, await waitForToken(alice));
    const { page: bob } = await playChallenge(openDevice, { link, displayName: 'Bob', player: createRecallPlayer(0) });
    await expectVerified(bob);
    await pressButtons(alice, /^Challenges/);
    await expect(getLabeledElement(alice, /^Bob: 0 cells\. You won/)).toBeVisible();

    await pressButtons(bob, 'Home');
    await deleteData(bob);

    await pressButtons(alice, 'Back', /^Challenges/);
    await expect(getText(alice, 'No results yet')).toBeVisible();
    await expect(getLabeledElement(alice, /^Bob: /)).toBeHidden();
  });
}

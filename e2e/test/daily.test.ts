import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { createRecallPlayer } from '../support/players';
import { expectVerified, playDaily, playRun } from '../support/runs';
import {
  completeFirstLaunch,
  getLabeledElement,
  getText,
  openRankings,
  pressButtons,
  shareText,
} from '../support/screens';

// A retake after a stalled frame is marked as restarted, so the patterns allow that suffix.

test('only the first daily attempt counts: a better second one is practice, and Rankings still list 7', async ({
  openDevice,
}) => {
  const alice = await openDevice();
  await completeFirstLaunch(alice, 'Alice');
  await playDaily(alice, 7);
  await expectVerified(alice);

  await pressButtons(alice, 'Home', 'Practice', 'Begin practice');
  await playRun(alice, createRecallPlayer(8));

  await expect(getLabeledElement(alice, '8 cells')).toBeVisible();
  await pressButtons(alice, 'Home');
  await expect(getText(alice, 'Played ✓ 7 cells · now practice')).toBeVisible();
  const bob = await openDevice();
  await completeFirstLaunch(bob, 'Bob');
  await openRankings(bob, 'Daily');
  await expect(getLabeledElement(bob, /^Rank /)).toHaveAttribute(
    'aria-label',
    /^Rank 1, Alice, 7 cells(, restarted)?$/,
  );
});

test('two devices on the same UTC date see the same daily flashes, cell for cell', async ({ openDevice }) => {
  // The local date is 14 March in Honolulu and 15 March in Tokyo.
  const alice = await openDevice({ timezoneId: 'Pacific/Honolulu' });
  const bob = await openDevice({ timezoneId: 'Asia/Tokyo' });
  await completeFirstLaunch(alice, 'Alice');
  await completeFirstLaunch(bob, 'Bob');

  const [aliceFlashes, bobFlashes] = await Promise.all([playDaily(alice, 4), playDaily(bob, 4)]);

  expect(aliceFlashes.map((cells) => cells.length)).toEqual([3, 4, 5, 5, 5]);
  expect(bobFlashes).toEqual(aliceFlashes);
});

test('shares the daily result as a path grid', async ({ openDevice }) => {
  const page = await openDevice();
  await completeFirstLaunch(page, 'Alice');
  await playDaily(page, 3);

  const text = await shareText(page, 'Share result');

  expect(text.split('\n')).toEqual([
    'Benchmark daily · 15 Mar · Visual Memory',
    expect.stringMatching(/^3 cells( \(restarted\))?$/),
    expect.stringMatching(/^[🟩🟨🟥] 3 cells ✅$/u),
    expect.stringMatching(/^[🟩🟨🟥] 4 cells ❌❌❌$/u),
  ]);
});

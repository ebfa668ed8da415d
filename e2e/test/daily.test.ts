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
  const playerPage = await openDevice();
  await completeFirstLaunch(playerPage, 'north_star');
  await playDaily(playerPage, 7);
  await expectVerified(playerPage);

  await pressButtons(playerPage, 'Home', 'Practice', 'Begin practice');
  await playRun(playerPage, createRecallPlayer(8));

  await expect(getLabeledElement(playerPage, '8 cells')).toBeVisible();
  await pressButtons(playerPage, 'Home');
  await expect(getText(playerPage, 'Played ✓ 7 cells · now practice')).toBeVisible();
  const friendPage = await openDevice();
  await completeFirstLaunch(friendPage, 'quickdraw');
  await openRankings(friendPage, 'Daily');
  await expect(getLabeledElement(friendPage, /^Rank /)).toHaveAttribute(
    'aria-label',
    /^Rank 1, north_star, 7 cells(, restarted)?$/,
  );
});

test('two devices on the same UTC date see the same daily flashes, cell for cell', async ({ openDevice }) => {
  // The local date is 14 March in Honolulu and 15 March in Tokyo.
  const playerPage = await openDevice({ timezoneId: 'Pacific/Honolulu' });
  const friendPage = await openDevice({ timezoneId: 'Asia/Tokyo' });
  await completeFirstLaunch(playerPage, 'north_star');
  await completeFirstLaunch(friendPage, 'quickdraw');

  const [playerFlashes, friendFlashes] = await Promise.all([playDaily(playerPage, 4), playDaily(friendPage, 4)]);

  expect(playerFlashes.map((cells) => cells.length)).toEqual([3, 4, 5, 5, 5]);
  expect(friendFlashes).toEqual(playerFlashes);
});

test('shares the daily result as a path grid', async ({ openDevice }) => {
  const page = await openDevice();
  await completeFirstLaunch(page, 'north_star');
  await playDaily(page, 3);

  const text = await shareText(page, 'Share result');

  expect(text.split('\n')).toEqual([
    'Benchmark daily · 15 Mar · Visual Memory',
    expect.stringMatching(/^3 cells( \(restarted\))?$/),
    expect.stringMatching(/^[🟩🟨🟥] 3 cells ✅$/u),
    expect.stringMatching(/^[🟩🟨🟥] 4 cells ❌❌❌$/u),
  ]);
});

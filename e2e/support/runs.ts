import { expect, test, type Page } from '@playwright/test';
import type { Shape } from './board';
import type { OpenDevice } from './fixtures';
import { createRecallPlayer, type Player } from './players';
import { beginTest, completeFirstLaunch, getButton, getHeading, getText, pressButtons } from './screens';

/** A busy machine can stall a frame at a timed moment, after which the app discards the run. */
const MAX_ATTEMPT_COUNT = 5;
/** Any other cause of an interruption fails the test. */
const STALL_MESSAGE_PATTERN = /^The screen stalled|^The phone passed on a tap too late/;

/** The stimulus of each trial, in order. */
type Stimuli = Shape[][];

/** Starts after Begin or Retake. Returns null if a stalled frame interrupted the run. */
async function playAttempt(page: Page, player: Player): Promise<Stimuli | null> {
  await expect(getButton(page, 'Quit')).toBeVisible();
  const stimuli: Stimuli = [];
  for (let shapes = await player(page); shapes.length > 0; shapes = await player(page)) {
    stimuli.push(shapes);
  }
  if (await getHeading(page, 'Run interrupted').isHidden()) {
    return stimuli;
  }
  await expect(getText(page, STALL_MESSAGE_PATTERN)).toBeVisible();
  console.log(`A stalled frame interrupted trial ${stimuli.length} in "${test.info().title}"`);
  return null;
}

/** Starts after Begin, and presses Retake after a stalled frame. */
export async function playRun(page: Page, player: Player): Promise<Stimuli> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const stimuli = await playAttempt(page, player);
    if (stimuli !== null) {
      return stimuli;
    }
    await pressButtons(page, 'Retake');
  }
  throw new Error(`Stalled frames interrupted all ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Plays a link on a fresh install. A retake of a seen board is practice, so each attempt has a new device. */
export async function playChallenge(
  openDevice: OpenDevice,
  { link, displayName, player }: { link: string; displayName: string; player: Player },
): Promise<{ page: Page; stimuli: Stimuli }> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const page = await openDevice({ link });
    await completeFirstLaunch(page, displayName);
    await pressButtons(page, 'Begin');
    const stimuli = await playAttempt(page, player);
    if (stimuli !== null) {
      return { page, stimuli };
    }
    await page.close();
  }
  throw new Error(`Stalled frames interrupted all ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Starts on Home, and ends on Result. Plays the shortest run that has a score: Visual Memory with 0 cells. */
export async function playShortestRun(page: Page): Promise<void> {
  await beginTest(page, 'visual');
  await playRun(page, createRecallPlayer(0));
}

/** Starts on Home, and ends on Result with a score of `cellCount`. */
export async function playDaily(page: Page, cellCount: number): Promise<Stimuli> {
  await pressButtons(page, 'Play', 'Begin');
  return playRun(page, createRecallPlayer(cellCount));
}

export async function expectVerified(page: Page): Promise<void> {
  await expect(getText(page, 'Verified')).toBeVisible();
}

// Each player sees only what is drawn, and answers with touches. None knows the seed or uses the engine.
import type { Page } from '@playwright/test';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { readShapes, tapPoints, waitForLayer, waitForShapes, type Shape } from './board';

/** Above the 100 ms under which a tap is an anticipation. */
const REACTION_DELAY_MS = 200;
/** A layer's onset is the vsync after the frame that draws it, and an earlier tap is ignored. */
export const ONSET_MARGIN_MS = 100;
/** In Filter, a stop signal that comes later than this after the arrow cannot cancel the tap. */
const STOP_DEADLINE_MS = 175;

/** Plays one trial, and returns the stimulus that it saw. Returns no shapes once the run has ended. */
export type Player = (page: Page) => Promise<Shape[]>;

export const playReactionTrial: Player = async (page) => {
  await waitForLayer(page, 'red');
  const greenLayers = await waitForShapes(page, 'layer-green');
  await waitForDuration(REACTION_DELAY_MS);
  await tapPoints(page, greenLayers);
  return greenLayers;
};

/** Taps each dot `errorPx` to the right of its centre. */
export function createPrecisionPlayer(errorPx: number): Player {
  return async (page) => {
    const dots = await waitForShapes(page, 'dot');
    if (await waitForLayer(page, 'prompt')) {
      await waitForDuration(ONSET_MARGIN_MS);
      await tapPoints(
        page,
        dots.map(({ x, y }) => ({ x: x + errorPx, y })),
      );
    }
    return dots;
  };
}

async function recallCells(page: Page, targetIdPrefix: string, maxCellCount: number): Promise<Shape[]> {
  const targets = await waitForShapes(page, targetIdPrefix);
  if (await waitForLayer(page, 'response')) {
    await waitForDuration(ONSET_MARGIN_MS);
    const cells = await readShapes(page, 'cell-');
    const wrongCells = cells.filter((cell) => !targets.some(({ x, y }) => x === cell.x && y === cell.y));
    await tapPoints(page, targets.length <= maxCellCount ? targets : wrongCells.slice(0, 1));
  }
  return targets;
}

/** Plays Visual Memory and Overdrive. Taps a wrong cell after a flash of more than `maxCellCount` cells. */
export function createRecallPlayer(maxCellCount: number): Player {
  return (page) => recallCells(page, 'lit-', maxCellCount);
}

/** Taps a wrong cell after a flash of more than `maxTargetCount` targets. */
export function createScanPlayer(maxTargetCount: number): Player {
  return async (page) => {
    if (!(await waitForLayer(page, 'cue'))) {
      return [];
    }
    const cueColor = await page.getByTestId('cue-color').filter({ visible: true }).innerText();
    return recallCells(page, `${cueColor}-`, maxTargetCount);
  };
}

/** Like a person, it stops after an early stop signal but not after a late one, so the staircase tracks it. */
export const playFilterTrial: Player = async (page) => {
  const arrows = await waitForShapes(page, 'arrow-');
  await waitForDuration(STOP_DEADLINE_MS);
  // The stop signal replaces the arrow.
  const [arrow] = await readShapes(page, 'arrow-');
  if (arrow !== undefined) {
    await waitForDuration(REACTION_DELAY_MS);
    await tapPoints(page, await readShapes(page, arrow.id.replace('arrow', 'pad')));
  }
  await waitForLayer(page, 'idle');
  return arrows;
};

// Players that, like a person, know only what is drawn.
import { getCellCenter } from '@benchmark/engine';
import { StyleSheet } from 'react-native';
import { HIDDEN, withinRunner, type FakePhone } from './fake-phone';

export const CENTER = { x: 0.5, y: 0.5 };
/** Covers the delivery of the last tap, the last feedback and the database write. */
export const RUN_END_MS = 2000;

function readCells(prefix: string) {
  return withinRunner()
    .queryAllByTestId(new RegExp(`^${prefix}-\\d+$`), HIDDEN)
    .map(({ props }) => Number(props.testID.split('-')[1]));
}

/** Watches the next flash to its end. */
export async function watchFlash(phone: FakePhone) {
  const responseMs = await phone.waitForLayer('response');
  const cells = readCells('cell');
  const targetCells = readCells(withinRunner().queryByTestId('cue-color', HIDDEN)?.props.children ?? 'lit');
  const getCenter = (cell: number) => getCellCenter(cell, Math.sqrt(cells.length));
  const wrongPoints = cells.filter((cell) => !targetCells.includes(cell)).map(getCenter);
  return { responseMs, targetPoints: targetCells.map(getCenter), wrongPoints };
}

export async function playReactionTrials(phone: FakePhone, reactionTimesMs: number[]) {
  for (const reactionTimeMs of reactionTimesMs) {
    phone.queueTap(CENTER, (await phone.waitForLayer('green')) + reactionTimeMs);
  }
}

/** Taps one target every 100 ms. */
export async function clearLevels(phone: FakePhone, levelCount: number) {
  for (let levelIndex = 0; levelIndex < levelCount; levelIndex += 1) {
    const { responseMs, targetPoints } = await watchFlash(phone);
    targetPoints.forEach((point, index) => phone.queueTap(point, responseMs + (index + 1) * 100));
    await phone.advanceTo(responseMs + targetPoints.length * 100);
  }
}

export async function failLevels(phone: FakePhone, failureCount: number) {
  for (let failureIndex = 0; failureIndex < failureCount; failureIndex += 1) {
    const { responseMs, wrongPoints } = await watchFlash(phone);
    phone.queueTap(wrongPoints[0], responseMs + 100);
  }
}

/** Taps 3% of the field's width to the right of each dot. */
export async function playPrecisionTrials(phone: FakePhone, trialCount: number) {
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
    const promptMs = await phone.waitForLayer('prompt');
    const board = StyleSheet.flatten(withinRunner().getByTestId('board', HIDDEN).props.style);
    const dot = StyleSheet.flatten(withinRunner().getByTestId('dot', HIDDEN).props.style);
    const point = { x: (dot.left + dot.width / 2) / board.width + 0.03, y: (dot.top + dot.height / 2) / board.height };
    phone.queueTap(point, promptMs + 100);
  }
}

export function readArrowPoint() {
  return { x: withinRunner().queryByTestId('arrow-left', HIDDEN) === null ? 0.75 : 0.25, y: 0.8 };
}

/** Taps 480 ms after each arrow, unless the stop signal appears within 240 ms of it. */
export async function playFilterTrials(phone: FakePhone, trialCount: number) {
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
    const arrowMs = await phone.waitForLayer('arrow');
    await phone.advanceTo(arrowMs + 240);
    const isStopped = phone
      .listChangeTimesMs('stopSignal', true)
      .some((timeMs) => timeMs > arrowMs && timeMs < arrowMs + 240);
    if (!isStopped) {
      phone.queueTap(readArrowPoint(), arrowMs + 480);
    }
  }
}

async function playRecall(phone: FakePhone) {
  await clearLevels(phone, 2);
  await failLevels(phone, 3);
}

/** A complete run of each test, and its score worked out by hand. */
export const SCRIPTED_RUNS = {
  reaction: { playRun: (phone: FakePhone) => playReactionTrials(phone, [210, 250, 190, 300, 230]), score: 230 },
  // The second level has 4 cells.
  visual: { playRun: playRecall, score: 4 },
  // 10 flashes of 1,000 ms, 9 gaps of 500 ms, and 3 + 4 + … + 12 = 75 taps of 100 ms.
  overdrive: { playRun: (phone: FakePhone) => clearLevels(phone, 10), score: 22_000 },
  precision: { playRun: (phone: FakePhone) => playPrecisionTrials(phone, 10), score: 3 },
  // The staircase alternates between 250 ms (failed) and 200 ms (stopped): 480 − 225.
  filter: { playRun: (phone: FakePhone) => playFilterTrials(phone, 80), score: 255 },
  // The second level has 3 targets.
  scan: { playRun: playRecall, score: 3 },
};

import { describe, expect, test } from 'vitest';
import { formatPathGrid, getPathRows } from '../src';
import {
  createFilterPlayer,
  createPerfectPlayer,
  createPrecisionPlayer,
  createReactionPlayer,
  createRecallPlayer,
  createTouches,
  getCorrectPoints,
  playRun,
  simulateReactionRun,
} from '../src/simulation';
import { createFailingPlayer, SEED } from './helpers';

describe('getPathRows', () => {
  test('has one attempt for each try at a Visual Memory level', () => {
    const player = createFailingPlayer((trial) => trial.levelIndex === 2 || trial.failureCount === 0);

    const rows = getPathRows(playRun({ test: 'visual', seed: SEED, player }));

    expect(rows).toMatchObject([
      { label: '3 cells', attempts: [false, true] },
      { label: '4 cells', attempts: [true] },
      { label: '5 cells', attempts: [false, false] },
    ]);
  });

  test('labels Scan rows by their target count', () => {
    const rows = getPathRows(playRun({ test: 'scan', seed: SEED, player: createRecallPlayer(2) }));

    expect(rows.map((row) => row.label)).toEqual(['2 targets', '3 targets']);
  });

  test('labels Overdrive rows by their level', () => {
    const rows = getPathRows(playRun({ test: 'overdrive', seed: SEED, player: createPerfectPlayer() }));

    expect(rows.at(-1)?.label).toBe('Level 10');
  });

  test('marks a false start and a timeout as failed attempts', () => {
    const player = createReactionPlayer([-300, null, 210, 250, 190, 300, 230]);

    const [firstRow] = getPathRows(playRun({ test: 'reaction', seed: SEED, player }));

    expect(firstRow).toMatchObject({ label: 'Trial 1', attempts: [false, false, true] });
  });

  test.each([
    [5, true],
    [5.01, false],
  ])('marks a Precision error of %d%% as correct: %s', (errorPercent, isCorrect) => {
    const rows = getPathRows(playRun({ test: 'precision', seed: SEED, player: createPrecisionPlayer(errorPercent) }));

    expect(rows.flatMap((row) => row.attempts)).toEqual(Array(10).fill(isCorrect));
  });

  test('groups Filter into eight rows of ten trials', () => {
    const rows = getPathRows(playRun({ test: 'filter', seed: SEED, player: createFilterPlayer(480, 240) }));

    expect(rows.map((row) => row.label).join(' ')).toBe('1–10 11–20 21–30 31–40 41–50 51–60 61–70 71–80');
  });

  test('hides the indices of the stop trials by listing correct attempts first', () => {
    const rows = getPathRows(playRun({ test: 'filter', seed: SEED, player: createFilterPlayer(480, 240) }));

    expect(formatPathGrid(rows)).toMatch(/^(?:. ✅+❌*\n?){8}$/u);
  });

  test('assigns speed bands from the quartiles of the run', () => {
    const rows = getPathRows(simulateReactionRun({ seed: SEED, reactionTimesMs: [210, 250, 190, 300, 230] }));

    // The quartiles are 210 and 250 ms.
    expect(rows.map((row) => row.speedBand)).toEqual(['middle', 'middle', 'fast', 'slow', 'middle']);
  });

  test('compares grid levels by the time for each tap', () => {
    const run = playRun({
      test: 'overdrive',
      seed: SEED,
      player: (trial) => createTouches(getCorrectPoints(trial), trial.levelIndex === 0 ? 300 : 250),
    });

    expect(getPathRows(run).map((row) => row.speedBand)).toEqual(['slow', ...Array(9).fill('middle')]);
  });

  test('is empty for an empty log', () => {
    expect(getPathRows({ test: 'filter', seed: SEED, events: [] })).toEqual([]);
  });
});

describe('formatPathGrid', () => {
  test('writes the speed band, the label and the attempts of each row', () => {
    const text = formatPathGrid([
      { label: '3 cells', attempts: [true], speedBand: 'fast' },
      { label: '4 cells', attempts: [false, true], speedBand: 'middle' },
      { label: '5 cells', attempts: [false, false], speedBand: 'slow' },
    ]);

    expect(text).toBe('🟩 3 cells ✅\n🟨 4 cells ❌✅\n🟥 5 cells ❌❌');
  });

  test('omits the labels when a row would wrap', () => {
    const text = formatPathGrid([{ label: '1–10', attempts: Array(10).fill(true), speedBand: 'middle' }]);

    expect(text).toBe('🟨 ✅✅✅✅✅✅✅✅✅✅');
  });
});

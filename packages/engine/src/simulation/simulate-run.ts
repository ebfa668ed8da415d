import { createRandomSource } from '../random';
import type { ScoredRunLog, TestId } from '../types';
import { createScoredRunLog, playRun, playScoredRun } from './driver';
import { samplePlausiblePlayer } from './plausible-players';
import { createReactionPlayer } from './scripted-players';

interface SimulationOptions {
  test: TestId;
  seed: string;
  /** Determines the player, so that different players can share one board. Defaults to `seed`. */
  playerSeed?: string;
}

/** A plausible run, deterministic in its options. A player who gets no score is replaced by another. */
export function simulateRun({ test, seed, playerSeed = seed }: SimulationOptions): ScoredRunLog {
  const random = createRandomSource(`player:${test}:${playerSeed}`);
  let run;
  do {
    run = playRun({ test, seed, player: samplePlausiblePlayer(test, random) });
  } while (run.outcome.status === 'noScore');
  return createScoredRunLog(run);
}

export function simulateReactionRun(options: { seed: string; reactionTimesMs: readonly number[] }): ScoredRunLog {
  return playScoredRun({ test: 'reaction', seed: options.seed, player: createReactionPlayer(options.reactionTimesMs) });
}

import { createRandomSource } from '../random';
import type { BoardSpec, TestId } from '../types';
import { filterRules } from './filter';
import type { FilterTrial } from './filter-trial';
import type { GridTrial } from './grid-recall';
import { overdriveRules } from './overdrive';
import { precisionRules, type PrecisionTrial } from './precision';
import { reactionRules, type ReactionTrial } from './reaction';
import { scanRules } from './scan';
import type { TestRules } from './test-rules';
import { visualRules } from './visual';

interface TrialByTest {
  visual: GridTrial;
  overdrive: GridTrial;
  reaction: ReactionTrial;
  precision: PrecisionTrial;
  filter: FilterTrial;
  scan: GridTrial;
}

export type Trial<Test extends TestId = TestId> = TrialByTest[Test];

export const RULES_BY_TEST: { [Test in TestId]: TestRules<Trial<Test>> } = {
  visual: visualRules,
  overdrive: overdriveRules,
  reaction: reactionRules,
  precision: precisionRules,
  filter: filterRules,
  scan: scanRules,
};

/** Derives every level, trial and retry up front, so that a mistake never shifts what follows it. */
export function createBoard(test: TestId, seed: string): BoardSpec {
  return RULES_BY_TEST[test].createBoard(createRandomSource(`${test}:${seed}`));
}

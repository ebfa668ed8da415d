import { RULES_BY_TEST } from './rules';
import type { ScoreScale } from './rules/test-rules';
import type { TestId } from './types';

export function getScoreScale(test: TestId): ScoreScale {
  return RULES_BY_TEST[test].scoreScale;
}

/** A sort comparator: negative if `firstScore` is better than `secondScore`, and 0 for a tie. */
export function compareScores(test: TestId, firstScore: number, secondScore: number): number {
  return getScoreScale(test).higherIsBetter ? secondScore - firstScore : firstScore - secondScore;
}

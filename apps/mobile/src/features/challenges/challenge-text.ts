import type { Challenge } from '@benchmark/contracts';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';

/** Holds the link once, on its own line. It omits the score, which the friend sees only after their run. */
export function formatChallengeShareText({ test, url }: Pick<Challenge, 'test' | 'url'>): string {
  return `I took the ${TEST_DESCRIPTIONS[test].name} test on Benchmark. Same board, your turn:\n${url}`;
}

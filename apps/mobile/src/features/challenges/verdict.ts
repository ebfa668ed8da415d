import { compareScores, type TestId } from '@benchmark/engine';

/** From the point of view of this phone's player. */
export type Verdict = 'win' | 'loss' | 'tie';

export const VERDICT_LABELS: Record<Verdict, string> = { win: 'You won', loss: 'They won', tie: 'Tie' };

export function getVerdict(test: TestId, ownScore: number, opponentScore: number): Verdict {
  const order = compareScores(test, ownScore, opponentScore);
  if (order === 0) {
    return 'tie';
  }
  return order < 0 ? 'win' : 'loss';
}

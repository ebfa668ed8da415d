import type { TestId } from '@benchmark/engine';
import type { RunSummary } from '../../database/stored-run';
import { formatScoreDifference } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { getVerdict, type Verdict } from './verdict';

/** A longer name can exceed the heading's width, and would then break in the middle of a word. */
const MAX_TITLE_NAME_LENGTH = 12;

export interface Opponent {
  name: string;
  score: number;
}

interface HeadToHeadSummary {
  title: string;
  subtitle: string;
  /** Null if the run does not count, or has nothing to be compared with. */
  verdict: Verdict | null;
}

/** `score` belongs to the player whom the title is about. */
function formatComparison(test: TestId, score: number, otherScore: number): string {
  const difference = score === otherScore ? 'same score' : formatScoreDifference(test, score, otherScore);
  return `${TEST_DESCRIPTIONS[test].name} · same board · ${difference}`;
}

/** `opponent` is null if the sender's score is unavailable. */
export function summarizeHeadToHead(run: RunSummary, opponent: Opponent | null): HeadToHeadSummary {
  const testName = TEST_DESCRIPTIONS[run.test].name;
  if (opponent === null && run.mode === 'practice') {
    return { title: 'Practice run', subtitle: testName, verdict: null };
  }
  if (opponent === null) {
    return {
      title: 'Challenge deleted',
      subtitle: `The sender removed their ${testName} run. Yours stays in History.`,
      verdict: null,
    };
  }
  const verdict = getVerdict(run.test, run.score, opponent.score);
  const subtitle = formatComparison(run.test, run.score, opponent.score);
  if (run.mode === 'practice') {
    return { title: 'Practice run', subtitle, verdict: null };
  }
  if (run.status === 'rejected') {
    return { title: 'Not counted', subtitle, verdict: null };
  }
  if (verdict === 'loss') {
    const winnerName = opponent.name.length > MAX_TITLE_NAME_LENGTH ? 'Your friend' : opponent.name;
    return { title: `${winnerName} wins`, subtitle: formatComparison(run.test, opponent.score, run.score), verdict };
  }
  return { title: verdict === 'win' ? 'You win' : 'Tie', subtitle, verdict };
}

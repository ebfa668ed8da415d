import type { RunSummary } from '../../database/stored-run';
import { formatScoreDifference } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { getVerdict, type Verdict } from './verdict';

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
  const difference = verdict === 'tie' ? 'same score' : formatScoreDifference(run.test, run.score, opponent.score);
  const subtitle = `${testName} · same board · ${difference}`;
  if (run.mode === 'practice') {
    return { title: 'Practice run', subtitle, verdict: null };
  }
  if (run.status === 'rejected') {
    return { title: 'Not counted', subtitle, verdict: null };
  }
  const titles = { win: 'You win', loss: `${opponent.name} wins`, tie: 'Tie' };
  return { title: titles[verdict], subtitle, verdict };
}

import { compareScores } from '@benchmark/engine';
import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Chip } from '../../components/chip';
import { isRankedRun } from '../../database/ranked-runs';
import type { RunSummary } from '../../database/stored-run';
import { usePreviousBest } from '../../queries/runs';
import { formatScoreDifference } from '../../text/numbers';

/** Compares `run` with the best ranked run before it. Renders nothing for a run that cannot be a personal best. */
export function PersonalBestChip({ run }: { run: RunSummary }): ReactElement | null {
  const previousBest = usePreviousBest(run).data;
  if (previousBest === undefined || !isRankedRun(run)) {
    return null;
  }
  if (previousBest === null) {
    return <Chip icon={Flag} label="First result" />;
  }
  const comparison = compareScores(run.test, run.score, previousBest.score);
  if (comparison === 0) {
    return <Chip icon={Equal} label="Equals your best" />;
  }
  const difference = formatScoreDifference(run.test, run.score, previousBest.score);
  return (
    <Chip
      icon={run.score < previousBest.score ? TrendingDown : TrendingUp}
      label={comparison < 0 ? `New best · ${difference}` : `${difference} than your best`}
    />
  );
}

import { evaluateRun, summarizeLevels } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { CardCaption } from '../../../components/card';
import { BarChart } from '../../../components/charts/bar-chart';
import type { StoredRun } from '../../../database/stored-run';
import { formatScore } from '../../../text/numbers';
import { usePalette } from '../../../theme/use-palette';

export function RecallLevels({ run, test }: { run: StoredRun; test: 'visual' | 'scan' }): ReactElement {
  const palette = usePalette();
  const trials = evaluateRun({ ...run, test }).completedTrials;
  const bars = summarizeLevels(trials).map(({ targetCount, failureCount, isCleared }) => ({
    axisLabel: String(targetCount),
    value: targetCount,
    failureCount,
    isDimmed: !isCleared,
  }));
  const failedLevels = trials
    .filter((trial) => trial.result === 'failed')
    .map((trial) => formatScore(test, trial.targetCells.length));
  const livesSummary = failedLevels.length === 0 ? 'No life lost.' : `Lives lost at ${failedLevels.join(', ')}.`;
  return (
    <>
      <CardCaption
        title={test === 'visual' ? 'Cells at each level' : 'Targets at each level'}
        detail={failedLevels.length === 0 ? 'No life lost' : '× is a life lost'}
      />
      <BarChart
        bars={bars}
        hue={palette.testHues[test]}
        summary={`Levels cleared up to ${formatScore(test, run.score)}. ${livesSummary}`}
      />
    </>
  );
}

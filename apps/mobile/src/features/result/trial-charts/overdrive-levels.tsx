import { evaluateRun, summarizeLevels } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { CardCaption } from '../../../components/card';
import { BarChart } from '../../../components/charts/bar-chart';
import type { StoredRun } from '../../../database/stored-run';
import { formatCount, formatChartValue } from '../../../text/numbers';
import { usePalette } from '../../../theme/use-palette';

export function OverdriveLevels({ run }: { run: StoredRun }): ReactElement {
  const palette = usePalette();
  const trials = evaluateRun({ ...run, test: 'overdrive' }).completedTrials;
  const bars = summarizeLevels(trials).map(({ durationMs, failureCount }, levelIndex) => ({
    axisLabel: String(levelIndex + 1),
    value: durationMs,
    valueLabel: formatChartValue(durationMs / 1000),
    failureCount,
  }));
  const restartCount = trials.length - bars.length;
  return (
    <>
      <CardCaption
        title="Seconds for each level"
        detail={restartCount === 0 ? 'No restarts' : formatCount(restartCount, 'restart')}
      />
      <BarChart
        bars={bars}
        hue={palette.testHues.overdrive}
        summary={`Seconds for each level: ${bars.map((bar) => bar.valueLabel).join(', ')}`}
      />
    </>
  );
}

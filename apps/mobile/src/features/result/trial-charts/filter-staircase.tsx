import { evaluateRun, summarizeFilterTrials, type FilterTrial } from '@benchmark/engine';
import { scaleLinear } from 'd3-scale';
import { curveStep, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { CardCaption } from '../../../components/card';
import { ChartFrame, ChartLabel } from '../../../components/charts/chart-frame';
import { Statistic, StatisticRow } from '../../../components/statistic';
import { Text } from '../../../components/text';
import type { StoredRun } from '../../../database/stored-run';
import { formatInteger } from '../../../text/numbers';
import { usePalette } from '../../../theme/use-palette';

const HEIGHT = 132;
const AXIS_WIDTH = 42;
const PLOT_MARGIN = 8;
const TICK_COUNT = 3;

function StaircaseChart({
  stopTrials,
  medianGoTimeMs,
}: {
  stopTrials: FilterTrial[];
  medianGoTimeMs: number;
}): ReactElement {
  const palette = usePalette();
  const hue = palette.testHues.filter;
  const delaysMs = stopTrials.map((trial) => trial.stopSignalDelayMs);
  const scaleY = scaleLinear(
    [Math.min(...delaysMs), Math.max(medianGoTimeMs, ...delaysMs)],
    [HEIGHT - PLOT_MARGIN, 2.5 * PLOT_MARGIN],
  );
  const goTimeY = scaleY(medianGoTimeMs);
  const summary = `The delay before red over ${stopTrials.length} stop trials, between ${Math.min(...delaysMs)} and ${Math.max(...delaysMs)} ms`;
  return (
    <ChartFrame summary={summary} height={HEIGHT}>
      {(width) => {
        const scaleX = scaleLinear([0, stopTrials.length - 1], [AXIS_WIDTH, width - PLOT_MARGIN]);
        const staircasePath = line<number>((_, index) => scaleX(index), scaleY).curve(curveStep)(delaysMs);
        return (
          <>
            {scaleY.ticks(TICK_COUNT).map((tick) => (
              <G key={tick}>
                <Line
                  x1={AXIS_WIDTH - PLOT_MARGIN}
                  x2={width}
                  y1={scaleY(tick)}
                  y2={scaleY(tick)}
                  stroke={palette.border}
                />
                <ChartLabel x={0} y={scaleY(tick) + 4} anchor="start">
                  {formatInteger(tick)}
                </ChartLabel>
              </G>
            ))}
            <Line
              x1={AXIS_WIDTH - PLOT_MARGIN}
              x2={width}
              y1={goTimeY}
              y2={goTimeY}
              stroke={palette.text}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <ChartLabel x={width} y={goTimeY - 6} anchor="end" emphasisColor={palette.text}>
              Median tap
            </ChartLabel>
            <Path
              d={staircasePath ?? ''}
              fill="none"
              stroke={hue}
              strokeWidth={1.5}
              strokeOpacity={0.6}
              strokeLinejoin="round"
            />
            {stopTrials.map((trial, index) => (
              <Circle
                key={trial.trialIndex}
                cx={scaleX(index)}
                cy={scaleY(trial.stopSignalDelayMs)}
                r={3.5}
                stroke={hue}
                strokeWidth={1.5}
                fill={trial.result === 'stopped' ? hue : palette.surface}
              />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}

export function FilterStaircase({ run }: { run: StoredRun }): ReactElement {
  const trials = evaluateRun({ ...run, test: 'filter' }).completedTrials;
  const { medianGoTimeMs, meanStopSignalDelayMs, stopRate } = summarizeFilterTrials(trials);
  return (
    <>
      <CardCaption title="Delay before red, in ms" detail="Filled: you stopped" />
      <StaircaseChart stopTrials={trials.filter((trial) => trial.isStopTrial)} medianGoTimeMs={medianGoTimeMs} />
      <StatisticRow>
        <Statistic label="Median tap">{`${formatInteger(medianGoTimeMs)} ms`}</Statistic>
        <Statistic label="Mean delay">{`${formatInteger(meanStopSignalDelayMs)} ms`}</Statistic>
        <Statistic label="Stopped">{`${formatInteger(100 * stopRate)}%`}</Statistic>
      </StatisticRow>
      <Text variant="caption" isMuted>
        Your score is the median tap minus the mean delay.
      </Text>
    </>
  );
}

import { getElement, getLastElement, type TestId } from '@benchmark/engine';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { ChartFrame, ChartLabel } from '../../components/charts/chart-frame';
import type { TrendPoint } from '../../database/ranked-runs';
import { useCurrentDate } from '../../services/use-current-date';
import { formatDay } from '../../text/dates';
import { formatCount, formatScore, formatScoreValue } from '../../text/numbers';
import { usePalette } from '../../theme/use-palette';
import { getAxisTicks, MIN_TREND_SCORE_COUNT, smoothScores } from './trend';

export const TREND_CHART_HEIGHT = 150;
const PLOT_TOP = 8;
const PLOT_BOTTOM = TREND_CHART_HEIGHT - 26;
const DATE_BASELINE = TREND_CHART_HEIGHT - 3;
const TICK_CHARACTER_WIDTH = 7.6;
const TICK_GAP = 8;
const TICK_BASELINE_OFFSET = 4;
const POINT_RADIUS = 3;
const LATEST_POINT_RADIUS = 5.5;

interface TrendChartProps {
  test: TestId;
  /** Non-empty, oldest first. */
  runs: TrendPoint[];
}

function formatSummary({ test, runs }: TrendChartProps): string {
  const firstScore = formatScore(test, getElement(runs, 0).score);
  const latestScore = formatScore(test, getLastElement(runs).score);
  return `Trend of ${formatCount(runs.length, 'ranked run')}. First ${firstScore}, latest ${latestScore}.`;
}

/** One point for each run, evenly spaced, under their moving average. */
export function TrendChart({ test, runs }: TrendChartProps): ReactElement {
  const palette = usePalette();
  const now = useCurrentDate();
  const hue = palette.testHues[test];
  const scores = runs.map((run) => run.score);
  const latestIndex = runs.length - 1;
  const ticks = getAxisTicks(test, scores);
  const plotLeft = formatScoreValue(test, getLastElement(ticks)).length * TICK_CHARACTER_WIDTH + TICK_GAP;
  const getY = scaleLinear([getElement(ticks, 0), getLastElement(ticks)], [PLOT_BOTTOM, PLOT_TOP]);
  const formatRunDay = (index: number): string => formatDay(new Date(getElement(runs, index).startedAt), now);

  return (
    <ChartFrame summary={formatSummary({ test, runs })} height={TREND_CHART_HEIGHT}>
      {(width) => {
        // A single run has an empty domain, which d3 maps to the middle of the range.
        const getX = scaleLinear([0, latestIndex], [plotLeft + LATEST_POINT_RADIUS, width - LATEST_POINT_RADIUS]);
        const createPath = line<number>((_, index) => getX(index), getY).curve(curveMonotoneX);
        return (
          <G>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={plotLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={palette.border} />
                <ChartLabel x={plotLeft - TICK_GAP} y={getY(tick) + TICK_BASELINE_OFFSET} anchor="end">
                  {formatScoreValue(test, tick)}
                </ChartLabel>
              </G>
            ))}
            {scores.slice(0, latestIndex).map((score, index) => (
              <Circle key={index} cx={getX(index)} cy={getY(score)} r={POINT_RADIUS} fill={hue} opacity={0.5} />
            ))}
            {scores.length >= MIN_TREND_SCORE_COUNT && (
              <Path
                d={createPath(smoothScores(scores)) ?? undefined}
                fill="none"
                stroke={hue}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
            )}
            <Circle cx={getX(latestIndex)} cy={getY(getLastElement(scores))} r={LATEST_POINT_RADIUS} fill={hue} />
            {latestIndex === 0 ? (
              <ChartLabel x={getX(0)} y={DATE_BASELINE}>
                {formatRunDay(0)}
              </ChartLabel>
            ) : (
              <G>
                <ChartLabel x={plotLeft} y={DATE_BASELINE} anchor="start">
                  {formatRunDay(0)}
                </ChartLabel>
                <ChartLabel x={width} y={DATE_BASELINE} anchor="end">
                  {formatRunDay(latestIndex)}
                </ChartLabel>
              </G>
            )}
          </G>
        );
      }}
    </ChartFrame>
  );
}

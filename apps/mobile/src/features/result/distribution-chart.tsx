import {
  getDensityCurve,
  getElement,
  getLastElement,
  getScoreScale,
  type Distribution,
  type TestId,
} from '@benchmark/engine';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveCatmullRom } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { ChartFrame, ChartLabel } from '../../components/charts/chart-frame';
import { useRevealProgress } from '../../components/reveal';
import { formatInteger, formatScore } from '../../text/numbers';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

export const DISTRIBUTION_CHART_HEIGHT = 142;
const BASELINE_Y = DISTRIBUTION_CHART_HEIGHT - 24;
const PEAK_Y = 34;
const MARKER_RADIUS = 5.5;
const PLOT_MARGIN = 12;
const BADGE = { width: 42, height: 22 };
/** Overdrive's labels have six characters, and the others at most three. */
const TICK_PITCH = { wide: 100, narrow: 64 };
const TICK_LABEL_HALF_WIDTH = 28;
const WIPE_DELAY_MS = 150;
const WIPE_DURATION_MS = 500;

type Scale = ScaleLinear<number, number>;

function Axis({ test, scaleX, width }: { test: TestId; scaleX: Scale; width: number }): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const { decimalCount, unit } = getScoreScale(test);
  const ticks = scaleX
    .ticks(width / (test === 'overdrive' ? TICK_PITCH.wide : TICK_PITCH.narrow))
    .filter(
      (tick) =>
        (decimalCount > 0 || Number.isInteger(tick)) &&
        scaleX(tick) > TICK_LABEL_HALF_WIDTH &&
        scaleX(tick) < width - TICK_LABEL_HALF_WIDTH,
    );

  function formatTick(tick: number): string {
    if (unit === '%') {
      return `${tick}%`;
    }
    const hasUnit = unit === 'ms' && !isNarrow && tick === ticks.at(-1);
    return hasUnit ? formatScore(test, tick) : formatInteger(tick);
  }

  return (
    <G>
      <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={palette.border} />
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={scaleX(tick)} x2={scaleX(tick)} y1={BASELINE_Y} y2={BASELINE_Y + 4} stroke={palette.border} />
          <ChartLabel x={scaleX(tick)} y={DISTRIBUTION_CHART_HEIGHT - 4}>
            {formatTick(tick)}
          </ChartLabel>
        </G>
      ))}
    </G>
  );
}

function Marker({ x, y, width }: { x: number; y: number; width: number }): ReactElement {
  const palette = usePalette();
  const badgeX = Math.min(Math.max(x - BADGE.width / 2, 0), width - BADGE.width);
  return (
    <G fill={palette.text}>
      <Line x1={x} x2={x} y1={BADGE.height / 2} y2={BASELINE_Y} stroke={palette.text} strokeWidth={2} />
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={palette.surface} stroke={palette.text} strokeWidth={2.5} />
      <Rect x={badgeX} y={0} {...BADGE} rx={BADGE.height / 2} />
      <ChartLabel x={badgeX + BADGE.width / 2} y={15} emphasisColor={palette.background}>
        You
      </ChartLabel>
    </G>
  );
}

/** Covers the chart, then uncovers it from left to right. */
function Wipe(): ReactElement {
  const palette = usePalette();
  const progress = useRevealProgress(WIPE_DELAY_MS, WIPE_DURATION_MS);
  const wipeStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - progress.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.wipe, { backgroundColor: palette.surface }, wipeStyle]} />
  );
}

/** `distribution` must have at least 50 entries. The shaded part of the curve is the players that `score` is ahead of. */
export function DistributionChart({
  distribution,
  score,
}: {
  distribution: Distribution;
  score: number;
}): ReactElement {
  const { test } = distribution;
  const hue = usePalette().testHues[test];
  const clipPathId = useId();
  const points = getDensityCurve(distribution);
  const minScore = getElement(points, 0).score;
  const maxScore = getLastElement(points).score;
  const scaleY = scaleLinear([0, 1], [BASELINE_Y, PEAK_Y]);
  const getDensity = scaleLinear(
    points.map((point) => point.score),
    points.map((point) => point.density),
  ).clamp(true);
  const summary = `Curve of players’ scores from ${formatScore(test, Math.max(minScore, 0))} to ${formatScore(test, maxScore)}, with yours at ${formatScore(test, score)}`;
  return (
    <View>
      <ChartFrame summary={summary} height={DISTRIBUTION_CHART_HEIGHT}>
        {(width) => {
          // Clamping pins an outlying `score` to the edge of the plot.
          const scaleX = scaleLinear([minScore, maxScore], [PLOT_MARGIN, width - PLOT_MARGIN]).clamp(true);
          const createArea = area<(typeof points)[number]>(
            (point) => scaleX(point.score),
            BASELINE_Y,
            (point) => scaleY(point.density),
          ).curve(curveCatmullRom);
          const areaPath = createArea(points) ?? '';
          const markerX = scaleX(score);
          const worseRange = getScoreScale(test).higherIsBetter ? { x: 0, width: markerX } : { x: markerX, width };
          return (
            <>
              <Defs>
                <ClipPath id={clipPathId}>
                  <Rect {...worseRange} y={0} height={BASELINE_Y} />
                </ClipPath>
              </Defs>
              <Path d={areaPath} fill={hue} fillOpacity={0.07} />
              <Path d={areaPath} fill={hue} fillOpacity={0.26} clipPath={`url(#${clipPathId})`} />
              <Axis test={test} scaleX={scaleX} width={width} />
              <Path
                d={createArea.lineY1()(points) ?? ''}
                fill="none"
                stroke={hue}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
              <Marker x={markerX} y={scaleY(getDensity(score))} width={width} />
            </>
          );
        }}
      </ChartFrame>
      <Wipe />
    </View>
  );
}

const styles = StyleSheet.create({
  wipe: { transformOrigin: 'right', pointerEvents: 'none' },
});

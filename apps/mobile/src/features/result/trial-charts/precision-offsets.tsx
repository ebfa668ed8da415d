import { evaluateRun, type Point } from '@benchmark/engine';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { CardCaption } from '../../../components/card';
import { BarChart } from '../../../components/charts/bar-chart';
import { ChartFrame, ChartLabel } from '../../../components/charts/chart-frame';
import { Statistic } from '../../../components/statistic';
import type { StoredRun } from '../../../database/stored-run';
import { formatChartValue, formatScore } from '../../../text/numbers';
import { SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';

const PLOT_SIZE = 156;
const CENTER = PLOT_SIZE / 2;
const TAP_RADIUS = 4;
const PLOT_RADIUS = CENTER - TAP_RADIUS - 1;

/** `x` and `y` are the tap's offset from its dot. All three are percentages of the field's width. */
interface TapOffset extends Point {
  errorPercent: number;
}

/** Draws every tap relative to its own dot, which is the centre. The shaded disc is the mean error. */
function OffsetPlot({ offsets, meanErrorPercent }: { offsets: TapOffset[]; meanErrorPercent: number }): ReactElement {
  const palette = usePalette();
  const hue = palette.testHues.precision;
  const outerPercent = Math.ceil(Math.max(1, ...offsets.map((offset) => offset.errorPercent)));
  const scaleLength = scaleLinear([0, outerPercent], [0, PLOT_RADIUS]);
  return (
    <ChartFrame
      summary={`Your ten taps around their dots, all within ${outerPercent}% of the field`}
      height={PLOT_SIZE}
    >
      {() => (
        <G>
          <Circle cx={CENTER} cy={CENTER} r={scaleLength(meanErrorPercent)} fill={hue} fillOpacity={0.14} />
          <G fill="none" stroke={palette.border}>
            <Circle cx={CENTER} cy={CENTER} r={PLOT_RADIUS} />
            <Path d={`M0 ${CENTER}H${PLOT_SIZE}M${CENTER} 0V${PLOT_SIZE}`} />
          </G>
          <Circle cx={CENTER} cy={CENTER} r={3} fill={palette.text} />
          {offsets.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={CENTER + scaleLength(x)}
              cy={CENTER + scaleLength(y)}
              r={TAP_RADIUS}
              fill={hue}
              stroke={palette.surface}
            />
          ))}
          <ChartLabel x={PLOT_SIZE} y={PLOT_SIZE - 6} anchor="end">{`${outerPercent}%`}</ChartLabel>
        </G>
      )}
    </ChartFrame>
  );
}

export function PrecisionOffsets({ run }: { run: StoredRun }): ReactElement {
  const palette = usePalette();
  const offsets = evaluateRun({ ...run, test: 'precision' }).completedTrials.flatMap(({ target, response }) =>
    response === null
      ? []
      : { x: 100 * (response.x - target.x), y: 100 * (response.y - target.y), errorPercent: response.errorPercent },
  );
  const errorsPercent = offsets.map((offset) => offset.errorPercent);
  const bars = errorsPercent.map((value, index) => ({
    axisLabel: String(index + 1),
    value,
    valueLabel: formatChartValue(value),
  }));
  return (
    <>
      <CardCaption title="Where your taps landed" detail="The centre is the dot" />
      <View style={styles.plotRow}>
        <View style={styles.plot}>
          <OffsetPlot offsets={offsets} meanErrorPercent={run.score} />
        </View>
        <View style={styles.statistics}>
          <Statistic label="Closest">{formatScore('precision', Math.min(...errorsPercent))}</Statistic>
          <Statistic label="Furthest">{formatScore('precision', Math.max(...errorsPercent))}</Statistic>
        </View>
      </View>
      <CardCaption title="Your error on each trial, in %" />
      <BarChart
        bars={bars}
        hue={palette.testHues.precision}
        summary={`Error on each trial, in percent: ${bars.map((bar) => bar.valueLabel).join(', ')}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plotRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.gap,
  },
  plot: { width: PLOT_SIZE },
  statistics: { gap: SPACING.medium },
});

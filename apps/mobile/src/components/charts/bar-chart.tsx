import { scaleBand, scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/use-palette';
import { ChartFrame, ChartLabel } from './chart-frame';

const HEIGHT = 136;
const AXIS_HEIGHT = 20;
const ANNOTATION_HEIGHT = 14;
const MAX_BAR_PITCH = 48;
const MIN_BAR_HEIGHT = 3;
const MIN_AXIS_LABEL_PITCH = 20;
const MAX_CROSS_COUNT = 3;
const CROSS_SIZE = 7;
const DIM_OPACITY = 0.25;

export interface Bar {
  /** Unique within the chart. */
  axisLabel: string;
  value: number;
  valueLabel?: string;
  /** Crosses above the bar; at most three are drawn. */
  failureCount?: number;
  isDimmed?: boolean;
}

function getCrossCount(bar: Bar): number {
  return Math.min(bar.failureCount ?? 0, MAX_CROSS_COUNT);
}

function getAnnotationHeight(bar: Bar): number {
  return ANNOTATION_HEIGHT * (getCrossCount(bar) + (bar.valueLabel === undefined ? 0 : 1));
}

/** A column of `crossCount` crosses that starts above `bottomY`. */
function getCrossesPath(centerX: number, bottomY: number, crossCount: number): string {
  return Array.from({ length: crossCount }, (_, index) => {
    const topY = bottomY - ANNOTATION_HEIGHT * (index + 1) + 2;
    return `M${centerX - CROSS_SIZE / 2} ${topY}l${CROSS_SIZE} ${CROSS_SIZE}m0 ${-CROSS_SIZE}l${-CROSS_SIZE} ${CROSS_SIZE}`;
  }).join('');
}

export function BarChart({ bars, hue, summary }: { bars: Bar[]; hue: string; summary: string }): ReactElement {
  const palette = usePalette();
  const baselineY = HEIGHT - AXIS_HEIGHT;
  const scaleHeight = scaleLinear()
    .domain([0, Math.max(...bars.map((bar) => bar.value))])
    .range([MIN_BAR_HEIGHT, baselineY - Math.max(...bars.map(getAnnotationHeight)) - 2]);
  return (
    <ChartFrame summary={summary} height={HEIGHT}>
      {(width) => {
        const margin = Math.max(0, width - bars.length * MAX_BAR_PITCH) / 2;
        const scaleX = scaleBand(
          bars.map((bar) => bar.axisLabel),
          [margin, width - margin],
        )
          .paddingInner(0.22)
          .paddingOuter(0.05);
        const labelInterval = Math.ceil(MIN_AXIS_LABEL_PITCH / scaleX.step());
        return bars.map((bar, index) => {
          const x = scaleX(bar.axisLabel) ?? 0;
          const centerX = x + scaleX.bandwidth() / 2;
          const topY = baselineY - scaleHeight(bar.value);
          const crossesY = bar.valueLabel === undefined ? topY : topY - ANNOTATION_HEIGHT - 2;
          return (
            <G key={bar.axisLabel}>
              <Rect
                x={x}
                y={topY}
                width={scaleX.bandwidth()}
                height={baselineY - topY}
                rx={Math.min(6, scaleX.bandwidth() / 3)}
                fill={hue}
                opacity={bar.isDimmed ? DIM_OPACITY : 1}
              />
              {bar.valueLabel !== undefined && (
                <ChartLabel x={centerX} y={topY - 5} emphasisColor={palette.text}>
                  {bar.valueLabel}
                </ChartLabel>
              )}
              {getCrossCount(bar) > 0 && (
                <Path
                  d={getCrossesPath(centerX, crossesY, getCrossCount(bar))}
                  stroke={palette.danger}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              )}
              {index % labelInterval === 0 && (
                <ChartLabel x={centerX} y={HEIGHT - 3}>
                  {bar.axisLabel}
                </ChartLabel>
              )}
            </G>
          );
        });
      }}
    </ChartFrame>
  );
}

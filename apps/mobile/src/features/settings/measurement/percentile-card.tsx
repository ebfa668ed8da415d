import { createArray, MIN_DISTRIBUTION_ENTRY_COUNT } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { Card } from '../../../components/card';
import { ChartFrame, ChartLabel } from '../../../components/charts/chart-frame';
import { Text } from '../../../components/text';
import { usePalette } from '../../../theme/use-palette';

const EXAMPLE_PERCENTILE = 70;
const COLUMN_COUNT = 20;
const ROW_COUNT = 5;
const ROW_PITCH = 15;
const DOT_RADIUS = 4.5;
const LABEL_BASELINE = ROW_COUNT * ROW_PITCH + 14;
const HEIGHT = LABEL_BASELINE + 4;

/** One dot for each of 100 players, filled column by column. */
function PercentileDiagram({ hue }: { hue: string }): ReactElement {
  const palette = usePalette();
  return (
    <ChartFrame
      summary={`Example: ${EXAMPLE_PERCENTILE} of 100 players scored worse than you, so you are ahead of ${EXAMPLE_PERCENTILE}%.`}
      height={HEIGHT}
    >
      {(width) => (
        <G>
          {createArray(COLUMN_COUNT * ROW_COUNT, (index) => (
            <Circle
              key={index}
              cx={DOT_RADIUS + (Math.floor(index / ROW_COUNT) * (width - 2 * DOT_RADIUS)) / (COLUMN_COUNT - 1)}
              cy={DOT_RADIUS + (index % ROW_COUNT) * ROW_PITCH}
              r={DOT_RADIUS}
              fill={index < EXAMPLE_PERCENTILE ? hue : palette.border}
            />
          ))}
          <ChartLabel x={0} y={LABEL_BASELINE} anchor="start" emphasisColor={hue}>
            {`Example: ahead of ${EXAMPLE_PERCENTILE}%`}
          </ChartLabel>
          <ChartLabel x={width} y={LABEL_BASELINE} anchor="end">
            Equal or better
          </ChartLabel>
        </G>
      )}
    </ChartFrame>
  );
}

export function PercentileCard({ hue }: { hue: string }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        Against each player’s latest run
      </Text>
      <PercentileDiagram hue={hue} />
      <Text variant="callout" isMuted>
        The share of players whose latest ranked run is worse than your score. Rankings list each player’s best instead.
      </Text>
      <Text variant="caption" isMuted>
        Shown from {MIN_DISTRIBUTION_ENTRY_COUNT} players. They are this app’s players, not the general population.
      </Text>
    </Card>
  );
}

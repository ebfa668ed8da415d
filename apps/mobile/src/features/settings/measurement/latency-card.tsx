import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { Card } from '../../../components/card';
import { ChartFrame, ChartLabel } from '../../../components/charts/chart-frame';
import { Text } from '../../../components/text';
import { usePalette } from '../../../theme/use-palette';

const BAR_HEIGHT = 26;
const SEGMENT_GAP = 3;
const LABEL_BASELINE = BAR_HEIGHT + 18;
const HEIGHT = LABEL_BASELINE + 4;

/** `start` and `end` are fractions of the diagram's width, and are not to scale. */
const SEGMENTS = [
  { label: 'Display', start: 0, end: 0.2, isDevice: true },
  { label: 'Your response', start: 0.2, end: 0.8, isDevice: false },
  { label: 'Touch', start: 0.8, end: 1, isDevice: true },
];

function LatencyDiagram({ hue }: { hue: string }): ReactElement {
  const palette = usePalette();
  return (
    <ChartFrame
      summary="A measured time is the display’s delay, then your response, then the touch screen’s delay."
      height={HEIGHT}
    >
      {(width) =>
        SEGMENTS.map(({ label, start, end, isDevice }) => (
          <G key={label}>
            <Rect
              x={start * (width + SEGMENT_GAP)}
              width={(end - start) * (width + SEGMENT_GAP) - SEGMENT_GAP}
              height={BAR_HEIGHT}
              rx={8}
              fill={isDevice ? palette.border : hue}
            />
            <ChartLabel x={((start + end) / 2) * width} y={LABEL_BASELINE} emphasisColor={isDevice ? undefined : hue}>
              {label}
            </ChartLabel>
          </G>
        ))
      }
    </ChartFrame>
  );
}

export function LatencyCard({ hue }: { hue: string }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        Phones add 35–140 ms
      </Text>
      <LatencyDiagram hue={hue} />
      <Text variant="callout" isMuted>
        Times come from the system’s own frame and touch timestamps, so a busy app adds nothing. No app can remove the
        delay of the display and the touch screen, so compare times from the same phone.
      </Text>
      <Text variant="caption" isMuted>
        Range across 26 phones: Nicosia et al., 2023.
      </Text>
    </Card>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';

const LABEL_FONT_SIZE = 12;

interface ChartFrameProps {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  height: number;
  /** Returns SVG elements for the measured `width`. */
  children: (width: number) => ReactNode;
}

export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  /** Sets the label in semibold; muted and regular if absent. */
  emphasisColor?: string;
  children: string;
}

export function ChartLabel({ x, y, anchor = 'middle', emphasisColor, children }: ChartLabelProps): ReactElement {
  const palette = usePalette();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={emphasisColor ?? palette.mutedText}
      fontSize={LABEL_FONT_SIZE}
      fontFamily={emphasisColor === undefined ? FONT_FAMILIES.regular : FONT_FAMILIES.semibold}
    >
      {children}
    </SvgText>
  );
}

import type { Point, PrecisionTrial } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { RADIUS } from '../../../theme/tokens';
import { useBoardEnvironment } from './board-context';
import { PhaseLayer } from './phase-layer';

const DOT_DIAMETER_RATIO = 0.05;
const MIN_DOT_DIAMETER = 12;
const CROSS_RADIUS = 9;

function getDotDiameter(width: number): number {
  return Math.max(width * DOT_DIAMETER_RATIO, MIN_DOT_DIAMETER);
}

/** The dot's true position, a cross at the tap, and the error between them. */
function ErrorDrawing({ target, tap, width }: { target: Point; tap: Point; width: number }): ReactElement {
  const { theme } = useBoardEnvironment();
  const [dotX, dotY, tapX, tapY] = [target.x * width, target.y * width, tap.x * width, tap.y * width];
  const cross = `M${tapX - CROSS_RADIUS} ${tapY}h${2 * CROSS_RADIUS}M${tapX} ${tapY - CROSS_RADIUS}v${2 * CROSS_RADIUS}`;
  return (
    <Svg width={width} height={width}>
      <Line x1={dotX} y1={dotY} x2={tapX} y2={tapY} stroke={theme.accent} strokeWidth={1.5} strokeDasharray="3 4" />
      <Circle cx={dotX} cy={dotY} r={getDotDiameter(width) / 2} fill={theme.stimulus} />
      <Path d={cross} stroke={theme.background} strokeWidth={6} strokeLinecap="round" />
      <Path d={cross} stroke={theme.accent} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}

export function PrecisionBoard({ trial, width }: { trial: PrecisionTrial; width: number }): ReactElement {
  const { theme } = useBoardEnvironment();
  const { target, response } = trial;
  const diameter = getDotDiameter(width);
  const dotStyle = {
    left: target.x * width - diameter / 2,
    top: target.y * width - diameter / 2,
    width: diameter,
    height: diameter,
    backgroundColor: theme.stimulus,
  };
  return (
    <View style={[styles.field, { backgroundColor: theme.background }]}>
      {response && <ErrorDrawing target={target} tap={response} width={width} />}
      <PhaseLayer phases={['dot']} testID="layer-dot">
        <View testID="dot" style={[styles.dot, dotStyle]} />
      </PhaseLayer>
      <PhaseLayer phases={['prompt']} testID="layer-prompt" style={[styles.prompt, { borderColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: RADIUS.card },
  dot: { position: 'absolute', borderRadius: RADIUS.pill },
  prompt: { borderWidth: 3, borderRadius: RADIUS.card },
});

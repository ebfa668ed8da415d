import type { CueColor } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGNAL_COLORS } from '../../../theme/board-themes';
import { useBoardEnvironment } from './board-context';

const CORNER_RADIUS_RATIO = 0.2;
const HOLE_DIAMETER_RATIO = 0.34;

export function getTileShape(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
}

interface LitTileProps {
  size: number;
  /** Null for the theme's stimulus colour. */
  cueColor: CueColor | null;
}

/** Blue and orange have equal luminance, so orange also has a hole. */
export function LitTile({ size, cueColor }: LitTileProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const backgroundColor = cueColor === null ? theme.stimulus : SIGNAL_COLORS[cueColor];
  const diameter = size * HOLE_DIAMETER_RATIO;
  return (
    <View style={[styles.tile, getTileShape(size), { backgroundColor }]}>
      {cueColor === 'orange' && (
        <View
          testID="hole"
          style={{ width: diameter, height: diameter, borderRadius: diameter, backgroundColor: theme.screenBackground }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

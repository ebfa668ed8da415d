import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

const COLUMN_COUNT = 6;
const ROW_COUNT = 4;
const CELL_PITCH = 36;
const CELL_SIZE = 30;
const WIDTH = COLUMN_COUNT * CELL_PITCH - (CELL_PITCH - CELL_SIZE);
const HEIGHT = ROW_COUNT * CELL_PITCH - (CELL_PITCH - CELL_SIZE);
const ICON_SIZE = 34;

/** Row by row. The four zeros in the centre leave room for the icon's tile. */
const CELL_OPACITIES = [
  [0, 0.05, 0.1, 0.1, 0.05, 0],
  [0.05, 0.12, 0, 0, 0.85, 0.05],
  [0.05, 0.45, 0, 0, 0.12, 0.05],
  [0, 0.05, 0.1, 0.1, 0.05, 0],
].flat();

/** A fading grid of board cells around `icon`, for empty and error states. */
export function Illustration({ icon: Icon, hue }: { icon: LucideIcon; hue: string }): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {CELL_OPACITIES.map((opacity, index) => (
          <Rect
            key={index}
            x={(index % COLUMN_COUNT) * CELL_PITCH}
            y={Math.floor(index / COLUMN_COUNT) * CELL_PITCH}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={9}
            fill={hue}
            opacity={opacity}
          />
        ))}
        <Rect
          x={2 * CELL_PITCH}
          y={CELL_PITCH}
          width={CELL_PITCH + CELL_SIZE}
          height={CELL_PITCH + CELL_SIZE}
          rx={18}
          fill={hue}
          opacity={0.2}
        />
      </Svg>
      <Icon color={hue} size={ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});

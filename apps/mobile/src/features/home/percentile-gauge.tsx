import { createArray } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/use-palette';

const TICK_COUNT = 25;

/** A ruler with a tall tick at `percentile` (0–100), or an unlit one for null. The text beside it gives the value. */
export function PercentileGauge({ percentile, hue }: { percentile: number | null; hue: string }): ReactElement {
  const palette = usePalette();
  const markerIndex = percentile === null ? -1 : Math.round((percentile / 100) * (TICK_COUNT - 1));
  return (
    <View aria-hidden style={styles.gauge}>
      {createArray(TICK_COUNT, (index) => (
        <View
          key={index}
          style={[
            styles.tick,
            index === markerIndex && styles.marker,
            { backgroundColor: index <= markerIndex ? hue : palette.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 15, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  tick: { width: 2.5, height: 8, borderRadius: 1.25 },
  marker: { height: '100%' },
});

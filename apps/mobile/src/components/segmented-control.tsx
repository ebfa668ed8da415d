import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';
import { Touchable } from './touchable';

const SEGMENT_INSET = 3;
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.control, { backgroundColor: palette.surfaceElevated }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: palette.text }]}>
              <Text
                variant="callout"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? palette.background : palette.mutedText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.small + SEGMENT_INSET },
  segment: { flex: 1, minHeight: SIZE.touchTarget, padding: SEGMENT_INSET },
  highlight: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.small },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SIZE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Option } from './option';
import { Text } from './text';

const SEGMENT_INSET = 3;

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
          <Option
            key={value}
            role="tab"
            label={label}
            isSelected={isSelected}
            onSelect={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: palette.text }]}>
              <Text
                variant="callout"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? palette.background : palette.mutedText}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Option>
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

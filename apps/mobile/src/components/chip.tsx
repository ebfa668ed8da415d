import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Colours the text and tints the background. Neutral if absent. */
  hue?: string;
}

export function Chip({ label, icon: Icon, hue }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = hue ?? palette.text;
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: hue === undefined ? palette.surfaceElevated : getTintColor(palette, hue) },
      ]}
    >
      {Icon && <Icon color={color} size={SIZE.smallIcon} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});

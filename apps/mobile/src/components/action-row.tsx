import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** Replaces the chevron: a switch, a chip or a spinner. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  /** Absent if `accessory` is the control. */
  onPress?: () => void;
}

/** A row of a `RowGroup` that opens a screen, runs an action or holds a control. */
export function ActionRow({
  icon: Icon,
  label,
  value,
  accessory,
  isDestructive,
  onPress,
}: ActionRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      <Icon color={isDestructive ? palette.danger : palette.mutedText} size={SIZE.icon} />
      <View style={styles.texts}>
        <Text weight="medium" color={isDestructive ? palette.danger : palette.text} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="callout" isMuted numberOfLines={1}>
            {value}
          </Text>
        )}
      </View>
      {accessory ?? (!isDestructive && <ChevronRight color={palette.mutedText} size={SIZE.icon} />)}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable label={value === undefined ? label : `${label}, ${value}`} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: SIZE.button,
    paddingVertical: SPACING.gap,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  label: { maxWidth: '100%' },
});

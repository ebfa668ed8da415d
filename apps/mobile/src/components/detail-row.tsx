import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './text';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: ReactNode;
}

/** A read-only label and value, for a `RowGroup`. The value wraps to its own line if it does not fit. */
export function DetailRow({ label, value, icon }: DetailRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant="callout" isMuted>
        {label}
      </Text>
      <View style={styles.value}>
        {icon}
        <Text variant="callout" weight="medium" style={styles.valueText}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, flexShrink: 1 },
  valueText: { flexShrink: 1 },
});

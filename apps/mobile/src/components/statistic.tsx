import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './text';

/** A caption above a figure. A string child is set as a heading; any other child is drawn as given. */
export function Statistic({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" isMuted>
        {label}
      </Text>
      {typeof children === 'string' ? <Text variant="heading">{children}</Text> : children}
    </View>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.gap },
});

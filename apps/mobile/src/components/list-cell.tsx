import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Divider } from './row-group';

interface ListCellProps {
  index: number;
  count: number;
  backgroundColor?: string;
  children: ReactNode;
}

/** One row of a virtualised list. Together, `count` cells look like a `RowGroup`. */
export function ListCell({ index, count, backgroundColor, children }: ListCellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: backgroundColor ?? palette.surface },
        index === 0 && styles.firstCell,
        index === count - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.margin },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});

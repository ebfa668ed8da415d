import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** Shared by the Sent and Received lists. `flexGrow` lets the empty state centre itself. */
export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.margin, paddingBottom: SPACING.margin },
});

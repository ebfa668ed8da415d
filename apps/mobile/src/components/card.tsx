import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.surface }, style]} {...props} />;
}

/** The muted line at the top of a card, with an optional `detail` at its right end. */
export function CardCaption({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="caption" isMuted style={styles.captionText}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" isMuted style={styles.captionText}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.card, gap: SPACING.gap },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.gap },
  captionText: { flexShrink: 1 },
});

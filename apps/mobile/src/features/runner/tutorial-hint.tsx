import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useBoardEnvironment } from './boards/board-context';
import { BoardText } from './boards/board-text';

export function TutorialHint({ hint }: { hint: string }): ReactElement {
  const { theme } = useBoardEnvironment();
  return (
    <View style={[styles.hint, { backgroundColor: theme.background }]}>
      <Lightbulb color={theme.accent} size={SIZE.icon} />
      <BoardText variant="callout" isCentered={false} maxFontSizeMultiplier={1} style={styles.text}>
        {hint}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  text: { flexShrink: 1 },
});

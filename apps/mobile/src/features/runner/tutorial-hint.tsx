import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useBoardEnvironment } from './boards/board-context';
import { BoardText, OVERLAY_STYLE } from './boards/board-text';

export function TutorialHint({ hint }: { hint: string }): ReactElement {
  const { theme } = useBoardEnvironment();
  return (
    <View style={styles.hint}>
      <Lightbulb color={theme.accent} size={SIZE.icon} style={styles.icon} />
      <BoardText variant="callout" isCentered={false} maxFontSizeMultiplier={1} style={styles.text}>
        {hint}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...OVERLAY_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.field,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../navigation/routes';
import { MAX_CONTROL_FONT_SCALE, SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces Back with Close. */
  onClose?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onClose, action }: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={styles.header}>
      {onClose ? (
        <IconButton icon={X} label="Close" onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      )}
      {title !== undefined && (
        <Text
          role="heading"
          weight="semibold"
          isCentered
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
  },
  title: { flex: 1 },
  action: { width: SIZE.touchTarget },
});

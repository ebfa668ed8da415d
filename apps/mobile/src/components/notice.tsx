import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** An error is shown in the danger colour and announced to screen readers. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline status with at most one action. */
export function Notice({ icon: Icon, title, message, isError, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(isError ? `${title}. ${message ?? ''}` : null);
  return (
    <View style={[styles.notice, { backgroundColor: palette.surface }]}>
      <Icon color={isError ? palette.danger : palette.mutedText} size={SIZE.icon} />
      <View style={styles.texts}>
        <Text variant="callout" weight="medium" color={isError ? palette.danger : palette.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" isMuted>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="callout" weight="semibold" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1, paddingVertical: SPACING.medium },
  action: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, maxWidth: '35%', justifyContent: 'center' },
});

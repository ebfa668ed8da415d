import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { useScreenMetrics } from '../theme/use-screen-metrics';
import { Button } from './button';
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
  const { hasLargeText } = useScreenMetrics();
  useAnnouncement(isError ? `${title}. ${message ?? ''}` : null);
  const texts = (
    <View style={[styles.texts, !hasLargeText && styles.inlineTexts]}>
      <Text variant="callout" weight="medium" color={isError ? palette.danger : palette.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" isMuted>
          {message}
        </Text>
      )}
    </View>
  );
  if (hasLargeText) {
    return (
      <View style={[styles.notice, { backgroundColor: palette.surface }]}>
        {texts}
        {action && <Button {...action} variant="secondary" isCompact style={styles.stackedAction} />}
      </View>
    );
  }
  return (
    <View style={[styles.notice, styles.row, { backgroundColor: palette.surface }]}>
      <Icon color={isError ? palette.danger : palette.mutedText} size={SIZE.icon} />
      {texts}
      {action && (
        <Touchable {...action} style={styles.inlineAction}>
          <Text variant="callout" weight="semibold" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.margin, borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  texts: { paddingVertical: SPACING.medium },
  inlineTexts: { flex: 1 },
  stackedAction: { marginBottom: SPACING.medium },
  inlineAction: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Illustration } from './illustration';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface MessageStateProps {
  icon: LucideIcon;
  /** A test's hue or a status colour. Neutral if absent. */
  hue?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or error state, centred in the free space. Its one action belongs in the screen's footer. */
export function MessageState({ icon, hue, title, message, children }: MessageStateProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <Illustration icon={icon} hue={hue ?? palette.mutedText} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="callout" isMuted isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.large,
  },
  title: { marginTop: SPACING.margin },
  message: { maxWidth: 320 },
});

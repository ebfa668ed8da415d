import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme/tokens';
import { useScreenMetrics } from '../theme/use-screen-metrics';
import { Text } from './text';
import { TintedCard } from './tinted-card';

interface HeadlineCardProps {
  hue: string;
  icon: LucideIcon;
  /** The short line in `hue` above the title. */
  label: string;
  title: string;
  message: string;
}

/** States the terms of a daily or challenge run at the top of its intro. */
export function HeadlineCard({ hue, icon: Icon, label, title, message }: HeadlineCardProps): ReactElement {
  const { isNarrow } = useScreenMetrics();
  return (
    <TintedCard hue={hue} style={styles.card}>
      <View style={styles.labelRow}>
        <Icon color={hue} size={SIZE.smallIcon} />
        <Text variant="caption" weight="semibold" color={hue} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text role="heading" variant={isNarrow ? 'body' : 'heading'} weight="semibold">
        {title}
      </Text>
      <Text variant="caption" isMuted>
        {message}
      </Text>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.margin, gap: SPACING.tiny },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});

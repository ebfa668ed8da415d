import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/use-announcement';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useBoardEnvironment } from './boards/board-context';
import { BoardText } from './boards/board-text';

const RING_DIAMETER = 168;
const SCRIM_OPACITY = 0.82;

interface CountdownProps {
  count: number;
  title: string;
  subtitle: string;
}

/** Covers the board, which is already mounted and shows through. */
export function Countdown({ count, title, subtitle }: CountdownProps): ReactElement {
  const { theme } = useBoardEnvironment();
  useAnnouncement(String(count));
  return (
    <View testID="countdown" style={styles.countdown}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.screenBackground, opacity: SCRIM_OPACITY }]} />
      <View style={[styles.ring, { borderColor: theme.accent, backgroundColor: theme.screenBackground }]}>
        <BoardText variant="score" isTabular style={styles.digit}>
          {count}
        </BoardText>
      </View>
      <BoardText variant="heading">{title}</BoardText>
      <BoardText variant="callout" isMuted>
        {subtitle}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.margin,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
  digit: { letterSpacing: 0 },
});

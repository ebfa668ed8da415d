import { createArray } from '@benchmark/engine';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/touchable';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { useBoardEnvironment } from './boards/board-context';
import { BOARD_TEXT_COLORS, BoardText, OVERLAY_STYLE } from './boards/board-text';
import type { RunProgress } from './run-progress';

const MAX_DOT_COUNT = 5;
const DOT_DIAMETER = 10;
const BAR_WIDTH = 56;
const TRACK_COLOR = 'rgba(255, 255, 255, 0.4)';

function ProgressMeter({ count, totalCount, label }: RunProgress): ReactElement {
  const { theme } = useBoardEnvironment();
  const filledStyle = { backgroundColor: theme.accent, borderColor: theme.accent };
  return (
    <View accessible role="img" aria-label={label} style={styles.meter}>
      {totalCount <= MAX_DOT_COUNT ? (
        createArray(totalCount, (index) => <View key={index} style={[styles.dot, index < count && filledStyle]} />)
      ) : (
        <View style={styles.track}>
          <View style={[styles.bar, filledStyle, { width: (BAR_WIDTH * count) / totalCount }]} />
        </View>
      )}
    </View>
  );
}

/** The title in the centre of the header, and the progress or lives at its right end. */
export function RunStatus({ progress }: { progress: RunProgress }): ReactElement {
  const { isNarrow } = useScreenMetrics();
  return (
    <>
      <BoardText role="heading" variant={isNarrow ? 'callout' : 'body'} weight="semibold" isTabular>
        {progress.title}
      </BoardText>
      <ProgressMeter {...progress} />
    </>
  );
}

export function QuitButton({ top, onPress }: { top: number; onPress: () => void }): ReactElement {
  return (
    <Touchable label="Quit" onPress={onPress} style={[styles.quit, { top }]}>
      <X color={BOARD_TEXT_COLORS.text} size={SIZE.smallIcon} />
      <BoardText variant="callout" weight="medium">
        Quit
      </BoardText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: { position: 'absolute', right: SPACING.margin, flexDirection: 'row', gap: 5 },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: TRACK_COLOR,
  },
  track: {
    width: BAR_WIDTH,
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
  },
  bar: { flex: 1, borderRadius: RADIUS.pill },
  quit: {
    position: 'absolute',
    left: SPACING.margin,
    height: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.pill,
    ...OVERLAY_STYLE,
  },
});

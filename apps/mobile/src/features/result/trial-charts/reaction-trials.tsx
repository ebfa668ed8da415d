import { evaluateRun, getValidReactionTimesMs } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardCaption } from '../../../components/card';
import { Text } from '../../../components/text';
import type { StoredRun } from '../../../database/stored-run';
import { formatCount } from '../../../text/numbers';
import { getTintColor } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';
import { useScreenMetrics } from '../../../theme/use-screen-metrics';

export function ReactionTrials({ run }: { run: StoredRun }): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const trials = evaluateRun({ ...run, test: 'reaction' }).completedTrials;
  const reactionTimesMs = getValidReactionTimesMs(trials);
  const medianIndex = reactionTimesMs.indexOf(run.score);
  const restartCount = trials.length - reactionTimesMs.length;
  const restartNoun = trials.some((trial) => trial.result === 'timeout') ? 'restart' : 'false start';
  const hue = palette.testHues.reaction;
  return (
    <>
      <CardCaption
        title="Your five trials"
        detail={restartCount === 0 ? 'No false starts' : formatCount(restartCount, restartNoun)}
      />
      <View
        accessible
        role="img"
        aria-label={`Trials in ms: ${reactionTimesMs.join(', ')}. The median is ${run.score}.`}
        style={styles.tiles}
      >
        {reactionTimesMs.map((reactionTimeMs, index) => (
          <View key={index} style={styles.column}>
            <View
              style={[
                styles.tile,
                { backgroundColor: index === medianIndex ? getTintColor(palette, hue) : palette.surfaceElevated },
              ]}
            >
              <Text
                variant={isNarrow ? 'callout' : 'body'}
                weight="semibold"
                isTabular
                color={index === medianIndex ? hue : palette.text}
                maxFontSizeMultiplier={1.2}
              >
                {reactionTimeMs}
              </Text>
            </View>
            <Text
              variant="caption"
              isCentered
              color={index === medianIndex ? hue : palette.mutedText}
              maxFontSizeMultiplier={1}
            >
              {index === medianIndex ? 'Median' : index + 1}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: SPACING.tiny },
  tile: { alignItems: 'center', paddingVertical: SPACING.small, borderRadius: RADIUS.small },
});

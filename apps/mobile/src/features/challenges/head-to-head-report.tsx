import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/notice';
import { CARD_STAGGER_MS, Reveal } from '../../components/reveal';
import { RunStatusChip } from '../../components/run-status-chip';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import type { StoredRun } from '../../database/stored-run';
import { SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { RejectionNotice } from '../result/rejection-notice';
import { TrialsCard } from '../result/trials-card';
import { summarizeHeadToHead } from './head-to-head';
import { ScoreCard } from './score-card';
import { useOpponent } from './use-opponent';

const ICON_SIZE = 64;
const NARROW_ICON_SIZE = 40;

/** The verdict, both scores and the run's trials, as the children of a `ScrollScreen`. */
export function HeadToHeadReport({ run, challengeId }: { run: StoredRun; challengeId: string }): ReactElement | null {
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const opponent = useOpponent(challengeId);
  const summary = opponent === undefined ? null : summarizeHeadToHead(run, opponent);
  useAnnouncement(summary && `${summary.title}. ${summary.subtitle}`);
  if (summary === null) {
    return null;
  }
  const cellStyle = !hasLargeText && styles.halfCell;
  return (
    <>
      <Reveal delayMs={0} style={styles.summary}>
        <TestIcon test={run.test} size={isNarrow ? NARROW_ICON_SIZE : ICON_SIZE} />
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'} isCentered style={styles.title}>
          {summary.title}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'callout'} isMuted isCentered>
          {summary.subtitle}
        </Text>
        <View style={styles.status}>
          <RunStatusChip run={run} />
        </View>
      </Reveal>
      {run.rejectReason !== null && <RejectionNotice rejectReason={run.rejectReason} />}
      <Reveal delayMs={CARD_STAGGER_MS} style={[styles.scores, !hasLargeText && styles.row]}>
        <View style={cellStyle}>
          <ScoreCard name="You" test={run.test} score={run.score} isWinner={summary.verdict === 'win'} />
        </View>
        {opponent && (
          <View style={cellStyle}>
            <ScoreCard
              name={opponent.name}
              test={run.test}
              score={opponent.score}
              isWinner={summary.verdict === 'loss'}
            />
          </View>
        )}
      </Reveal>
      {run.mode === 'practice' && (
        <Notice
          icon={Repeat}
          title="This run stays on your phone"
          message="Only a first run on a board that you haven’t seen counts."
        />
      )}
      <Reveal delayMs={2 * CARD_STAGGER_MS}>
        <TrialsCard run={run} />
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.tiny, paddingBottom: SPACING.tiny },
  title: { alignSelf: 'stretch' },
  status: { flexDirection: 'row', marginTop: SPACING.tiny },
  scores: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  halfCell: { flex: 1 },
});

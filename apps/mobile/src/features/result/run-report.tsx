import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STAGGER_MS, Reveal } from '../../components/reveal';
import { getRunStatusLabel, RunStatusChip } from '../../components/run-status-chip';
import { ScoreValue } from '../../components/score-value';
import { useAnnouncement } from '../../components/use-announcement';
import type { StoredRun } from '../../database/stored-run';
import { formatScore } from '../../text/numbers';
import { SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { DailyPathCard } from '../daily/daily-path-card';
import { DailyRankChip } from '../daily/daily-rank-chip';
import { DistributionCard } from './distribution-card';
import { PersonalBestChip } from './personal-best-chip';
import { RejectionNotice } from './rejection-notice';
import { TrialsCard } from './trials-card';

/** The screen's margins and the longest unit beside the number. */
const RESERVED_SCORE_WIDTH = 110;

/** A run's score, status, percentile and trials, as the children of a `ScrollScreen`. */
export function RunReport({ run }: { run: StoredRun }): ReactElement {
  const { width } = useScreenMetrics();
  useAnnouncement(`Your result: ${formatScore(run.test, run.score)}`);
  useAnnouncement(getRunStatusLabel(run));
  return (
    <>
      <Reveal delayMs={0} style={styles.summary}>
        <ScoreValue test={run.test} score={run.score} variant="score" maxNumberWidth={width - RESERVED_SCORE_WIDTH} />
        <View style={styles.chips}>
          <RunStatusChip run={run} />
          {run.mode === 'daily' && <DailyRankChip run={run} />}
          <PersonalBestChip run={run} />
        </View>
      </Reveal>
      {run.rejectReason !== null && <RejectionNotice rejectReason={run.rejectReason} />}
      <Reveal delayMs={CARD_STAGGER_MS}>
        <DistributionCard test={run.test} score={run.score} />
      </Reveal>
      <Reveal delayMs={2 * CARD_STAGGER_MS} style={styles.cards}>
        {run.mode === 'daily' && <DailyPathCard run={run} />}
        <TrialsCard run={run} />
      </Reveal>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: SPACING.tiny },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
  cards: { gap: SPACING.gap },
});

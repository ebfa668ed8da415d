import type { ChallengeResult, SentChallenge } from '@benchmark/contracts';
import Share from 'lucide-react-native/icons/share';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { Divider } from '../../components/row-group';
import { ScoreValue } from '../../components/score-value';
import { Skeleton } from '../../components/skeleton';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { useServices } from '../../services/services-context';
import { formatDay } from '../../text/dates';
import { formatInteger, formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { formatChallengeShareText } from './challenge-text';
import { getVerdict, VERDICT_LABELS } from './verdict';
import { VerdictChip } from './verdict-chip';

const COLLAPSED_RESULT_COUNT = 3;
const ICON_SIZE = 32;

interface ResultRowProps {
  challenge: SentChallenge;
  result: ChallengeResult;
  isNew: boolean;
}

function ResultRow({ challenge: { test, creatorScore }, result, isNew }: ResultRowProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useScreenMetrics();
  const verdict = getVerdict(test, creatorScore, result.score);
  const label = `${result.displayName}: ${formatScore(test, result.score)}. ${VERDICT_LABELS[verdict]}`;
  return (
    <View accessible aria-label={isNew ? `${label}. New` : label} style={hasLargeText ? styles.column : styles.row}>
      <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
        <Text variant="callout" isMuted numberOfLines={1}>
          {isNew && (
            <Text variant="callout" weight="semibold" color={palette.testHues[test]}>
              {'New · '}
            </Text>
          )}
          {result.displayName}
        </Text>
        <ScoreValue test={test} score={result.score} variant="body" isTabular />
      </View>
      <VerdictChip verdict={verdict} />
    </View>
  );
}

interface SentChallengeCardProps {
  challenge: SentChallenge;
  /** The first `unseenCount` results are marked as new. */
  unseenCount: number;
  now: Date;
}

export function SentChallengeCard({ challenge, unseenCount, now }: SentChallengeCardProps): ReactElement {
  const { sharing } = useServices();
  const { hasLargeText } = useScreenMetrics();
  const [isExpanded, setIsExpanded] = useState(false);
  const { test, results, resultCount } = challenge;
  const testName = TEST_DESCRIPTIONS[test].name;
  const isExpired = new Date(challenge.expiresAt) <= now;
  const visibleResults = isExpanded ? results : results.slice(0, Math.max(COLLAPSED_RESULT_COUNT, unseenCount));
  const hasHiddenResults = visibleResults.length < results.length;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!hasLargeText && <TestIcon test={test} size={ICON_SIZE} />}
        <View style={styles.texts}>
          <Text role="heading" weight="semibold">
            {testName}
          </Text>
          <Text variant="callout" weight="medium">
            You: {formatScore(test, challenge.creatorScore)}
          </Text>
          <Text variant="caption" isMuted>
            {formatDay(new Date(challenge.createdAt), now)} · {isExpired ? 'Link expired' : challenge.id}
          </Text>
        </View>
        {!isExpired && (
          <IconButton
            icon={Share}
            label={`Share the ${testName} challenge again`}
            onPress={() => sharing.shareText(formatChallengeShareText(challenge))}
          />
        )}
      </View>
      {visibleResults.map((result, index) => (
        <Fragment key={result.runId}>
          <Divider />
          <ResultRow challenge={challenge} result={result} isNew={index < unseenCount} />
        </Fragment>
      ))}
      {hasHiddenResults && (
        <>
          <Divider />
          <Button
            label={`Show ${results.length - visibleResults.length} more`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
      {!hasHiddenResults && (resultCount === 0 || resultCount > results.length) && (
        <>
          <Divider />
          <Text variant="callout" isMuted style={styles.note}>
            {resultCount === 0
              ? 'No results yet'
              : `The newest ${results.length} of ${formatInteger(resultCount)} results`}
          </Text>
        </>
      )}
    </Card>
  );
}

export function SentChallengeSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} />
        <View style={[styles.texts, styles.skeletonLines]}>
          <Skeleton width="45%" height={SPACING.margin} />
          <Skeleton width="35%" height={SPACING.medium} />
          <Skeleton width="55%" height={SPACING.medium} />
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <Skeleton width="40%" height={SPACING.large} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny, paddingHorizontal: SPACING.margin, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: SPACING.gap },
  column: { alignItems: 'flex-start', gap: SPACING.tiny, paddingVertical: SPACING.gap },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  skeletonLines: { gap: SPACING.small, paddingVertical: SPACING.tiny },
  note: { paddingVertical: SPACING.medium },
});

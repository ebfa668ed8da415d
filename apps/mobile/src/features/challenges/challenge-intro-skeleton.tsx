import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Skeleton } from '../../components/skeleton';
import { RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { DEMO_HEIGHT_RATIO } from '../intro/board-demo';

const HEADLINE_HEIGHT = 122;
const DETAILS_HEIGHT = 136;

export function ChallengeIntroSkeleton(): ReactElement {
  const { height } = useScreenMetrics();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Challenge" />}
      footer={
        <>
          <Skeleton height={SIZE.button} radius={RADIUS.pill} />
          <View style={styles.secondaryAction} />
        </>
      }
    >
      <View accessible role="progressbar" aria-label="Loading the challenge" style={styles.column}>
        <Skeleton height={HEADLINE_HEIGHT} radius={RADIUS.card} />
        <Skeleton height={height * DEMO_HEIGHT_RATIO} radius={RADIUS.card} />
        <Skeleton width="55%" height={TEXT_STYLES.title.lineHeight} />
        <Skeleton height={TEXT_STYLES.body.fontSize} />
        <Skeleton width="80%" height={TEXT_STYLES.body.fontSize} />
        <Skeleton height={DETAILS_HEIGHT} radius={RADIUS.card} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.gap },
  secondaryAction: { height: SIZE.touchTarget },
});

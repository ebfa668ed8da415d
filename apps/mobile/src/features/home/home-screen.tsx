import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { ScrollScreen } from '../../components/screen';
import { Text } from '../../components/text';
import { useRootNavigation } from '../../navigation/routes';
import { usePersonalBests } from '../../queries/runs';
import { TEST_DISPLAY_ORDER } from '../../text/test-descriptions';
import { SPACING } from '../../theme/tokens';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { ChallengesRow } from '../challenges/challenges-row';
import { DailyBanner } from '../daily/daily-banner';
import { ConnectionNotice } from './connection-notice';
import { TestCard } from './test-card';

function HomeHeader(): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow } = useScreenMetrics();
  return (
    <View style={styles.header}>
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'} maxFontSizeMultiplier={1} style={styles.title}>
        Benchmark
      </Text>
      <IconButton icon={RotateCcwClock} label="History" onPress={() => navigation.navigate('History')} />
      <IconButton icon={Trophy} label="Rankings" onPress={() => navigation.navigate('Rankings')} />
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const { hasLargeText } = useScreenMetrics();
  const personalBests = usePersonalBests().data;
  return (
    <ScrollScreen header={<HomeHeader />}>
      <ConnectionNotice />
      <DailyBanner />
      <View style={styles.grid}>
        {TEST_DISPLAY_ORDER.map((test) => (
          <View key={test} style={hasLargeText ? styles.fullCell : styles.halfCell}>
            <TestCard test={test} bestScore={personalBests && (personalBests[test]?.score ?? null)} />
          </View>
        ))}
      </View>
      <ChallengesRow />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
  },
  title: { flex: 1 },
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: SPACING.gap },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
});

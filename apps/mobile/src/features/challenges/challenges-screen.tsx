import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { SegmentedControl } from '../../components/segmented-control';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { ReceivedChallengeList } from './received-challenge-list';
import { SentChallengeList } from './sent-challenge-list';

const TABS = [
  { value: 'sent', label: 'Sent' },
  { value: 'received', label: 'Received' },
] as const;

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('sent');
  return (
    <Screen
      header={<ScreenHeader title="Challenges" />}
      footer={<Button label="Enter a code" icon={Keyboard} onPress={() => navigation.navigate('EnterCode')} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} selectedValue={tab} onSelect={setTab} />
      </View>
      {tab === 'sent' ? <SentChallengeList /> : <ReceivedChallengeList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.tiny, paddingBottom: SPACING.gap },
});

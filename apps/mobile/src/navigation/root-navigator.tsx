import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChallengeIntroScreen } from '../features/challenges/challenge-intro-screen';
import { ChallengesScreen } from '../features/challenges/challenges-screen';
import { EnterCodeScreen } from '../features/challenges/enter-code-screen';
import { HeadToHeadScreen } from '../features/challenges/head-to-head-screen';
import { DailyIntroScreen } from '../features/daily/daily-intro-screen';
import { HistoryScreen } from '../features/history/history-screen';
import { RunDetailScreen } from '../features/history/run-detail-screen';
import { HomeScreen } from '../features/home/home-screen';
import { TestIntroScreen } from '../features/intro/test-intro-screen';
import { FirstLaunchScreen } from '../features/onboarding/first-launch-screen';
import { RankingsScreen } from '../features/rankings/rankings-screen';
import { ResultScreen } from '../features/result/result-screen';
import { DeletionScreen } from '../features/settings/deletion-screen';
import { DisplayNameScreen } from '../features/settings/display-name-screen';
import { ExportRunsScreen } from '../features/settings/export-runs-screen';
import { MeasurementScreen } from '../features/settings/measurement/measurement-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { PauseBelowRunner } from '../features/runner/pause-below-runner';
import { RunnerScreen } from '../features/runner/runner-screen';
import { TimingCheckScreen } from '../features/timing-check/timing-check-screen';
import { useAppPhase } from '../session/use-app-phase';
import type { RootStackParams } from './routes';
import { useStatusBarStyle } from './use-status-bar-style';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const phase = useAppPhase();
  const statusBarStyle = useStatusBarStyle();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, statusBarStyle }}
      screenLayout={({ route, children }) => <PauseBelowRunner routeName={route.name}>{children}</PauseBelowRunner>}
    >
      {phase === 'onboarding' && <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />}
      {phase === 'ready' && (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="TimingCheck" component={TimingCheckScreen} />
          <Stack.Screen name="TestIntro" component={TestIntroScreen} />
          <Stack.Screen
            name="Runner"
            component={RunnerScreen}
            options={{ animation: 'fade', gestureEnabled: false, statusBarStyle: 'light' }}
          />
          <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Rankings" component={RankingsScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="RunDetail" component={RunDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="ExportRuns" component={ExportRunsScreen} />
          <Stack.Screen name="Measurement" component={MeasurementScreen} />
          <Stack.Screen name="DailyIntro" component={DailyIntroScreen} />
          <Stack.Screen name="Challenges" component={ChallengesScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          <Stack.Screen name="ChallengeIntro" component={ChallengeIntroScreen} initialParams={{ challengeId: '' }} />
          <Stack.Screen name="HeadToHead" component={HeadToHeadScreen} options={{ animation: 'fade' }} />
        </>
      )}
      {phase === 'deleting' && <Stack.Screen name="Deletion" component={DeletionScreen} />}
    </Stack.Navigator>
  );
}

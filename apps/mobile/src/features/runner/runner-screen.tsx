import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation, type RunRequest, type ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../session/use-settings';
import { usePauseSync } from '../../sync/use-sync';
import { BOARD_THEMES } from '../../theme/board-themes';
import { ActiveRun } from './active-run';
import { InterruptedScreen, NoScoreScreen, SaveFailureScreen, TutorialEndScreen } from './ending-screens';
import type { RunEnding } from './run-ending';
import type { RunPlan } from './run-plan';
import { useRunPlan } from './use-run-plan';
import { useRunSaving } from './use-run-saving';

function PlannedRun({ plan, request }: { plan: RunPlan; request: RunRequest }): ReactElement {
  const navigation = useRootNavigation();
  const [ending, setEnding] = useState<RunEnding | null>(null);
  const { saveRun, isSaving, hasFailed } = useRunSaving(plan, request);

  function handleEnd(runEnding: RunEnding): void {
    setEnding(runEnding);
    if (runEnding.status === 'scored') {
      saveRun(runEnding.measurement);
    }
  }

  if (ending?.status === 'interrupted') {
    return <InterruptedScreen plan={plan} request={request} cause={ending.cause} />;
  }
  if (ending?.status === 'noScore') {
    return <NoScoreScreen plan={plan} request={request} reason={ending.reason} />;
  }
  if (ending !== null && request.kind === 'tutorial') {
    return <TutorialEndScreen request={request} />;
  }
  if (ending?.status === 'scored' && hasFailed) {
    const { measurement } = ending;
    return (
      <SaveFailureScreen
        test={plan.test}
        score={measurement.score}
        isSaving={isSaving}
        onRetry={() => saveRun(measurement)}
      />
    );
  }
  return (
    <ActiveRun
      plan={plan}
      isTutorial={request.kind === 'tutorial'}
      onEnd={handleEnd}
      onQuit={() => navigation.goBack()}
    />
  );
}

export function RunnerScreen({ route }: ScreenProps<'Runner'>): ReactElement {
  const { request } = route.params;
  const { screenBackground } = BOARD_THEMES[useSettings().themeId];
  const plan = useRunPlan(request);
  usePauseSync();
  return (
    <View style={[styles.screen, { backgroundColor: screenBackground }]}>
      {plan && <PlannedRun plan={plan} request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

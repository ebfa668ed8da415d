import type { NoScoreReason, TestId } from '@benchmark/engine';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { MessageState } from '../../components/message-state';
import { ScoreValue } from '../../components/score-value';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { useRootNavigation, type RunRequest } from '../../navigation/routes';
import { useStatusBarStyle } from '../../navigation/use-status-bar-style';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { DISCARD_MESSAGES, NO_SCORE_MESSAGES } from './ending-texts';
import type { DiscardCause } from './run-ending';
import type { RunPlan } from './run-plan';

interface EndingScreenProps {
  test: TestId;
  icon: LucideIcon;
  hue: string;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

function EndingScreen({ test, footer, children, ...messageProps }: EndingScreenProps): ReactElement {
  const navigation = useRootNavigation();
  const statusBarStyle = useStatusBarStyle();
  // The route's own style is for the board, which is dark in both palettes.
  useEffect(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle]);
  const header = <ScreenHeader title={TEST_DESCRIPTIONS[test].name} onClose={() => navigation.goBack()} />;
  return (
    <ScrollScreen header={header} footer={footer}>
      <MessageState {...messageProps}>
        <View style={styles.detail}>{children}</View>
      </MessageState>
    </ScrollScreen>
  );
}

interface UnscoredRunProps {
  plan: Pick<RunPlan, 'test' | 'mode'>;
  request: RunRequest;
}

function UnscoredRunScreen({
  plan,
  request,
  ...props
}: UnscoredRunProps & Pick<EndingScreenProps, 'icon' | 'title' | 'message'>): ReactElement {
  const navigation = useRootNavigation();
  const palette = usePalette();
  return (
    <EndingScreen
      {...props}
      test={plan.test}
      hue={palette.warning}
      footer={<Button label="Retake" icon={RotateCcw} onPress={() => navigation.replace('Runner', { request })} />}
    >
      {plan.mode === 'daily' && <Chip label="Today’s attempt is still available" icon={Check} />}
    </EndingScreen>
  );
}

export function InterruptedScreen({ cause, ...props }: UnscoredRunProps & { cause: DiscardCause }): ReactElement {
  return <UnscoredRunScreen {...props} icon={Pause} title="Run interrupted" message={DISCARD_MESSAGES[cause]} />;
}

export function NoScoreScreen({ reason, ...props }: UnscoredRunProps & { reason: NoScoreReason }): ReactElement {
  return <UnscoredRunScreen {...props} icon={CircleSlash} title="No score" message={NO_SCORE_MESSAGES[reason]} />;
}

export function TutorialEndScreen({ request }: { request: RunRequest & { kind: 'tutorial' } }): ReactElement {
  const navigation = useRootNavigation();
  const { test, nextRequest = { kind: 'free', test } } = request;
  const { duration } = TEST_DESCRIPTIONS[test];
  return (
    <EndingScreen
      test={test}
      icon={Check}
      hue={usePalette().testHues[test]}
      title="That’s how it works"
      message={`Nothing was scored or saved. The test itself takes ${duration.toLowerCase()}.`}
      footer={
        <>
          <Button label="Begin" onPress={() => navigation.replace('Runner', { request: nextRequest })} />
          <Button label="Try it again" variant="plain" onPress={() => navigation.replace('Runner', { request })} />
        </>
      }
    />
  );
}

interface SaveFailureProps {
  test: TestId;
  score: number;
  isSaving: boolean;
  onRetry: () => void;
}

export function SaveFailureScreen({ test, score, isSaving, onRetry }: SaveFailureProps): ReactElement {
  return (
    <EndingScreen
      test={test}
      icon={HardDrive}
      hue={usePalette().danger}
      title="Couldn’t save this run"
      message="It’s kept while this screen is open. Check that this phone has free storage, then retry."
      footer={<Button label="Retry" icon={RotateCcw} isBusy={isSaving} onPress={onRetry} />}
    >
      <ScoreValue test={test} score={score} variant="display" />
    </EndingScreen>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: SPACING.small },
});

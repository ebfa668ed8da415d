import type { Challenge } from '@benchmark/contracts';
import { getDailyChallenge } from '@benchmark/engine';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { HeadlineCard } from '../../components/headline-card';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { Attempt } from '../../database/attempts';
import { useRootNavigation, type RunRequest } from '../../navigation/routes';
import { useHasSeenBoard } from '../../queries/boards';
import { useReceivedChallenge } from '../../queries/received-challenges';
import { useServices } from '../../services/services-context';
import { useCurrentDate } from '../../services/use-current-date';
import { usePalette } from '../../theme/use-palette';
import { BoardDemo } from '../intro/board-demo';
import { TestSummary } from '../intro/test-summary';
import { TutorialButton } from '../intro/tutorial-button';
import { ChallengeIntroSkeleton } from './challenge-intro-skeleton';
import { getChallengeTerms } from './challenge-terms';
import { formatChallengeShareText } from './challenge-text';

interface IntroActionsProps {
  challenge: Challenge;
  attempt: Attempt;
  isPractice: boolean;
}

function IntroActions({ challenge, attempt, isPractice }: IntroActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { sharing } = useServices();
  const { id: challengeId, test, seed, isOwn } = challenge;
  const request: RunRequest = { kind: 'challenge', challengeId, ownBoard: isOwn ? { test, seed } : undefined };

  function beginRun(): void {
    navigation.navigate('Runner', { request });
  }

  if (isOwn) {
    return (
      <>
        <Button
          label="Share link"
          icon={Share}
          onPress={() => sharing.shareText(formatChallengeShareText(challenge))}
        />
        <Button label="Begin practice" variant="plain" onPress={beginRun} />
      </>
    );
  }
  if (attempt.status === 'played') {
    return (
      <>
        <Button label="See result" onPress={() => navigation.navigate('HeadToHead', { runId: attempt.run.id })} />
        <Button label="Begin practice" variant="plain" onPress={beginRun} />
      </>
    );
  }
  return (
    <>
      <Button label={isPractice ? 'Begin practice' : 'Begin'} onPress={beginRun} />
      <TutorialButton test={test} nextRequest={request} />
    </>
  );
}

/** The intro of a challenge that exists and that this engine version can play. */
export function ChallengeIntro({ challenge }: { challenge: Challenge }): ReactElement {
  const hue = usePalette().testHues[challenge.test];
  const { seed: dailySeed } = getDailyChallenge(useCurrentDate());
  const { data: receivedChallenge } = useReceivedChallenge(challenge.id);
  const { data: hasSeenBoard } = useHasSeenBoard(challenge.seed);
  if (receivedChallenge === undefined || hasSeenBoard === undefined) {
    return <ChallengeIntroSkeleton />;
  }
  const attempt = receivedChallenge?.attempt ?? { status: 'none' };
  const { title, message, isPractice } = getChallengeTerms(challenge, { attempt, hasSeenBoard, dailySeed });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Challenge" />}
      footer={<IntroActions challenge={challenge} attempt={attempt} isPractice={isPractice} />}
    >
      <HeadlineCard
        hue={hue}
        icon={Swords}
        label={challenge.isOwn ? `Code ${challenge.id}` : `From ${challenge.creatorName}`}
        title={title}
        message={message}
      />
      <BoardDemo test={challenge.test} />
      <TestSummary test={challenge.test} />
    </ScrollScreen>
  );
}

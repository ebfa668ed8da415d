import { isSupportedEngineVersion } from '@benchmark/engine';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/button';
import { MessageState } from '../../components/message-state';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import type { ScreenProps } from '../../navigation/routes';
import { useChallenge } from '../../queries/challenges';
import { useIsOnline } from '../../sync/use-sync';
import { ChallengeIntro } from './challenge-intro';
import { ChallengeIntroSkeleton } from './challenge-intro-skeleton';

interface UnavailableChallengeProps extends ComponentProps<typeof MessageState> {
  actionLabel: string;
  onAction: () => void;
}

function UnavailableChallenge({ actionLabel, onAction, ...messageProps }: UnavailableChallengeProps): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader title="Challenge" />}
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <MessageState {...messageProps} />
    </ScrollScreen>
  );
}

export function ChallengeIntroScreen({ navigation, route }: ScreenProps<'ChallengeIntro'>): ReactElement {
  const lookup = useChallenge(route.params.challengeId);
  const isOnline = useIsOnline();
  if (lookup.status === 'loading') {
    return <ChallengeIntroSkeleton />;
  }
  if (lookup.status === 'notFound') {
    return (
      <UnavailableChallenge
        icon={Link2Off}
        title="This challenge can’t be opened"
        message="The link or code may be incomplete, more than 30 days old, or deleted by its sender. Ask your friend for a new one."
        actionLabel="Home"
        onAction={() => navigation.popToTop()}
      />
    );
  }
  if (lookup.status === 'unreachable') {
    return (
      <UnavailableChallenge
        icon={CloudOff}
        title={isOnline ? 'Couldn’t reach server' : 'You’re offline'}
        message="The board for this challenge comes from the server. Check your connection and try again."
        actionLabel="Retry"
        onAction={lookup.retry}
      />
    );
  }
  if (!isSupportedEngineVersion(lookup.challenge.engineVersion)) {
    return (
      <UnavailableChallenge
        icon={CircleArrowUp}
        title="Update needed"
        message={`${lookup.challenge.creatorName} played on a different version of Benchmark. You both need the latest one to get the same board.`}
        actionLabel="Home"
        onAction={() => navigation.popToTop()}
      />
    );
  }
  return <ChallengeIntro challenge={lookup.challenge} />;
}

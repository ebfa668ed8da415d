import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { Notice } from '../../components/notice';
import type { StoredRun } from '../../database/stored-run';
import { useRootNavigation } from '../../navigation/routes';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { useSendChallenge } from '../challenges/use-send-challenge';
import { useShareDailyResult } from '../daily/use-share-daily-result';

interface ResultActionsProps {
  run: StoredRun;
  /** Creates and shares a challenge on mount. */
  sendsChallenge: boolean;
}

export function ResultActions({ run, sendsChallenge }: ResultActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const { sendChallenge, isSending, errorMessage } = useSendChallenge(run);
  const shareDailyResult = useShareDailyResult(run);

  const sendRequestedChallenge = useEffectEvent(sendChallenge);
  useEffect(() => {
    if (sendsChallenge) {
      sendRequestedChallenge();
    }
  }, [sendsChallenge]);

  function retakeTest(): void {
    navigation.replace('Runner', { request: { kind: 'free', test: run.test } });
  }

  const isDaily = run.mode === 'daily';
  const canChallenge = run.mode !== 'practice' && run.status !== 'rejected';
  return (
    <>
      {errorMessage !== null && <Notice isError icon={CircleAlert} title={errorMessage} />}
      {isDaily ? (
        <Button label="Share result" icon={Share} onPress={shareDailyResult} />
      ) : (
        <Button label={run.mode === 'practice' ? 'Try a new board' : 'Retake'} icon={RotateCcw} onPress={retakeTest} />
      )}
      <ButtonRow>
        {/* The daily intro states the date and whether the run is practice, which can change at midnight. */}
        {run.dailyDate !== null && (
          <Button variant="secondary" label="Practice" onPress={() => navigation.replace('DailyIntro')} />
        )}
        {canChallenge && (
          <Button
            variant="secondary"
            label={isDaily || hasLargeText ? 'Challenge' : 'Challenge a friend'}
            icon={isDaily && isNarrow ? undefined : Swords}
            isBusy={isSending}
            onPress={sendChallenge}
          />
        )}
        <Button variant="secondary" label="Home" onPress={() => navigation.popTo('Home')} />
      </ButtonRow>
    </>
  );
}

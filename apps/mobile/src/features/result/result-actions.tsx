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
import { useServices } from '../../services/services-context';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { useSendChallenge } from '../challenges/use-send-challenge';
import { formatDailyShareText } from '../daily/daily-text';
import { useIsTodaysDaily } from '../daily/use-is-todays-daily';

interface ResultActionsProps {
  run: StoredRun;
  /** Creates and shares a challenge on mount. */
  sendsChallenge: boolean;
}

export function ResultActions({ run, sendsChallenge }: ResultActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { isNarrow, hasLargeText } = useScreenMetrics();
  const { sendChallenge, isSending, errorMessage } = useSendChallenge(run);
  const { sharing } = useServices();
  const isTodaysDaily = useIsTodaysDaily(run);

  // Clearing the parameter prevents a second share sheet when the screen's effects remount after a later run.
  const sendRequestedChallenge = useEffectEvent(() => {
    sendChallenge();
    navigation.setParams({ sendsChallenge: false });
  });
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
  const hasThreeSecondaryActions = isTodaysDaily && canChallenge;
  return (
    <>
      {errorMessage !== null && <Notice isError icon={CircleAlert} title={errorMessage} />}
      {isDaily ? (
        <Button label="Share result" icon={Share} onPress={() => sharing.shareText(formatDailyShareText(run))} />
      ) : (
        <Button label={run.mode === 'practice' ? 'Try a new board' : 'Retake'} icon={RotateCcw} onPress={retakeTest} />
      )}
      <ButtonRow>
        {/* The daily intro states the date and whether the run is practice, which can change at midnight. */}
        {isTodaysDaily && (
          <Button variant="secondary" label="Practice" onPress={() => navigation.popTo('DailyIntro')} />
        )}
        {canChallenge && (
          <Button
            variant="secondary"
            label={hasThreeSecondaryActions || hasLargeText ? 'Challenge' : 'Challenge a friend'}
            icon={hasThreeSecondaryActions && isNarrow ? undefined : Swords}
            isBusy={isSending}
            onPress={sendChallenge}
          />
        )}
        {/* With large text a third button would need a row of its own, and Close leaves the screen too. */}
        {!(hasThreeSecondaryActions && hasLargeText) && (
          <Button variant="secondary" label="Home" onPress={() => navigation.popTo('Home')} />
        )}
      </ButtonRow>
    </>
  );
}

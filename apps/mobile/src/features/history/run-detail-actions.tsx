import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import type { RunSummary } from '../../database/stored-run';
import { useRootNavigation } from '../../navigation/routes';
import { useSendChallenge } from '../challenges/use-send-challenge';
import type { RunDeletion } from './use-run-deletion';

export function RunDetailActions({ run, deletion }: { run: RunSummary; deletion: RunDeletion }): ReactElement {
  const navigation = useRootNavigation();
  const { sendChallenge, isSending, errorMessage } = useSendChallenge(run);
  if (deletion.isDeleting) {
    return <Button label="Deleting…" variant="secondary" isBusy onPress={deletion.retryDeletion} />;
  }
  return (
    <>
      {deletion.hasFailed && (
        <Notice
          icon={CircleAlert}
          title={run.status === 'local' ? 'Couldn’t delete this run — try again' : 'Couldn’t reach server — try again'}
          message="The run wasn’t deleted."
          isError
          action={{ label: 'Retry', onPress: deletion.retryDeletion }}
        />
      )}
      {errorMessage !== null && <Notice icon={CircleAlert} title={errorMessage} isError />}
      {run.mode === 'practice' || run.status === 'rejected' ? (
        <Button
          label="Take the test"
          icon={Play}
          onPress={() => navigation.navigate('TestIntro', { test: run.test })}
        />
      ) : (
        <Button label="Challenge a friend" icon={Swords} isBusy={isSending} onPress={sendChallenge} />
      )}
    </>
  );
}

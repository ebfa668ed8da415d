import { useCallback } from 'react';
import type { RunSummary } from '../../database/stored-run';
import { useCreateChallenge } from '../../queries/challenges';
import { useServices } from '../../services/services-context';
import { formatChallengeShareText } from './challenge-text';

const FAILURE_MESSAGES = {
  offline: 'You’re offline. A challenge needs a verified run, so try again when you’re connected.',
  unreachable: 'Couldn’t reach server — try again.',
  rejected: 'This run was rejected, so it can’t be sent. Take the test again and send that run.',
  practice: 'A practice run can’t be sent. Take the test on a new board and send that run.',
  notOnServer: 'The server no longer has this run. Take the test again and send that run.',
};
const UNEXPECTED_FAILURE_MESSAGE = 'The challenge couldn’t be created. Try again.';

interface ChallengeSender {
  /** Syncs the run, creates its challenge and opens the share sheet. Stable for one run id. */
  sendChallenge: () => void;
  isSending: boolean;
  errorMessage: string | null;
}

export function useSendChallenge({ id: runId }: Pick<RunSummary, 'id'>): ChallengeSender {
  const { sharing } = useServices();
  const { mutate: createChallenge, data: creation, isPending, isError } = useCreateChallenge();
  const sendChallenge = useCallback(() => {
    // TanStack Query skips this callback after an unmount, so the sheet never opens over another screen.
    createChallenge(runId, {
      onSuccess: (result) => {
        if (result.status === 'created') {
          sharing.shareText(formatChallengeShareText(result.challenge));
        }
      },
    });
  }, [createChallenge, runId, sharing]);
  const failureMessage = creation?.status === 'failed' ? FAILURE_MESSAGES[creation.reason] : null;
  return { sendChallenge, isSending: isPending, errorMessage: isError ? UNEXPECTED_FAILURE_MESSAGE : failureMessage };
}

import type { RejectReason } from '@benchmark/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/notice';

/** The string index admits a reason from a server that is newer than this app. */
const EXPLANATIONS: Partial<Record<string, string>> = {
  'not reproducible': 'Replaying this run on the server didn’t give the same score.',
  'outdated version': 'Update the app to send new runs to the rankings.',
  'board mismatch': 'This run wasn’t played on the board it was sent for.',
  'seed already used': 'This board already has a ranked run.',
  'practice run': 'Practice runs aren’t ranked.',
  'invalid daily date': 'The date doesn’t match the server’s. Check your phone’s clock.',
  'daily already played': 'Only your first attempt at a daily board counts.',
  'challenge already played': 'Only your first run of a challenge counts.',
  'challenge expired': 'The challenge had expired when this run began.',
} satisfies Record<RejectReason, string>;

export function RejectionNotice({ rejectReason }: { rejectReason: string }): ReactElement {
  return (
    <Notice
      isError
      icon={CircleAlert}
      title={`Rejected: ${rejectReason}`}
      message={EXPLANATIONS[rejectReason] ?? 'This run stays on your phone and isn’t ranked.'}
    />
  );
}

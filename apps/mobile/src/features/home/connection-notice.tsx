import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Notice } from '../../components/notice';
import { useDistributions } from '../../queries/rankings';
import { useIsOnline, useSyncStatus } from '../../sync/use-sync';
import { formatCount } from '../../text/numbers';

/** Renders nothing while the server is reachable and no run is waiting. */
export function ConnectionNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const distributions = useDistributions();
  const { waitingCount, isSyncing, retryNow } = useSyncStatus();

  function retryRequests(): void {
    retryNow();
    void distributions.refetch();
  }

  const waitingText = `${formatCount(waitingCount, 'run')} waiting to sync`;
  const action = { label: isSyncing ? 'Sending…' : 'Retry now', onPress: retryRequests };
  if (!isOnline || distributions.hasFailed) {
    return (
      <Notice
        icon={CloudOff}
        title="Rankings unavailable"
        message={waitingCount > 0 ? waitingText : 'Every test still works'}
        action={action}
      />
    );
  }
  return waitingCount > 0 ? (
    <Notice icon={CloudUpload} title={waitingText} message="Saved on this phone" action={action} />
  ) : null;
}

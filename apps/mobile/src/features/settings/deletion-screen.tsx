import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { MessageState } from '../../components/message-state';
import { ScrollScreen } from '../../components/screen';
import { useDeleteAllData } from '../../session/use-delete-all-data';
import { usePalette } from '../../theme/use-palette';
import { DELETION_FAILURE_TITLES } from './deletion-texts';

const STATE_APPEARANCES = {
  deleting: {
    icon: Trash,
    title: 'Deleting your data',
    message: 'Everything is being removed from the server first, then from this phone.',
  },
  interrupted: {
    icon: Trash,
    title: 'Deletion isn’t finished',
    message: 'The app was closed before everything was removed. Retry to remove the rest.',
  },
  server: {
    icon: CloudOff,
    title: DELETION_FAILURE_TITLES.server,
    message: 'Your runs are off the server. Your identity and the data on this phone are still to be removed.',
  },
  storage: {
    icon: HardDrive,
    title: DELETION_FAILURE_TITLES.storage,
    message: 'Some data is still on this phone. Retry to remove it.',
  },
};

/** Has no way back: once the server has deleted the runs, the deletion can only be completed. */
export function DeletionScreen(): ReactElement {
  const palette = usePalette();
  const { deleteAllData, isDeleting, failure } = useDeleteAllData();
  const appearance = STATE_APPEARANCES[isDeleting ? 'deleting' : (failure ?? 'interrupted')];
  return (
    <ScrollScreen
      footer={
        <Button
          label={isDeleting ? 'Deleting…' : 'Retry'}
          icon={RefreshCw}
          variant={isDeleting ? 'secondary' : 'primary'}
          isBusy={isDeleting}
          onPress={deleteAllData}
        />
      }
    >
      <MessageState {...appearance} hue={palette.danger} />
    </ScrollScreen>
  );
}

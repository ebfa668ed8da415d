import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { MessageState } from '../../components/message-state';
import { ScrollScreen } from '../../components/screen';
import type { Confirmation } from '../../services/services';
import { useServices } from '../../services/services-context';
import { usePalette } from '../../theme/use-palette';

const ERASE_CONFIRMATION: Confirmation = {
  title: 'Erase this phone’s runs?',
  message:
    'Your history and settings are erased, with any runs that haven’t synced. Your ranked scores stay on the server, and you can still delete them in Settings. This can’t be undone.',
  confirmLabel: 'Erase',
};

/** Requires that the database is closed. `onRetry` opens it again, or creates it after an erase. */
export function StorageFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const palette = usePalette();
  const { databaseFile, dialogs, errorReporter, toast } = useServices();

  /** Keeps the token, which is the only way to delete the player's rows from the server. */
  async function eraseDatabase(): Promise<void> {
    if (!(await dialogs.confirm(ERASE_CONFIRMATION))) {
      return;
    }
    try {
      await databaseFile.delete();
      onRetry();
    } catch (error) {
      errorReporter.reportError(error);
      toast.show('Couldn’t erase the runs');
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          <Button label="Try again" icon={RotateCcw} onPress={onRetry} />
          <Button label="Erase and start again" variant="plain" onPress={() => void eraseDatabase()} />
        </>
      }
    >
      <MessageState
        icon={HardDrive}
        hue={palette.danger}
        title="Can’t open your saved runs"
        message="Nothing has been deleted. Check that this phone has free storage, then try again."
      />
    </ScrollScreen>
  );
}

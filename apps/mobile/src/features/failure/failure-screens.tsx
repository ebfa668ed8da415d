import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { MessageState } from '../../components/message-state';
import { ScrollScreen } from '../../components/screen';
import { usePalette } from '../../theme/use-palette';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <ScrollScreen footer={<Button label="Restart" icon={RotateCcw} onPress={onRestart} />}>
      <MessageState
        icon={TriangleAlert}
        hue={palette.warning}
        title="Something went wrong"
        message="The app hit an error and had to stop. Your saved runs are still on this phone."
      />
    </ScrollScreen>
  );
}

export function StorageFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <ScrollScreen footer={<Button label="Try again" icon={RotateCcw} onPress={onRetry} />}>
      <MessageState
        icon={HardDrive}
        hue={palette.danger}
        title="Can’t open your saved runs"
        message="Nothing has been deleted. Check that this phone has free storage, then try again."
      />
    </ScrollScreen>
  );
}

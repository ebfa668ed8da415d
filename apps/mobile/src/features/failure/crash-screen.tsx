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

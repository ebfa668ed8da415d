import { Alert } from 'react-native';
import type { Dialogs } from '../services/services';

export function createDialogs(): Dialogs {
  return {
    confirm: ({ title, message, confirmLabel }) =>
      new Promise((resolve) => {
        // Android makes the last button the positive one, and calls `onDismiss` for Back or a tap outside.
        Alert.alert(
          title,
          message,
          [
            { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
            { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}

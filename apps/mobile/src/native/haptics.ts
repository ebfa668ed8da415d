import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { ErrorReporter, HapticKind, Haptics } from '../services/services';

const PLAYER_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(errorReporter: ErrorReporter): Haptics {
  return {
    play(kind) {
      PLAYER_BY_KIND[kind]().catch(errorReporter.reportError);
    },
  };
}

import { useEffect, useEffectEvent } from 'react';
import type { HapticKind } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useHaptics } from '../../session/use-haptics';
import type { BoardView } from './board-view';
import { getTrialFeedback, TOO_SOON } from './trial-feedback';

/** Null unless a tap caused this view: a haptic at a timeout would mark a scheduled step. */
function getHapticKind({ trial, tap }: BoardView): HapticKind | null {
  if (tap === null) {
    return null;
  }
  if (getTrialFeedback(trial)?.isError) {
    return 'error';
  }
  return trial.kind === 'grid' && trial.result === 'cleared' ? 'success' : 'tap';
}

/** Confirms each tap that counted. A toast outlasts the pause between trials, so only a tutorial shows one. */
export function useResponseFeedback(view: BoardView, isTutorial: boolean): void {
  const { toast } = useServices();
  const playHaptic = useHaptics();
  const confirmResponse = useEffectEvent(() => {
    const hapticKind = getHapticKind(view);
    if (hapticKind !== null) {
      playHaptic(hapticKind);
    }
    if (isTutorial && getTrialFeedback(view.trial) === TOO_SOON) {
      toast.show(TOO_SOON.title);
    }
  });
  useEffect(() => confirmResponse(), [view]);
}

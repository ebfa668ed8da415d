import { ENGINE_VERSION } from '@benchmark/engine';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRootNavigation, type RunRequest } from '../../navigation/routes';
import { useSaveRun } from '../../queries/runs';
import { useServices } from '../../services/services-context';
import { useHaptics } from '../../session/use-haptics';
import type { RunMeasurement } from './run-ending';
import type { RunPlan } from './run-plan';

const DISCARD_CONFIRMATION = {
  title: 'Discard this run?',
  message: 'It hasn’t been saved, so its score will be lost.',
  confirmLabel: 'Discard',
};

interface RunSaving {
  saveRun: (measurement: RunMeasurement) => void;
  isSaving: boolean;
  /** Stays true during a retry. */
  hasFailed: boolean;
}

/** Stores a scored run, and only then opens its result, with Home as the only screen below. */
export function useRunSaving(plan: RunPlan, request: RunRequest): RunSaving {
  const navigation = useRootNavigation();
  const { dialogs } = useServices();
  const playHaptic = useHaptics();
  const { mutate, isPending, isSuccess } = useSaveRun();
  const [hasFailed, setHasFailed] = useState(false);

  usePreventRemove(!isSuccess && (isPending || hasFailed), ({ data }) => {
    if (hasFailed) {
      void dialogs.confirm(DISCARD_CONFIRMATION).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    }
  });

  useEffect(() => {
    if (!isSuccess) {
      return;
    }
    const runId = plan.id;
    const sendsChallenge = request.kind === 'free' && request.sendsChallenge;
    const resultRoute =
      request.kind === 'challenge'
        ? ({ name: 'HeadToHead', params: { runId } } as const)
        : ({ name: 'Result', params: { runId, sendsChallenge } } as const);
    playHaptic('success');
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, resultRoute] });
  }, [isSuccess, navigation, plan, playHaptic, request]);

  function saveRun(measurement: RunMeasurement): void {
    mutate({ ...plan, ...measurement, engineVersion: ENGINE_VERSION }, { onError: () => setHasFailed(true) });
  }

  return { saveRun, isSaving: isPending, hasFailed };
}

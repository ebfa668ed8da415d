import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Settings } from '../database/settings';
import { useSession } from './session-context';

/** `deleting` lasts from the server's first confirmation until the phone is wiped, across launches. */
export function useAppPhase(): Settings['phase'] {
  return useStore(useSession().settings, (settings) => settings.phase);
}

/** Takes a validated display name. The identity is created in the background. */
export function useCompleteOnboarding(): UseMutationResult<void, Error, string> {
  const { settings } = useSession();
  return useMutation({ mutationFn: (displayName) => settings.saveChanges({ phase: 'ready', displayName }) });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Settings } from '../database/settings';
import { useSession } from './session-context';

type Preferences = Pick<Settings, 'themeId' | 'haptics' | 'refreshRateHz'>;
type VisibleSettings = Preferences & Pick<Settings, 'displayName' | 'displayNameError'>;

function selectPreferences({ themeId, haptics, refreshRateHz }: Settings): Preferences {
  return { themeId, haptics, refreshRateHz };
}

function selectVisibleSettings(settings: Settings): VisibleSettings {
  const { displayName, displayNameError } = settings;
  return { ...selectPreferences(settings), displayName, displayNameError };
}

export function useSettings(): VisibleSettings {
  return useStore(useSession().settings, useShallow(selectVisibleSettings));
}

/** Optimistic, because a native switch moves back unless its value changes in the same frame. */
export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { settings } = useSession();
  return useMutation({
    async mutationFn(changes) {
      const previousPreferences = selectPreferences(settings.getState());
      settings.setState(changes);
      try {
        await settings.saveChanges(changes);
      } catch (error) {
        settings.setState(previousPreferences);
        throw error;
      }
    },
  });
}

/** Takes a validated display name. It syncs in the background, and `displayNameError` reports a refusal. */
export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  const { settings } = useSession();
  return useMutation({
    async mutationFn(displayName) {
      if (displayName !== settings.getState().displayName) {
        await settings.saveChanges({ displayName, syncedDisplayName: null, displayNameError: null });
      }
    },
  });
}

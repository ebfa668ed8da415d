import { useStore } from 'zustand';
import type { DeletionState } from './data-deletion';
import { useSession } from './session-context';

/** Every caller sees the same state. On success the session is replaced by one in the 'onboarding' phase. */
export function useDeleteAllData(): DeletionState & { deleteAllData: () => void } {
  const { deletion } = useSession();
  return { ...useStore(deletion.store), deleteAllData: () => void deletion.deleteAllData() };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { insertSeenBoard, isSeenBoard } from '../database/seen-boards';
import { useSession } from '../session/session-context';
import { refreshLocalQueries } from './query-client';
import { useLocalQuery } from './use-local-query';

const SEEN_BOARD_KEY = 'seen-board';

/** Records that a stimulus of `seed` is shown. That is a database write, so do it outside a timed interval. */
export function useMarkBoardSeen(): (seed: string) => Promise<void> {
  const { database, queryClient } = useSession();
  return async (seed) => {
    await insertSeenBoard(database, seed);
    await refreshLocalQueries(queryClient, [SEEN_BOARD_KEY, seed]);
  };
}

export function useHasSeenBoard(seed: string): UseQueryResult<boolean> {
  return useLocalQuery([SEEN_BOARD_KEY, seed], (database) => isSeenBoard(database, seed));
}

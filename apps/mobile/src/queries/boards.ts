import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { insertSeenBoard, isSeenBoard } from '../database/seen-boards';
import { useSession } from '../session/session-context';
import { refreshLocalQueries } from './query-client';
import { useLocalQuery } from './use-local-query';

const SEEN_BOARD_KEY = 'seen-board';

interface SeenBoards {
  /** Records that a stimulus of `seed` is shown. It writes to the database, so call it outside a timed interval. */
  markBoardSeen: (seed: string) => Promise<void>;
  hasSeenBoard: (seed: string) => Promise<boolean>;
}

export function useSeenBoards(): SeenBoards {
  const { database, queryClient } = useSession();
  return useMemo(
    () => ({
      async markBoardSeen(seed) {
        await insertSeenBoard(database, seed);
        await refreshLocalQueries(queryClient, [SEEN_BOARD_KEY, seed]);
      },
      hasSeenBoard: (seed) => isSeenBoard(database, seed),
    }),
    [database, queryClient],
  );
}

export function useHasSeenBoard(seed: string): UseQueryResult<boolean> {
  return useLocalQuery([SEEN_BOARD_KEY, seed], (database) => isSeenBoard(database, seed));
}

import { createContext, use } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { BoardTheme } from '../../../theme/board-themes';
import type { Phase } from '../timing/presentation';

interface BoardEnvironment {
  theme: BoardTheme;
  phase: DerivedValue<Phase>;
}

export const BoardContext = createContext<BoardEnvironment | null>(null);

export function useBoardEnvironment(): BoardEnvironment {
  const environment = use(BoardContext);
  if (environment === null) {
    throw new Error('useBoardEnvironment requires a BoardContext ancestor');
  }
  return environment;
}

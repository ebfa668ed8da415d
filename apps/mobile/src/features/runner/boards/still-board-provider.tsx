import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { BoardTheme } from '../../../theme/board-themes';
import type { Phase } from '../timing/presentation';
import { BoardContext } from './board-context';

interface StillBoardProviderProps {
  theme: BoardTheme;
  phase: Phase;
  children: ReactNode;
}

/** A `BoardContext` whose phase React sets, for a board that measures nothing. */
export function StillBoardProvider({ theme, phase, children }: StillBoardProviderProps): ReactElement {
  const sharedPhase = useDerivedValue(() => phase);
  const environment = useMemo(() => ({ theme, phase: sharedPhase }), [theme, sharedPhase]);
  return <BoardContext value={environment}>{children}</BoardContext>;
}

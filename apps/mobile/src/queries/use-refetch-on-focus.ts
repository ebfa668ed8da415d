import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Calls `refetch`, which must be stable, each time the screen gains focus. */
export function useRefetchOnFocus(refetch: () => Promise<void>): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}

import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useServices } from '../services/services-context';
import { usePalette } from '../theme/use-palette';

/** A list's `refreshControl`. It spins only after a pull: on iOS, spinning for a background fetch shifts the list. */
export function useRefreshControl(refetch: () => Promise<void>): ReactElement<RefreshControlProps> {
  const { RefreshControl } = useServices();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  // iOS reads `tintColor`, and Android the other two colours.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={palette.mutedText}
      colors={[palette.text]}
      progressBackgroundColor={palette.surfaceElevated}
    />
  );
}

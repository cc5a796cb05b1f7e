import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { showErrorToast } from '../../lib/errors';
import { usePalette } from '../../lib/theme';

/** Returns a pull-to-refresh control that spins only for the user's own pull. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    onRefresh()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.textSubtle}
      colors={[palette.solid]}
    />
  );
}

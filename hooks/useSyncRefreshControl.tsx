import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../contexts/ThemeContext';
import { useCatalogSync } from './useCatalogSync';

/** Returns a list's `refreshControl`. Only a pull shows the spinner; a background sync does not. */
export function useSyncRefreshControl() {
  const colors = useColors();
  const { refreshCatalog } = useCatalogSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshCatalog().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}

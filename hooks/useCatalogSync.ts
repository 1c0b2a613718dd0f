import { useQuery } from '@tanstack/react-query';
import { useAppModel } from '../contexts/AppModelContext';
import { logFailure } from '../lib/async';

/**
 * All callers share one query. It runs on launch, on return to the foreground, on reconnect and on
 * `refreshCatalog`. The synced records go to the local catalog, which is what screens read.
 */
export function useCatalogSync() {
  const { runSync, syncStatus, catalog, toasts, i18n } = useAppModel();

  async function syncWithToast(): Promise<null> {
    try {
      await runSync();
      return null;
    } catch (error) {
      logFailure('Catalog sync', error);
      // Without stored data, each screen shows its own error state instead.
      if (syncStatus.getState().lastSyncedAt || catalog.announcements.getState().records.length > 0)
        toasts.showToast({ message: i18n.t('common.syncFailed'), isError: true });
      throw error;
    }
  }

  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['catalogSync'],
    queryFn: syncWithToast,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchOnMount: false,
    retryOnMount: false,
  });
  return { isSyncing: isFetching, hasSyncFailed: isError, refreshCatalog: refetch };
}

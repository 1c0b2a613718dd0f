import type { ReactNode } from 'react';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import type { CatalogCollection } from '../../domain/catalog';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { ConnectionError } from './ConnectionError';

interface CatalogPlaceholderProps {
  collection: CatalogCollection;
  skeleton: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** Replaces a list without rows. It shows the empty state only when the collection is known to be complete. */
export function CatalogPlaceholder({ collection, skeleton, children }: CatalogPlaceholderProps) {
  const { catalog, syncStatus } = useAppModel();
  const isLoaded = useSyncExternalStore(
    catalog[collection].subscribe,
    () => catalog[collection].getState().isLoaded,
  );
  const hasEverSynced = useStore(syncStatus, ({ lastSyncedAt }) => lastSyncedAt !== undefined);
  const { isSyncing, hasSyncFailed, refreshCatalog } = useCatalogSync();

  if (isLoaded && hasEverSynced) return children;
  return isLoaded && hasSyncFailed && !isSyncing ? (
    <ConnectionError onRetry={() => void refreshCatalog()} />
  ) : (
    skeleton
  );
}

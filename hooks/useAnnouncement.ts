import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { findSavedItem } from '../lib/feed/savedItems';
import { syncAnnouncement } from '../lib/sync/syncCatalog';

/** Reads the catalog, then the saved snapshot. An announcement that has not synced yet is fetched. */
export function useAnnouncement(announcementId: string) {
  const { catalog, savedItems, services } = useAppModel();
  const isCatalogLoaded = useStore(catalog.announcements, ({ isLoaded }) => isLoaded);
  const record = useStore(catalog.announcements, () => catalog.announcements.getRecord(announcementId));
  const snapshot = useStore(savedItems, (items) => findSavedItem(items, announcementId)?.snapshot);
  const announcement = record ?? snapshot;

  const query = useQuery({
    queryKey: ['announcement', announcementId],
    queryFn: () => syncAnnouncement(announcementId, catalog, services.catalogApi),
    enabled: isCatalogLoaded && !announcement,
  });
  return {
    announcement,
    isNotFound: query.data === false,
    hasFailed: query.isError && !query.isFetching,
    retryFetch: () => void query.refetch(),
  };
}

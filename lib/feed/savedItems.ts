import { z } from 'zod';
import { announcementSchema, type Announcement } from '../../domain/announcement';
import { idSchema, timestampSchema } from '../../domain/primitives';
import type { PersistedStore, StoreDefinition } from '../storage/persistedStore';
import type { LocalCatalog } from '../sync/localCatalog';

const savedItemSchema = z.object({
  announcementId: idSchema,
  snapshot: announcementSchema,
  savedAt: timestampSchema,
});
export type SavedItem = z.infer<typeof savedItemSchema>;

/** Ordered most recently saved first. */
export const SAVED_ITEMS_STORE: StoreDefinition<SavedItem[]> = {
  key: 'savedItems',
  version: 1,
  schema: z.array(savedItemSchema),
  initialState: [],
};

export function findSavedItem(items: SavedItem[], announcementId: string): SavedItem | undefined {
  return items.find((item) => item.announcementId === announcementId);
}

export function createSavedItem(announcement: Announcement, now: Date): SavedItem {
  return { announcementId: announcement.id, snapshot: announcement, savedAt: now.toISOString() };
}

export function removeSavedItem(items: SavedItem[], announcementId: string): SavedItem[] {
  return items.filter((item) => item.announcementId !== announcementId);
}

export function addSavedItem(items: SavedItem[], item: SavedItem): SavedItem[] {
  return [item, ...removeSavedItem(items, item.announcementId)].sort(
    (left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt),
  );
}

/** Copies revisions and `removedAt` into the snapshots, which outlive the catalog's records. */
export function keepSnapshotsCurrent(
  savedItems: PersistedStore<SavedItem[]>,
  announcements: LocalCatalog['announcements'],
): void {
  function refreshItem(item: SavedItem): SavedItem {
    const announcement = announcements.getRecord(item.announcementId);
    return announcement && announcement.updatedAt > item.snapshot.updatedAt
      ? { ...item, snapshot: announcement }
      : item;
  }

  announcements.subscribe(() => {
    const isOutdated = savedItems.getState().some((item) => refreshItem(item) !== item);
    if (isOutdated) void savedItems.updateState((items) => items.map(refreshItem));
  });
}

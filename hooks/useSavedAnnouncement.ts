import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { Announcement } from '../domain/announcement';
import {
  addSavedItem,
  createSavedItem,
  findSavedItem,
  removeSavedItem,
  type SavedItem,
} from '../lib/feed/savedItems';

export function useSavedAnnouncement(announcement: Announcement) {
  const { t } = useTranslation();
  const { savedItems, toasts } = useAppModel();
  const savedItem = useStore(savedItems, (items) => findSavedItem(items, announcement.id));
  const storeItem = (item: SavedItem) => void savedItems.updateState((items) => addSavedItem(items, item));

  function toggleSaved(): void {
    if (!savedItem) {
      storeItem(createSavedItem(announcement, new Date()));
      toasts.showToast({ message: t('announcement.saved') });
      return;
    }
    void savedItems.updateState((items) => removeSavedItem(items, announcement.id));
    toasts.showToast({
      message: t('announcement.unsaved'),
      action: { label: t('common.undo'), onPress: () => storeItem(savedItem) },
    });
  }

  return { isSaved: savedItem !== undefined, toggleSaved };
}

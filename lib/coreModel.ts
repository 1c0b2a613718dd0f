import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../services/CoreServices';
import { createMutex } from './async';
import { createFederationList } from './federations/federationList';
import { FOLLOWS_STORE } from './federations/follows';
import { READ_IDS_STORE } from './feed/readState';
import { keepSnapshotsCurrent, SAVED_ITEMS_STORE } from './feed/savedItems';
import { createI18n } from './i18n/createI18n';
import { resolveLanguage } from './i18n/language';
import { loadNotificationPermission } from './notifications/permission';
import { SETTINGS_STORE } from './settings';
import { createStoreLoader } from './storage/persistedStore';
import { openLocalCatalog } from './sync/localCatalog';
import { syncCatalog } from './sync/syncCatalog';
import { SYNC_STATUS_STORE } from './sync/syncStatus';
import { createToasts } from './toasts';

/** Loads the state that every feature builds on. It makes no network request. */
export async function loadCoreModel(services: CoreServices) {
  const toasts = createToasts();
  const i18n = await createI18n(resolveLanguage('system', services.device.getLanguageCode()));
  const loadStore = createStoreLoader(services.keyValueStorage, (failure) => {
    toasts.showToast({ message: i18n.t(`common.storageFailure.${failure}`), isError: true });
  });

  const [settings, follows, savedItems, readIds, syncStatus, catalog, notificationPermission] =
    await Promise.all([
      loadStore(SETTINGS_STORE),
      loadStore(FOLLOWS_STORE),
      loadStore(SAVED_ITEMS_STORE),
      loadStore(READ_IDS_STORE),
      loadStore(SYNC_STATUS_STORE),
      openLocalCatalog(services),
      loadNotificationPermission(services.notificationPermission),
    ]);

  async function applyLanguage(): Promise<void> {
    const language = resolveLanguage(settings.getState().language, services.device.getLanguageCode());
    if (language !== i18n.language) await i18n.changeLanguage(language);
  }

  const runExclusive = createMutex();

  async function runSync(): Promise<void> {
    const sourceStatuses = await runExclusive(() => syncCatalog(catalog, services.catalogApi));
    await syncStatus.updateState(() => ({ sourceStatuses, lastSyncedAt: new Date().toISOString() }));
  }

  await applyLanguage();
  settings.subscribe(() => void applyLanguage());
  keepSnapshotsCurrent(savedItems, catalog.announcements);

  return {
    services,
    i18n,
    toasts,
    loadStore,
    settings,
    follows,
    savedItems,
    readIds,
    syncStatus,
    catalog,
    notificationPermission,
    runSync,
    federations: createFederationList(catalog.federations),
    isOnline: createStore<boolean>(() => true),
    /** The time that screens render with. It advances once a minute, after a sync and on return to the foreground. */
    clock: createStore(() => ({ now: new Date() })),
  };
}
export type CoreModel = Awaited<ReturnType<typeof loadCoreModel>>;

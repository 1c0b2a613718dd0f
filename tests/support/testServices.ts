import { randomUUID } from 'node:crypto';
import { createEventEmitter } from '../../dev/fakes/eventEmitter';
import { createFakeAdService } from '../../dev/fakes/fakeAdService';
import { createFakeBillingService } from '../../dev/fakes/fakeBillingService';
import { createFakeCatalogApi } from '../../dev/fakes/fakeCatalogApi';
import { createFakeNotificationPermission } from '../../dev/fakes/fakeNotificationPermission';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../dev/fakes/memoryStorage';
import { FOLLOWS_STORE } from '../../lib/federations/follows';
import { SETTINGS_STORE } from '../../lib/settings';
import { createTestLibraryServices } from './libraryServices';
import { createTestPlannerServices } from './plannerServices';

function createTestDevice() {
  const connectivityEvents = createEventEmitter<boolean>();
  const foregroundEvents = createEventEmitter<boolean>();
  const device = {
    appVersion: '1.0.0',
    languageCode: 'en',
    isOnline: true,
    openedUrls: [] as string[],
    sharedTexts: [] as string[],
    settingsOpenCount: 0,
    getLanguageCode: () => device.languageCode,
    createUuid: () => randomUUID(),
    onConnectivityChange(listener) {
      listener(device.isOnline);
      return connectivityEvents.addListener(listener);
    },
    onForegroundChange: foregroundEvents.addListener,
    emitConnectivity: connectivityEvents.emitEvent,
    emitForeground: foregroundEvents.emitEvent,
    openWebPage: async (url) => void device.openedUrls.push(url),
    shareText: async (message) => void device.sharedTexts.push(message),
    openSystemSettings: async () => void (device.settingsOpenCount += 1),
    setNativeTheme: () => undefined,
    playSelectionHaptic: () => undefined,
  };
  return device;
}

function createTestInstallApi() {
  const api = {
    isReachable: true,
    registrations: [],
    receipts: [],
    writeInstall: async (registration) => recordRequest(api.registrations, registration),
    submitReceipt: async (receipt) => recordRequest(api.receipts, receipt),
  };

  function recordRequest(requests, request) {
    if (!api.isReachable) throw new Error('Install server is unreachable');
    requests.push(request);
  }

  return api;
}

/** Writes `data` as an earlier launch would have stored it. */
export function storeValue(services, { key, version }, data) {
  services.keyValueStorage.values.set(key, JSON.stringify({ version, data }));
}

export function storeFollows(services, federationIds: string[]) {
  storeValue(
    services,
    FOLLOWS_STORE,
    federationIds.map((federationId) => ({ federationId, followedAt: '2027-01-01T00:00:00.000Z' })),
  );
}

/** Switches the phone's connection and the reachability of every fake server together. */
export function setOnline(services, isOnline: boolean) {
  services.device.isOnline = isOnline;
  services.catalogApi.isReachable = isOnline;
  services.installApi.isReachable = isOnline;
  services.device.emitConnectivity(isOnline);
}

/** An English phone that has finished onboarding and allows notifications, with the given records on the server. */
export function createTestServices({ announcements = [], events = [], documents = [] } = {}) {
  const notificationPermission = createFakeNotificationPermission();
  const sandboxStore = { account: createMemoryKeyValueStorage(), nextOutcome: 'complete' };
  const coreServices = {
    device: createTestDevice(),
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage: createMemoryFileStorage(),
    catalogApi: createFakeCatalogApi(),
    installApi: createTestInstallApi(),
    notificationPermission,
    pushService: createFakePushService(notificationPermission, 'test'),
    billingService: createFakeBillingService(sandboxStore.account, async () => sandboxStore.nextOutcome),
    adService: createFakeAdService(),
    sandboxStore,
  };
  storeValue(coreServices, SETTINGS_STORE, { ...SETTINGS_STORE.initialState, hasFinishedOnboarding: true });
  coreServices.catalogApi.publishRecords('announcements', announcements);
  coreServices.catalogApi.publishRecords('events', events);
  coreServices.catalogApi.publishRecords('documents', documents);
  return {
    ...coreServices,
    ...createTestLibraryServices(coreServices),
    ...createTestPlannerServices(coreServices),
  };
}

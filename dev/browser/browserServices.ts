import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { BillingService } from '../../services/billing/BillingService';
import { unavailableBillingService } from '../../services/billing/unavailableBillingService';
import type { DeviceService } from '../../services/device/DeviceService';
import { createExpoDeviceService } from '../../services/device/expoDeviceService';
import type { Services } from '../../services/Services';
import { backendAddressSchema } from '../backendAddress';
import { createDevelopmentServices, readBackendAddress } from '../client/developmentServices';
import { showDialog } from '../client/dialogs';
import { createFakeNotificationPermission } from '../fakes/fakeNotificationPermission';
import { browserFileStorage } from './browserFileStorage';
import { createBrowserLibraryServices } from './libraryServices';
import { createBrowserPlannerServices } from './plannerServices';
import { getPreviewSetting } from './previewSettings';

const STORE_STATES: Record<string, Partial<BillingService>> = {
  unavailable: unavailableBillingService,
  loading: { getPlans: () => new Promise(() => undefined) },
  failing: { getPlans: () => Promise.reject(new Error('Sandbox store is unreachable')) },
};

function showSystemDialog(title: string, message: string): Promise<undefined> {
  return showDialog({ icon: 'phone-portrait', title, message }, [{ label: 'Tamam', value: undefined }]);
}

function createBrowserDeviceService(): DeviceService {
  return {
    ...createExpoDeviceService(),
    setNativeTheme: (theme) => (document.body.style.colorScheme = theme === 'system' ? 'light dark' : theme),
    openSystemSettings: () =>
      showSystemDialog('Telefon ayarları', 'Telefonda burada uygulamanın sistem ayarları açılır.'),
    shareText: (message) => showSystemDialog('Paylaşım menüsü', message),

    onConnectivityChange(listener) {
      const reportState = () => listener(navigator.onLine && getPreviewSetting('network') !== 'offline');
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, reportState, { signal: controller.signal });
      }
      reportState();
      return () => controller.abort();
    },
  };
}

export function createBrowserServices(): Services {
  const addressJson = getPreviewSetting('backendAddress');
  const address = addressJson ? backendAddressSchema.parse(JSON.parse(addressJson)) : readBackendAddress();
  const notificationPermission = createFakeNotificationPermission(
    getPreviewSetting('notifications') === 'denied' ? 'denied' : 'granted',
  );
  const developmentServices = createDevelopmentServices(
    address,
    browserLocalPersistence,
    notificationPermission,
  );
  developmentServices.adService.shouldFailLoad = getPreviewSetting('ads') === 'failing';

  return {
    ...developmentServices,
    ...createBrowserLibraryServices(),
    ...createBrowserPlannerServices(),
    billingService: {
      ...developmentServices.billingService,
      ...STORE_STATES[getPreviewSetting('store') ?? ''],
    },
    device: createBrowserDeviceService(),
    keyValueStorage: AsyncStorage,
    fileStorage: browserFileStorage,
    notificationPermission,
  };
}

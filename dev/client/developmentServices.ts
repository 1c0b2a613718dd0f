import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirestoreCatalogApi } from '../../services/catalog/firestoreCatalogApi';
import { createFirebaseClients } from '../../services/firebaseClients';
import { createFirebaseInstallApi } from '../../services/install/firebaseInstallApi';
import type { NotificationPermission } from '../../services/notifications/NotificationPermission';
import { backendAddressSchema, PROJECT_ID, type BackendAddress } from '../backendAddress';
import { createFakeAdService } from '../fakes/fakeAdService';
import { createFakeBillingService, type PurchaseOutcome } from '../fakes/fakeBillingService';
import { createFakePushService } from '../fakes/fakePushService';
import { showDialog } from './dialogs';
import { startPushInboxPolling } from './pushInbox';

/** Returns the address that `npm run dev` passes to Metro. */
export function readBackendAddress(): BackendAddress {
  return backendAddressSchema.parse({
    host: process.env.EXPO_PUBLIC_DEV_HOST,
    authPort: process.env.EXPO_PUBLIC_AUTH_PORT,
    firestorePort: process.env.EXPO_PUBLIC_FIRESTORE_PORT,
    functionsPort: process.env.EXPO_PUBLIC_FUNCTIONS_PORT,
    sitesPort: process.env.EXPO_PUBLIC_SITES_PORT,
  });
}

function askPurchaseOutcome(): Promise<PurchaseOutcome> {
  return showDialog<PurchaseOutcome>(
    { icon: 'storefront', title: 'Deneme mağazası', message: 'Ödeme alınmaz. Satın almanın sonucunu seçin.' },
    [
      { label: 'Tamamla', value: 'complete' },
      { label: 'İptal et', value: 'cancel' },
      { label: 'Hata ver', value: 'fail' },
    ],
  );
}

function presentSampleAd(): Promise<null> {
  return showDialog(
    {
      icon: 'megaphone',
      title: 'Örnek reklam',
      message: 'Ücretsiz planda duyurudan önce gösterilen reklamın yerini tutar.',
    },
    [{ label: 'Reklamı kapat', value: null }],
  );
}

/** The production Firebase adapters against the emulators, with fake push, billing and ads. */
export function createDevelopmentServices(
  address: BackendAddress,
  persistence: Persistence,
  permission: NotificationPermission,
) {
  const { host } = address;
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${address.authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, address.firestorePort);
  connectFirestoreEmulator(clients.publicFirestore, host, address.firestorePort);
  connectFunctionsEmulator(clients.functions, host, address.functionsPort);

  const pushService = createFakePushService(permission, randomUUID());
  startPushInboxPolling(`http://${host}:${address.sitesPort}`, pushService);

  return {
    catalogApi: createFirestoreCatalogApi(clients.publicFirestore),
    installApi: createFirebaseInstallApi(clients),
    pushService,
    billingService: createFakeBillingService(AsyncStorage, askPurchaseOutcome),
    adService: createFakeAdService(presentSampleAd),
  };
}

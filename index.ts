import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './app/App';
import { unavailableAdService } from './services/ads/unavailableAdService';
import { unavailableBillingService } from './services/billing/unavailableBillingService';
import { createFirestoreCatalogApi } from './services/catalog/firestoreCatalogApi';
import { createDeviceServices } from './services/deviceServices';
import { createFirebaseClients } from './services/firebaseClients';
import { createFirebaseInstallApi } from './services/install/firebaseInstallApi';
import { expoPushService } from './services/notifications/expoPushService';
import type { Services } from './services/Services';

void preventAutoHideAsync();

const firebaseOptions = z
  .object({ apiKey: z.string(), projectId: z.string(), appId: z.string() })
  .parse(Constants.expoConfig?.extra?.firebase);
const firebaseClients = createFirebaseClients(firebaseOptions, getReactNativePersistence(AsyncStorage));

const services: Services = {
  ...createDeviceServices(),
  catalogApi: createFirestoreCatalogApi(firebaseClients.publicFirestore),
  installApi: createFirebaseInstallApi(firebaseClients),
  pushService: expoPushService,
  billingService: unavailableBillingService,
  adService: unavailableAdService,
};

registerRootComponent(() => createElement(App, { services }));

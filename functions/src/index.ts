import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { publicAddressPolicy } from './http/addressPolicy';
import { findDeployedBrowser } from './jobs/deployedBrowser';
import { loadRegistry } from './sources/registry';
import { rejectingPurchaseVerifier } from './subscriptions/PurchaseVerifier';

const expoAccessToken = defineSecret('EXPO_ACCESS_TOKEN');

export const backend = createFunctions({
  app: initializeApp(),
  registry: loadRegistry(),
  addressPolicy: publicAddressPolicy,
  // The Cloud Functions container lacks the kernel features that Chrome's own sandbox needs.
  browser: { executablePath: findDeployedBrowser, browserArguments: ['--no-sandbox'] },
  maxConcurrentCrawls: 8,
  pushSecrets: [expoAccessToken],
  loadPushSender: async () => {
    const { createExpoPushSender } = await import('./notifications/expoPushSender');
    return createExpoPushSender(expoAccessToken.value());
  },
  purchaseVerifier: rejectingPurchaseVerifier,
});

import { initializeApp } from 'firebase-admin/app';
import type { FunctionDependencies } from '../../functions/src/createFunctions';
import { findChromium } from '../findChromium';
import { createLoopbackAddressPolicy } from '../loopbackAddressPolicy';
import { createSimulatedRegistry } from '../sites/registry';
import { createInboxPushSender } from './inboxPushSender';
import { sandboxPurchaseVerifier } from './sandboxPurchaseVerifier';
import { readSiteSettings } from './siteSettings';

export function createDevDependencies(): FunctionDependencies {
  const sites = readSiteSettings();
  return {
    // Without a serviceAccountId, enqueueing a task asks the cloud metadata server for one.
    app: initializeApp({ projectId: process.env.GCLOUD_PROJECT, serviceAccountId: 'emulator@example.com' }),
    registry: createSimulatedRegistry(sites),
    addressPolicy: createLoopbackAddressPolicy(sites.host),
    browser: { executablePath: () => Promise.resolve(findChromium()) },
    // The emulator starts a process for each concurrent task.
    maxConcurrentCrawls: 2,
    loadPushSender: () => createInboxPushSender(`http://127.0.0.1:${sites.port}/push-inbox`),
    purchaseVerifier: sandboxPurchaseVerifier,
  };
}

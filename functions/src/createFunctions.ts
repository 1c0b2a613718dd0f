import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../domain/install';
import { createJobFunctions, type JobDependencies } from './jobs/createJobFunctions';
import { createTaskQueue } from './jobs/taskQueue';
import { createPushFunctions, type PushDependencies } from './notifications/createPushFunctions';
import { createPurchaseFunctions } from './subscriptions/createPurchaseFunctions';
import type { PurchaseVerifier } from './subscriptions/PurchaseVerifier';

/** Bounds the bill for the functions that a client can trigger. */
const MAX_INSTANCES = 10;

export interface FunctionDependencies extends JobDependencies, PushDependencies {
  app: App;
  purchaseVerifier: PurchaseVerifier;
}

/** Returns every Cloud Function. An entry point exports the result under the name in `FUNCTION_GROUP`. */
export function createFunctions(dependencies: FunctionDependencies) {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '256MiB', maxInstances: MAX_INSTANCES });
  const firestore = getFirestore(dependencies.app);
  firestore.settings({ ignoreUndefinedProperties: true });
  const taskQueue = createTaskQueue(getFunctions(dependencies.app));

  return {
    ...createJobFunctions(dependencies, firestore, taskQueue),
    ...createPushFunctions(dependencies, firestore, taskQueue),
    ...createPurchaseFunctions(dependencies.purchaseVerifier, firestore),
  };
}

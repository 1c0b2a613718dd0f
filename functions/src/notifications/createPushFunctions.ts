import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { logger } from 'firebase-functions/logger';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import { INSTALLS_COLLECTION } from '../../../domain/install';
import type { TaskQueue } from '../jobs/taskQueue';
import { checkPushReceipts } from './checkPushReceipts';
import { deliverPush, PUSH_PAGE_SIZE, type DeliveryContext } from './deliverPush';
import { createFirestorePushStore } from './firestorePushStore';
import type { PushSender } from './PushSender';
import { deliveryTaskSchema, receiptTaskSchema } from './pushTasks';
import { reassignPushToken } from './reassignPushToken';

/** Expo accepts 600 messages a second per project. */
const MAX_MESSAGES_PER_SECOND = 500;

/** Cloud Tasks lets an idle queue exceed its rate in a burst. One task at a time limits that burst. */
const DELIVERY_RATE_LIMITS = {
  maxDispatchesPerSecond: MAX_MESSAGES_PER_SECOND / PUSH_PAGE_SIZE,
  maxConcurrentDispatches: 1,
};
const RECEIPT_RATE_LIMITS = { maxConcurrentDispatches: 2 };

/** Outlasts an outage of the push service of about three hours. */
const RETRY_CONFIG = { maxAttempts: 14, minBackoffSeconds: 10, maxBackoffSeconds: 1800 };

export interface PushDependencies {
  loadPushSender: () => Promise<PushSender> | PushSender;
  /** The secrets that `loadPushSender` reads. */
  pushSecrets?: TaskQueueOptions['secrets'];
}

export function createPushFunctions(
  { loadPushSender, pushSecrets = [] }: PushDependencies,
  firestore: Firestore,
  taskQueue: TaskQueue,
) {
  const pushStore = createFirestorePushStore(firestore);
  const taskOptions: TaskQueueOptions = {
    secrets: pushSecrets,
    timeoutSeconds: 60,
    retryConfig: RETRY_CONFIG,
  };

  async function createContext(): Promise<DeliveryContext> {
    return { pushStore, pushSender: await loadPushSender(), taskQueue, logger, now: new Date() };
  }

  return {
    deliverPush: onTaskDispatched({ ...taskOptions, rateLimits: DELIVERY_RATE_LIMITS }, async ({ data }) => {
      await deliverPush(deliveryTaskSchema.parse(data), await createContext());
    }),

    checkPushReceipts: onTaskDispatched(
      { ...taskOptions, rateLimits: RECEIPT_RATE_LIMITS },
      async ({ data }) => {
        await checkPushReceipts(receiptTaskSchema.parse(data).pageId, await createContext());
      },
    ),

    reassignPushToken: onDocumentWritten(
      { document: `${INSTALLS_COLLECTION}/{uid}`, retry: true },
      async ({ data }) => {
        const pushToken: unknown = data?.after.get('pushToken');
        if (typeof pushToken !== 'string' || pushToken === data?.before.get('pushToken')) return;
        await reassignPushToken(firestore, pushToken);
      },
    ),
  };
}

import type { Install } from '../../domain/install';
import { checkPushReceipts } from '../../functions/src/notifications/checkPushReceipts';
import { deliverPush, type DeliveryContext } from '../../functions/src/notifications/deliverPush';
import type { PushRequest } from '../../functions/src/notifications/pushRequest';
import type { PushSender } from '../../functions/src/notifications/PushSender';
import type { Follower, PushStore, SentPage } from '../../functions/src/notifications/PushStore';
import {
  createPushQueue,
  deliveryTaskSchema,
  receiptTaskSchema,
} from '../../functions/src/notifications/pushTasks';
import { createMemoryTaskQueue } from './memoryTaskQueue';
import { buildRegistration, createPushToken } from './pushRecords';

export function buildFollower(overrides: Partial<Follower> = {}): Follower {
  const install: Install = { ...buildRegistration(), isPremium: false };
  return { ...install, uid: install.installId, pushToken: createPushToken(), ...overrides };
}

/** Counts operations as Firestore bills them. Every follower is taken to follow the requested federation. */
function createMemoryPushStore(followers: Follower[]) {
  const sortedFollowers = followers.toSorted((left, right) => (left.pushToken < right.pushToken ? -1 : 1));
  const nextIndexByToken = new Map(sortedFollowers.map(({ pushToken }, index) => [pushToken, index + 1]));
  const sentPages = new Map<string, SentPage>();
  const removedTokens: string[] = [];
  const counters = { readCount: 0, writeCount: 0 };

  const pushStore: PushStore = {
    async listFollowers(_federationId, pageSize, cursor = '') {
      const startIndex = nextIndexByToken.get(cursor) ?? 0;
      const page = sortedFollowers.slice(startIndex, startIndex + pageSize);
      counters.readCount += Math.max(1, page.length);
      return { followers: page, nextCursor: page[pageSize - 1]?.pushToken };
    },
    async readSentPage(pageId) {
      counters.readCount += 1;
      return sentPages.get(pageId);
    },
    async saveSentPage(pageId, page) {
      counters.writeCount += 1;
      sentPages.set(pageId, page);
    },
    async removePushToken(_uid, pushToken) {
      counters.readCount += 1;
      counters.writeCount += 1;
      removedTokens.push(pushToken);
    },
  };
  return { pushStore, removedTokens, counters };
}

/** Runs the production delivery and receipt tasks on an in-memory store and queue. */
export function createMemoryPushBackend(followers: Follower[], pushSender: PushSender, now = new Date()) {
  const { pushStore, removedTokens, counters } = createMemoryPushStore(followers);
  const taskQueue = createMemoryTaskQueue();
  const errorLogFields: Record<string, unknown>[] = [];
  const context: DeliveryContext = {
    pushStore,
    pushSender,
    taskQueue,
    now,
    logger: {
      info: () => undefined,
      warn: () => undefined,
      error: (_message, fields) => errorLogFields.push(fields),
    },
  };

  /** Enqueues `request` and runs its tasks, including those that they enqueue, with no delay. */
  async function sendPush(request: PushRequest): Promise<void> {
    await createPushQueue(taskQueue).enqueuePush(request);
    await runAllTasks();
  }

  /** Also runs the tasks that already ran, as a queue with at-least-once delivery may. */
  async function runAllTasks(): Promise<void> {
    for (const { functionName, payload } of taskQueue.tasks) {
      if (functionName === 'deliverPush') await deliverPush(deliveryTaskSchema.parse(payload), context);
      else await checkPushReceipts(receiptTaskSchema.parse(payload).pageId, context);
    }
  }

  return { sendPush, runAllTasks, taskQueue, removedTokens, counters, errorLogFields };
}

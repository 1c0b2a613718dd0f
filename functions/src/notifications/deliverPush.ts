import type { Install } from '../../../domain/install';
import { getNotifiedFederationIds, isPremiumActive } from '../../../domain/subscription';
import type { Logger } from '../jobs/FederationJob';
import type { TaskQueue } from '../jobs/taskQueue';
import { createPushContent } from './pushContent';
import type { PushRequest } from './pushRequest';
import type { PushSender } from './PushSender';
import type { PushStore, SentPage } from './PushStore';
import { createDeliveryTask, createReceiptTask, getPageId, type DeliveryTask } from './pushTasks';

/** Expo's limit for one request. */
export const PUSH_PAGE_SIZE = 100;

export interface DeliveryContext {
  pushStore: PushStore;
  pushSender: PushSender;
  taskQueue: TaskQueue;
  logger: Logger;
  now: Date;
}

function isRecipient(install: Install, request: PushRequest, now: Date): boolean {
  const isPremium = isPremiumActive({ premium: install.isPremium, expiresAt: install.premiumExpiresAt }, now);
  return (
    getNotifiedFederationIds(install.followedFederationIds, isPremium).includes(request.federationId) &&
    request.topics.some((topic) => !install.mutedTopics.includes(topic))
  );
}

async function sendPage(task: DeliveryTask, context: DeliveryContext): Promise<SentPage> {
  const { request, cursor } = task;
  const { pushStore, pushSender, logger, now } = context;
  const { followers, nextCursor } = await pushStore.listFollowers(
    request.federationId,
    PUSH_PAGE_SIZE,
    cursor,
  );
  const recipients = followers.filter((follower) => isRecipient(follower, request, now));
  // Two installs share a token from a reinstall until `reassignPushToken` has run.
  const pushTokens = [...new Set(recipients.map(({ pushToken }) => pushToken))];

  const tickets = await pushSender.sendPush(createPushContent(request), pushTokens);
  const ticketsByToken = new Map(tickets.map((ticket) => [ticket.pushToken, ticket]));
  const page: SentPage = {
    tickets: recipients.map(({ uid, pushToken }) => ({ ...ticketsByToken.get(pushToken), uid, pushToken })),
    nextCursor,
  };
  await pushStore.saveSentPage(getPageId(task), page);
  logger.info('Push page sent', { pageId: getPageId(task), recipientCount: pushTokens.length });
  return page;
}

/**
 * Sends one page of a push, then enqueues the next page and the receipt check. A repeated task finds the
 * saved page and only enqueues. A page is sent twice only after a failure between the send and the save.
 */
export async function deliverPush(task: DeliveryTask, context: DeliveryContext): Promise<void> {
  const { pushStore, taskQueue } = context;
  const pageId = getPageId(task);
  const { tickets, nextCursor } = (await pushStore.readSentPage(pageId)) ?? (await sendPage(task, context));

  if (nextCursor !== undefined) {
    await taskQueue.enqueueTask(
      createDeliveryTask({ ...task, pageIndex: task.pageIndex + 1, cursor: nextCursor }),
    );
  }
  if (tickets.length > 0) await taskQueue.enqueueTask(createReceiptTask(pageId));
}

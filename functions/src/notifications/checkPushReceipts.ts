import type { DeliveryContext } from './deliverPush';
import { UNREGISTERED_TOKEN_ERROR } from './PushSender';

/** Removes the unregistered tokens of a sent page and logs its other failures. */
export async function checkPushReceipts(
  pageId: string,
  { pushStore, pushSender, logger }: DeliveryContext,
): Promise<void> {
  const tickets = (await pushStore.readSentPage(pageId))?.tickets ?? [];
  const receiptErrors = await pushSender.readReceiptErrors(
    tickets.flatMap(({ receiptId }) => receiptId ?? []),
  );

  const errorCounts: Record<string, number> = {};
  for (const ticket of tickets) {
    const errorCode = ticket.receiptId ? receiptErrors.get(ticket.receiptId) : ticket.errorCode;
    if (errorCode === UNREGISTERED_TOKEN_ERROR) await pushStore.removePushToken(ticket.uid, ticket.pushToken);
    else if (errorCode) errorCounts[errorCode] = (errorCounts[errorCode] ?? 0) + 1;
  }
  if (Object.keys(errorCounts).length > 0) logger.error('Push delivery failed', { pageId, errorCounts });
}

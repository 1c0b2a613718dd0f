import { randomUUID } from 'node:crypto';
import type { PushSender } from '../../functions/src/notifications/PushSender';

/** Posts each message to the inbox that the app's fake `PushService` polls. */
export function createInboxPushSender(inboxUrl: string): PushSender {
  return {
    async sendPush(content, pushTokens) {
      const response = await fetch(inboxUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(pushTokens.map((to) => ({ to, ...content }))),
      });
      if (!response.ok) throw new Error(`Request to ${inboxUrl} failed with status=${response.status}`);
      return pushTokens.map((pushToken) => ({ pushToken, receiptId: randomUUID() }));
    },

    readReceiptErrors: () => Promise.resolve(new Map<string, string>()),
  };
}

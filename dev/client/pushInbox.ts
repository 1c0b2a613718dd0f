import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { notificationTargetSchema } from '../../domain/notification';
import type { FakePushService } from '../fakes/fakePushService';

const POLL_INTERVAL_MS = 3000;

const messagesSchema = z.array(
  z.object({ title: z.string(), body: z.string(), data: notificationTargetSchema }),
);

export interface VisibleNotification {
  title: string;
  body: string;
  onOpen: () => void;
}

/** The notifications that the overlay shows in place of the system's banners, oldest first. */
export const notificationStore = createStore<VisibleNotification[]>(() => []);

export function showNotification(notification: VisibleNotification): void {
  notificationStore.setState((notifications) => [...notifications, notification], true);
}

/** Delivers the pushes that the development backend sent to this install's token. */
export function startPushInboxPolling(sitesOrigin: string, pushService: FakePushService): void {
  async function deliverMessages(): Promise<void> {
    // An unreachable inbox is the offline case: its messages wait for the next poll.
    const response = await fetch(
      `${sitesOrigin}/push-inbox?token=${encodeURIComponent(pushService.token)}`,
    ).catch(() => undefined);
    if (!response?.ok) return;
    for (const { title, body, data } of messagesSchema.parse(await response.json())) {
      showNotification({ title, body, onOpen: () => pushService.emitOpen(data) });
      pushService.emitReceive();
    }
  }

  setInterval(() => void deliverMessages(), POLL_INTERVAL_MS);
}

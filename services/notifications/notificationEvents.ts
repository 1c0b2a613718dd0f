import * as Notifications from 'expo-notifications';
import { notificationTargetSchema, type NotificationTarget } from '../../domain/notification';
import type { Unsubscribe } from '../device/DeviceService';

type NotificationOrigin = 'push' | 'local';

export function getNotificationOrigin({
  request: { trigger },
}: Notifications.Notification): NotificationOrigin {
  return trigger && 'type' in trigger && trigger.type === 'push' ? 'push' : 'local';
}

/** Without a handler, a notification that arrives in the foreground is dropped. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

/** Reports each tap on a notification of `origin` once, including the tap that launched the app. */
export function subscribeToNotificationTaps(
  origin: NotificationOrigin,
  listener: (target: NotificationTarget) => void,
): Unsubscribe {
  // On a cold start one tap can arrive both as the last response and as an event.
  let lastHandledIdentifier: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    if (getNotificationOrigin(notification) !== origin || identifier === lastHandledIdentifier) return;
    lastHandledIdentifier = identifier;
    Notifications.clearLastNotificationResponse();
    const target = notificationTargetSchema.safeParse(content.data);
    if (target.success) listener(target.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

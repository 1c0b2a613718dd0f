import * as Notifications from 'expo-notifications';
import { expoNotificationPermission } from './expoNotificationPermission';
import { getNotificationOrigin, subscribeToNotificationTaps } from './notificationEvents';
import type { PushService } from './PushService';

export const expoPushService: PushService = {
  async register() {
    if ((await expoNotificationPermission.getStatus()) !== 'granted') return null;
    // The project id defaults to `extra.eas.projectId` of the app config.
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (getNotificationOrigin(notification) === 'push') listener();
    });
    return () => subscription.remove();
  },

  onOpen: (listener) => subscribeToNotificationTaps('push', listener),
};

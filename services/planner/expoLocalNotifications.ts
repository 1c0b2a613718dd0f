import * as Notifications from 'expo-notifications';
import { REMINDER_CHANNEL_ID } from '../../domain/notification';
import { subscribeToNotificationTaps } from '../notifications/notificationEvents';
import type { LocalNotifications } from './LocalNotifications';

export const expoLocalNotifications: LocalNotifications = {
  async getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async scheduleNotification({ notificationId, title, body, fireAt, target }) {
    await Notifications.scheduleNotificationAsync({
      identifier: notificationId,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  },

  cancelNotification: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
  onOpen: (listener) => subscribeToNotificationTaps('local', listener),
};

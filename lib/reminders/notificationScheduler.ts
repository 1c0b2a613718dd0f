import type { i18n } from 'i18next';
import type { LocalNotification, LocalNotifications } from '../../services/planner/LocalNotifications';
import { createFormatters } from '../i18n/formatters';
import type { TimedReminder } from './reminderList';
import { createNotification } from './reminderTexts';
import { planSchedule } from './schedulePlan';

/**
 * Returns a function that makes the phone's scheduled notifications match `reminders`. Without
 * `hasPermission` it only cancels. A failed call to the phone does not stop the others; the function
 * rejects after all of them have run.
 */
export function createNotificationScheduler(localNotifications: LocalNotifications, i18n: i18n) {
  // Empty on launch, so that every notification is scheduled again: a force stop on Android deletes the
  // alarms, while `getScheduledIds` still lists them.
  const scheduledJsonById = new Map<string, string>();

  async function scheduleNotification(notification: LocalNotification): Promise<void> {
    await localNotifications.scheduleNotification(notification);
    scheduledJsonById.set(notification.notificationId, JSON.stringify(notification));
  }

  return async (reminders: TimedReminder[], hasPermission: boolean): Promise<void> => {
    const scheduledIds = await localNotifications.getScheduledIds();
    const { scheduledReminders, obsoleteIds } = planSchedule(reminders, scheduledIds, new Date());
    const formatters = createFormatters(i18n.t, i18n.language);
    const isScheduled = (notification: LocalNotification) =>
      scheduledIds.includes(notification.notificationId) &&
      scheduledJsonById.get(notification.notificationId) === JSON.stringify(notification);
    const missingNotifications = (hasPermission ? scheduledReminders : [])
      .map((reminder) => createNotification(reminder, i18n.t, formatters))
      .filter((notification) => !isScheduled(notification));

    // Cancelling first keeps the count within the phone's limit throughout.
    const cancelResults = await Promise.allSettled(
      obsoleteIds.map((id) => localNotifications.cancelNotification(id)),
    );
    const scheduleResults = await Promise.allSettled(missingNotifications.map(scheduleNotification));
    const failure = [...cancelResults, ...scheduleResults].find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  };
}

import type { NotificationTarget } from '../../domain/notification';
import type { LocalNotification, LocalNotifications } from '../../services/planner/LocalNotifications';
import { createEventEmitter } from './eventEmitter';

export interface FakeLocalNotifications extends LocalNotifications {
  shouldFailSchedule: boolean;
  /** Earliest first. */
  listScheduled(): LocalNotification[];
  /** Removes and returns the notifications that are due at `now`. */
  deliverDueNotifications(now: Date): LocalNotification[];
  emitOpen(target: NotificationTarget): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const notificationsById = new Map<string, LocalNotification>();
  const openEvents = createEventEmitter<NotificationTarget>();

  const service: FakeLocalNotifications = {
    shouldFailSchedule: false,
    getScheduledIds: () => Promise.resolve([...notificationsById.keys()]),
    cancelNotification: (notificationId) => Promise.resolve(void notificationsById.delete(notificationId)),
    onOpen: openEvents.addListener,
    emitOpen: openEvents.emitEvent,

    scheduleNotification: (notification) =>
      service.shouldFailSchedule
        ? Promise.reject(new Error(`Could not schedule notificationId=${notification.notificationId}`))
        : Promise.resolve(void notificationsById.set(notification.notificationId, notification)),

    listScheduled: () =>
      [...notificationsById.values()].sort(
        (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt),
      ),

    deliverDueNotifications(now) {
      const dueNotifications = service.listScheduled().filter(({ fireAt }) => fireAt <= now.toISOString());
      for (const { notificationId } of dueNotifications) notificationsById.delete(notificationId);
      return dueNotifications;
    },
  };
  return service;
}

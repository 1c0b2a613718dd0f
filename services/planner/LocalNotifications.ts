import type { NotificationTarget } from '../../domain/notification';
import type { Timestamp } from '../../domain/primitives';
import type { Unsubscribe } from '../device/DeviceService';

export interface LocalNotification {
  notificationId: string;
  title: string;
  body: string;
  fireAt: Timestamp;
  target: NotificationTarget;
}

export interface LocalNotifications {
  /** Returns the `notificationId` of each notification that the phone has not delivered yet. */
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same `notificationId`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  /** Reports each tap on a local notification once, including the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

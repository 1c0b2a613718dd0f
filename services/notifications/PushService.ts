import type { NotificationTarget } from '../../domain/notification';
import type { Unsubscribe } from '../device/DeviceService';

export interface PushService {
  /** Returns the push token, or `null` without the notification permission. */
  register(): Promise<string | null>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(listener: () => void): Unsubscribe;
  /** Reports each tap on a push once, including the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

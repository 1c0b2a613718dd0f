import type { NotificationTarget } from '../../domain/notification';
export interface PlannerServices {
  localNotifications: { onOpen(listener: (target: NotificationTarget) => void): () => void };
}

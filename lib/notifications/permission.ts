import { createStore } from 'zustand/vanilla';
import type {
  NotificationPermission,
  PermissionStatus,
} from '../../services/notifications/NotificationPermission';
import { logFailure } from '../async';

/** Holds the notification permission's last known status. The user can change it in the phone's settings at any time. */
export async function loadNotificationPermission(service: NotificationPermission) {
  const store = createStore<PermissionStatus>(() => 'undetermined');

  async function refreshStatus(): Promise<void> {
    store.setState(await service.getStatus());
  }

  /** Shows the system prompt when the system still allows it. */
  async function requestPermission(): Promise<PermissionStatus> {
    if (store.getState() === 'undetermined') store.setState(await service.requestPermission());
    return store.getState();
  }

  await refreshStatus().catch((error: unknown) => logFailure('Reading the notification permission', error));
  return { store, refreshStatus, requestPermission };
}

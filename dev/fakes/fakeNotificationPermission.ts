import type {
  NotificationPermission,
  PermissionStatus,
} from '../../services/notifications/NotificationPermission';

export interface FakeNotificationPermission extends NotificationPermission {
  status: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionStatus;
}

export function createFakeNotificationPermission(
  status: PermissionStatus = 'granted',
): FakeNotificationPermission {
  const permission: FakeNotificationPermission = {
    status,
    promptAnswer: 'granted',
    getStatus: () => Promise.resolve(permission.status),
    requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
      return Promise.resolve(permission.status);
    },
  };
  return permission;
}

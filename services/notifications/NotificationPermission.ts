/** `undetermined`: the system can still show its prompt. `denied`: only the phone's settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** One system permission covers pushes and local reminders. */
export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

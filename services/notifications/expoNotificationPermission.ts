import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL_ID, REMINDER_CHANNEL_ID } from '../../domain/notification';
import { resolveLanguage } from '../../lib/i18n/language';
import { settingsMessages } from '../../lib/i18n/messages/settings';
import type { NotificationPermission, PermissionStatus } from './NotificationPermission';

/** Android 13 and later show the permission prompt only after a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { channels } = settingsMessages[resolveLanguage('system', getLocales()[0].languageCode)];
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: channels.announcements,
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: channels.reminders,
    importance,
  });
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const expoNotificationPermission: NotificationPermission = {
  async getStatus() {
    // Before Android 13 the permission is granted without a request, and the channels are still needed.
    await createAndroidChannels();
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },
};

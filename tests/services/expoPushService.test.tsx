import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { expoNotificationPermission } from '../../services/notifications/expoNotificationPermission';
import { expoPushService } from '../../services/notifications/expoPushService';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[device]' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TARGET = { type: 'announcement', announcementId: 'vize' };

const createResponse = (triggerType, data) => ({
  notification: { request: { identifier: 'id-1', trigger: { type: triggerType }, content: { data } } },
});
const emitResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => void jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'ExponentPushToken[device]'],
  [{ granted: false, canAskAgain: false }, null],
])('with the permission %j, register returns %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await expoPushService.register()).toBe(expected);
});

test('creates the notification channels on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await expoNotificationPermission.getStatus();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['announcements', 'reminders'] : []);
});

test('reports the launch tap once when it also arrives as an event', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('push', TARGET));

  expoPushService.onOpen(listener);
  emitResponse(createResponse('push', TARGET));

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test.each([
  ['a local reminder', createResponse('date', TARGET)],
  ['an unknown payload', createResponse('push', { type: 'survey' })],
])('ignores a tap on %s', (_description, response) => {
  const listener = jest.fn();

  expoPushService.onOpen(listener);
  emitResponse(response);

  expect(listener).not.toHaveBeenCalled();
});

import { phone } from './nativePlannerModules';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { expoNotificationPermission } from '../../services/notifications/expoNotificationPermission';
import { createDevicePlannerServices } from '../../services/planner/devicePlannerServices';
import { pressButton, runAndFlush } from './renderApp';
import { createTestServices } from './testServices';

export { NativeCalendar, phone } from './nativePlannerModules';

/** The test services with the production adapters for notifications, the device calendar and the pickers. */
export function createNativeServices(records = {}) {
  return {
    ...createTestServices(records),
    ...createDevicePlannerServices(),
    notificationPermission: expoNotificationPermission,
  };
}

/** Earliest first. */
export function listNativeFireTimes(): Date[] {
  return [...phone.notificationsById.values()]
    .map(({ trigger }) => new Date(trigger.timestamp))
    .sort((left, right) => left.getTime() - right.getTime());
}

const pressField = (label: string) => pressButton(new RegExp(`^${label}:`));

/** Sends the event that the iOS wheel or the Android dialog sends. */
export async function pickOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressField(label);
  const picker = screen.getByLabelText(label);
  const index = picker.props.items.findIndex((item) => item.label.startsWith(optionLabel));
  if (Platform.OS === 'android') {
    await runAndFlush(() => fireEvent(picker, 'select', { nativeEvent: { position: index } }));
    return;
  }
  const nativeEvent = { newValue: picker.props.items[index].value, newIndex: index };
  await runAndFlush(() => fireEvent(picker, 'change', { nativeEvent }));
  await pressButton('Done');
}

/** Operates a date picker that is on the screen: the iOS month grid, or the field that opens Android's dialog. */
export async function changeDatePicker(label: string, time: Date) {
  const result = { timestamp: time.getTime(), utcOffset: 180 };
  if (Platform.OS === 'ios') {
    await runAndFlush(() => fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: result }));
    return;
  }
  NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', ...result });
  await pressField(label);
}

export async function pickDate(label: string, time: Date) {
  if (Platform.OS === 'ios') await pressField(label);
  await changeDatePicker(label, time);
  if (Platform.OS === 'ios') await pressButton('Done');
}

import { Platform } from 'react-native';
import { androidCalendar } from './androidCalendar';
import { androidPickers } from './androidPickers';
import { expoLocalNotifications } from './expoLocalNotifications';
import { iosCalendar } from './iosCalendar';
import { iosPickers } from './iosPickers';
import type { PlannerServices } from './PlannerServices';

export function createDevicePlannerServices(): PlannerServices {
  const isIos = Platform.OS === 'ios';
  return {
    localNotifications: expoLocalNotifications,
    deviceCalendar: isIos ? iosCalendar : androidCalendar,
    pickers: isIos ? iosPickers : androidPickers,
  };
}

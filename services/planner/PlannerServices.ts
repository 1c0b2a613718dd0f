import type { DeviceCalendar } from './DeviceCalendar';
import type { LocalNotifications } from './LocalNotifications';
import type { Pickers } from './Pickers';

/** The capabilities behind the calendar, the licence tracker and reminders. */
export interface PlannerServices {
  localNotifications: LocalNotifications;
  deviceCalendar: DeviceCalendar;
  pickers: Pickers;
}

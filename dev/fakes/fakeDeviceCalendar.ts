import type { CalendarEntry, DeviceCalendar } from '../../services/planner/DeviceCalendar';

export interface FakeDeviceCalendar extends DeviceCalendar {
  isPermissionGranted: boolean;
  shouldFailWrite: boolean;
  entries: CalendarEntry[];
}

/** An in-memory calendar with write-only access, as on iOS. */
export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const calendar: FakeDeviceCalendar = {
    canEditEntries: false,
    isPermissionGranted: true,
    shouldFailWrite: false,
    entries: [],
    requestPermission: () => Promise.resolve(calendar.isPermissionGranted),

    writeEntry(entry) {
      if (calendar.shouldFailWrite) return Promise.reject(new Error(`Could not write title=${entry.title}`));
      calendar.entries.push(entry);
      return Promise.resolve(`entry-${calendar.entries.length}`);
    },
  };
  return calendar;
}

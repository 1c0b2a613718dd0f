import { parseISO } from 'date-fns';
import { getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import type { IsoDate } from '../../domain/primitives';
import type { DeviceCalendar } from './DeviceCalendar';

const IS_WRITE_ONLY = true;

/** EventKit spans an all-day event over the local days that contain its start and its end. */
function getLocalNoon(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Uses write-only access, so the app cannot see the user's calendar. Before iOS 17 the same request grants full access. */
export const iosCalendar: DeviceCalendar = {
  canEditEntries: false,
  requestPermission: async () => (await requestCalendarPermissions(IS_WRITE_ONLY)).granted,

  async writeEntry({ startDate, endDate, ...texts }) {
    const event = await getDefaultCalendarSync().createEvent({
      ...texts,
      allDay: true,
      startDate: getLocalNoon(startDate),
      endDate: getLocalNoon(endDate),
    });
    return event.id;
  },
};

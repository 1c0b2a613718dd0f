import { isEqual } from 'date-fns';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { THEME_COLORS } from '../../constants/theme';
import { shiftDate } from '../../domain/isoDates';
import type { EventDates } from '../../lib/calendar/eventDates';
import { commonMessages } from '../../lib/i18n/messages/common';
import type { CalendarEntry, DeviceCalendar, WrittenEntry } from './DeviceCalendar';

/** The calendar provider requires an all-day event to run between UTC midnights, with an exclusive end. */
function getAllDayFields({ startDate, endDate }: EventDates) {
  return {
    allDay: true,
    startDate: new Date(`${startDate}T00:00:00Z`),
    endDate: new Date(`${shiftDate(endDate, 1)}T00:00:00Z`),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

/** A phone without an account has no calendar to write to. */
function createLocalCalendar(): Promise<ExpoCalendar> {
  const name = commonMessages.tr.appName;
  return createCalendar({
    name,
    title: name,
    color: THEME_COLORS.dark.accent,
    source: { name, type: 'LOCAL', isLocalAccount: true },
    ownerAccount: name,
    accessLevel: CalendarAccessLevel.OWNER,
  });
}

/** Android has no default calendar. Hidden calendars and those shared by other people are never chosen. */
function findOwnCalendar(calendars: ExpoCalendar[]): ExpoCalendar | undefined {
  const ownCalendars = calendars.filter(
    ({ accessLevel, isVisible }) => accessLevel === CalendarAccessLevel.OWNER && isVisible,
  );
  return ownCalendars.find(({ isPrimary }) => isPrimary) ?? ownCalendars[0];
}

async function listEventsWithSameStart(
  calendars: ExpoCalendar[],
  dates: EventDates,
): Promise<ExpoCalendarEvent[]> {
  const { startDate, endDate } = getAllDayFields(dates);
  const eventLists = await Promise.all(calendars.map((calendar) => calendar.listEvents(startDate, endDate)));
  return eventLists.flat().filter((event) => isEqual(event.startDate, startDate));
}

/**
 * An `entryId` is only trusted on an event that starts on the previous or the new first day: after the
 * phone's calendar storage is reset, the same id can belong to an unrelated event.
 */
async function findExistingEvent(
  calendars: ExpoCalendar[],
  entry: CalendarEntry,
  previousEntry: WrittenEntry | undefined,
): Promise<ExpoCalendarEvent | undefined> {
  const events = [
    ...(previousEntry ? await listEventsWithSameStart(calendars, previousEntry) : []),
    ...(await listEventsWithSameStart(calendars, entry)),
  ];
  return (
    events.find(({ id }) => id === previousEntry?.entryId) ??
    events.find(({ title, location }) => title === entry.title && (location ?? '') === (entry.location ?? ''))
  );
}

/** Android has no write-only access: choosing a calendar already needs READ_CALENDAR. */
export const androidCalendar: DeviceCalendar = {
  canEditEntries: true,
  requestPermission: async () => (await requestCalendarPermissions()).granted,

  async writeEntry(entry, previousEntry) {
    const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
      ({ allowsModifications }) => allowsModifications,
    );
    const existingEvent = await findExistingEvent(calendars, entry, previousEntry);
    if (existingEvent) {
      // The title and the notes are left alone, because the user may have edited them.
      await existingEvent.update({ ...getAllDayFields(entry), location: entry.location ?? null });
      return existingEvent.id;
    }
    const calendar = findOwnCalendar(calendars) ?? (await createLocalCalendar());
    return (await calendar.createEvent({ ...entry, ...getAllDayFields(entry) })).id;
  },
};

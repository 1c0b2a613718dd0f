import { NativeModules } from 'react-native';

// Replaces the Swift and Kotlin modules only. The libraries' JavaScript runs unchanged, so this module must
// be imported before them.

// jest-expo presents itself as Expo Go, where expo-calendar does not load its native module.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

class NativeCalendarEvent {
  async update(fields) {
    Object.assign(this, fields);
  }
}

export class NativeCalendar {
  constructor(fields) {
    Object.assign(this, { allowsModifications: true, accessLevel: 'owner', isVisible: true }, fields);
  }

  async createEvent(fields) {
    phone.createdEventCount += 1;
    const event = Object.assign(new NativeCalendarEvent(), fields, {
      id: String(phone.createdEventCount),
      calendarId: this.id,
    });
    phone.calendarEvents.push(event);
    return event;
  }

  async listEvents(start: string, end: string) {
    return phone.calendarEvents.filter(
      ({ calendarId, startDate, endDate }) => calendarId === this.id && startDate <= end && endDate >= start,
    );
  }
}

function createPhoneState() {
  return {
    isCalendarGranted: true,
    /** The `writeOnly` argument of each request. */
    calendarRequests: [],
    calendars: [new NativeCalendar({ id: 'personal', isPrimary: true })],
    calendarEvents: [],
    createdEventCount: 0,
    notificationsById: new Map(),
    lastNotificationResponse: null,
  };
}

/** The state behind the native modules. It is reset before each test. */
export const phone = createPhoneState();
beforeEach(() => void Object.assign(phone, createPhoneState()));

Object.assign(globalThis.expo.modules, {
  CalendarNext: {
    ExpoCalendar: NativeCalendar,
    ExpoCalendarEvent: NativeCalendarEvent,
    ExpoCalendarAttendee: Object,
    ExpoCalendarReminder: Object,
    getDefaultCalendarSync: () => phone.calendars[0],
    getCalendars: async () => phone.calendars,

    async createCalendar(fields) {
      phone.calendars.push(new NativeCalendar({ ...fields, id: 'created' }));
      return phone.calendars.at(-1);
    },

    async requestCalendarPermissions(writeOnly) {
      phone.calendarRequests.push(writeOnly);
      return { granted: phone.isCalendarGranted };
    },
  },

  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...phone.notificationsById.values()],
    cancelScheduledNotificationAsync: async (identifier) => void phone.notificationsById.delete(identifier),

    async scheduleNotificationAsync(identifier, content, trigger) {
      phone.notificationsById.set(identifier, { identifier, content, trigger });
      return identifier;
    },
  },

  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastNotificationResponse,
    clearLastNotificationResponse: () => void (phone.lastNotificationResponse = null),
  },

  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  },
});

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

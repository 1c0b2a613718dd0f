import { NativeCalendar, phone } from '../support/nativePlannerModules';
import { Platform } from 'react-native';
import { androidCalendar } from '../../services/planner/androidCalendar';
import { iosCalendar } from '../../services/planner/iosCalendar';

const ENTRY = {
  title: 'Bahar Kupası',
  location: 'Bursa',
  notes: '',
  startDate: '2027-03-31',
  endDate: '2027-03-31',
};
const MOVED_ENTRY = { ...ENTRY, startDate: '2027-04-10', endDate: '2027-04-11' };

describe('iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('asks for write-only access', async () => {
    await iosCalendar.requestPermission();

    expect(phone.calendarRequests).toEqual([true]);
  });

  test('a one-day event starts and ends on its local day', async () => {
    await iosCalendar.writeEntry(ENTRY);

    expect(phone.calendarEvents).toMatchObject([
      { startDate: '2027-03-31T09:00:00.000Z', endDate: '2027-03-31T09:00:00.000Z' },
    ]);
  });
});

describe('Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  const writeFirstEntry = async () => ({ ...ENTRY, entryId: await androidCalendar.writeEntry(ENTRY) });

  test('a one-day event ends at the next UTC midnight', async () => {
    await androidCalendar.writeEntry(ENTRY);

    expect(phone.calendarEvents).toMatchObject([
      { startDate: '2027-03-31T00:00:00.000Z', endDate: '2027-04-01T00:00:00.000Z' },
    ]);
  });

  test('moves the previous entry and keeps the title that the user gave it', async () => {
    const previousEntry = await writeFirstEntry();
    phone.calendarEvents[0].title = 'Bursa deplasmanı';

    await androidCalendar.writeEntry(MOVED_ENTRY, previousEntry);

    expect(phone.calendarEvents).toMatchObject([
      {
        title: 'Bursa deplasmanı',
        startDate: '2027-04-10T00:00:00.000Z',
        endDate: '2027-04-12T00:00:00.000Z',
      },
    ]);
  });

  test('adds the entry again after the user deleted it', async () => {
    const previousEntry = await writeFirstEntry();
    phone.calendarEvents = [];

    await androidCalendar.writeEntry(ENTRY, previousEntry);

    expect(phone.calendarEvents).toHaveLength(1);
  });

  test('reuses an equal entry that an earlier install wrote', async () => {
    await writeFirstEntry();

    await androidCalendar.writeEntry(ENTRY);

    expect(phone.calendarEvents).toHaveLength(1);
  });

  test('an event with the same name and days in another city is a second entry', async () => {
    await writeFirstEntry();

    await androidCalendar.writeEntry({ ...ENTRY, location: 'Van' });

    expect(phone.calendarEvents.map(({ location }) => location)).toEqual(['Bursa', 'Van']);
  });

  test('leaves an unrelated event that has the previous entryId', async () => {
    const previousEntry = await writeFirstEntry();
    const unrelatedFields = {
      title: 'Diş hekimi',
      startDate: '2027-04-10T08:00:00.000Z',
      endDate: '2027-04-10T09:00:00.000Z',
    };
    Object.assign(phone.calendarEvents[0], unrelatedFields);

    await androidCalendar.writeEntry(MOVED_ENTRY, previousEntry);

    expect(phone.calendarEvents).toMatchObject([unrelatedFields, { title: 'Bahar Kupası' }]);
  });

  test('prefers the primary calendar', async () => {
    phone.calendars.unshift(new NativeCalendar({ id: 'club' }));

    await androidCalendar.writeEntry(ENTRY);

    expect(phone.calendarEvents).toMatchObject([{ calendarId: 'personal' }]);
  });

  test('creates one local calendar when the others are read-only, shared or hidden', async () => {
    phone.calendars = [
      new NativeCalendar({ id: 'holidays', accessLevel: 'read', allowsModifications: false }),
      new NativeCalendar({ id: 'shared', accessLevel: 'editor' }),
      new NativeCalendar({ id: 'hidden', isVisible: false }),
    ];

    await androidCalendar.writeEntry(ENTRY);
    await androidCalendar.writeEntry(MOVED_ENTRY);

    expect(phone.calendars.slice(3)).toMatchObject([
      { title: 'Saha Bülteni', source: { isLocalAccount: true } },
    ]);
    expect(phone.calendarEvents.map(({ calendarId }) => calendarId)).toEqual(['created', 'created']);
  });
});

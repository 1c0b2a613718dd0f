import { screen } from '@testing-library/react-native';
import { LICENCE_STORE } from '../../lib/licence/licence';
import {
  createAnnouncementReminder,
  createEventReminder,
  REMINDERS_STORE,
} from '../../lib/reminders/storedReminders';
import { buildLicence, REMOVED_AT } from '../support/plannerRecords';
import { buildAnnouncement, buildEvent } from '../support/records';
import {
  listTexts,
  openFromMore,
  pressButton,
  pressTab,
  pressText,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createTestServices, storeValue } from '../support/testServices';

const SEMINAR = buildAnnouncement({ title: 'Vize semineri', deadline: '2027-03-10' });
const EVENT = buildEvent({ name: 'Bahar Kupası', startDate: '2027-03-20', endDate: '2027-03-22' });

const listFireDates = ({ localNotifications }) =>
  localNotifications.listScheduled().map(({ fireAt }) => fireAt.slice(0, 10));

describe('"Set reminder" on an announcement', () => {
  async function openPicker(deadline: string | undefined, permissionStatus = 'granted') {
    const services = createTestServices({ announcements: [{ ...SEMINAR, deadline }] });
    services.notificationPermission.status = permissionStatus;
    await renderApp(services);
    await pressText('Vize semineri');
    await pressButton('Set reminder');
    return services;
  }

  test.each([
    ['2027-03-10', '2027-03-10'],
    [undefined, '2027-03-02'],
    ['2027-02-20', '2027-03-02'],
  ])('with the deadline %s is prefilled with %s', async (deadline, expectedDate) => {
    await openPicker(deadline);

    expect(screen.getByLabelText('Reminder date')).toHaveDisplayValue(expectedDate);
  });

  test('offers today for a deadline that is today, before 09:00', async () => {
    jest.setSystemTime(new Date('2027-03-01T08:30'));
    const services = await openPicker('2027-03-01');

    await pressButton('Set for 1 March · 09:00');

    expect(listFireDates(services)).toEqual(['2027-03-01']);
  });

  test.each([
    ['2027-03-01', 'Today is the last day'],
    ['2027-02-28', 'The deadline has passed'],
  ])('after 09:00, the deadline %s warns "%s"', async (deadline, expectedText) => {
    await openPicker(deadline);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('warns about a day after the deadline', async () => {
    await openPicker('2027-03-10');

    await typeText('Reminder date', '2027-03-11');

    expect(screen.getByText('This day is after the deadline')).toBeOnTheScreen();
  });

  test('the button shows the day once the reminder is set', async () => {
    await openPicker('2027-03-10');

    await pressButton('Set for 10 March · 09:00');

    expect(screen.getByRole('button', { name: 'Change reminder: 10 March · 09:00' })).toHaveTextContent(
      /10 Mar/,
    );
  });

  test('asks for the permission and then schedules', async () => {
    const services = await openPicker('2027-03-10', 'undetermined');

    await pressButton(/Set for/);

    expect(listFireDates(services)).toEqual(['2027-03-10']);
  });

  test('without the permission keeps the reminder and says that notifications are off', async () => {
    await openPicker('2027-03-10', 'denied');

    await pressButton(/Set for/);

    expect(screen.getByText('Reminder saved, but notifications are off.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Change reminder/ })).toBeOnTheScreen();
  });
});

describe('the Reminders screen', () => {
  function createServices(eventChanges = {}) {
    const services = createTestServices({
      announcements: [SEMINAR],
      events: [{ ...EVENT, ...eventChanges }],
    });
    const firedReminder = createAnnouncementReminder(buildAnnouncement(), '2027-03-01');
    storeValue(services, LICENCE_STORE, buildLicence({ expiryDate: '2027-03-21' }));
    storeValue(services, REMINDERS_STORE, [
      createEventReminder(EVENT, 3),
      createAnnouncementReminder(SEMINAR, '2027-03-09'),
      firedReminder,
    ]);
    return services;
  }

  async function openReminders(services = createServices()) {
    await renderApp(services);
    await openFromMore(/Reminders/);
    return services;
  }

  test('lists the pending reminders of every type, earliest first', async () => {
    await openReminders();

    expect(listTexts(/09:00$/)).toEqual([
      '9 March · 09:00',
      '14 March · 09:00',
      '17 March · 09:00',
      '20 March · 09:00',
    ]);
  });

  test.each([
    ['Vize semineri', 'Open original'],
    ['Bahar Kupası', '20–22 March · Trabzon'],
    ['7 days before licence expiry', 'Yüzme · Level 2'],
  ])('the row "%s" opens its target', async (title, expectedText) => {
    await openReminders();

    await pressText(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Bahar Kupası', ['2027-03-09', '2027-03-14', '2027-03-20']],
    ['7 days before licence expiry', ['2027-03-09', '2027-03-17', '2027-03-20']],
  ])('"%s" stays deleted after a restart', async (title, expectedDates) => {
    const services = await openReminders();

    await pressButton(`Delete reminder: ${title}`);
    await restartApp(services);

    expect(listFireDates(services)).toEqual(expectedDates);
  });

  test.each(['Bahar Kupası', '7 days before licence expiry'])('undo restores "%s"', async (title) => {
    const services = await openReminders();
    await pressButton(`Delete reminder: ${title}`);

    await pressButton('Undo');

    expect(listFireDates(services)).toHaveLength(4);
  });

  test('keeps the report of a moved event across a restart until it is dismissed', async () => {
    const services = await renderApp(createServices({ startDate: '2027-04-10', endDate: '2027-04-12' }));
    await restartApp(services);
    await pressTab('Calendar');

    await pressButton('Review');
    expect(listTexts(/Event moved|Your reminder/)).toEqual([
      'Event moved to 10–12 April',
      'Your reminder: 7 April · 09:00',
    ]);
    await pressButton('Got it');

    expect(screen.queryByText(/Event moved/)).toBeNull();
  });

  test('reports that a cancelled event sends no reminder', async () => {
    await openReminders(createServices({ removedAt: REMOVED_AT }));

    expect(screen.getByText('No reminder will be sent.')).toBeOnTheScreen();
    expect(screen.queryByText('17 March · 09:00')).toBeNull();
  });

  test('asks for a permission that was never requested', async () => {
    const services = createServices();
    services.notificationPermission.status = 'undetermined';
    await openReminders(services);

    await pressButton('Allow notifications');

    expect(listFireDates(services)).toHaveLength(4);
  });

  test('a scheduling failure offers a retry', async () => {
    const services = createServices();
    services.localNotifications.shouldFailSchedule = true;
    await openReminders(services);
    services.localNotifications.shouldFailSchedule = false;

    await pressButton('Try again');

    expect(listFireDates(services)).toHaveLength(4);
    expect(screen.queryByText('Reminders could not be scheduled')).toBeNull();
  });

  test('explains the limit when more than 64 are pending', async () => {
    const services = createTestServices();
    storeValue(
      services,
      REMINDERS_STORE,
      Array.from({ length: 65 }, () => createEventReminder(buildEvent(), 1)),
    );

    await openReminders(services);

    expect(screen.getByText(/The phone holds 64 reminders/)).toBeOnTheScreen();
  });

  test('the empty state leads to the calendar', async () => {
    await openReminders(createTestServices({ events: [EVENT] }));

    await pressButton('Browse the calendar');

    expect(screen.getByText('Bahar Kupası')).toBeOnTheScreen();
  });
});

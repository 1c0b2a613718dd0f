import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LICENCE_STORE } from '../../lib/licence/licence';
import { createEventReminder, REMINDERS_STORE } from '../../lib/reminders/storedReminders';
import {
  changeDatePicker,
  createNativeServices,
  listNativeFireTimes,
  phone,
  pickDate,
  pickOption,
} from '../support/nativePlanner';
import { buildLicence } from '../support/plannerRecords';
import { buildAnnouncement, buildEvent } from '../support/records';
import {
  listTexts,
  openFromMore,
  pressButton,
  pressTab,
  pressText,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { storeValue } from '../support/testServices';

const EVENT = buildEvent({ name: 'Bahar Kupası', startDate: '2027-03-20', endDate: '2027-03-22' });

test('acceptance check 3: an expiry of 15 April entered on 1 March schedules three reminders', async () => {
  await renderApp(createNativeServices());
  await openFromMore(/Track your licence/);

  await pickOption('Branch', 'Yüzme');
  await pickOption('Level', 'Level 2');
  await pickDate('Expiry date', new Date('2027-04-15T00:00+03:00'));
  await pressButton('Save');

  expect(listNativeFireTimes()).toEqual([
    new Date('2027-03-16T09:00+03:00'),
    new Date('2027-04-08T09:00+03:00'),
    new Date('2027-04-14T09:00+03:00'),
  ]);
  expect(listTexts(/· 09:00$/)).toEqual(['16 March · 09:00', '8 April · 09:00', '14 April · 09:00']);
  expect(screen.getByRole('heading', { name: 'Yüzme · Level 2' })).toBeOnTheScreen();
});

test('acceptance check 4: deleting the tracker leaves no pending licence reminder', async () => {
  const services = createNativeServices({ events: [EVENT] });
  storeValue(services, LICENCE_STORE, buildLicence());
  storeValue(services, REMINDERS_STORE, [createEventReminder(EVENT, 1)]);
  await renderApp(services);
  expect(listNativeFireTimes()).toHaveLength(4);
  await openFromMore(/until your licence expires/);

  await pressButton('Delete');
  await pressButton('Delete tracker');
  await pressButton('Back');
  await pressButton(/Reminders/);

  expect(listTexts(/licence expiry|Bahar Kupası/i)).toEqual(['Bahar Kupası']);
  expect(listNativeFireTimes()).toEqual([new Date('2027-03-19T09:00+03:00')]);
});

test('acceptance check 9: "Add to calendar" writes an all-day event with matching dates', async () => {
  await renderApp(createNativeServices({ events: [EVENT] }));
  await pressTab('Calendar');

  await pressButton(/Add to calendar/);

  const expectedDates = Platform.select({
    ios: { startDate: '2027-03-20T09:00:00.000Z', endDate: '2027-03-22T09:00:00.000Z' },
    android: { startDate: '2027-03-20T00:00:00.000Z', endDate: '2027-03-23T00:00:00.000Z', timeZone: 'UTC' },
  });
  expect(phone.calendarEvents).toMatchObject([
    { ...expectedDates, allDay: true, title: 'Bahar Kupası (Yüzme)', location: 'Trabzon' },
  ]);
});

test('a reminder day from the native date picker is scheduled with its target and channel', async () => {
  const announcement = buildAnnouncement({ title: 'Vize semineri', deadline: '2027-03-10' });
  await renderApp(createNativeServices({ announcements: [announcement] }));
  await pressText('Vize semineri');
  await pressButton('Set reminder');

  await changeDatePicker('Reminder date', new Date('2027-03-08T23:30+03:00'));
  await pressButton('Set for 8 March · 09:00');

  expect([...phone.notificationsById.values()]).toMatchObject([
    {
      content: {
        title: 'Vize semineri',
        body: 'Deadline: Wednesday, 10 March 2027',
        data: { type: 'announcement', announcementId: announcement.id },
      },
      trigger: { type: 'date', timestamp: Date.parse('2027-03-08T09:00+03:00'), channelId: 'reminders' },
    },
  ]);
});

test('a tapped reminder that launches the app opens its event', async () => {
  const services = createNativeServices({ events: [EVENT] });
  storeValue(services, REMINDERS_STORE, [createEventReminder(EVENT, 1)]);
  await renderApp(services);
  const [request] = phone.notificationsById.values();

  phone.lastNotificationResponse = { notification: { request } };
  await restartApp(services);

  expect(screen.getByText('20–22 March · Trabzon')).toBeOnTheScreen();
});

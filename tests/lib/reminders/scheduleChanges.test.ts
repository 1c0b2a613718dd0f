import { expect, test, vi } from 'vitest';
import { createAnnouncementReminder, createEventReminder } from '../../../lib/reminders/storedReminders';
import { REMOVED_AT } from '../../support/plannerRecords';
import { installPlannerClock, launchPlanner } from '../../support/plannerSetup';
import { buildAnnouncement, buildEvent } from '../../support/records';
import { createTestServices } from '../../support/testServices';

installPlannerClock();

const EVENT = buildEvent({ name: 'Bahar Kupası', startDate: '2027-03-20', endDate: '2027-03-20' });

const moveEvent = (date: string) => ({ ...EVENT, startDate: date, endDate: date });
const listChangeKinds = (planner) => planner.scheduleChanges.getState().map(({ kind }) => kind);

async function launchWithEventReminder() {
  const app = await launchPlanner(createTestServices({ events: [EVENT] }));
  await app.saveReminder(createEventReminder(EVENT, 7));
  return app;
}

async function launchWithAnnouncementReminder(deadline: string | undefined, date: string) {
  const announcement = buildAnnouncement({ deadline });
  const app = await launchPlanner(createTestServices({ announcements: [announcement] }));
  await app.saveReminder(createAnnouncementReminder(announcement, date));
  return {
    ...app,
    reviseAnnouncement: (changes) => app.syncRecord('announcements', { ...announcement, ...changes }),
  };
}

test('a reminder keeps its offset when the event is postponed', async () => {
  const { syncRecord, listFireTimes } = await launchWithEventReminder();

  await syncRecord('events', moveEvent('2027-04-10'));

  expect(listFireTimes()).toEqual([new Date('2027-04-03T09:00')]);
});

test('a toast gives the new date of a moved event', async () => {
  const { core, syncRecord } = await launchWithEventReminder();

  await syncRecord('events', moveEvent('2027-04-10'));

  expect(core.toasts.store.getState().message).toBe('Event moved to 10 April · Bahar Kupası');
});

test('a reminder fires the next morning when the event moves inside its offset', async () => {
  const { syncRecord, listFireTimes } = await launchWithEventReminder();

  await syncRecord('events', moveEvent('2027-03-04'));

  expect(listFireTimes()).toEqual([new Date('2027-03-02T09:00')]);
});

test('a second move restores the chosen offset', async () => {
  const { syncRecord, listFireTimes } = await launchWithEventReminder();
  await syncRecord('events', moveEvent('2027-03-04'));

  await syncRecord('events', moveEvent('2027-04-10'));

  expect(listFireTimes()).toEqual([new Date('2027-04-03T09:00')]);
});

test('a second move replaces the report of the first', async () => {
  const { planner, syncRecord } = await launchWithEventReminder();
  await syncRecord('events', moveEvent('2027-03-04'));

  await syncRecord('events', moveEvent('2027-04-10'));

  expect(planner.scheduleChanges.getState()).toMatchObject([{ startDate: '2027-04-10' }]);
});

test('an event that moved to today is reported, and no reminder fires after it', async () => {
  const { planner, syncRecord, listFireTimes } = await launchWithEventReminder();

  await syncRecord('events', moveEvent('2027-03-01'));

  expect(listFireTimes()).toEqual([]);
  expect(listChangeKinds(planner)).toEqual(['eventMoved']);
});

test('a reminder that has fired is scheduled again when the event is postponed', async () => {
  const { services, syncRecord, listFireTimes } = await launchWithEventReminder();
  vi.setSystemTime(new Date('2027-03-18T12:00'));
  services.localNotifications.deliverDueNotifications(new Date());

  await syncRecord('events', moveEvent('2027-04-10'));

  expect(listFireTimes()).toEqual([new Date('2027-04-03T09:00')]);
});

test('a cancelled event is reported and loses its notification', async () => {
  const { planner, syncRecord, listFireTimes } = await launchWithEventReminder();

  await syncRecord('events', { ...EVENT, removedAt: REMOVED_AT });

  expect(listFireTimes()).toEqual([]);
  expect(listChangeKinds(planner)).toEqual(['eventRemoved']);
});

test('an event that returns to the programme gets its reminder back', async () => {
  const { planner, syncRecord, listFireTimes } = await launchWithEventReminder();
  await syncRecord('events', { ...EVENT, removedAt: REMOVED_AT });

  await syncRecord('events', EVENT);

  expect(listFireTimes()).toEqual([new Date('2027-03-13T09:00')]);
  expect(listChangeKinds(planner)).toEqual(['eventRestored']);
});

test('a dismissed change is not reported again on the next launch', async () => {
  const { planner, services, syncRecord, stopReconciliation } = await launchWithEventReminder();
  await planner.writeToCalendar(EVENT);
  await syncRecord('events', moveEvent('2027-04-10'));
  await planner.scheduleChanges.updateState(() => []);
  stopReconciliation();

  const nextLaunch = await launchPlanner(services);

  expect(listChangeKinds(nextLaunch.planner)).toEqual([]);
});

test('a new last day is reported for an event that is only in the device calendar', async () => {
  const { planner, syncRecord } = await launchPlanner(createTestServices({ events: [EVENT] }));
  await planner.writeToCalendar(EVENT);

  await syncRecord('events', { ...EVENT, endDate: '2027-03-22' });

  expect(listChangeKinds(planner)).toEqual(['eventMoved']);
});

test('a correction from one past date to another is not reported', async () => {
  const { planner, syncRecord } = await launchWithEventReminder();
  vi.setSystemTime(new Date('2027-04-01T12:00'));

  await syncRecord('events', moveEvent('2027-03-21'));

  expect(listChangeKinds(planner)).toEqual([]);
});

test('a reminder whose target is not in the catalog is kept', async () => {
  const { saveReminder, listFireTimes } = await launchPlanner(createTestServices());

  await saveReminder(createEventReminder(EVENT, 7));

  expect(listFireTimes()).toEqual([new Date('2027-03-13T09:00')]);
});

test.each([
  ['follows an extended deadline', '2027-03-10', '2027-03-08', '2027-03-20', '2027-03-18'],
  ['follows a deadline that is brought forward', '2027-03-20', '2027-03-20', '2027-03-10', '2027-03-10'],
  ['set for after the deadline keeps its day', '2027-03-10', '2027-03-25', '2027-03-15', '2027-03-25'],
  ['moves up to a deadline that was added later', undefined, '2027-03-25', '2027-03-15', '2027-03-15'],
  ['keeps a day before a deadline that was added later', undefined, '2027-03-05', '2027-03-15', '2027-03-05'],
])('an announcement reminder %s', async (_name, deadline, date, newDeadline, expectedDate) => {
  const { planner, reviseAnnouncement, listFireTimes } = await launchWithAnnouncementReminder(deadline, date);

  await reviseAnnouncement({ deadline: newDeadline });

  expect(listFireTimes()).toEqual([new Date(`${expectedDate}T09:00`)]);
  expect(listChangeKinds(planner)).toEqual(['deadlineMoved']);
});

test('a notification stops naming a deadline that was withdrawn', async () => {
  const { services, reviseAnnouncement } = await launchWithAnnouncementReminder('2027-03-10', '2027-03-08');

  await reviseAnnouncement({ deadline: undefined });

  expect(services.localNotifications.listScheduled()).toMatchObject([{ body: 'Announcement reminder' }]);
});

test('an announcement that was removed at the source keeps its reminder', async () => {
  const { reviseAnnouncement, listFireTimes } = await launchWithAnnouncementReminder(
    '2027-03-10',
    '2027-03-08',
  );

  await reviseAnnouncement({ removedAt: REMOVED_AT });

  expect(listFireTimes()).toEqual([new Date('2027-03-08T09:00')]);
});

import { expect, test, vi } from 'vitest';
import { shiftDate } from '../../../domain/isoDates';
import { LICENCE_STORE } from '../../../lib/licence/licence';
import { createAnnouncementReminder, REMINDERS_STORE } from '../../../lib/reminders/storedReminders';
import { buildLicence } from '../../support/plannerRecords';
import { flushPromises, installPlannerClock, launchPlanner } from '../../support/plannerSetup';
import { buildAnnouncement } from '../../support/records';
import { createTestServices, storeValue } from '../../support/testServices';

installPlannerClock();

const buildReminder = (date: string) => createAnnouncementReminder(buildAnnouncement(), date);

function createServices(reminderDates: string[], licence = null) {
  const services = createTestServices();
  storeValue(services, REMINDERS_STORE, reminderDates.map(buildReminder));
  storeValue(services, LICENCE_STORE, licence);
  return services;
}

/** 2 March to 10 May, latest first. */
const SEVENTY_DATES = Array.from({ length: 70 }, (_, index) => shiftDate('2027-05-10', -index));

test('schedules the earliest 64 reminders', async () => {
  const { listFireTimes } = await launchPlanner(createServices(SEVENTY_DATES));

  expect(listFireTimes()).toHaveLength(64);
  expect(listFireTimes().at(-1)).toEqual(new Date('2027-05-04T09:00'));
});

test('licence reminders are among the 64 even when they are the latest', async () => {
  const { services } = await launchPlanner(
    createServices(SEVENTY_DATES, buildLicence({ expiryDate: '2028-01-01' })),
  );

  const types = services.localNotifications.listScheduled().map(({ target }) => target.type);
  expect(types).toEqual([...Array(60).fill('announcement'), ...Array(4).fill('licence')]);
});

test('a later launch schedules the reminders that did not fit', async () => {
  const { services, stopReconciliation, listFireTimes } = await launchPlanner(createServices(SEVENTY_DATES));
  stopReconciliation();
  vi.setSystemTime(new Date('2027-03-10T12:00'));
  services.localNotifications.deliverDueNotifications(new Date());

  await launchPlanner(services);

  expect(listFireTimes().at(-1)).toEqual(new Date('2027-05-10T09:00'));
});

test('reschedules for 09:00 local time after a time zone change', async () => {
  const { enterForeground, listFireTimes } = await launchPlanner(createServices(['2027-04-02']));

  vi.stubEnv('TZ', 'Europe/London');
  await enterForeground();

  expect(listFireTimes()).toEqual([new Date('2027-04-02T08:00:00Z')]);
});

test('keeps an undelivered notification when travelling east moves 09:00 into the past', async () => {
  const { enterForeground, listFireTimes } = await launchPlanner(createServices(['2027-03-02']));

  vi.stubEnv('TZ', 'Asia/Tokyo');
  vi.setSystemTime(new Date('2027-03-02T10:00'));
  await enterForeground();

  expect(listFireTimes()).toEqual([new Date('2027-03-02T06:00:00Z')]);
});

test('cancels a notification that is days overdue', async () => {
  const { enterForeground, listFireTimes } = await launchPlanner(createServices(['2027-03-02']));

  vi.setSystemTime(new Date('2027-03-05T10:00'));
  await enterForeground();

  expect(listFireTimes()).toEqual([]);
});

test('schedules the kept reminders once the permission is granted', async () => {
  const services = createServices(['2027-03-04']);
  services.notificationPermission.status = 'denied';
  const { core, listFireTimes } = await launchPlanner(services);
  expect(listFireTimes()).toEqual([]);

  services.notificationPermission.status = 'granted';
  await core.notificationPermission.refreshStatus().then(flushPromises);

  expect(listFireTimes()).toEqual([new Date('2027-03-04T09:00')]);
});

test('cancels the notifications of a deleted licence without the permission', async () => {
  const { core, saveLicence, listFireTimes } = await launchPlanner(createServices([], buildLicence()));
  core.notificationPermission.store.setState('denied');

  await saveLicence(null);

  expect(listFireTimes()).toEqual([]);
});

test('does not schedule an unchanged notification twice in one launch', async () => {
  const { services, enterForeground } = await launchPlanner(createServices(['2027-03-04']));
  const scheduleSpy = vi.spyOn(services.localNotifications, 'scheduleNotification');

  await enterForeground();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('schedules a listed notification again on launch, in case its alarm was lost', async () => {
  const { services, stopReconciliation } = await launchPlanner(createServices(['2027-03-04']));
  stopReconciliation();
  const scheduleSpy = vi.spyOn(services.localNotifications, 'scheduleNotification');

  await launchPlanner(services);

  expect(scheduleSpy).toHaveBeenCalledOnce();
});

test('one refused notification does not stop the others', async () => {
  const { services, planner, saveLicence, listFireTimes } = await launchPlanner(createServices([]));
  vi.spyOn(services.localNotifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Refused'));

  await saveLicence(buildLicence());

  expect(listFireTimes()).toHaveLength(2);
  expect(planner.hasSchedulingFailed.getState()).toBe(true);
});

test('an edit during a reconciliation is applied by the next one', async () => {
  const { services, planner, saveLicence, listFireTimes } = await launchPlanner(createServices([]));
  vi.spyOn(services.localNotifications, 'getScheduledIds').mockImplementationOnce(async () => {
    await planner.licence.updateState(() => buildLicence({ expiryDate: '2027-03-05' }));
    return [];
  });

  await saveLicence(buildLicence());

  expect(listFireTimes()).toEqual([new Date('2027-03-04T09:00')]);
});

test('rewrites the notification texts when the language changes', async () => {
  const { core, services } = await launchPlanner(createServices([], buildLicence()));

  await core.settings.updateState((settings) => ({ ...settings, language: 'tr' })).then(flushPromises);

  expect(services.localNotifications.listScheduled()[0]).toMatchObject({
    title: 'Vizenizin bitmesine 30 gün kaldı',
    body: 'Vize bitişi: 15 Nisan 2027 Perşembe',
  });
});

test('saving a reminder removes those that fired long ago', async () => {
  const { planner, saveReminder } = await launchPlanner(createServices(['2026-10-01', '2027-02-20']));

  await saveReminder(buildReminder('2027-03-04'));

  expect(planner.reminders.getState().map(({ date }) => date)).toEqual(['2027-02-20', '2027-03-04']);
});

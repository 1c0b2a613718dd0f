import { screen } from '@testing-library/react-native';
import { LICENCE_STORE } from '../../lib/licence/licence';
import { buildLicence } from '../support/plannerRecords';
import { buildAnnouncement } from '../support/records';
import {
  listTexts,
  openFromMore,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';
import { createTestServices, storeFollows, storeValue } from '../support/testServices';

const COURSES = [
  buildAnnouncement({
    title: 'Duyuru: 1. kademe',
    category: 'course',
    coachLevels: [1],
    deadline: '2027-02-20',
  }),
  buildAnnouncement({
    title: 'Duyuru: 3. kademe',
    category: 'level',
    coachLevels: [3],
    deadline: '2027-03-04',
  }),
  buildAnnouncement({ title: 'Duyuru: vize semineri', category: 'seminar', deadline: '2027-03-10' }),
  buildAnnouncement({ title: 'Duyuru: boks semineri', category: 'seminar', federationId: 'boks' }),
];

function createServices(licenceOverrides = {}) {
  const services = createTestServices({ announcements: COURSES });
  storeValue(services, LICENCE_STORE, buildLicence(licenceOverrides));
  return services;
}

async function openTracker(services = createServices()) {
  await renderApp(services);
  await openFromMore(/your licence/i);
  return services;
}

const listFireDates = ({ localNotifications }) =>
  localNotifications.listScheduled().map(({ fireAt }) => fireAt.slice(0, 10));

describe('the tracker', () => {
  test('shows the days remaining and the expiry date', async () => {
    await openTracker();

    expect(screen.getByLabelText('45 days left')).toBeOnTheScreen();
    expect(screen.getByText('Licence expiry: Thursday, 15 April 2027')).toBeOnTheScreen();
  });

  test.each([
    ['2027-02-17', 'Expired 12 days ago'],
    ['2027-03-01', 'Your licence expires today'],
  ])('with the expiry %s shows "%s" and schedules nothing', async (expiryDate, expectedText) => {
    const services = await openTracker(createServices({ expiryDate }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listFireDates(services)).toEqual([]);
  });

  test('lists the renewal seminar and the next level first', async () => {
    await openTracker();

    expect(listTexts(/^Duyuru/)).toEqual(['Duyuru: vize semineri', 'Duyuru: 3. kademe', 'Duyuru: 1. kademe']);
  });

  test('says so when the branch has no course', async () => {
    await openTracker(createServices({ branchFederationId: 'judo' }));

    expect(screen.getByText('No course or seminar right now')).toBeOnTheScreen();
  });

  test('for a branch that is not monitored, claims neither "no course" nor pushes', async () => {
    await openTracker(createServices({ branchFederationId: 'kizak' }));

    expect(listTexts(/Not monitored|No course|You do not follow/)).toEqual(['Kızak: Not monitored yet']);
  });

  test('offers the star of a branch that is not followed', async () => {
    const { installApi } = await openTracker();

    await pressButton('Star it');

    expect(installApi.registrations.at(-1).followedFederationIds).toEqual(['yuzme']);
    expect(screen.queryByText('You do not follow Yüzme')).toBeNull();
  });

  test('the offered star respects the free limit', async () => {
    const services = createServices();
    storeFollows(services, ['boks', 'judo', 'gures', 'hokey', 'atletizm']);
    await openTracker(services);

    await pressButton('Star it');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('without the permission shows "Reminders off" with a link to settings', async () => {
    const services = createServices();
    services.notificationPermission.status = 'denied';
    await openTracker(services);

    await pressButton('Open settings');

    expect(screen.getByText('Reminders off')).toBeOnTheScreen();
    expect(services.device.settingsOpenCount).toBe(1);
  });

  test('schedules the reminders on return from granting the permission', async () => {
    const services = createServices();
    services.notificationPermission.status = 'denied';
    await openTracker(services);

    services.notificationPermission.status = 'granted';
    await returnToForeground(services);

    expect(listFireDates(services)).toEqual(['2027-03-16', '2027-04-08', '2027-04-14']);
    expect(screen.queryByText('Reminders off')).toBeNull();
  });

  test('a deletion can be undone', async () => {
    const services = await openTracker();
    await pressButton('Delete');
    await pressButton('Delete tracker');
    expect(screen.getByText('Never miss your renewal')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(listFireDates(services)).toHaveLength(3);
  });
});

describe('the form', () => {
  test('shows an error for each missing field', async () => {
    await openTracker(createTestServices());
    await typeText('Level', '2');

    await pressButton('Save');

    expect(listTexts(/is required/)).toEqual(['A branch is required.', 'An expiry date is required.']);
  });

  test('an edit cancels the old reminders and schedules new ones', async () => {
    const services = await openTracker();
    await pressButton('Edit');

    await typeText('Expiry date', '2028-04-15');
    await pressButton('Save');

    expect(listFireDates(services)).toEqual(['2028-02-15', '2028-03-16', '2028-04-08', '2028-04-14']);
    expect(screen.getByText('15 February 2028 · 09:00')).toBeOnTheScreen();
  });

  test('saving asks for the notification permission', async () => {
    const services = createServices();
    services.notificationPermission.status = 'undetermined';
    await openTracker(services);
    await pressButton('Edit');

    await pressButton('Save');

    expect(listFireDates(services)).toHaveLength(3);
  });

  test('warns about an expiry date in the past', async () => {
    await openTracker(createTestServices());

    await typeText('Expiry date', '2026-04-15');

    expect(screen.getByText(/This date is in the past/)).toBeOnTheScreen();
  });

  test('keeps unsaved input when the user cancels leaving', async () => {
    await openTracker(createTestServices());
    await typeText('Level', '3');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Level')).toHaveDisplayValue('3');
  });

  test('discards unsaved input when the user confirms leaving', async () => {
    await openTracker();
    await pressButton('Edit');
    await typeText('Level', '3');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByRole('heading', { name: 'Yüzme · Level 2' })).toBeOnTheScreen();
  });

  test('stays open after a failed write, so that the user can save again', async () => {
    const services = await openTracker();
    await pressButton('Edit');
    await typeText('Expiry date', '2027-03-21');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Save');
    expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();

    await pressButton('Save');
    await restartApp(services);

    expect(screen.getByRole('button', { name: /until your licence expires/ })).toHaveTextContent(/^20/);
  });
});

describe('the countdown card', () => {
  test('is on the Feed from 60 days before expiry, with the open calls', async () => {
    await renderApp(createServices({ expiryDate: '2027-04-30' }));

    expect(screen.getByRole('button', { name: /until your licence expires/ })).toHaveTextContent(
      /^60.*Yüzme · 2 open calls/,
    );
  });

  test('is only in More before that', async () => {
    await renderApp(createServices({ expiryDate: '2027-05-01' }));
    expect(screen.queryByText(/your licence/)).toBeNull();

    await pressTab('More');

    expect(screen.getByRole('button', { name: /until your licence expires/ })).toHaveTextContent(/^61/);
  });

  test('stays on the Feed after expiry', async () => {
    await renderApp(createServices({ expiryDate: '2027-02-28' }));

    expect(screen.getByText('Your licence expired 1 day ago')).toBeOnTheScreen();
  });
});

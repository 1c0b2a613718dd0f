import { screen } from '@testing-library/react-native';
import { listTexts, openFromMore, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';
import { createTestServices, storeFollows } from '../support/testServices';

const SIX_IDS = ['yuzme', 'voleybol', 'gures', 'boks', 'judo', 'atletizm'];

async function openFederations(followedIds = [], services = createTestServices()) {
  storeFollows(services, followedIds);
  await renderApp(services);
  await openFromMore(/Federations/);
  return services;
}

test('starring a federation raises the counter', async () => {
  await openFederations(['yuzme', 'boks']);

  await pressButton('Follow Atletizm');

  expect(screen.getByText('3/5 followed')).toBeOnTheScreen();
});

test('a star survives a restart', async () => {
  const services = await openFederations();
  await pressButton('Follow Atletizm');

  await restartApp(services);
  await openFromMore(/Federations/);

  expect(screen.getByRole('button', { name: 'Unfollow Atletizm' })).toBeOnTheScreen();
});

test('a star works when the notification permission is denied', async () => {
  const services = createTestServices();
  services.notificationPermission.status = 'denied';
  await openFederations([], services);

  await pressButton('Follow Atletizm');

  expect(screen.getByText('1/5 followed')).toBeOnTheScreen();
});

test('undo restores a removed follow at its position', async () => {
  const { installApi } = await openFederations(['atletizm', 'boks']);
  await pressButton('Unfollow Atletizm');

  await pressButton('Undo');

  expect(installApi.registrations.at(-1).followedFederationIds).toEqual(['atletizm', 'boks']);
});

test('finds a federation without Turkish letters', async () => {
  await openFederations();

  await typeText('Search federations', 'YUZME');

  expect(listTexts(/Federasyonu$/)).toEqual(['Türkiye Yüzme Federasyonu']);
});

test('says when no federation matches', async () => {
  await openFederations();

  await typeText('Search federations', 'zeplin');

  expect(screen.getByText('No federation found')).toBeOnTheScreen();
});

test('marks a federation that has no confirmed site', async () => {
  await openFederations();

  await typeText('Search federations', 'kızak');

  expect(screen.getByText('Not monitored yet')).toBeOnTheScreen();
});

test('lists a federation that the server added', async () => {
  const services = createTestServices();
  services.catalogApi.publishRecords('federations', [
    {
      id: 'aikido',
      name: 'Türkiye Aikido Federasyonu',
      branchName: 'Aikido',
      active: true,
      updatedAt: '2027-03-01T00:00:00.000Z',
    },
  ]);

  await openFederations([], services);

  expect(screen.getByText('Aikido')).toBeOnTheScreen();
});

test('after a lapse, shows which five follows still notify', async () => {
  await openFederations(SIX_IDS);

  expect(listTexts(/^(Notifications on|No notifications)$/)).toEqual([
    'No notifications',
    ...Array(5).fill('Notifications on'),
  ]);
});

test('after a lapse, a new star opens the Paywall', async () => {
  await openFederations(SIX_IDS);

  await pressButton('Follow Badminton');

  expect(screen.getByText('The whole field is yours')).toBeOnTheScreen();
});

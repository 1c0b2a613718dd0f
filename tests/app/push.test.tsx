import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  listTexts,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices, storeFollows } from '../support/testServices';

const NEW_ANNOUNCEMENT = buildAnnouncement({ id: 'new', title: 'Vize semineri' });
const TARGET = { type: 'announcement', announcementId: 'new' };

test('acceptance check 10: tapping the push of a new announcement opens its detail', async () => {
  const services = createTestServices();
  storeFollows(services, ['yuzme']);
  await renderApp(services);
  services.catalogApi.publishRecords('announcements', [NEW_ANNOUNCEMENT]);

  await runAndFlush(() => services.pushService.emitOpen(TARGET));

  expect(screen.getByRole('heading', { name: 'Vize semineri' })).toBeOnTheScreen();
});

test('a tap on a cold start opens the detail once, before the sync finishes', async () => {
  const services = createTestServices({ announcements: [NEW_ANNOUNCEMENT] });
  services.catalogApi.fetchStatus = () => new Promise(() => undefined);
  services.pushService.emitOpen(TARGET);

  await renderApp(services);
  await runAndFlush();
  expect(screen.getByRole('heading', { name: 'Vize semineri' })).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('a digest opens the Feed filtered to its federation', async () => {
  const announcements = [
    buildAnnouncement({ title: 'Duyuru: yüzme' }),
    buildAnnouncement({ title: 'Duyuru: boks', federationId: 'boks' }),
  ];
  const { pushService } = await renderApp(createTestServices({ announcements }));
  await pressTab('More');

  await runAndFlush(() => pushService.emitOpen({ type: 'digest', federationId: 'boks' }));

  expect(listTexts(/^Duyuru: /)).toEqual(['Duyuru: boks']);
});

test('a push received in the foreground triggers a sync', async () => {
  const { catalogApi, pushService } = await renderApp(createTestServices());
  catalogApi.publishRecords('announcements', [NEW_ANNOUNCEMENT]);

  await runAndFlush(() => pushService.emitReceive());

  expect(screen.getByText('Vize semineri')).toBeOnTheScreen();
});

test('a failed install write is retried on the next launch', async () => {
  const services = createTestServices();
  storeFollows(services, ['yuzme']);
  services.installApi.isReachable = false;
  await renderApp(services);
  services.installApi.isReachable = true;

  await restartApp(services);

  expect(services.installApi.registrations).toMatchObject([{ followedFederationIds: ['yuzme'] }]);
});

test('an unchanged install is not written again on launch', async () => {
  const services = await renderApp(createTestServices());

  await restartApp(services);

  expect(services.installApi.registrations).toHaveLength(1);
});

test('a changed token is written on the next launch', async () => {
  const services = await renderApp(createTestServices());
  services.pushService.register = async () => 'ExponentPushToken[rotated]';

  await restartApp(services);

  expect(services.installApi.registrations.at(-1).pushToken).toBe('ExponentPushToken[rotated]');
});

test('a permission granted in the phone settings registers the token on return', async () => {
  const services = createTestServices();
  services.notificationPermission.status = 'denied';
  await renderApp(services);
  services.notificationPermission.status = 'granted';

  await returnToForeground(services);

  expect(services.installApi.registrations).toMatchObject([{ pushToken: services.pushService.token }]);
});

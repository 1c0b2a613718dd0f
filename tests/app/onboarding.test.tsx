import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { createTestServices, setOnline, storeFollows } from '../support/testServices';

function createNewInstall() {
  const services = createTestServices();
  services.keyValueStorage.values.clear();
  services.notificationPermission.status = 'undetermined';
  return services;
}

test('a first launch shows the independence notice', async () => {
  await renderApp(createNewInstall());

  expect(screen.getByText(/no official tie/)).toBeOnTheScreen();
});

test('stars work on a first launch without a network', async () => {
  const services = createNewInstall();
  setOnline(services, false);
  await renderApp(services);

  await pressButton('Follow Atletizm');

  expect(screen.getByText('1/5 followed')).toBeOnTheScreen();
});

test('explains notifications before the system asks', async () => {
  const { notificationPermission } = await renderApp(createNewInstall());

  await pressButton('Follow Atletizm');
  await pressButton('Continue');

  expect(screen.getByText(/only two days/)).toBeOnTheScreen();
  expect(notificationPermission.status).toBe('undetermined');
});

test('allowing notifications registers the push token with the follows', async () => {
  const { installApi, pushService } = await renderApp(createNewInstall());

  await pressButton('Follow Atletizm');
  await pressButton('Continue');
  await pressButton('Allow notifications');

  expect(installApi.registrations.at(-1)).toMatchObject({
    pushToken: pushService.token,
    followedFederationIds: ['atletizm'],
  });
});

test('leads to the Feed when the permission is refused', async () => {
  const { notificationPermission } = await renderApp(createNewInstall());
  notificationPermission.promptAnswer = 'denied';

  await pressButton('Continue');
  await pressButton('Allow notifications');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('does not return after it was skipped', async () => {
  const services = await renderApp(createNewInstall());
  await pressButton('Skip');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('skipping sends nothing to the server', async () => {
  const { installApi } = await renderApp(createNewInstall());

  await pressButton('Skip');

  expect(installApi.registrations).toEqual([]);
});

test('a sixth star opens the Paywall', async () => {
  const services = createNewInstall();
  storeFollows(services, ['yuzme', 'voleybol', 'gures', 'boks', 'judo']);
  await renderApp(services);

  await pressButton('Follow Atletizm');

  expect(screen.getByText('The whole field is yours')).toBeOnTheScreen();
});

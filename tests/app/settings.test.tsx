import { fireEvent, screen } from '@testing-library/react-native';
import { THEME_COLORS } from '../../constants/theme';
import {
  openFromMore,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function openSettings(services = createTestServices()) {
  await renderApp(services);
  await openFromMore(/^Settings/);
  return services;
}

const setSwitch = (name: string, isOn: boolean) =>
  runAndFlush(() => fireEvent(screen.getByLabelText(name), 'valueChange', isOn));

test.each([
  ['the subscription status', 'Free plan'],
  ['the data timestamp', '1 March 2027 · 09:41'],
  ['the storage used', /^Documents 0 KB/],
  ['the version', 'Saha Bülteni 1.0.0'],
  ['the independence notice', /no official tie/],
])('shows %s', async (_description, expected) => {
  await openSettings();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('turning notifications off removes the token from the server', async () => {
  const { installApi } = await openSettings();

  await setSwitch('Announcement notifications', false);

  expect(installApi.registrations.at(-1).pushToken).toBeNull();
});

test('muting a topic is sent to the server', async () => {
  const { installApi } = await openSettings();

  await setSwitch('General announcements', false);

  expect(installApi.registrations.at(-1).mutedTopics).toEqual(['general']);
});

test('a denied permission links to the phone settings', async () => {
  const services = createTestServices();
  services.notificationPermission.status = 'denied';
  await openSettings(services);

  await pressButton('Open settings');

  expect(services.device.settingsOpenCount).toBe(1);
});

test('switches to the light theme', async () => {
  await openSettings();

  await pressRadio('Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEME_COLORS.light.text });
});

test('switches the language at once', async () => {
  await openSettings();

  await pressRadio('Türkçe');

  expect(screen.getByText('1 Mart 2027 · 09:41')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const services = await openSettings();
  await pressRadio('Türkçe');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Akış' })).toBeOnTheScreen();
});

test('source status shows the state and last success of a failing site', async () => {
  const services = createTestServices();
  services.catalogApi.sourceStatuses = {
    judo: { announcements: { state: 'failing', lastSuccessAt: '2027-02-27T09:00:00.000Z' } },
  };
  await openSettings(services);

  await pressButton(/Source status/);
  await typeText('Search federations', 'judo');

  expect(screen.getByText('Site cannot be read')).toBeOnTheScreen();
  expect(screen.getByText('Last successful check: 27 Feb 12:00')).toBeOnTheScreen();
});

test('privacy says what the app collects', async () => {
  await openSettings();

  await pressButton(/Privacy/);

  expect(screen.getByText('A random install identifier')).toBeOnTheScreen();
});

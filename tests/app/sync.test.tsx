import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildAnnouncement } from '../support/records';
import {
  changeConnection,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices, setOnline } from '../support/testServices';

const HOUR_MS = 3_600_000;

const createServices = () =>
  createTestServices({ announcements: [buildAnnouncement({ title: 'Eski duyuru' })] });
const pullToRefresh = () => runAndFlush(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

async function reconnectPhone(services) {
  await changeConnection(services, false);
  await changeConnection(services, true);
}

test.each([
  ['pull to refresh', pullToRefresh],
  ['return to the foreground', returnToForeground],
  ['reconnect', reconnectPhone],
  ['launch', restartApp],
])('syncs on %s', async (_trigger, triggerSync) => {
  const services = await renderApp(createServices());
  services.catalogApi.publishRecords('announcements', [buildAnnouncement({ title: 'Yeni duyuru' })]);

  await triggerSync(services);

  expect(screen.getByText('Yeni duyuru')).toBeOnTheScreen();
});

test('acceptance check 8: offline with the last sync 3 h ago, the Feed shows a banner with its time', async () => {
  const services = await renderApp(createServices());
  await changeConnection(services, false);
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);

  await restartApp(services);

  expect(screen.getByText('Data as of 01.03 09:41')).toBeOnTheScreen();
});

test('shows the stored announcements after an offline restart', async () => {
  const services = await renderApp(createServices());
  await changeConnection(services, false);

  await restartApp(services);

  expect(screen.getByText('Eski duyuru')).toBeOnTheScreen();
});

test('shows no banner after a fresh sync', async () => {
  await renderApp(createServices());

  expect(screen.queryByText(/Data as of/)).toBeNull();
});

test('shows the banner online once the copy is older than 2 h', async () => {
  await renderApp(createServices());

  await runAndFlush(() => jest.advanceTimersByTime(2.1 * HOUR_MS));

  expect(screen.getByText('Data as of 01.03 09:41')).toBeOnTheScreen();
});

test('a failed sync shows a toast and keeps the data', async () => {
  const services = await renderApp(createServices());
  services.catalogApi.isReachable = false;

  await pullToRefresh();

  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Eski duyuru')).toBeOnTheScreen();
});

test('shows skeletons during the first sync', async () => {
  const services = createServices();
  services.catalogApi.fetchStatus = () => new Promise(() => undefined);

  await renderApp(services);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an offline first launch shows the offline state and records no sync time', async () => {
  const services = createServices();
  setOnline(services, false);

  await renderApp(services);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.queryByText(/Data as of/)).toBeNull();
});

test('retries a first sync that the server refused', async () => {
  const services = createServices();
  services.catalogApi.isReachable = false;
  await renderApp(services);
  services.catalogApi.isReachable = true;

  await pressButton('Try again');

  expect(screen.getByText('Eski duyuru')).toBeOnTheScreen();
});

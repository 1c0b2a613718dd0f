import { fireEvent, screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../support/records';
import {
  changeConnection,
  openFromMore,
  pressButton,
  pressText,
  renderApp,
  restartApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const ANNOUNCEMENT = buildAnnouncement({ title: 'Vize semineri', summary: 'Seminer Ankara’da yapılacak.' });

async function saveAnnouncement() {
  const services = await renderApp(createTestServices({ announcements: [ANNOUNCEMENT] }));
  await pressButton('Save');
  return services;
}

const openSaved = () => openFromMore(/^Saved/);
const swipeRow = () => runAndFlush(() => fireEvent(screen.getByText('Vize semineri'), 'swipeableOpen'));

test('acceptance check 7: a saved announcement that the source removed keeps its text and gets the tag', async () => {
  const services = await saveAnnouncement();
  services.catalogApi.publishRecords('announcements', [
    { ...ANNOUNCEMENT, removedAt: '2027-03-01T07:00:00.000Z' },
  ]);
  await returnToForeground(services);

  await openSaved();
  expect(screen.getByText('Removed at source')).toBeOnTheScreen();
  await pressText('Vize semineri');

  expect(screen.getByText(ANNOUNCEMENT.summary)).toBeOnTheScreen();
});

test('a saved announcement opens offline after the catalog is lost', async () => {
  const services = await saveAnnouncement();
  await changeConnection(services, false);
  services.fileStorage.files.clear();
  await restartApp(services);

  await openSaved();
  await pressText('Vize semineri');

  expect(screen.getByText(ANNOUNCEMENT.summary)).toBeOnTheScreen();
});

test('a swipe unsaves the announcement', async () => {
  await saveAnnouncement();
  await openSaved();

  await swipeRow();

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('the release of a swipe does not open the announcement', async () => {
  await saveAnnouncement();
  await openSaved();
  await runAndFlush(() => fireEvent(screen.getByText('Vize semineri'), 'swipeableOpenStartDrag'));

  await pressText('Vize semineri');

  expect(screen.queryByText('Open original')).toBeNull();
});

test('undo restores an unsaved announcement', async () => {
  await saveAnnouncement();
  await openSaved();
  await swipeRow();

  await pressButton('Undo');

  expect(screen.getByText('Vize semineri')).toBeOnTheScreen();
});

test('the empty state leads to the Feed', async () => {
  await renderApp(createTestServices());
  await openSaved();

  await pressButton('Browse the feed');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('a save that cannot be stored shows an error', async () => {
  const services = await renderApp(createTestServices({ announcements: [ANNOUNCEMENT] }));
  services.keyValueStorage.setItem = () => Promise.reject(new Error('Disk full'));

  await pressButton('Save');

  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
});

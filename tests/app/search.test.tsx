import { screen } from '@testing-library/react-native';
import { publishDocument } from '../support/libraryServices';
import { buildAnnouncement, buildDocument, buildEvent } from '../support/records';
import {
  changeConnection,
  listTexts,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const SEARCH_FIELD = 'Announcements, events, documents';

function createServices(announcements = [buildAnnouncement({ title: 'Antrenör Vize Semineri' })]) {
  const services = createTestServices({
    announcements,
    events: [buildEvent({ name: 'Gelişim ve Vize Kampı' })],
  });
  publishDocument(services, buildDocument({ title: 'Lisans ve Vize Talimatı' }), [
    'Amaç ve kapsam',
    'Ferdî transfer dönemi ocak ayıdır.',
  ]);
  return services;
}

async function searchFor(query: string) {
  await pressButton('Search');
  await typeText(SEARCH_FIELD, query);
}

test('acceptance check 6: offline, a search for "vize" shows results grouped by type', async () => {
  const services = await renderApp(createServices());
  await changeConnection(services, false);
  await restartApp(services);

  await searchFor('vize');

  expect(listTexts(/^[A-Z]+ · \d+$/)).toEqual(['ANNOUNCEMENTS · 1', 'EVENTS · 1', 'DOCUMENTS · 1']);
});

test.each(['Calendar', 'Library'])('opens from the %s header', async (tabName) => {
  await renderApp(createServices());
  await pressTab(tabName);

  await pressButton('Search');

  expect(screen.getByLabelText(SEARCH_FIELD)).toBeOnTheScreen();
});

test('asks for at least two characters', async () => {
  await renderApp(createServices());

  await searchFor('v');

  expect(screen.getByText(/at least two letters/)).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderApp(createServices());

  await searchFor('zeplin');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('"Show all" lists every result of a group', async () => {
  await renderApp(
    createServices(Array.from({ length: 6 }, () => buildAnnouncement({ title: 'Kros duyurusu' }))),
  );
  await searchFor('kros');

  await pressButton('Show all');

  expect(screen.getAllByText('Kros duyurusu')).toHaveLength(6);
});

test('an announcement result opens its detail', async () => {
  await renderApp(createServices());
  await searchFor('antrenor');

  await pressButton(/Antrenör Vize Semineri/);

  expect(screen.getByText('Open original')).toBeOnTheScreen();
});

test('a match inside a downloaded document shows its snippet and page', async () => {
  await renderApp(createServices());
  await searchFor('lisans');
  await pressButton(/Lisans ve Vize Talimatı/);
  await pressButton('Back');

  await typeText(SEARCH_FIELD, 'transfer');

  expect(screen.getByText('Ferdî transfer dönemi ocak ayıdır.')).toBeOnTheScreen();
  expect(screen.getByText('Voleybol · Page 2')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { downloadFromRow } from '../support/libraryScreens';
import { buildRevision, NEW_VERSION, publishDocument } from '../support/libraryServices';
import { buildDocument } from '../support/records';
import {
  listTexts,
  pressButton,
  pressRadio,
  pressTab,
  pressText,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices, setOnline, storeFollows } from '../support/testServices';

function createServicesWithDocuments() {
  const services = createTestServices();
  storeFollows(services, ['voleybol']);
  for (const title of ['Ana Statü', 'Hakem Talimatı', 'MHK Talimatı'])
    publishDocument(services, buildDocument({ title }));
  publishDocument(services, buildDocument({ title: 'Plaj Kuralları', kind: 'gameRule' }));
  return services;
}

async function openLibrary(services) {
  await renderApp(services);
  await pressTab('Library');
}

describe('Library tab', () => {
  test('counts the documents of each kind', async () => {
    await openLibrary(createServicesWithDocuments());

    expect(screen.getByText('Regulations · 3')).toBeOnTheScreen();
    expect(screen.getByText('Game rules · 1')).toBeOnTheScreen();
  });

  test('lists followed federations first', async () => {
    await openLibrary(createServicesWithDocuments());

    expect(listTexts(/^(Voleybol|Atıcılık)$/)).toEqual(['Voleybol', 'Atıcılık']);
  });

  test('opens a federation on the selected kind', async () => {
    await openLibrary(createServicesWithDocuments());

    await pressRadio(/Game rules/);
    await pressText('Voleybol');

    expect(screen.getByText('Plaj Kuralları')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Statü')).toBeNull();
  });

  test('counts the downloaded documents of a federation', async () => {
    await downloadFromRow();

    await pressButton('Back');

    expect(screen.getByText('1 document · 1 downloaded')).toBeOnTheScreen();
  });

  test('opens the changes of a recently updated document', async () => {
    const services = createTestServices();
    const revision = buildRevision();
    publishDocument(
      services,
      buildDocument({ ...NEW_VERSION, changeSummary: revision.changeSummary }),
      ['Amaç'],
      [revision],
    );
    await openLibrary(services);

    await pressText('1 article changed · Yesterday');

    expect(screen.getByText('Madde 9 · Aday hakemlik')).toBeOnTheScreen();
  });

  test('marks a federation whose site cannot be read', async () => {
    const services = createServicesWithDocuments();
    services.device.languageCode = 'tr';
    services.catalogApi.sourceStatuses = { voleybol: { documents: { state: 'failing' } } };
    await renderApp(services);

    await pressTab('Kütüphane');

    expect(screen.getByText('Site okunamıyor')).toBeOnTheScreen();
  });

  test('shows a skeleton during the first sync', async () => {
    const services = createTestServices();
    services.catalogApi.fetchStatus = () => new Promise(() => undefined);

    await openLibrary(services);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows the offline state on a first launch without a connection', async () => {
    const services = createTestServices();
    setOnline(services, false);

    await openLibrary(services);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  test('shows the empty state when the server has no documents', async () => {
    await openLibrary(createTestServices());

    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });
});

test('says when a push names an unknown federation', async () => {
  const { pushService } = await renderApp(createTestServices());

  await runAndFlush(() => pushService.emitOpen({ type: 'documents', federationId: 'unknown' }));

  expect(screen.getByText(/does not belong to any listed federation/)).toBeOnTheScreen();
});

describe('Referee screen', () => {
  async function openReferee(services) {
    await renderApp(services);
    await pressButton(/^Referee/);
  }

  test('previews a game rule and a referee directive', async () => {
    await openReferee(createServicesWithDocuments());

    expect(listTexts(/Talimatı|Kuralları|Statü/)).toEqual(['Plaj Kuralları', 'Hakem Talimatı']);
  });

  test('opens a document from "Show all"', async () => {
    await openReferee(createServicesWithDocuments());

    await pressText('Show all · 3 documents');
    await pressText('MHK Talimatı');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('has no documents block without referee documents', async () => {
    await openReferee(createTestServices({ documents: [buildDocument({ title: 'Ana Statü' })] }));

    expect(screen.queryByLabelText('Rules and directives')).toBeNull();
  });
});

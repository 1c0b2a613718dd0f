import { screen } from '@testing-library/react-native';
import {
  downloadFromRow,
  getPdfProps,
  openFederationDocuments,
  openViewer,
  PAGES,
  pressDocumentRow,
} from '../support/libraryScreens';
import { buildRevision, NEW_VERSION, publishDocument, stallRequests } from '../support/libraryServices';
import { buildDocument } from '../support/records';
import {
  changeConnection,
  pressText,
  renderApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const pressChangesTab = () => pressText('What changed?');

async function openChanges(revisions) {
  await openViewer(NEW_VERSION, PAGES, revisions);
  await pressChangesTab();
}

async function openChangesOffline(services) {
  await changeConnection(services, false);
  await pressDocumentRow();
  await pressChangesTab();
}

function openPush(services, documentId: string) {
  return runAndFlush(() =>
    services.pushService.emitOpen({ type: 'documents', federationId: 'voleybol', documentId }),
  );
}

test('marks removed and added words', async () => {
  await openChanges([buildRevision()]);

  expect(screen.getByText('30')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('35')).toHaveStyle({ textDecorationLine: 'underline' });
  expect(screen.getByLabelText('Yaş sınırı (Removed: 30) (Added: 35)')).toBeOnTheScreen();
});

test('opens the page of a change', async () => {
  await openChanges([buildRevision()]);

  await pressText('Page 2');

  expect(getPdfProps().pageNumber).toBe(2);
});

test('lists an earlier revision without page links', async () => {
  await openChanges([buildRevision(), buildRevision({ id: 'revision-1', contentHash: 'hash-1' })]);

  expect(screen.getByLabelText('Earlier changes')).toBeOnTheScreen();
  expect(screen.getAllByText('Page 2')).toHaveLength(1);
});

test.each([
  ['No change in the text', { addedCount: 0, removedCount: 0, changedCount: 0 }],
  ['The file changed', undefined],
])('says "%s" for a revision without changed articles', async (expectedHeading, changeSummary) => {
  await openChanges([buildRevision({ changeSummary, changes: [] })]);

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('counts the changes that the revision omits', async () => {
  await openChanges([buildRevision({ omittedChangeCount: 12 })]);

  expect(screen.getByText(/12 changes are not listed/)).toBeOnTheScreen();
});

test('shows the empty state for a document that never changed', async () => {
  await openViewer();

  await pressChangesTab();

  expect(screen.getByText('No changes seen')).toBeOnTheScreen();
});

describe('offline', () => {
  test('shows the changes of a downloaded document', async () => {
    const { services } = await downloadFromRow(NEW_VERSION, PAGES, [buildRevision()]);

    await openChangesOffline(services);

    expect(screen.getByText('1 article changed')).toBeOnTheScreen();
  });

  test('says that an outdated copy lacks the latest change', async () => {
    const { services, document } = await downloadFromRow(NEW_VERSION, PAGES, [buildRevision()]);
    publishDocument(services, { ...document, contentHash: 'hash-3' });
    await returnToForeground(services);

    await openChangesOffline(services);

    expect(screen.getByText('The latest change could not be loaded')).toBeOnTheScreen();
  });

  test('loads missing changes when the connection returns', async () => {
    const { services } = await openFederationDocuments(NEW_VERSION, PAGES, [buildRevision()]);
    await openChangesOffline(services);
    expect(screen.getByText('You are offline')).toBeOnTheScreen();

    await changeConnection(services, true);

    expect(screen.getByText('1 article changed')).toBeOnTheScreen();
  });
});

describe('from a push', () => {
  test('shows the change of a document that is neither synced nor downloaded', async () => {
    const services = await renderApp(createTestServices());
    const { id } = publishDocument(services, buildDocument(NEW_VERSION), PAGES, [buildRevision()]);
    stallRequests(services);

    await openPush(services, id);

    expect(screen.getByText('1 article changed')).toBeOnTheScreen();
  });

  test('shows a skeleton instead of the empty state while the change syncs', async () => {
    const document = buildDocument();
    const services = await renderApp(createTestServices({ documents: [document] }));
    services.catalogApi.fetchStatus = () => new Promise(() => undefined);

    await openPush(services, document.id);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('says when the document does not exist', async () => {
    await openPush(await renderApp(createTestServices()), 'unknown');

    expect(screen.getByText('Document not found')).toBeOnTheScreen();
  });

  test('says when the document was removed and has no copy', async () => {
    const document = buildDocument({ removedAt: '2027-02-28T01:00:00.000Z' });

    await openPush(await renderApp(createTestServices({ documents: [document] })), document.id);

    expect(screen.getByText(/your phone has no copy/)).toBeOnTheScreen();
  });
});

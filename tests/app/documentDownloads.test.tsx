import { screen } from '@testing-library/react-native';
import {
  downloadFromRow,
  getPdfProps,
  navigateToFederation,
  openFederationDocuments,
  openViewer,
  pressDocumentRow,
  TITLE,
  waitForRetries,
} from '../support/libraryScreens';
import {
  answerRequests,
  failRequests,
  NEW_VERSION,
  PDF_BODY,
  publishDocument,
  stallRequests,
} from '../support/libraryServices';
import { buildDocument } from '../support/records';
import {
  changeConnection,
  pressButton,
  pressRadio,
  pressText,
  restartApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';

const REMOVAL = { removedAt: '2027-03-01T07:00:00.000Z' };

async function syncDocument(services, document) {
  publishDocument(services, document);
  await returnToForeground(services);
}

test('acceptance check 5: an opened document displays offline, and an unopened one does not', async () => {
  const { services } = await openViewer();
  await syncDocument(services, buildDocument({ title: 'Ana Statü' }));
  await changeConnection(services, false);
  await restartApp(services);
  await navigateToFederation();

  await pressDocumentRow();
  expect(services.fileStorage.files.get(getPdfProps().path)).toBe(PDF_BODY);

  await pressButton('Back');
  await pressText('Ana Statü');
  expect(screen.getByText('Not available offline yet.')).toBeOnTheScreen();
});

test('acceptance check 11: a downloaded document shows "Updated" after its hash changes', async () => {
  const { services, document } = await downloadFromRow();
  expect(screen.getByLabelText('Downloaded')).toBeOnTheScreen();
  expect(screen.queryByText('Updated')).toBeNull();

  await syncDocument(services, { ...document, contentHash: 'hash-2', changedAt: new Date().toISOString() });

  expect(screen.getByText('Updated')).toBeOnTheScreen();
});

describe('a federation’s documents', () => {
  test('shows the format, page count and size', async () => {
    await openFederationDocuments();

    expect(screen.getByText('PDF · 3 pages · 412 KB')).toBeOnTheScreen();
  });

  test('shows the last check', async () => {
    const { services } = await openFederationDocuments();
    services.catalogApi.sourceStatuses = {
      voleybol: { documents: { state: 'ok', lastSuccessAt: '2027-03-01T01:10:00.000Z' } },
    };

    await returnToForeground(services);

    expect(screen.getByText('Last checked: Today 04:10')).toBeOnTheScreen();
  });

  test('shows the empty state for a kind without documents', async () => {
    await openFederationDocuments();

    await pressRadio(/Game rules/);

    expect(screen.getByText('No game rules found')).toBeOnTheScreen();
  });

  test('shows progress until the download is cancelled', async () => {
    const { services } = await openFederationDocuments();
    stallRequests(services, 206_000);
    await pressButton(`Download: ${TITLE}`);
    expect(screen.getByText('Downloading · 50%')).toBeOnTheScreen();

    await pressButton(`Cancel download: ${TITLE}`);

    expect(screen.getByLabelText(`Download: ${TITLE}`)).toBeOnTheScreen();
  });

  test('retries from the row after "Download failed."', async () => {
    const { services } = await openFederationDocuments();
    failRequests(services);
    await pressButton(`Download: ${TITLE}`);
    await waitForRetries();
    expect(screen.getByText('Download failed.')).toBeOnTheScreen();

    answerRequests(services);
    await pressButton(`Download again: ${TITLE}`);

    expect(screen.getByLabelText('Downloaded')).toBeOnTheScreen();
  });

  test('"Download all" covers the missing documents of both kinds', async () => {
    const { services } = await downloadFromRow();
    await syncDocument(services, buildDocument({ kind: 'gameRule', sizeBytes: 2_500_000 }));

    await pressText('Download all · 2.5 MB');

    expect(screen.getByText('All documents are downloaded')).toBeOnTheScreen();
  });

  test('stops "Download all"', async () => {
    const { services } = await openFederationDocuments();
    stallRequests(services);
    await pressText(/^Download all/);

    await pressText('Stop downloading · 1 left');

    expect(screen.queryByText(/^Downloading/)).toBeNull();
  });
});

describe('the viewer', () => {
  test('does not restart a cancelled download', async () => {
    const { services } = await openFederationDocuments();
    stallRequests(services);
    await pressDocumentRow();

    await pressText('Cancel');

    expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
  });

  test('explains a blocked http download and offers the browser', async () => {
    const fileUrl = 'http://federasyon.example/talimat.pdf';
    const { services } = await openFederationDocuments({ fileUrl });
    failRequests(services);
    await pressDocumentRow();
    await waitForRetries();

    await pressText('Open in browser');

    expect(screen.getByText(/blocks unencrypted \(http\) downloads/)).toBeOnTheScreen();
    expect(services.device.openedUrls).toEqual([fileUrl]);
  });

  test.each([
    ['an error page', 1e9, /sent an error page/],
    ['a full disk', 0, /not enough space/],
  ])('explains %s', async (_name, freeSpaceBytes, expectedMessage) => {
    const { services } = await openFederationDocuments();
    answerRequests(services, '<html>');
    services.documentFiles.freeSpaceBytes = freeSpaceBytes;

    await pressDocumentRow();
    await waitForRetries();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('opens the document when the connection returns', async () => {
    const { services } = await openFederationDocuments();
    await changeConnection(services, false);
    await pressDocumentRow();

    await changeConnection(services, true);

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('shows an outdated copy until its replacement is complete', async () => {
    const { services, document } = await openViewer();
    const outdatedPath = getPdfProps().path;
    const finishCallbacks = stallRequests(services);

    await syncDocument(services, { ...document, ...NEW_VERSION });
    expect(screen.getByText('This is an older version')).toBeOnTheScreen();
    expect(getPdfProps().path).toBe(outdatedPath);

    await runAndFlush(finishCallbacks[0]);
    expect(screen.queryByText('This is an older version')).toBeNull();
    expect(getPdfProps().path).not.toBe(outdatedPath);
  });

  test('opens the tagged copy of a removed document after its catalog record is lost', async () => {
    const { services, document } = await downloadFromRow();
    await syncDocument(services, { ...document, ...REMOVAL });
    const { files } = services.fileStorage;
    for (const path of files.keys()) if (!path.startsWith('downloads/')) files.delete(path);
    await changeConnection(services, false);
    await restartApp(services);
    await navigateToFederation();

    await pressText('Removed at source');

    expect(screen.getByText('This copy may no longer be in force.')).toBeOnTheScreen();
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });
});

import { expect, test, vi } from 'vitest';
import {
  answerRequests,
  failRequests,
  NEW_VERSION,
  PDF_BODY,
  publishDocument,
  stallRequests,
} from '../../support/libraryServices';
import { setUpLibrary } from './support';

test('stores the file under a relative ASCII path with its hash and time', async () => {
  const { services, downloadDocument, getEntry } = await setUpLibrary();

  await downloadDocument();

  expect(getEntry()).toMatchObject({
    localPath: expect.stringMatching(/^downloads\/[\w-]+\.pdf$/),
    downloadedHash: 'hash-1',
    downloadedAt: '2027-02-01T09:00:00.000Z',
  });
  expect(services.fileStorage.files.get(getEntry().localPath)).toBe(PDF_BODY);
});

test('keeps the index of each page when a blank page is missing from the chunks', async () => {
  const { library, document, downloadDocument } = await setUpLibrary({}, ['Amaç', '', 'VİZE İşlemleri']);

  await downloadDocument();

  expect(await library.readPages(document.id)).toEqual(['Amaç', '', 'VİZE İşlemleri']);
  expect(await library.readFoldedPages(document.id)).toEqual([' amac', ' ', ' vize islemleri']);
});

test('stores an HTML document without requesting its page', async () => {
  const { services, library, document, downloadDocument } = await setUpLibrary({ format: 'html' }, ['Amaç']);

  await downloadDocument();

  expect(await library.readPages(document.id)).toEqual(['Amaç']);
  expect(services.documentFiles.requestedUrls).toEqual([]);
});

test('fails after the first attempt and 3 retries', async () => {
  const { services, downloadDocument, getDownloadState } = await setUpLibrary();
  failRequests(services);

  await downloadDocument();

  expect(services.documentFiles.requestedUrls).toHaveLength(4);
  expect(getDownloadState()).toEqual({ status: 'failed', failure: 'network' });
});

test('succeeds on the last retry', async () => {
  const { services, downloadDocument, getEntry } = await setUpLibrary();
  const { documentFiles } = services;
  documentFiles.handleRequest = async () => (documentFiles.requestedUrls.length < 4 ? '' : PDF_BODY);

  await downloadDocument();

  expect(getEntry()).toBeDefined();
});

test.each([
  ['an error page', '<html><h1>Bakımdayız</h1></html>'],
  ['a truncated file', PDF_BODY.slice(0, 20)],
])('never stores %s', async (_name, body) => {
  const { services, downloadDocument, getDownloadState, listPaths } = await setUpLibrary();
  answerRequests(services, body);

  await downloadDocument();

  expect(getDownloadState().failure).toBe('invalidFile');
  expect(listPaths()).toEqual([]);
});

test('falls back to the http URL when its https form serves another page', async () => {
  const { services, downloadDocument, getEntry } = await setUpLibrary({
    fileUrl: 'http://federasyon.example/a.pdf',
  });
  services.documentFiles.handleRequest = async (url) => (url.startsWith('https') ? '<html>' : PDF_BODY);

  await downloadDocument();

  expect(services.fileStorage.files.get(getEntry().localPath)).toBe(PDF_BODY);
});

test('reports a cleartext failure when neither form of an http URL answers', async () => {
  const { services, downloadDocument, getDownloadState } = await setUpLibrary({
    fileUrl: 'http://federasyon.example/a.pdf',
  });
  failRequests(services);

  await downloadDocument();

  expect(getDownloadState().failure).toBe('cleartext');
});

test('syncs and downloads the new version when the text is newer than the record', async () => {
  const { services, document, downloadDocument, getEntry } = await setUpLibrary();
  publishDocument(services, { ...document, ...NEW_VERSION });

  await downloadDocument();

  expect(getEntry().downloadedHash).toBe('hash-2');
});

test('rejects text chunks of another contentHash', async () => {
  const { services, document, downloadDocument, getEntry } = await setUpLibrary();
  services.catalogApi.textChunks[document.id][0].contentHash = 'other';

  await downloadDocument();

  expect(getEntry()).toBeUndefined();
});

test('rejects text with a missing chunk', async () => {
  const { services, document, downloadDocument, getEntry } = await setUpLibrary();
  services.catalogApi.textChunks[document.id] = [];

  await downloadDocument();

  expect(getEntry()).toBeUndefined();
});

test('downloads again when a sync changes the record during the download', async () => {
  const { services, downloadDocument, syncVersion, getEntry } = await setUpLibrary();
  const finishCallbacks = stallRequests(services);
  await downloadDocument();
  await syncVersion(NEW_VERSION);
  answerRequests(services);

  finishCallbacks[0]();
  await vi.runAllTimersAsync();

  expect(getEntry().downloadedHash).toBe('hash-2');
});

test('starts a download that was requested offline when the connection returns', async () => {
  const { downloadDocument, changeConnection, getEntry, getDownloadState } = await setUpLibrary();
  await changeConnection(false);
  await downloadDocument();
  expect(getDownloadState().failure).toBe('offline');

  await changeConnection(true);

  expect(getEntry()).toBeDefined();
});

test('sends no further request after a cancellation between retries', async () => {
  const { services, library, document } = await setUpLibrary();
  failRequests(services);
  library.downloads.startDownload(document.id);
  await vi.advanceTimersByTimeAsync(1);

  library.downloads.cancelDownloads([document.id]);
  await vi.runAllTimersAsync();

  expect(services.documentFiles.requestedUrls).toHaveLength(1);
});

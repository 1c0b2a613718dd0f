import { expect, test, vi } from 'vitest';
import { buildRevision, failRequests, NEW_VERSION, stallRequests } from '../../support/libraryServices';
import { launchLibrary, setUpLibrary } from './support';

const rejectWrite = () => Promise.reject(new Error('ENOSPC'));

test('keeps an outdated copy readable when its replacement fails', async () => {
  const { services, library, document, downloadDocument, syncVersion } = await setUpLibrary({}, ['Eski']);
  await downloadDocument();
  await syncVersion(NEW_VERSION, ['Yeni']);
  failRequests(services);

  await downloadDocument();

  expect(await library.readPages(document.id)).toEqual(['Eski']);
});

test('deletes the outdated files once the replacement is complete', async () => {
  const { library, document, downloadDocument, syncVersion, listPaths } = await setUpLibrary();
  await downloadDocument();
  const outdatedPaths = listPaths();
  await syncVersion(NEW_VERSION, ['Yeni']);

  await downloadDocument();

  expect(await library.readPages(document.id)).toEqual(['Yeni']);
  expect(listPaths().filter((path) => outdatedPaths.includes(path))).toEqual([]);
});

test('deletes the partial file of a cancelled download', async () => {
  const { services, library, document, downloadDocument, listPaths } = await setUpLibrary();
  stallRequests(services);
  await downloadDocument();
  expect(listPaths()).toHaveLength(1);

  library.downloads.cancelDownloads([document.id]);
  await vi.runAllTimersAsync();

  expect(listPaths()).toEqual([]);
});

test('deletes only the partial file on the launch after a kill', async () => {
  const { services, downloadDocument, syncVersion, listPaths } = await setUpLibrary();
  await downloadDocument();
  const expectedPaths = listPaths();
  await syncVersion(NEW_VERSION);
  stallRequests(services);
  await downloadDocument();

  await launchLibrary(services);

  expect(listPaths()).toEqual(expectedPaths);
});

test('keeps the files on a launch that cannot read their entries', async () => {
  const { services, downloadDocument, listPaths } = await setUpLibrary();
  await downloadDocument();
  const expectedPaths = listPaths();
  services.keyValueStorage.values.set('localDocuments', '{"version":');

  await launchLibrary(services);

  expect(listPaths()).toEqual(expectedPaths);
});

test('does not retry on a full disk, and leaves no file', async () => {
  const { services, downloadDocument, getDownloadState, listPaths } = await setUpLibrary();
  const { writeText } = services.fileStorage;
  services.fileStorage.writeText = (path, text) =>
    path.endsWith('.json') ? rejectWrite() : writeText(path, text);
  services.documentFiles.freeSpaceBytes = 0;

  await downloadDocument();

  expect(getDownloadState().failure).toBe('storage');
  expect(services.documentFiles.requestedUrls).toHaveLength(1);
  expect(listPaths()).toEqual([]);
});

test('keeps the previous copy when the new entry cannot be written', async () => {
  const { services, library, document, downloadDocument, syncVersion } = await setUpLibrary({}, ['Eski']);
  await downloadDocument();
  await syncVersion(NEW_VERSION, ['Yeni']);
  services.keyValueStorage.setItem = rejectWrite;

  await downloadDocument();

  expect(await library.readPages(document.id)).toEqual(['Eski']);
});

test('clearDownloads deletes every copy', async () => {
  const { library, downloadDocument, getEntry } = await setUpLibrary();
  await downloadDocument();
  expect(await library.getDownloadsSizeBytes()).toBeGreaterThan(0);

  await library.clearDownloads();

  expect(await library.getDownloadsSizeBytes()).toBe(0);
  expect(getEntry()).toBeUndefined();
});

test('clearDownloads cancels a running download', async () => {
  const { services, library, downloadDocument, getEntry } = await setUpLibrary();
  const finishCallbacks = stallRequests(services);
  await downloadDocument();

  await library.clearDownloads();
  finishCallbacks[0]();
  await vi.runAllTimersAsync();

  expect(getEntry()).toBeUndefined();
});

test('records a removal in the snapshot of the copy', async () => {
  const { downloadDocument, syncVersion, getEntry } = await setUpLibrary();
  await downloadDocument();

  await syncVersion({ removedAt: '2027-02-20T01:00:00.000Z' });

  expect(getEntry().snapshot.removedAt).toBe('2027-02-20T01:00:00.000Z');
});

test('reads the revisions of a downloaded document offline', async () => {
  const { library, downloadDocument, syncVersion, changeConnection } = await setUpLibrary();
  const record = await syncVersion(NEW_VERSION, ['Yeni'], [buildRevision()]);
  await downloadDocument();

  await changeConnection(false);

  expect(await library.loadRevisions(record)).toEqual([buildRevision()]);
});

test('skips an invalid revision', async () => {
  const { library, syncVersion } = await setUpLibrary();

  const record = await syncVersion(NEW_VERSION, ['Yeni'], [{ id: 'invalid' }, buildRevision()]);

  expect(await library.loadRevisions(record)).toEqual([buildRevision()]);
});

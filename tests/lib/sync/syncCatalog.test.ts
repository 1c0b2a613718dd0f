import { subDays, subMinutes } from 'date-fns';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakeCatalogApi } from '../../../dev/fakes/fakeCatalogApi';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../../dev/fakes/memoryStorage';
import { openLocalCatalog } from '../../../lib/sync/localCatalog';
import { MAX_SHARD_SIZE } from '../../../lib/sync/shards';
import { SYNC_PAGE_SIZE, syncAnnouncement, syncCatalog } from '../../../lib/sync/syncCatalog';
import { buildAnnouncement, buildEvent } from '../../support/records';

const NOW = new Date('2027-03-01T06:00:00Z');

afterEach(() => vi.useRealTimers());

function buildArchive(count: number, newestTime = NOW) {
  return Array.from({ length: count }, (_, index) =>
    buildAnnouncement({ publishedAt: subMinutes(newestTime, index).toISOString() }),
  );
}

async function createPhone(announcements = []) {
  const api = createFakeCatalogApi();
  api.publishRecords('announcements', announcements);
  const storage = { keyValueStorage: createMemoryKeyValueStorage(), fileStorage: createMemoryFileStorage() };
  const phone = {
    api,
    storage,
    catalog: await openLocalCatalog(storage),
    runSync: () => syncCatalog(phone.catalog, api),
    getAnnouncements: () => phone.catalog.announcements.getState().records,
    async restartApp() {
      phone.catalog = await openLocalCatalog(storage);
      await phone.catalog.announcements.getCursor();
    },
  };
  return phone;
}

async function createSyncedPhone(announcements) {
  const phone = await createPhone(announcements);
  await phone.runSync();
  return phone;
}

test('a first sync stores every page, newest announcement first', async () => {
  const archive = buildArchive(2 * SYNC_PAGE_SIZE + 7);

  const phone = await createSyncedPhone(archive.toReversed());

  expect(phone.getAnnouncements().map(({ id }) => id)).toEqual(archive.map(({ id }) => id));
});

test('a first sync shows the newest 50 announcements before the archive arrives', async () => {
  const archive = buildArchive(80);
  const phone = await createPhone(archive.toReversed());
  vi.spyOn(phone.api, 'fetchChanges').mockRejectedValueOnce(new Error('Connection lost'));

  await expect(phone.runSync()).rejects.toThrow('Connection lost');

  expect(phone.getAnnouncements().map(({ id }) => id)).toEqual(archive.slice(0, 50).map(({ id }) => id));
});

test('the preview of a first sync does not move the cursor', async () => {
  const phone = await createPhone(buildArchive(80).toReversed());
  vi.spyOn(phone.api, 'fetchChanges').mockRejectedValueOnce(new Error('Connection lost'));
  await expect(phone.runSync()).rejects.toThrow();

  await phone.runSync();

  expect(phone.getAnnouncements()).toHaveLength(80);
});

test('a first sync leaves out announcements last changed more than 180 days ago', async () => {
  const oldTime = subDays(NOW, 181).toISOString();
  const phone = await createSyncedPhone([
    buildAnnouncement({ id: 'old', publishedAt: oldTime, updatedAt: oldTime }),
    ...buildArchive(50),
  ]);

  expect(phone.catalog.announcements.getRecord('old')).toBeUndefined();
});

test('a sync without changes makes one request', async () => {
  const phone = await createSyncedPhone(buildArchive(3));
  phone.api.requestCount = 0;

  await phone.runSync();

  expect(phone.api.requestCount).toBe(1);
});

test('queries only the collections whose cursor moved', async () => {
  const phone = await createSyncedPhone(buildArchive(3));
  phone.api.publishRecords('events', [buildEvent()]);
  const fetchChanges = vi.spyOn(phone.api, 'fetchChanges');

  await phone.runSync();

  expect(fetchChanges.mock.calls.map(([name]) => name)).toEqual(['events']);
});

test('a revision that changes the date replaces the record in another shard', async () => {
  const archive = buildArchive(3 * MAX_SHARD_SIZE);
  const phone = await createSyncedPhone(archive);
  const revised = { ...archive.at(-1), title: 'Revised', publishedAt: '2027-03-02T00:00:00.000Z' };
  phone.api.publishRecords('announcements', [revised]);

  await phone.runSync();
  await phone.restartApp();

  expect(phone.getAnnouncements().filter(({ id }) => id === revised.id)).toMatchObject([
    { title: 'Revised' },
  ]);
});

test('one new announcement rewrites only its own shard', async () => {
  const phone = await createSyncedPhone(buildArchive(5 * MAX_SHARD_SIZE));
  phone.api.publishRecords('announcements', buildArchive(1));
  const writeText = vi.spyOn(phone.storage.fileStorage, 'writeText');

  await phone.runSync();

  expect(writeText.mock.calls.flatMap(([, json]) => JSON.parse(json)).length).toBeLessThanOrEqual(
    MAX_SHARD_SIZE + 1,
  );
});

test('a cold start reads only the newest shard before it resolves', async () => {
  const archive = buildArchive(5 * MAX_SHARD_SIZE);
  const { storage } = await createSyncedPhone(archive);
  const readText = vi.spyOn(storage.fileStorage, 'readText');

  const catalog = await openLocalCatalog(storage);

  expect(readText).toHaveBeenCalledTimes(1);
  expect(catalog.announcements.getState().records[0].id).toBe(archive[0].id);
});

test('misses no record when the phone clock is a year ahead', async () => {
  vi.useFakeTimers({ now: new Date('2028-03-01'), toFake: ['Date'] });
  const phone = await createSyncedPhone(buildArchive(2));
  phone.api.publishRecords('announcements', buildArchive(1));

  await phone.runSync();

  expect(phone.getAnnouncements()).toHaveLength(3);
});

test('reads an unknown category as general', async () => {
  const phone = await createSyncedPhone([buildAnnouncement({ category: 'tender' })]);

  expect(phone.getAnnouncements()).toMatchObject([{ category: 'general' }]);
});

test('skips a record with a missing field and stores the others', async () => {
  const phone = await createSyncedPhone([
    buildAnnouncement({ id: 'valid' }),
    buildAnnouncement({ title: undefined }),
  ]);

  expect(phone.getAnnouncements()).toMatchObject([{ id: 'valid' }]);
});

test('fetches the catalog again when its stored format version differs', async () => {
  const phone = await createSyncedPhone(buildArchive(2));
  const { values } = phone.storage.keyValueStorage;
  values.set(
    'syncState.announcements',
    values.get('syncState.announcements').replace('"version":1', '"version":0'),
  );

  await phone.restartApp();

  expect(await phone.catalog.announcements.getCursor()).toBeUndefined();
});

test.each([
  ['a shard', 'fileStorage', 'writeText'],
  ['the manifest', 'keyValueStorage', 'setItem'],
])('keeps the previous data and cursor when %s cannot be written', async (_description, service, method) => {
  const phone = await createSyncedPhone(buildArchive(2));
  const previousCursor = await phone.catalog.announcements.getCursor();
  phone.api.publishRecords('announcements', buildArchive(1));
  vi.spyOn(phone.storage[service], method).mockRejectedValueOnce(new Error('Disk full'));

  await expect(phone.runSync()).rejects.toThrow('Disk full');
  await phone.restartApp();

  expect(phone.getAnnouncements()).toHaveLength(2);
  expect(await phone.catalog.announcements.getCursor()).toBe(previousCursor);
});

test('deletes the file of an interrupted commit on the next launch', async () => {
  const phone = await createSyncedPhone(buildArchive(2));
  phone.storage.fileStorage.files.set('catalog/announcements/99.json', '[{"rec');

  await phone.restartApp();

  expect(phone.storage.fileStorage.files.size).toBe(1);
});

test('fetches the records of a corrupt shard again', async () => {
  const phone = await createSyncedPhone(buildArchive(3 * MAX_SHARD_SIZE));
  const { files } = phone.storage.fileStorage;
  files.set([...files.keys()][1], '[{"record":');
  await phone.restartApp();

  await phone.runSync();

  expect(phone.getAnnouncements()).toHaveLength(3 * MAX_SHARD_SIZE);
});

test('drops a shard once all its announcements are older than 12 months', async () => {
  const expiredArchive = buildArchive(2 * MAX_SHARD_SIZE, subDays(NOW, 400));

  const phone = await createSyncedPhone([...buildArchive(3), ...expiredArchive]);

  expect(phone.catalog.announcements.getRecord(expiredArchive.at(-100).id)).toBeUndefined();
});

test('fetching one announcement does not skip the changes before it', async () => {
  const phone = await createSyncedPhone(buildArchive(1));
  phone.api.publishRecords('announcements', [
    buildAnnouncement({ id: 'earlier' }),
    buildAnnouncement({ id: 'pushed' }),
  ]);
  await syncAnnouncement('pushed', phone.catalog, phone.api);

  await phone.runSync();

  expect(phone.catalog.announcements.getRecord('earlier')).toBeDefined();
});

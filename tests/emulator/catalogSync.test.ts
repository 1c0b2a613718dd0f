import { beforeEach, expect, test } from 'vitest';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../dev/fakes/memoryStorage';
import { createFirestoreCatalogStore } from '../../functions/src/catalog/firestoreCatalogStore';
import { openLocalCatalog } from '../../lib/sync/localCatalog';
import { syncCatalog } from '../../lib/sync/syncCatalog';
import { createFirestoreCatalogApi } from '../../services/catalog/firestoreCatalogApi';
import { clearFirestore, getAdminFirestore } from '../support/emulatorBackend';
import { createClient } from '../support/emulatorClient';
import { buildAnnouncement } from '../support/records';

const CLOCK_OFFSETS_MS = [-60_000, 0, 0, 60_000];
const BATCH_COUNT = 5;
const BATCH_SIZE = 6;

beforeEach(() => clearFirestore());

async function writeBatches(clockOffsetMs: number) {
  const store = createFirestoreCatalogStore(getAdminFirestore(), () => new Date(Date.now() + clockOffsetMs));
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
    const catalogChanges = Array.from({ length: BATCH_SIZE }, () => ({
      collection: 'announcements',
      record: buildAnnouncement({ publishedAt: new Date().toISOString() }),
    }));
    await store.commitChanges({ catalogChanges });
  }
}

test('a phone that syncs while writers with different clocks commit concurrently misses nothing', async () => {
  const api = createFirestoreCatalogApi(createClient().firestore);
  const catalog = await openLocalCatalog({
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage: createMemoryFileStorage(),
  });
  let areWritersRunning = true;
  const writers = Promise.all(CLOCK_OFFSETS_MS.map(writeBatches)).finally(() => (areWritersRunning = false));

  while (areWritersRunning) await syncCatalog(catalog, api);
  await writers;
  await syncCatalog(catalog, api);

  expect(catalog.announcements.getState().records).toHaveLength(
    CLOCK_OFFSETS_MS.length * BATCH_COUNT * BATCH_SIZE,
  );
});

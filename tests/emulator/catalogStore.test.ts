import { beforeEach, describe, expect, test } from 'vitest';
import type { CatalogStore } from '../../functions/src/catalog/CatalogStore';
import { createFirestoreCatalogStore } from '../../functions/src/catalog/firestoreCatalogStore';
import { clearFirestore, getAdminFirestore } from '../support/emulatorBackend';
import { createMemoryCatalogStore } from '../support/memoryCatalogStore';

const PROJECT_ID = 'demo-catalog-store';
const PATH = 'crawlState/judo';

// The crawl tests run on the memory store, so it must behave as Firestore does.
describe.each([
  ['Firestore', () => createFirestoreCatalogStore(getAdminFirestore(PROJECT_ID), () => new Date())],
  ['memory', () => createMemoryCatalogStore()],
])('the %s store', (_name, createStore) => {
  let store: CatalogStore;

  beforeEach(async () => {
    await clearFirestore(PROJECT_ID);
    store = createStore();
  });

  test('keeps a map whose fields are all undefined', async () => {
    const validators = { etag: undefined };

    await store.commitChanges({ writes: [{ path: PATH, data: { validators, files: [{ validators }] } }] });

    expect(await store.readDocument(PATH)).toStrictEqual({ validators: {}, files: [{ validators: {} }] });
  });

  test('keeps the nested fields that a merge does not set', async () => {
    await store.commitChanges({ writes: [{ path: PATH, data: { job: { state: 'ok', runCount: 1 } } }] });

    await store.commitChanges({
      writes: [{ path: PATH, data: { job: { state: 'failing', runCount: undefined } }, merge: true }],
    });

    expect(await store.readDocument(PATH)).toEqual({ job: { state: 'failing', runCount: 1 } });
  });

  test('reads only the documents that match a filter', async () => {
    const writes = ['judo', 'boks'].map((id) => ({ path: `pushOutbox/${id}`, data: { federationId: id } }));
    await store.commitChanges({ writes });

    const documents = await store.readCollection('pushOutbox', { field: 'federationId', value: 'judo' });

    expect(documents).toEqual([{ id: 'judo', data: { federationId: 'judo' } }]);
  });

  test('reads a deleted document as undefined', async () => {
    await store.commitChanges({ writes: [{ path: PATH, data: { runCount: 1 } }] });

    await store.commitChanges({ deletedPaths: [PATH] });

    expect(await store.readDocument(PATH)).toBeUndefined();
  });
});

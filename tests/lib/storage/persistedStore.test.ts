import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryKeyValueStorage } from '../../../dev/fakes/memoryStorage';
import { createStoreLoader } from '../../../lib/storage/persistedStore';

const NAMES_STORE = { key: 'names', version: 1, schema: z.array(z.string()), initialState: [] };

function createFixture(storedJson?: string) {
  const storage = createMemoryKeyValueStorage();
  if (storedJson) storage.values.set(NAMES_STORE.key, storedJson);
  const onFailure = vi.fn();
  return { storage, onFailure, loadStore: createStoreLoader(storage, onFailure) };
}

test('a value survives a restart', async () => {
  const { loadStore } = createFixture();
  await (await loadStore(NAMES_STORE)).updateState(() => ['yuzme']);

  expect((await loadStore(NAMES_STORE)).getState()).toEqual(['yuzme']);
});

test('reports an unreadable value', async () => {
  const { loadStore, onFailure } = createFixture('{"version":1,"da');

  await loadStore(NAMES_STORE);

  expect(onFailure).toHaveBeenCalledWith('read');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a wrong shape', '{"version":1,"data":[1]}'],
  ['a later format version', '{"version":2,"data":[]}'],
])('keeps a copy of %s when the key is written again', async (_description, storedJson) => {
  const { loadStore, storage } = createFixture(storedJson);

  await (await loadStore(NAMES_STORE)).updateState(() => ['yuzme']);

  expect([...storage.values.values()]).toContain(storedJson);
});

test('does not overwrite a value while it cannot be read at all', async () => {
  const { loadStore, storage } = createFixture('{"version":1,"data":["boks"]}');
  vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  await (await loadStore(NAMES_STORE)).updateState(() => ['yuzme']);

  expect(storage.values.get('names')).toContain('boks');
});

test('reports a failed write', async () => {
  const { loadStore, storage, onFailure } = createFixture();
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await (await loadStore(NAMES_STORE)).updateState(() => ['yuzme']);

  expect(onFailure).toHaveBeenCalledWith('write');
});

test('the next write includes a change that failed to be written', async () => {
  const { loadStore, storage } = createFixture();
  const store = await loadStore(NAMES_STORE);
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await store.updateState((names) => [...names, 'yuzme']);
  await store.updateState((names) => [...names, 'boks']);

  expect((await loadStore(NAMES_STORE)).getState()).toEqual(['yuzme', 'boks']);
});

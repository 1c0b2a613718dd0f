import { expect, test } from 'vitest';
import { BUNDLED_FEDERATIONS } from '../../../domain/bundledFederations';
import { publishFederations } from '../../../functions/src/catalog/publishFederations';
import { createMemoryCatalogStore } from '../../support/memoryCatalogStore';

async function createPublishedStore() {
  const store = createMemoryCatalogStore();
  await publishFederations(store, BUNDLED_FEDERATIONS);
  store.counters.catalogWriteCount = 0;
  return store;
}

test('publishes all 65 federations', async () => {
  const store = await createPublishedStore();

  expect(store.listData('federations')).toHaveLength(65);
});

test('writes nothing when no federation changed', async () => {
  const store = await createPublishedStore();

  await publishFederations(store, BUNDLED_FEDERATIONS);

  expect(store.counters.catalogWriteCount).toBe(0);
});

test('rewrites only the federation whose site moved', async () => {
  const store = await createPublishedStore();
  const federations = BUNDLED_FEDERATIONS.map((federation) =>
    federation.id === 'judo' ? { ...federation, sourceUrl: 'https://judo.example' } : federation,
  );

  await publishFederations(store, federations);

  expect(store.counters.catalogWriteCount).toBe(1);
  expect(store.getData('federations/judo').sourceUrl).toBe('https://judo.example');
});

import { beforeAll, describe, expect, test } from 'vitest';
import { CATALOG_SCHEMAS, type CatalogCollection } from '../../domain/catalog';
import type { SourceStatuses } from '../../domain/sourceStatus';
import {
  clearFirestore,
  getAdminFirestore,
  getEmulators,
  runScheduleToCompletion,
  startTestSites,
} from '../support/emulatorBackend';

let sites: Awaited<ReturnType<typeof startTestSites>>;

beforeAll(async () => {
  await clearFirestore();
  sites = await startTestSites();
  return () => sites.close();
});

async function listRecords<Name extends CatalogCollection>(collection: Name, federationId: string) {
  const { docs } = await getAdminFirestore()
    .collection(collection)
    .where('federationId', '==', federationId)
    .get();
  return docs.map((snapshot) => CATALOG_SCHEMAS[collection].parse(snapshot.data()));
}

describe('the announcements schedule', () => {
  let statuses: SourceStatuses;

  beforeAll(async () => {
    statuses = await runScheduleToCompletion('announcements');
  });

  test('publishes the federations', async () => {
    const { docs } = await getAdminFirestore().collection('federations').get();

    expect(docs.map(({ id }) => id)).toEqual(getEmulators().sites.federationIds.toSorted());
  });

  test.each([
    ['WordPress', 'yuzme'],
    ['card list', 'voleybol'],
    ['table', 'futbol'],
    ['script-rendered', 'tenis'],
  ])('stores the newest item of a %s site', async (_platform, federationId) => {
    const announcements = await listRecords('announcements', federationId);

    expect(announcements.map(({ title }) => title)).toContain(
      sites.getSite(federationId).listItems()[0]?.title,
    );
  });

  test('records the state of each source', () => {
    expect(statuses).toMatchObject({
      yuzme: { announcements: { state: 'ok' } },
      kizak: { announcements: { state: 'notConfigured' } },
    });
  });
});

test('the documents schedule stores every listed document', async () => {
  await runScheduleToCompletion('documents');

  const storedUrls = (await listRecords('documents', 'yuzme')).map(({ fileUrl }) => fileUrl);
  const expectedUrls = sites
    .getSite('yuzme')
    .listDocuments()
    .map(({ fileUrl }) => fileUrl);
  expect(storedUrls.toSorted()).toEqual(expectedUrls.toSorted());
});

test('the calendar schedule stores the events of the current year', async () => {
  await runScheduleToCompletion('calendar');

  const storedEvents = await listRecords('events', 'yuzme');
  const expectedEvents = sites
    .getSite('yuzme')
    .listEvents()
    .filter(({ startDate }) => startDate.startsWith(String(new Date().getFullYear())))
    .map(({ name, startDate, endDate }) => expect.objectContaining({ name, startDate, endDate }));
  expect(expectedEvents).not.toHaveLength(0);
  expect(storedEvents).toEqual(expect.arrayContaining(expectedEvents));
});

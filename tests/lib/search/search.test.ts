import { expect, test } from 'vitest';
import { createMemoryFileStorage, createMemoryKeyValueStorage } from '../../../dev/fakes/memoryStorage';
import { searchCatalog } from '../../../lib/search/searchCatalog';
import { foldWords, matchesAllTerms, parseQuery, splitByMatches } from '../../../lib/search/searchText';
import { createSnippet } from '../../../lib/search/snippet';
import { openLocalCatalog } from '../../../lib/sync/localCatalog';
import { buildAnnouncement, buildDocument, buildEvent } from '../../support/records';

async function searchRecords(query, { pagesById = {}, ...recordsByCollection }) {
  const catalog = await openLocalCatalog({
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage: createMemoryFileStorage(),
  });
  for (const [name, records] of Object.entries(recordsByCollection))
    await catalog[name].storeRecords(records);
  const foldedPagesById = new Map(Object.entries(pagesById).map(([id, pages]) => [id, pages.map(foldWords)]));
  return searchCatalog(
    { catalog, foldedPagesById, followedIds: ['yuzme'], today: '2027-03-01' },
    parseQuery(query),
  );
}

test.each([
  ['izmir', 'İzmir'],
  ['İZMİR', 'izmir'],
  ['IŞIK', 'ışık'],
  ['ışık', 'IŞIK'],
  ['antrenor', 'Antrenörlerin dikkatine'],
  ['güreş'.normalize('NFD'), 'GÜREŞ'],
  ['güreş', 'Güreş'.normalize('NFD')],
  ['yönetmelik', 'Disiplin Yönetmeliği'],
  ['kulüp', 'Spor kulübü'],
  ['semin ant', 'Antrenör vize semineri'],
  ['ankara', '(Ankara’da)'],
])('"%s" matches "%s"', (query, text) => {
  expect(matchesAllTerms(foldWords(text), parseQuery(query))).toBe(true);
});

test.each([
  ['vize', 'Revize takvim'],
  ['vize hakem', 'Antrenör vize semineri'],
  ['kat', 'Kademe'],
])('"%s" does not match "%s"', (query, text) => {
  expect(matchesAllTerms(foldWords(text), parseQuery(query))).toBe(false);
});

test('a query of punctuation finds nothing', async () => {
  expect((await searchRecords('.*', { announcements: [buildAnnouncement()] })).announcements).toEqual([]);
});

test('puts a title match before a newer summary match', async () => {
  const announcements = [
    buildAnnouncement({
      id: 'summary',
      summary: 'Vize işlemleri başladı.',
      publishedAt: '2027-03-01T00:00:00.000Z',
    }),
    buildAnnouncement({ id: 'title', title: 'Vize semineri', publishedAt: '2027-01-01T00:00:00.000Z' }),
  ];

  expect((await searchRecords('vize', { announcements })).announcements).toMatchObject([
    { id: 'title' },
    { id: 'summary' },
  ]);
});

test('leaves out records removed at the source', async () => {
  const events = [buildEvent({ removedAt: '2027-03-01T00:00:00.000Z' })];

  expect((await searchRecords('trabzon', { events })).events).toEqual([]);
});

test('puts upcoming events before past ones', async () => {
  const events = [
    buildEvent({ id: 'past', startDate: '2027-01-05', endDate: '2027-01-06' }),
    buildEvent({ id: 'upcoming' }),
  ];

  expect((await searchRecords('trabzon', { events })).events).toMatchObject([
    { id: 'upcoming' },
    { id: 'past' },
  ]);
});

test('finds the page of a downloaded document that has the words missing from its title', async () => {
  const documents = [buildDocument({ id: 'directive', title: 'Hakem Talimatı' })];
  const pagesById = { directive: ['Amaç ve kapsam', 'Vize yaptırmayanın lisansı iptal edilir.'] };

  expect((await searchRecords('hakem vize', { documents, pagesById })).documents).toMatchObject([
    { pageNumber: 2 },
  ]);
});

test('puts the documents of followed federations first', async () => {
  const documents = ['boks', 'yuzme'].map((federationId) =>
    buildDocument({ id: federationId, federationId }),
  );

  expect((await searchRecords('hakem', { documents })).documents[0].document.id).toBe('yuzme');
});

test('marks whole matching words in the original spelling', () => {
  expect(splitByMatches('Hakem VİZELERİ için', parseQuery('vize'))).toEqual([
    { text: 'Hakem ', isMatch: false },
    { text: 'VİZELERİ', isMatch: true },
    { text: ' için', isMatch: false },
  ]);
});

test('a snippet starts a few words before the match in the best line', () => {
  const text =
    'Vize ücreti ödenir.\nMazereti olmadan üst üste iki yıl vize yaptırmayanın lisansı iptal edilir.';

  expect(createSnippet(text, parseQuery('vize lisans'))).toBe(
    '…üst üste iki yıl vize yaptırmayanın lisansı iptal edilir.',
  );
});

import { expect, test } from 'vitest';
import { createIndexHtml, startDocumentSite } from './support/documentSite';
import {
  createArticles,
  createPageHtml,
  createParagraphsHtml,
  createRegulationPdf,
} from './support/regulations';

const OTHER_TITLES = { '/odul.pdf': 'Ödül Talimatı', '/statu.pdf': 'Ana Statü' };
const ALL_TITLES = { '/hakem.pdf': 'Hakem Talimatı', ...OTHER_TITLES };

async function startCheckedSite(titlesByPath: Record<string, string> = ALL_TITLES) {
  const site = await startDocumentSite(titlesByPath);
  await site.runCheck();
  return site;
}

test('a title that links to a new file is the same document, updated', async () => {
  const site = await startCheckedSite();
  const { id } = site.getDocument();

  site.routes['/mevzuat'] = createIndexHtml({ ...OTHER_TITLES, '/hakem-2.pdf': 'Hakem Talimatı' });
  site.routes['/hakem-2.pdf'] = await createRegulationPdf({ dayCount: 7 });
  await site.runNextDailyCheck();

  expect(site.listDocuments()).toHaveLength(3);
  expect(site.getDocument()).toMatchObject({
    id,
    fileUrl: `${site.server.url}/hakem-2.pdf`,
    changeSummary: { changedCount: 1 },
  });
});

test('the same file under a new link and a new title is the same document, not updated', async () => {
  const site = await startCheckedSite();
  const { id } = site.getDocument();

  site.routes['/mevzuat'] = createIndexHtml({ ...OTHER_TITLES, '/1.pdf': 'MHK Talimatı' });
  site.routes['/1.pdf'] = await createRegulationPdf();
  await site.runNextDailyCheck();

  expect(site.getDocument('MHK Talimatı').id).toBe(id);
  expect(site.listRevisions('MHK Talimatı')).toEqual([]);
});

test('two listed files with one title are two documents that never update each other', async () => {
  const site = await startCheckedSite({ '/1.pdf': 'Hakem Talimatı', '/2.pdf': 'Hakem Talimatı' });

  site.routes['/mevzuat'] = createIndexHtml({ '/2.pdf': 'Hakem Talimatı', '/1.pdf': 'Hakem Talimatı' });
  await site.runNextDailyCheck();

  expect(site.listDocuments().map(({ changedAt }) => changedAt)).toEqual([undefined, undefined]);
});

test('a new link is not matched by a title that is not unique', async () => {
  const site = await startCheckedSite({ '/1.pdf': 'Hakem Talimatı', '/2.pdf': 'Hakem Talimatı' });

  site.routes['/mevzuat'] = createIndexHtml({ '/3.pdf': 'Hakem Talimatı' });
  site.routes['/3.pdf'] = await createRegulationPdf({ dayCount: 7 });
  await site.runNextDailyCheck();

  expect(site.listDocuments()).toHaveLength(3);
});

test('a detail page and a direct link to its file are one document', async () => {
  const site = await startDocumentSite({ '/belge/1': 'Yeni Talimat', '/hakem.pdf': 'Hakem Talimatı' });
  site.routes['/belge/1'] = createPageHtml('Hakem Talimatı', '<a href="/hakem.pdf">İndir</a>');

  await site.runCheck();

  expect(site.listDocuments()).toMatchObject([{ title: 'Hakem Talimatı' }]);
});

test('an unlisted document is removed by the second successful check, and keeps its text', async () => {
  const site = await startCheckedSite();
  site.routes['/mevzuat'] = createIndexHtml(OTHER_TITLES);

  await site.runNextDailyCheck();
  expect(site.getDocument().removedAt).toBeUndefined();

  await site.runNextDailyCheck();
  expect(site.getDocument().removedAt).toBe('2027-03-03T06:00:00.000Z');
  expect(site.listChunks()).toHaveLength(1);
});

test('a task that is delivered twice counts as one check', async () => {
  const site = await startCheckedSite();
  site.routes['/mevzuat'] = createIndexHtml(OTHER_TITLES);

  await site.runNextDailyCheck();
  await site.runCheck();

  expect(site.getDocument().removedAt).toBeUndefined();
});

test.each([
  ['between two absences is not removed', [OTHER_TITLES, ALL_TITLES, OTHER_TITLES]],
  ['after its removal is restored', [OTHER_TITLES, OTHER_TITLES, ALL_TITLES]],
])('a document that is listed again %s', async (_name, dailyTitles) => {
  const site = await startCheckedSite();
  for (const titlesByPath of dailyTitles) {
    site.routes['/mevzuat'] = createIndexHtml(titlesByPath);
    await site.runNextDailyCheck();
  }

  expect(site.listDocuments().map(({ removedAt }) => removedAt)).toEqual([undefined, undefined, undefined]);
});

test.each([
  ['loses most of its links', createIndexHtml({ '/statu.pdf': 'Ana Statü' }), 'failing'],
  ['is a maintenance page', createPageHtml('Bakım çalışması', ''), 'failing'],
  ['answers 404', 404, 'failing'],
  ['answers 403', 403, 'blocked'],
])('an index that %s is a source failure and removes nothing', async (_name, route, state) => {
  const site = await startCheckedSite();
  site.routes['/mevzuat'] = route;

  await site.runNextDailyCheck();

  expect(await site.runNextDailyCheck()).toEqual({ state });
  expect(site.listDocuments().filter(({ removedAt }) => removedAt)).toEqual([]);
});

test('the documents of a failing sub-index are not removed', async () => {
  const site = await startDocumentSite(ALL_TITLES);
  site.routes['/mevzuat'] = createIndexHtml({ ...OTHER_TITLES, '/talimatlar': 'Talimatlar' });
  site.routes['/talimatlar'] = createIndexHtml({ '/hakem.pdf': 'Hakem Talimatı' });
  await site.runCheck();

  site.routes['/talimatlar'] = 500;
  await site.runNextDailyCheck();
  await site.runNextDailyCheck();

  expect(site.getDocument().removedAt).toBeUndefined();
});

test('sub-indexes are followed to a depth of two', async () => {
  const site = await startDocumentSite({ '/hakem.pdf': 'Hakem Talimatı', '/1': 'Talimatlar' });
  for (const depth of [1, 2, 3])
    site.routes[`/${depth}`] = createIndexHtml({ [`/${depth + 1}`]: 'Talimatlar' });

  await site.runCheck();

  expect(['/1', '/2', '/3'].map(site.countRequests)).toEqual([1, 1, 0]);
});

test('the next page of an index is followed', async () => {
  const site = await startDocumentSite(ALL_TITLES);
  site.routes['/mevzuat'] = createPageHtml(
    'Mevzuat',
    '<a href="/hakem.pdf">Hakem Talimatı</a> <a rel="next" href="?sayfa=2">Sonraki</a>',
  );
  site.routes['/mevzuat?sayfa=2'] = createIndexHtml(OTHER_TITLES);

  await site.runCheck();

  expect(site.listDocuments()).toHaveLength(3);
});

test('a rules page that lists several files is an index and not a document', async () => {
  const rules = { '/havuz.pdf': 'Havuz Kuralları', '/deniz.pdf': 'Açık Su Kuralları' };
  const site = await startDocumentSite(rules);
  site.routes['/mevzuat'] = createIndexHtml({ '/kurallar': 'Oyun Kuralları' });
  site.routes['/kurallar'] = createIndexHtml(rules);

  await site.runCheck();

  expect(site.listDocuments().map(({ title }) => title)).toEqual(Object.values(rules));
});

test('a source page that holds the rules themselves is a document', async () => {
  const site = await startDocumentSite({});
  site.routes['/mevzuat'] = createPageHtml('Sutopu Oyun Kuralları', createParagraphsHtml(createArticles()));

  await site.runCheck();

  expect(site.listDocuments()).toMatchObject([
    { title: 'Sutopu Oyun Kuralları', kind: 'gameRule', format: 'html' },
  ]);
});

import { expect, test, vi } from 'vitest';
import { createScannedPdf, createTextPdf } from '../../../dev/sites/files/pdf';
import * as textExtraction from '../../../functions/src/documents/text/extractDocumentText';
import { startDocumentSite } from './support/documentSite';
import {
  createArticles,
  createPageHtml,
  createParagraphsHtml,
  createRegulationPdf,
  replaceText,
} from './support/regulations';

function createRegeneratedRoute(dayCount?: number) {
  let generation = 0;
  return () => createRegulationPdf({ dayCount, generation: (generation += 1) });
}

function createDynamicPageRoute(body: string) {
  let viewCount = 0;
  return () =>
    createPageHtml('Hakem Talimatı', `<p>Okunma: ${(viewCount += 1)}</p>${body}`, `Haber ${viewCount}`);
}

test('a changed text sets changedAt and records the changed article', async () => {
  const site = await startDocumentSite();
  await site.runCheck();

  site.routes['/hakem.pdf'] = await createRegulationPdf({ dayCount: 7 });
  await site.runNextDailyCheck();

  const { changedAt, changeSummary, contentHash } = site.getDocument();
  expect(changedAt).toBe('2027-03-02T06:00:00.000Z');
  expect(changeSummary).toEqual({ addedCount: 0, removedCount: 0, changedCount: 1 });
  expect(site.listRevisions()).toMatchObject([
    {
      contentHash,
      detectedAt: changedAt,
      previousVersionAt: '2027-03-01T06:00:00.000Z',
      changes: [{ label: 'Madde 2' }],
    },
  ]);
});

test('a return to an earlier version is a revision of its own', async () => {
  const site = await startDocumentSite();
  for (const dayCount of [5, 7, 5, 7]) {
    site.routes['/hakem.pdf'] = await createRegulationPdf({ dayCount });
    await site.runNextDailyCheck();
  }

  expect(site.listRevisions()).toHaveLength(3);
});

test('an unchanged file is downloaded again, but neither parsed nor written', async () => {
  const site = await startDocumentSite();
  const extractText = vi.spyOn(textExtraction, 'extractDocumentText');

  await site.runCheck();
  await site.runNextDailyCheck();

  expect(site.countRequests('/hakem.pdf')).toBe(2);
  expect(extractText).toHaveBeenCalledOnce();
  expect(site.context.store.counters.catalogWriteCount).toBe(1);
});

test('the file behind a detail page is hashed, and not the page', async () => {
  const site = await startDocumentSite({ '/belge/1': 'Hakem Talimatı' });
  site.routes['/belge/1'] = createDynamicPageRoute('<a href="/hakem.pdf">İndir</a>');
  site.routes['/hakem.pdf'] = await createRegulationPdf();

  await site.runCheck();
  await site.runNextDailyCheck();

  expect(site.getDocument()).toMatchObject({ format: 'pdf', fileUrl: `${site.server.url}/hakem.pdf` });
  expect(site.listRevisions()).toEqual([]);
});

test('a regulation that exists only as HTML changes only with its main text', async () => {
  const site = await startDocumentSite({ '/belge/1': 'Hakem Talimatı' });
  site.routes['/belge/1'] = createDynamicPageRoute(createParagraphsHtml(createArticles()));
  await site.runCheck();
  await site.runNextDailyCheck();

  site.routes['/belge/1'] = createDynamicPageRoute(
    createParagraphsHtml(replaceText(createArticles(), '103', '7')),
  );
  await site.runNextDailyCheck();

  expect(site.listRevisions()).toMatchObject([{ changes: [{ label: 'Madde 3' }] }]);
});

test('a file that is regenerated on every request is not updated', async () => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = createRegeneratedRoute();
  await site.runCheck();
  const document = site.getDocument();

  await site.runNextDailyCheck();
  await site.runNextDailyCheck();

  expect(site.getDocument()).toEqual(document);
});

test('a regenerated file is updated when its text changes', async () => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = createRegeneratedRoute();
  await site.runCheck();
  await site.runNextDailyCheck();

  site.routes['/hakem.pdf'] = createRegeneratedRoute(7);
  await site.runNextDailyCheck();

  expect(site.listRevisions()).toMatchObject([{ changes: [{ label: 'Madde 2' }] }]);
});

test('a file that is regenerated once a day is not updated again and again', async () => {
  const site = await startDocumentSite();
  for (const generation of [1, 2, 3, 4, 5]) {
    site.routes['/hakem.pdf'] = await createRegulationPdf({ generation });
    await site.runNextDailyCheck();
  }

  expect(site.listRevisions()).toHaveLength(1);
});

test('bytes that change once with the same text are an update without a text change', async () => {
  const site = await startDocumentSite();
  await site.runCheck();

  site.routes['/hakem.pdf'] = await createRegulationPdf({ generation: 1 });
  await site.runNextDailyCheck();

  expect(site.getDocument()).toMatchObject({
    changedAt: '2027-03-02T06:00:00.000Z',
    changeSummary: { addedCount: 0, removedCount: 0, changedCount: 0 },
  });
});

test('diagrams that change on consecutive days are two updates', async () => {
  const site = await startDocumentSite();
  for (const diagramBytes of [1000, 5000, 3000]) {
    site.routes['/hakem.pdf'] = Buffer.concat([await createRegulationPdf(), Buffer.alloc(diagramBytes)]);
    await site.runNextDailyCheck();
  }

  expect(site.listRevisions()).toHaveLength(2);
});

test('a replaced scan is an update without a change summary', async () => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = await createScannedPdf();
  await site.runCheck();

  site.routes['/hakem.pdf'] = await createScannedPdf({ paragraphs: ['Yeni metin'] });
  await site.runNextDailyCheck();

  expect(site.getDocument().changedAt).toBeDefined();
  expect(site.getDocument().changeSummary).toBeUndefined();
});

let requestCount = 0;

test.each([
  ['an HTML page', () => createPageHtml('Sayfa bulunamadı', '<a href="/rehber.pdf">İndir</a>')],
  ['an error status', () => 500],
  ['an empty body', () => ''],
  ['a truncated file', async () => (await createRegulationPdf({ dayCount: 7 })).subarray(0, -200)],
  ['another text on every request', () => createRegulationPdf({ dayCount: (requestCount += 1) })],
])('a PDF URL that returns %s is a failed check that keeps the hash and the text', async (_name, route) => {
  const site = await startDocumentSite();
  site.routes['/rehber.pdf'] = await createTextPdf({ paragraphs: createArticles(1) });
  await site.runCheck();
  const storedData = [site.getDocument(), site.listChunks()];

  site.routes['/hakem.pdf'] = route;

  expect(await site.runNextDailyCheck()).toEqual({ state: 'failing' });
  expect([site.getDocument(), site.listChunks()]).toEqual(storedData);
});

test('a maintenance page does not replace an HTML regulation', async () => {
  const site = await startDocumentSite({ '/belge/1': 'Hakem Talimatı' });
  site.routes['/belge/1'] = createPageHtml('Hakem Talimatı', createParagraphsHtml(createArticles()));
  await site.runCheck();

  site.routes['/belge/1'] = createPageHtml(
    'Bakım çalışması',
    `<p>${'Kısa süre sonra hizmetinizdeyiz. '.repeat(50)}</p>`,
  );
  await site.runNextDailyCheck();

  expect(site.listRevisions()).toEqual([]);
});

test('a new extractor version replaces the stored text without a revision', async () => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = createRegeneratedRoute();
  await site.runCheck();
  const [document, chunks] = [site.getDocument(), site.listChunks()] as const;
  await site.context.store.commitChanges({
    writes: [
      {
        path: `crawlState/yuzme/documentStates/${document.id}`,
        data: { textVersion: 0, textHash: 'previous' },
        merge: true,
      },
      {
        path: `documents/${document.id}/textChunks/0`,
        data: { pages: [{ pageNumber: 1, text: 'Eski çıktı' }] },
        merge: true,
      },
    ],
  });

  await site.runNextDailyCheck();

  expect([site.getDocument(), site.listChunks()]).toEqual([document, chunks]);
});

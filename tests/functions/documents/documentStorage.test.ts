import { expect, test } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createScannedPdf, createTextPdf } from '../../../dev/sites/files/pdf';
import { createTextChunks } from '../../../functions/src/documents/check/textChunks';
import { computeHash } from '../../../functions/src/hash';
import { createIndexHtml, startDocumentSite } from './support/documentSite';
import { createArticles, createRegulationPdf } from './support/regulations';

test('the first check stores the record and its text, and marks nothing as updated', async () => {
  const site = await startDocumentSite();
  const bytes = await createRegulationPdf();
  const contentHash = computeHash(bytes);

  expect(await site.runCheck()).toEqual({ state: 'ok' });

  expect(site.getDocument()).toEqual({
    id: expect.any(String),
    federationId: 'yuzme',
    title: 'Hakem Talimatı',
    kind: 'regulation',
    format: 'pdf',
    fileUrl: `${site.server.url}/hakem.pdf`,
    contentHash,
    sizeBytes: bytes.length,
    pageCount: 1,
    textStatus: 'available',
    textChunkCount: 1,
    lastCheckedAt: '2027-03-01T06:00:00.000Z',
    updatedAt: '2027-03-01T06:00:00.000Z',
  });
  expect(site.listChunks()).toEqual([
    { index: 0, contentHash, pages: [{ pageNumber: 1, text: createArticles().join('\n') }] },
  ]);
});

test.each([
  '/dosya/Ödül Talimatı.pdf',
  '/dosya/%C3%96d%C3%BCl%20Talimat%C4%B1.pdf',
  '/dosya/Ödül%20Talimatı.pdf',
])('the link %s is encoded once, and its document has an ASCII id', async (href) => {
  const site = await startDocumentSite({ '/dosya/Ödül Talimatı.pdf': 'Ödül Talimatı' });
  site.routes['/mevzuat'] = createIndexHtml({ [href]: 'Ödül Talimatı' });

  await site.runCheck();

  expect(site.listDocuments()).toMatchObject([
    {
      id: expect.stringMatching(/^yuzme-[\da-f]+$/),
      fileUrl: `${site.server.url}/dosya/%C3%96d%C3%BCl%20Talimat%C4%B1.pdf`,
    },
  ]);
});

test.each([
  ['scanned', () => createScannedPdf()],
  ['encrypted', () => createTextPdf({ paragraphs: createArticles(), password: 'parola' })],
])('a file that is %s is listed by its title, without text', async (textStatus, createFile) => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = await createFile();

  await site.runCheck();

  expect(site.getDocument()).toMatchObject({ textStatus, textChunkCount: 0 });
});

test('personal data is stored neither in the text nor in a revision', async () => {
  const site = await startDocumentSite();
  await site.runCheck();

  site.routes['/hakem.pdf'] = await createTextPdf({
    paragraphs: [...createArticles(), '(2) Bilgi: 0532 111 22 33'],
  });
  await site.runNextDailyCheck();

  for (const records of [site.listChunks(), site.listRevisions()]) {
    expect(JSON.stringify(records)).toContain('Bilgi: [gizlendi]"');
  }
});

test('a shorter version deletes the chunks that it does not need', async () => {
  const site = await startDocumentSite();
  site.routes['/hakem.pdf'] = await createDocx({
    paragraphs: Array(400).fill('Kurul toplanır. '.repeat(200)),
  });
  await site.runCheck();
  expect(site.listChunks().length).toBeGreaterThan(4);

  site.routes['/hakem.pdf'] = await createRegulationPdf();
  await site.runNextDailyCheck();

  expect(site.listChunks()).toMatchObject([{ index: 0, contentHash: site.getDocument().contentHash }]);
});

test('a text that exceeds one commit keeps its leading pages', () => {
  const pages = Array<string>(2000).fill('ş'.repeat(3000));

  const { chunks, isTextComplete } = createTextChunks({
    pages,
    contentHash: 'hash',
    textStatus: 'available',
  });

  expect(isTextComplete).toBe(false);
  expect(chunks[0]?.pages[0]?.pageNumber).toBe(1);
  expect(Buffer.byteLength(JSON.stringify(chunks))).toBeLessThan(9_000_000);
});

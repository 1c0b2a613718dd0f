import { expect, test } from 'vitest';
import { createDocx } from '../../../dev/sites/files/docx';
import { createTextPdf } from '../../../dev/sites/files/pdf';
import { compareVersions } from '../../../functions/src/documents/revisions/compareVersions';
import { extractDocumentText } from '../../../functions/src/documents/text/extractDocumentText';
import { createArticles, createResource, replaceText } from './support/regulations';

async function typesetPages(paragraphs: string[], header = 'Hakem Talimatı'): Promise<string[]> {
  return (await extractDocumentText(createResource(await createTextPdf({ paragraphs, header })))).pages;
}

test('one inserted paragraph that moves every page break is one changed article', async () => {
  const previousPages = await typesetPages(createArticles(60));
  const currentPages = await typesetPages(
    createArticles(60).toSpliced(4, 0, `(2) ${'Ek süre verilebilir. '.repeat(40)}`),
  );

  expect(currentPages.filter((page) => previousPages.includes(page))).toEqual([]);
  expect(compareVersions(previousPages, currentPages).changes).toMatchObject([
    { type: 'changed', label: 'Madde 2' },
  ]);
});

test('a new running header is no change', async () => {
  const previousPages = await typesetPages(createArticles(30), 'Ocak 2026 baskısı');
  const currentPages = await typesetPages(createArticles(30), 'Mart 2027 baskısı');

  expect(compareVersions(previousPages, currentPages).changes).toEqual([]);
});

test('the header of a document that grows from one page to two is no change', async () => {
  const { changeSummary } = compareVersions(
    await typesetPages(createArticles(3)),
    await typesetPages(createArticles(14)),
  );

  expect(changeSummary).toEqual({ addedCount: 11, removedCount: 0, changedCount: 0 });
});

test('the same text as PDF and as DOCX is no change', async () => {
  const { pages } = await extractDocumentText(
    createResource(await createDocx({ paragraphs: createArticles(40) })),
  );

  expect(compareVersions(await typesetPages(createArticles(40)), pages).changes).toEqual([]);
});

test.each(['#', '- # -', 'Sayfa # / 2', '# | S a y f a'])(
  'a page number "%s" inside an article is no change',
  (format) => {
    const addPageNumbers = (pages: string[]) =>
      pages.map((page, index) => `${page}\n${format.replace('#', `${index + 1}`)}`);
    const previousPages = addPageNumbers(['MADDE 1 – (1) Başvuru yazılı', 'olarak Federasyona yapılır.']);
    const currentPages = addPageNumbers(['MADDE 1 – (1) Başvuru yazılı olarak', 'Federasyona yapılır.']);

    expect(compareVersions(previousPages, currentPages).changes).toEqual([]);
  },
);

test.each([' .......... ', '…………', '\t'])(
  'new page numbers after "%s" in the table of contents are no change',
  (leader) => {
    const createPages = (pageNumber: number) => [
      `İÇİNDEKİLER\nMadde 1 Amaç${leader}2\nMadde 2 Kapsam${leader}${pageNumber}`,
      createArticles().join('\n'),
    ];

    expect(compareVersions(createPages(2), createPages(3)).changes).toEqual([]);
  },
);

test('an unnumbered paragraph that a page break divides at another sentence is no change', () => {
  const previousPages = ['Oyun başlar. Top atılır.', 'Süre işler.'];
  const currentPages = ['Oyun başlar.', 'Top atılır. Süre işler.'];

  expect(compareVersions(previousPages, currentPages).changes).toEqual([]);
});

test('a print stamp is no change', () => {
  const pages = [`${createArticles().join('\n')}\nYazdırma tarihi: 01.03.2027 09:00`];

  expect(compareVersions(pages, replaceText(pages, '01.03', '02.03')).changes).toEqual([]);
});

test('a changed number in a table row at a page edge is a change', () => {
  const createPage = (offset: number) =>
    Array.from({ length: 20 }, (_, index) => `Kategori ${offset + index} ücreti 500 TL`).join('\n');
  const pages = [createPage(100), createPage(200), createPage(300)];

  expect(compareVersions(pages, replaceText(pages, '200 ücreti 500', '200 ücreti 750')).changes).toHaveLength(
    1,
  );
});

test('a changed amount on the last line of a page is a change', () => {
  expect(
    compareVersions(['MADDE 1 – (1) Ücret şudur.\n500'], ['MADDE 1 – (1) Ücret şudur.\n750']).changes,
  ).toHaveLength(1);
});

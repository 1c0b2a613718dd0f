import { expect, test } from 'vitest';
import { extractListing } from '../../../../functions/src/announcements/extraction/extractListing';
import { renderRows, ROWS, type Row } from './listingLayouts';
import { createResource, getMarchTime, NOW, ORIGIN, renderPage } from './support';

function renderSection(row: Row): string {
  return `<h3>${row.title}</h3><p>${row.date}</p><p>${row.excerpt}</p>`;
}

function extractItems(content: string, path?: string) {
  return extractListing(createResource(renderPage(`<div><h2>Duyurular</h2>${content}</div>`), path), {
    now: NOW,
  });
}

function extractUrls(rows: Row[], path?: string): string[] {
  return extractItems(renderRows(renderSection, rows), path).map(({ sourceUrl }) => sourceUrl);
}

test.each([
  ['headings', renderSection],
  [
    'an accordion',
    (row: Row) => `<div class="accordion-item"><h2 class="accordion-header"><button>${row.title}</button></h2>
      <div class="collapse" style="display:none"><small>${row.date}</small><p>${row.excerpt}</p></div></div>`,
  ],
  [
    'panels that an anchor opens',
    (row: Row) => `<div><h4><a href="/duyurular#p${row.index}">${row.title}</a> <i class="icon"></i></h4>
      <div id="p${row.index}">${row.date}<p>${row.excerpt}</p></div></div>`,
  ],
  [
    'dialogs',
    (row: Row) => `<p><a href="#" data-target="#m${row.index}">${row.title}</a> ${row.date}</p>
      <div class="modal" id="m${row.index}"><div class="modal-body">${row.excerpt}</div><button>Kapat</button></div>`,
  ],
  [
    'disclosure elements',
    (row: Row) =>
      `<details><summary>${row.title} <time>${row.date}</time></summary><p>${row.excerpt}</p></details>`,
  ],
  ['bold lines', (row: Row) => `<p><b>${row.title}</b><br>${row.excerpt}<br>${row.date}<br>Okunma: 14</p>`],
])('reads whole announcements from %s without links', (_, renderRow) => {
  expect(extractItems(renderRows(renderRow))).toMatchObject(
    ROWS.map(({ title, day, excerpt }) => ({
      title,
      publishedAt: getMarchTime(day),
      content: { body: excerpt, attachments: [] },
    })),
  );
});

test.each([
  ['with', '<div>', '</div>'],
  ['without', '', ''],
])('reads a file link as an attachment of an item %s a wrapper', (_, startTag, endTag) => {
  const renderRow = (row: Row) =>
    `${startTag}${renderSection(row)}<p><a href="${row.path}/isim-listesi.pdf">İsim listesi</a></p>${endTag}`;

  expect(extractItems(renderRows(renderRow))[0]).toMatchObject({
    title: ROWS[0]?.title,
    sourceUrl: expect.stringContaining('/duyurular#item-'),
    content: { attachments: [{ title: 'İsim listesi', url: `${ORIGIN}/icerik/90/isim-listesi.pdf` }] },
  });
});

test('keeps the pager out of the last item', () => {
  const items = extractItems(`${renderRows(renderSection)}<p><a href="?sayfa=2">Daha eski kayıtlar</a></p>`);

  expect(items.at(-1)?.content?.body).toBe(ROWS.at(-1)?.excerpt);
});

test('keeps the URLs when rows are reordered', () => {
  expect(extractUrls(ROWS.toReversed())).toEqual(extractUrls(ROWS).toReversed());
});

test('keeps the URLs when the bodies are edited', () => {
  const editedRows = ROWS.map((row) => ({ ...row, excerpt: `${row.excerpt} Süre uzatılmıştır.` }));

  expect(extractUrls(editedRows)).toEqual(extractUrls(ROWS));
});

test.each(['/duyurular?sayfa=2', '/duyurular/page/2'])('keeps the URLs when rows move to %s', (path) => {
  expect(extractUrls(ROWS, path)).toEqual(extractUrls(ROWS));
});

test('gives distinct URLs to items with one title and one date', () => {
  const rows = ROWS.map((row) => ({ ...row, title: 'Haftalık hakem görevlendirmeleri', date: '18.03.2027' }));

  expect(new Set(extractUrls(rows)).size).toBe(ROWS.length);
});

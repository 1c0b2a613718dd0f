import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { extractListing } from '../../../../functions/src/announcements/extraction/extractListing';
import { DATED_LAYOUTS, renderCard, renderRows, ROWS, UNDATED_LAYOUTS } from './listingLayouts';
import {
  createResource,
  getMarchTime,
  MENU_LINKS,
  MENU_LIST,
  NOW,
  ORIGIN,
  renderPage,
  repeatMarkup,
} from './support';

const TITLES = ROWS.map(({ title }) => title);
const CARDS = `<div class="row">${renderRows(renderCard)}</div>`;

function extractItems(content: string) {
  return extractListing(createResource(renderPage(content)), { now: NOW });
}

function extractTitles(content: string): string[] {
  return extractItems(content).map(({ title }) => title);
}

function renderOtherItems(count: number): string {
  const renderItem = (index: number) =>
    `<li><a href="/sonuc/${index}">Bölge ligi ${index + 1}. hafta sonuçları belli oldu</a><span>02.02.2027</span></li>`;
  return `<ul>${repeatMarkup(count, renderItem)}</ul>`;
}

describe('layouts', () => {
  test.each(Object.entries(DATED_LAYOUTS))('reads %s', (_, content) => {
    expect(extractItems(content)).toMatchObject(
      ROWS.map(({ title, path, day }) => ({
        title,
        sourceUrl: ORIGIN + path,
        publishedAt: getMarchTime(day),
      })),
    );
  });

  test.each(Object.entries(UNDATED_LAYOUTS))('reads %s, and takes no date from a title', (_, content) => {
    expect(extractItems(content)).toEqual(
      ROWS.map(({ title, path }) => ({ title, sourceUrl: ORIGIN + path })),
    );
  });

  test('reads a listing with one item', () => {
    expect(extractTitles(renderRows(renderCard, ROWS.slice(0, 1)))).toEqual(TITLES.slice(0, 1));
  });

  test('reads the only row of a table beside a menu cell', () => {
    const row = `<tr><td>18.03.2027</td><td><a href="/a">${TITLES[0]}</a></td></tr>`;

    expect(
      extractTitles(
        `<table><tr><td>${MENU_LINKS.join('<br>')}</td><td><table>${row}</table></td></tr></table>`,
      ),
    ).toEqual(TITLES.slice(0, 1));
  });

  test('reads a table whose rows link only to a file', () => {
    const rows = renderRows(
      (row) =>
        `<tr><td>${row.title}</td><td>${row.excerpt}</td><td><a href="${row.path}.pdf">İndir</a></td></tr>`,
    );

    expect(extractItems(`<table>${rows}</table>`)[0]).toEqual({
      title: TITLES[0],
      sourceUrl: `${ORIGIN}/icerik/90.pdf`,
    });
  });

  test('adds the newest items from a featured block above the list', () => {
    const featuredBlock = renderRows(
      (row) =>
        `<div class="hero"><h2><a href="${row.path}">${row.title}</a></h2><time>${row.date}</time></div>`,
      ROWS.slice(0, 2),
    );

    expect(
      extractTitles(`<section>${featuredBlock}</section><div>${renderRows(renderCard, ROWS.slice(2))}</div>`),
    ).toEqual(TITLES);
  });

  test('decodes a page by the charset of its Content-Type', () => {
    const resource = createResource(
      iconv.encode(renderPage(CARDS), 'windows-1254'),
      '/',
      'text/html; charset=windows-1254',
    );

    expect(extractListing(resource, { now: NOW }).map(({ title }) => title)).toEqual(TITLES);
  });
});

describe('other lists on the page', () => {
  const DISTRACTIONS = {
    'a longer sidebar': `<aside>${renderOtherItems(15)}</aside>`,
    'a slider': `<div class="owl-carousel">${renderOtherItems(8)}</div>`,
    'a news ticker': `<marquee>${renderOtherItems(25)}</marquee>`,
    'a mega menu': `<div class="megaMenu">${renderOtherItems(60)}</div>`,
    'an unnamed menu': `<div>${repeatMarkup(8, (index) => MENU_LIST.replaceAll('/sayfa/', `/${index}/`))}</div>`,
    'a monthly archive': `<ul>${repeatMarkup(20, (index) => `<li><a href="/${2026 - index}/01/">Ocak ${2026 - index}</a> (4)</li>`)}</ul>`,
  };

  test.each(Object.entries(DISTRACTIONS))('ignores %s', (_, distraction) => {
    expect(extractTitles(distraction + CARDS)).toEqual(TITLES);
  });

  test('prefers an undated main list to a dated list in a narrow column', () => {
    const content = `<div class="row"><div class="col-lg-8">${UNDATED_LAYOUTS['a plain list of links']}</div>
      <div class="col-lg-4">${renderOtherItems(6)}</div></div>`;

    expect(extractTitles(content)).toEqual(TITLES);
  });

  test('prefers the tab that the page URL names', () => {
    const content = `<div class="tab-content"><div class="tab-pane" id="haberler">${renderOtherItems(10)}</div>
      <div class="tab-pane" id="duyurular">${CARDS}</div></div>`;

    expect(extractTitles(content)).toEqual(TITLES);
  });

  test('reads a list inside a wrapper that is named after the sidebar', () => {
    const content = `<div class="right-sidebar"><main>${CARDS}</main><aside>${renderOtherItems(15)}</aside></div>`;

    expect(extractTitles(content)).toEqual(TITLES);
  });

  test.each([
    ['an empty table', `<div>${MENU_LIST}</div><table><tr><th>Tarih</th><th>Başlık</th></tr></table>`],
    [
      'a maintenance notice',
      '<h1>Bakım çalışması</h1><p>Sitemiz kısa süre içinde yeniden hizmet verecektir.</p>',
    ],
    [
      'links to other institutions',
      repeatMarkup(
        8,
        (index) =>
          `<div><a href="https://kurum${index}.example/">Gençlik ve Spor İl Müdürlüğü ${index}</a></div>`,
      ),
    ],
  ])('finds no items on a page with %s', (_, content) => {
    expect(extractItems(content)).toEqual([]);
  });
});

describe('item fields', () => {
  function extractFirstItem(linkMarkup: string, dateMarkup = '18.03.2027') {
    const secondItem =
      '<li><a href="/b">Hakem vize semineri programı açıklandı</a><div>01.01.2026</div></li>';
    return extractItems(`<ul><li>${linkMarkup}<div>${dateMarkup}</div></li>${secondItem}</ul>`)[0];
  }

  test.each([
    ['18/6/2026', '2026-06-17T21:00:00.000Z'],
    ['03/02/2026', '2026-02-02T21:00:00.000Z'],
    ['25 Kas 2026', '2026-11-24T21:00:00.000Z'],
    ['13 Temmuz 2026 Pazartesi', '2026-07-12T21:00:00.000Z'],
    ['Pazartesi, 13 Temmuz 2026 14:30', '2026-07-13T11:30:00.000Z'],
    ['15 NİSAN 2027', '2027-04-14T21:00:00.000Z'],
    ['<b>Kas</b><b>25</b><b>2026</b>', '2026-11-24T21:00:00.000Z'],
    ['<b>25</b><b>Kas’25</b>', '2025-11-24T21:00:00.000Z'],
    ['Kas 25', '2026-11-24T21:00:00.000Z'],
    ['<b>25</b><b>11.2026</b>', '2026-11-24T21:00:00.000Z'],
    ['<time datetime="2027-03-17T10:15:00+03:00">3 gün önce</time>', '2027-03-17T07:15:00.000Z'],
    ['<time datetime="2027-01-17T10:15:00+03:00">2 ay önce</time>', '2027-01-17T07:15:00.000Z'],
    ['<time datetime="2027-03-17T10:15:00Z">17 Mart</time>', '2027-03-17T10:15:00.000Z'],
    ['12-14 Nisan 2026', undefined],
    ['01.01.1970', undefined],
  ])('reads the date %s as %s', (dateMarkup, expectedTime) => {
    expect(extractFirstItem('<a href="/a">Kış kampı kadrosu belli oldu</a>', dateMarkup)).toMatchObject({
      sourceUrl: `${ORIGIN}/a`,
      publishedAt: expectedTime,
    });
  });

  test('marks a date without a year as approximate', () => {
    expect(extractFirstItem('<a href="/a">Kış kampı kadrosu belli oldu</a>', '25 Kas')).toMatchObject({
      publishedAt: '2026-11-24T21:00:00.000Z',
      isDateApproximate: true,
    });
  });

  test('completes a truncated title from its title attribute', () => {
    const link = '<a href="/a" title="Kış kampı kadrosu belli oldu">Kış kampı kadr...</a>';

    expect(extractFirstItem(link)?.title).toBe('Kış kampı kadrosu belli oldu');
  });

  test('keeps a direct link to a PDF', () => {
    const link = '<a href="/dosya/Kış Kampı.pdf">Kış kampı kadrosu belli oldu</a>';

    expect(extractFirstItem(link)?.sourceUrl).toBe(`${ORIGIN}/dosya/K%C4%B1%C5%9F%20Kamp%C4%B1.pdf`);
  });

  test.each(['javascript:openItem(4)', 'file:///C:/duyuru.pdf'])('never returns the URL %s', (href) => {
    const link = `<a href="${href}">Kış kampı kadrosu belli oldu</a>`;

    expect(extractFirstItem(link)?.sourceUrl).toContain(`${ORIGIN}/duyurular#item-`);
  });

  test('resolves links against the base element', () => {
    const html = renderPage(CARDS.replaceAll('href="/', 'href="'), '<base href="/tr/">');

    expect(extractListing(createResource(html), { now: NOW })[0]?.sourceUrl).toBe(`${ORIGIN}/tr/icerik/90`);
  });
});

describe('limits', () => {
  test('reads 500 items', () => {
    expect(extractItems(renderOtherItems(500))).toHaveLength(500);
  });

  test('rejects 501 items', () => {
    expect(() => extractItems(renderOtherItems(501))).toThrow('maxItems=500');
  });
});

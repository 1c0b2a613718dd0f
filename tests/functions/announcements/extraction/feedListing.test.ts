import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { extractListing } from '../../../../functions/src/announcements/extraction/extractListing';
import { createResource, NOW, ORIGIN, repeatMarkup } from './support';

const TITLE_AND_LINK = '<title>Kış kampı</title><link>/kis-kampi</link>';

function renderRss(items: string): string {
  return `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel><title>Duyurular</title>${items}</channel></rss>`;
}

function extractItems(xml: string | Buffer) {
  return extractListing(createResource(xml, '/feed/', 'text/html'), { now: NOW });
}

function extractRssItem(fields: string) {
  return extractItems(renderRss(`<item>${fields}</item>`))[0];
}

test('reads an RSS item with its content and enclosure', () => {
  const item = extractRssItem(`${TITLE_AND_LINK}<pubDate>Thu, 18 Mar 2027 09:30:00 +0000</pubDate>
    <enclosure url="/Kamp-Listesi.pdf"/><content:encoded><![CDATA[<p>Kamp Rize’de yapılacak.</p>]]></content:encoded>`);

  expect(item).toEqual({
    title: 'Kış kampı',
    sourceUrl: `${ORIGIN}/kis-kampi`,
    publishedAt: '2027-03-18T09:30:00.000Z',
    content: {
      body: 'Kamp Rize’de yapılacak.',
      attachments: [{ title: 'Kamp Listesi', url: `${ORIGIN}/Kamp-Listesi.pdf`, format: 'pdf' }],
    },
  });
});

test('reads the alternate link and the first publication time of an Atom entry', () => {
  const items =
    extractItems(`<?xml version="1.0"?><feed xmlns="http://www.w3.org/2005/Atom"><title>Duyurular</title>
    <entry><title>Kış kampı</title><link rel="edit" href="/edit/1"/><link href="/kis-kampi"/>
    <updated>2027-03-19T10:00:00Z</updated><published>2027-03-18T10:00:00Z</published></entry></feed>`);

  expect(items).toEqual([
    { title: 'Kış kampı', sourceUrl: `${ORIGIN}/kis-kampi`, publishedAt: '2027-03-18T10:00:00.000Z' },
  ]);
});

test.each(['<description>Kamp Rize’de</description>', '<content:encoded>Kamp Rize’de […]</content:encoded>'])(
  'leaves the content to the page when the item has only the excerpt %s',
  (excerpt) => {
    expect(extractRssItem(TITLE_AND_LINK + excerpt)).toEqual({
      title: 'Kış kampı',
      sourceUrl: `${ORIGIN}/kis-kampi`,
    });
  },
);

test('drops the attribution that WordPress appends to feed content', () => {
  const html =
    '<p>Kamp Rize’de.</p><p><a href="/k">Kış kampı</a> yazısı ilk önce <a href="/">TKF</a> üzerinde ortaya çıktı.</p>';

  expect(
    extractRssItem(`${TITLE_AND_LINK}<content:encoded><![CDATA[${html}]]></content:encoded>`)?.content?.body,
  ).toBe('Kamp Rize’de.');
});

test('reads an item without a link from its description', () => {
  expect(extractRssItem('<title>Kış kampı</title><description>Kamp Rize’de.</description>')).toMatchObject({
    sourceUrl: expect.stringContaining(`${ORIGIN}/#item-`),
    content: { body: 'Kamp Rize’de.' },
  });
});

test('keeps ten items with one guid and one title apart', () => {
  const items = repeatMarkup(
    10,
    (index) => `<item><title>Haftalık program</title><link>/hafta/${index}</link><guid>1</guid></item>`,
  );

  expect(extractItems(renderRss(items))).toHaveLength(10);
});

test('accepts a bare ampersand and a doubly escaped character', () => {
  expect(extractRssItem('<title>Kano & Rafting Rize&amp;#8217;de</title><link>/a</link>')?.title).toBe(
    'Kano & Rafting Rize’de',
  );
});

test('decodes a feed by its XML declaration', () => {
  const xml = `<?xml version="1.0" encoding="ISO-8859-9"?>${renderRss(`<item>${TITLE_AND_LINK}</item>`)}`;

  expect(extractItems(iconv.encode(xml, 'iso-8859-9'))[0]?.title).toBe('Kış kampı');
});

test('returns no items for an empty channel', () => {
  expect(extractItems(renderRss(''))).toEqual([]);
});

test('rejects a truncated feed', () => {
  expect(() => extractItems(renderRss(`<item>${TITLE_AND_LINK}</item>`).slice(0, -20))).toThrow(
    'malformed or truncated XML',
  );
});

test('rejects 501 items', () => {
  expect(() => extractItems(renderRss(`<item>${TITLE_AND_LINK}</item>`.repeat(501)))).toThrow('maxItems=500');
});

import { describe, expect, test } from 'vitest';
import { extractListing } from '../../../../functions/src/announcements/extraction/extractListing';
import { createResource, NOW, ORIGIN } from './support';

describe('WordPress posts', () => {
  const POST = {
    link: `${ORIGIN}/?p=12`,
    date: '2027-03-18T12:30:00',
    title: { rendered: 'Rize&#8217;de <em>kış</em> kampı' },
    content: { rendered: '<p>Kamp 2 Nisan’da başlıyor.</p><p><a href="/liste.pdf">Liste</a></p>' },
  };

  function extractPosts(json: unknown) {
    return extractListing(createResource(JSON.stringify(json), '/wp-json/wp/v2/posts'), { now: NOW });
  }

  test('reads a post with its content, and its date in Istanbul time', () => {
    expect(extractPosts([POST])).toEqual([
      {
        title: 'Rize’de kış kampı',
        sourceUrl: `${ORIGIN}/?p=12`,
        publishedAt: '2027-03-18T09:30:00.000Z',
        content: {
          body: 'Kamp 2 Nisan’da başlıyor.\nListe',
          attachments: [{ title: 'Liste', url: `${ORIGIN}/liste.pdf`, format: 'pdf' }],
        },
      },
    ]);
  });

  test('prefers the UTC date', () => {
    expect(extractPosts([{ ...POST, date_gmt: '2027-03-18T12:30:00' }])[0]?.publishedAt).toBe(
      '2027-03-18T12:30:00.000Z',
    );
  });

  test('removes page builder shortcodes', () => {
    const content = {
      rendered: '<p>[vc_row][vc_column width=&#8221;1/2&#8243;]Kamp [U17] başlıyor.[/vc_column][/vc_row]</p>',
    };

    expect(extractPosts([{ ...POST, content }])[0]?.content?.body).toBe('Kamp [U17] başlıyor.');
  });

  test('attaches the image of a post without text', () => {
    expect(extractPosts([{ ...POST, content: { rendered: '<img src="/afis.png">' } }])[0]?.content).toEqual({
      body: '',
      attachments: [{ title: 'afis', url: `${ORIGIN}/afis.png`, format: 'image' }],
    });
  });

  test('titles an untitled post with its first words', () => {
    const untitledPost = { ...POST, link: `${ORIGIN}/?p=13`, title: { rendered: '' } };

    expect(extractPosts([untitledPost, POST])[0]?.title).toBe('Kamp 2 Nisan’da başlıyor.');
  });

  test('rejects posts that follow a server warning', () => {
    const resource = createResource(`Notice: undefined index\n${JSON.stringify([POST])}`);

    expect(() => extractListing(resource, { now: NOW })).toThrow('is not HTML, a feed or JSON');
  });

  test('skips an invalid post and keeps the others', () => {
    expect(extractPosts([null, { ...POST, link: 'javascript:void(0)' }, POST])).toHaveLength(1);
  });

  test('rejects an API error object', () => {
    expect(() => extractPosts({ code: 'rest_no_route', data: { status: 404 } })).toThrow('has no rows');
  });

  test('rejects truncated JSON', () => {
    expect(() => extractListing(createResource('[{"link":'), { now: NOW })).toThrow(
      'malformed or truncated JSON',
    );
  });

  test('rejects 501 posts', () => {
    expect(() => extractPosts(Array(501).fill(POST))).toThrow('maxItems=500');
  });
});

describe('mapped rows', () => {
  const ROW = {
    name: 'Kış kampı',
    text: { tr: '<p>Kamp başlıyor.</p>' },
    startDate: null,
    createdDate: '18.03.2027 12:30',
    slug: 'kis-kampi',
  };
  const fieldMapping = {
    title: ['name'],
    body: ['text.tr'],
    publishedAt: ['startDate', 'createdDate'],
    itemUrlTemplate: `${ORIGIN}/haber/{slug}`,
  };

  function extractRows(json: unknown) {
    return extractListing(createResource(JSON.stringify(json), '/api/news'), { now: NOW, fieldMapping });
  }

  test('reads the rows within an envelope', () => {
    expect(extractRows({ errors: [], data: { items: [ROW] } })).toEqual([
      {
        title: 'Kış kampı',
        sourceUrl: `${ORIGIN}/haber/kis-kampi`,
        publishedAt: '2027-03-18T09:30:00.000Z',
        content: { body: 'Kamp başlıyor.', attachments: [] },
      },
    ]);
  });

  test.each([1805362200, 1805362200000, '/Date(1805362200000)/'])(
    'reads the epoch time %s',
    (createdDate) => {
      expect(extractRows([{ ...ROW, createdDate }])[0]?.publishedAt).toBe('2027-03-18T09:30:00.000Z');
    },
  );

  test('uses the next date field when one holds an unset value', () => {
    expect(extractRows([{ ...ROW, startDate: '1900-01-01T00:00:00' }])[0]?.publishedAt).toBe(
      '2027-03-18T09:30:00.000Z',
    );
  });

  test('skips a row that lacks a field of the URL template', () => {
    expect(extractRows([{ ...ROW, slug: null }])).toEqual([]);
  });

  test('names the title field when the API has renamed it', () => {
    expect(() => extractRows([{ headline: 'Kış kampı' }])).toThrow('titleField=name');
  });
});

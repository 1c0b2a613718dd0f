import { describe, expect, test } from 'vitest';
import { computeContentHash } from '../../../../functions/src/announcements/extraction/contentHash';
import { extractArticle } from '../../../../functions/src/announcements/extraction/extractArticle';
import { ARTICLE_LAYOUTS, BODY, PARAGRAPHS, TITLE } from './articleLayouts';
import { createResource, FOOTER_TEXT, getMarchTime, NOW, ORIGIN, renderPage } from './support';

function extractPage(html: string, listingTitle?: string) {
  return extractArticle(createResource(html, '/duyuru/41'), { now: NOW, listingTitle });
}

function extractContent(content: string, head?: string) {
  return extractPage(renderPage(`<div><h2>${TITLE}</h2>${content}</div>`, head));
}

describe.each(Object.entries(ARTICLE_LAYOUTS))('%s', (_, renderLayout) => {
  const expectedArticle = {
    title: TITLE,
    publishedAt: getMarchTime(18),
    body: PARAGRAPHS.join('\n'),
    attachments: [],
  };

  test('yields its own title, date and body', () => {
    expect(extractPage(renderLayout(7))).toEqual(expectedArticle);
  });

  test('completes a truncated listing title', () => {
    expect(extractPage(renderLayout(7), '2. Kademe Antrenör Kur...')).toEqual(expectedArticle);
  });

  test('keeps its hash when counters and other items change', () => {
    expect(computeContentHash(extractPage(renderLayout(21)))).toBe(
      computeContentHash(extractPage(renderLayout(7))),
    );
  });
});

describe('title', () => {
  test('is the listing title when the page displays none', () => {
    expect(extractPage(renderPage(`<div><h2>Eğitim Kurulu</h2></div><div>${BODY}</div>`), TITLE).title).toBe(
      TITLE,
    );
  });

  test('follows an edit of the heading', () => {
    expect(extractPage(renderPage(`<h2>İPTAL: ${TITLE}</h2>${BODY}`), TITLE).title).toBe(`İPTAL: ${TITLE}`);
  });

  test('is the document title without the site name when the page has no heading', () => {
    const head = '<title>Kış Kupası - 2. Etap | Türkiye Kano Federasyonu</title>';

    expect(extractPage(renderPage(`<div>${BODY}</div>`, head)).title).toBe('Kış Kupası - 2. Etap');
  });

  test('is the last breadcrumb when the document title is the site name', () => {
    const breadcrumbs = `<ol class="breadcrumb"><li><a href="/">Ana Sayfa</a></li><li>${TITLE}</li></ol>`;

    expect(extractPage(renderPage(`${breadcrumbs}<div>${BODY}</div>`)).title).toBe(TITLE);
  });

  test('is the subject line of an official letter', () => {
    expect(
      extractPage(renderPage(`<div><p>Sayı: 14</p><p><b>Konu:</b> ${TITLE}</p>${BODY}</div>`)).title,
    ).toBe(TITLE);
  });
});

describe('date', () => {
  test.each([
    '<meta property="article:published_time" content="2027-03-18T14:30:00+03:00">',
    '<script type="application/ld+json">{"dateModified":"2027-03-19","datePublished":"2027-03-18T11:30:00Z",}</script>',
  ])('comes from the metadata %s', (head) => {
    expect(extractContent(BODY, head).publishedAt).toBe('2027-03-18T11:30:00.000Z');
  });

  test.each([
    [
      'a sentence',
      '<p><span>Toplantı </span><span>2 Mart 2027</span><span> günü Ankara’da yapıldı.</span></p>',
    ],
    ['a deadline', '<p><b>Son başvuru tarihi:</b> <span>02.03.2027</span></p>'],
    ['event details', '<p>Tarih: 02.03.2027</p><p>Yer: Ankara</p>'],
    [
      'a schedule',
      '<table><tr><td>02.03.2027</td><td>Açılış</td></tr><tr><td>03.03.2027</td><td>Sınav</td></tr></table>',
    ],
    ['a list of days', '<p>Sınav günleri:</p><ul><li>02.03.2027</li><li>03.03.2027</li></ul>'],
  ])('is not taken from %s, which stays in the body', (_, content) => {
    expect(extractContent(content)).toMatchObject({
      publishedAt: undefined,
      body: expect.stringMatching(/2.(Mart|03).2027/),
    });
  });
});

describe('body', () => {
  test.each([
    'Belge teslimi: yarışmadan 3 gün önce',
    'Kayıtlar en geç 2 gün önce yapılmalıdır.',
    'Tanıtım filmimiz 5.000 kez izlendi ve ödül aldı.',
    '12-14 Nisan 2027',
    'Kategori: Büyükler',
  ])('keeps the line "%s"', (line) => {
    expect(extractContent(`${BODY}<p>${line}</p>`).body).toContain(line);
  });

  test('has one table row per line', () => {
    const table =
      '<table><tr><th>İl</th><th>Kontenjan</th></tr><tr><td><p>Rize</p></td><td>24</td></tr></table>';

    expect(extractContent(table).body).toBe('İl\tKontenjan\nRize\t24');
  });

  test('is empty for an image above an unnamed footer', () => {
    const html = renderPage(
      `<div><h2>${TITLE}</h2><img src="/afis.jpg" alt="Kurs afişi"></div><div><p>${FOOTER_TEXT}</p></div>`,
    );

    expect(extractPage(html)).toMatchObject({
      body: '',
      attachments: [{ title: 'Kurs afişi', url: `${ORIGIN}/afis.jpg`, format: 'image' }],
    });
  });
});

describe('attachments', () => {
  test.each([
    ['<a href="/a.PDF">Reglaman</a>', 'Reglaman', '/a.PDF', 'pdf'],
    ['<p>Başvuru formu için <a href="/a.docx">tıklayınız</a>.</p>', 'Başvuru formu', '/a.docx', 'word'],
    [
      '<p><a href="/Kursiyer_Listesi.xlsx">İndir</a></p>',
      'Kursiyer Listesi',
      '/Kursiyer_Listesi.xlsx',
      'excel',
    ],
    ['<a href="/download.php?id=4">Program</a>', 'Program', '/download.php?id=4', 'other'],
    ['<iframe src="/pdfjs/viewer.html?file=%2FProgram.pdf"></iframe>', 'Program', '/Program.pdf', 'pdf'],
    [
      '<object data="/a.pdf"></object><a href="/a.pdf">Program</a><a href="/a.pdf">İndir</a>',
      'Program',
      '/a.pdf',
      'pdf',
    ],
    ['<aside><h4>Ekler</h4><a href="/a.pdf">Program</a></aside>', 'Program', '/a.pdf', 'pdf'],
  ])('reads %s', (markup, title, path, format) => {
    expect(extractContent(BODY + markup).attachments).toEqual([{ title, url: ORIGIN + path, format }]);
  });

  test.each([
    '<a href="/foto.jpg"><img src="/foto-kucuk.jpg"></a>',
    '<a href="javascript:open(\'a.pdf\')">Reglaman</a>',
    '<a href="file:///C:/a.pdf">Reglaman</a>',
    '<aside><a href="/ana-statu.pdf">Ana Statü</a></aside>',
  ])('ignores %s', (markup) => {
    expect(extractContent(BODY + markup).attachments).toEqual([]);
  });
});

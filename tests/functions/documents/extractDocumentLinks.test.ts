import { expect, test } from 'vitest';
import { extractDocumentLinks } from '../../../functions/src/documents/links/extractDocumentLinks';
import { createPageHtml, createResource } from './support/regulations';

function extractPage(body: string, sidebar?: string) {
  return extractDocumentLinks(createResource(createPageHtml('Mevzuat', body, sidebar)));
}

function listTitles(body: string, sidebar?: string): string[] {
  return extractPage(body, sidebar).documents.map(({ title }) => title);
}

test('returns the title, the kind and the absolute URL with its parameters', () => {
  expect(extractPage('<a href="/dosya/a.pdf?v=2">Sutopu Oyun Kuralları (PDF)</a>').documents).toEqual([
    {
      title: 'Sutopu Oyun Kuralları',
      kind: 'gameRule',
      linkUrl: 'https://federasyon.example/dosya/a.pdf?v=2',
    },
  ]);
});

test.each([
  [
    'a table row',
    '<table><tr><td>1</td><td>Talimat</td><td>NAME</td><td>03.03.2026</td><td><a href="URL">İndir</a></td></tr></table>',
  ],
  [
    'a card',
    '<div><h3>NAME</h3><div><span>PDF</span><a href="URL">Görüntüle</a><a href="URL">İndir</a></div></div>',
  ],
  ['a card with a category', '<div><h3>NAME</h3><div><span>Genel</span><a href="URL">İndir</a></div></div>'],
  ['the text before the link', 'NAME <a href="URL">Tıklayınız</a><br>'],
  ['the heading before the link', '<h4>NAME</h4><p><a href="URL"><img src="pdf.png"></a></p>'],
  ['the title attribute', '<a href="URL" title="NAME"><i class="icon"></i></a>'],
  [
    'a card that is one link',
    '<a href="URL"><div>Mevzuat</div><h3>NAME</h3><p>Yönetim kurulunca kabul edilen metin</p></a>',
  ],
  ['a scripted button', `<p>NAME <button onclick="window.open('URL')">Aç</button></p>`],
  ['a link with adjacent badges', '<a href="URL"><span>PDF</span>NAME<small>2 MB</small></a>'],
  ['a data-href link', '<a data-href="URL">NAME</a>'],
])('reads the title from %s', (_layout, template) => {
  const titles = ['Hakem Talimatı', 'Ödül Yönetmeliği', 'Ana Statü', 'Kamp Genelgesi'];
  const rows = titles.map((title, index) =>
    template.replace('NAME', title).replaceAll('URL', `/${index}.pdf`),
  );

  expect(listTitles(rows.join(''))).toEqual(titles);
  expect(listTitles(rows.slice(0, 2).join(''))).toEqual(titles.slice(0, 2));
});

test('falls back to the file name', () => {
  expect(listTitles('<a href="/dosya/58213Sağlık_Kurulu_Talimatı-9f3c2a1b.pdf">İndir</a>')).toEqual([
    'Sağlık Kurulu Talimatı',
  ]);
});

test('recognises a link text that is cut short by its URL', () => {
  expect(listTitles('<a href="/sayfa/kulup-tescil-islemleri-talimati">Kulüp Tescil İşl...</a>')).toEqual([
    'Kulüp Tescil İşl',
  ]);
});

test('lists a file once, under the title of its own link', () => {
  expect(listTitles('<a href="/a.pdf">İndir</a><a href="/a.pdf#page=2">Hakem Talimatı</a>')).toEqual([
    'Hakem Talimatı',
  ]);
});

test.each([
  ['Giriş Yap', '/giris'],
  ['Çerez Politikası', '/cerez.pdf'],
  ['Kişisel Verilerin Korunması Kanunu', '/kvkk'],
  ['Hakem Talimatı yayımlandı', '/haber/12'],
  ['Yeni talimat kulüpleri bekliyor', '/haber/13'],
  ['Talimatlar', '/talimatlar'],
  ['Transfer Talimatı Başvuru Formu', '/form.docx'],
  ['Vizeli Hakem Listesi', '/liste.pdf'],
  ['2026 Denetim Raporu', '/rapor.pdf'],
  ['Harcırah Talimatı', '/cetvel.xlsx'],
  ['Hakem Talimatı', 'javascript:void(0)'],
  ['Hakem Talimatı', 'https://www.facebook.com/sharer.php?u=1'],
])('rejects "%s" at %s', (text, href) => {
  expect(listTitles(`<a href="${href}">${text}</a>`)).toEqual([]);
});

test('accepts a file with an unknown kind of name in the content, but not in a sidebar', () => {
  expect(listTitles('<a href="/1.pdf">Saha Ölçüleri</a>', '<a href="/2.pdf">Kurumsal Kimlik</a>')).toEqual([
    'Saha Ölçüleri',
  ]);
});

test('rejects an event directive among the news of a sidebar', () => {
  expect(listTitles('', '<a href="/haber/7">Bahar Kupası Yarışma Talimatı</a>')).toEqual([]);
});

test('returns the sub-indexes of the same site', () => {
  const { subIndexUrls } = extractPage(
    '<a href="/yonergeler">Yönergeler</a><a href="/mevzuat/atlama">Atlama</a><a href="/iletisim">İletişim</a><a href="https://bakanlik.example/mevzuat">Mevzuat</a>',
  );

  expect(subIndexUrls).toEqual([
    'https://federasyon.example/yonergeler',
    'https://federasyon.example/mevzuat/atlama',
  ]);
});

test('names the limit when a page lists too many documents', () => {
  const links = Array.from({ length: 501 }, (_, index) => `<a href="/${index}.pdf">Hakem Talimatı</a>`);

  expect(() => extractPage(links.join(''))).toThrow('maxLinkCount=500');
});

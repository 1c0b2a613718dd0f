import { load } from 'cheerio';
import { expect, test } from 'vitest';
import { findMenuLinks } from '../../../functions/src/sources/menuLinks';

function findLinks(html: string) {
  return findMenuLinks(load(html), 'https://www.spor.example/');
}

test.each([
  ['DUYURULAR', 'listing', 'news'],
  ['Tüm Haberler »', 'listing', 'news'],
  ['Antrenör Duyuruları', 'listing', 'education'],
  ['Hakem Kursları', 'listing', 'referee'],
  ['Antrenör ve Hakem Seminerleri', 'listing', 'education'],
  ['EĞİTİM', 'section', 'education'],
  ['Merkez Hakem Kurulu', 'section', 'referee'],
  ['MHGK', 'section', 'referee'],
  ['Yönetmelik ve Talimatlar', 'documents', 'news'],
  ['Oyun Kuralları', 'documents', 'news'],
  ['2027 Faaliyet Programı', 'calendar', 'news'],
])('reads "%s" as %s in %s', (label, kind, section) => {
  expect(findLinks(`<a href="/sayfa/4">${label}</a>`)).toEqual([
    { url: 'https://www.spor.example/sayfa/4', kind, section },
  ]);
});

test.each([
  'İletişim',
  'Aday Hakem Kursu',
  'Faaliyet programı güncellendi',
  'Talimatlarda değişiklik yapıldı',
])('ignores "%s"', (label) => {
  expect(findLinks(`<a href="/sayfa/4">${label}</a>`)).toEqual([]);
});

test('reads the path of a link with a generic label', () => {
  expect(findLinks('<a href="/duyurular.php">Tümünü gör</a>')).toMatchObject([{ kind: 'listing' }]);
});

test('a submenu link takes the section of its parent', () => {
  const html = '<ul><li><a href="#">Hakemler</a><ul><li><a href="/?cat=9">Duyurular</a></li></ul></li></ul>';

  expect(findLinks(html)).toMatchObject([{ section: 'referee' }]);
});

test('keeps subdomains and ignores other sites', () => {
  const html =
    '<a href="https://mhk.spor.example/">MHK</a><a href="https://bakanlik.example/mevzuat">Mevzuat</a>';

  expect(findLinks(html)).toMatchObject([{ url: 'https://mhk.spor.example/' }]);
});

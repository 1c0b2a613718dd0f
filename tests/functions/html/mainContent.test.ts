import { expect, test } from 'vitest';
import { loadHtml } from '../../../functions/src/html/loadHtml';
import { extractMainText } from '../../../functions/src/html/mainContent';

const CONTENT = '<h1>Hakem Talimatı</h1><p>Madde 1 - Bu talimat hakemlerin görevlerini düzenler.</p>';
const EXPECTED_TEXT = 'Hakem Talimatı\nMadde 1 - Bu talimat hakemlerin görevlerini düzenler.';

function extractText(html: string): string {
  return extractMainText(loadHtml({ url: 'https://federasyon.example/', bytes: Buffer.from(html) }));
}

test.each([
  '<nav><a href="/">Ana Sayfa</a></nav>',
  '<div><a href="/1">Tarihçe</a> | <a href="/2">Kurullar</a> | <a href="/3">İletişim</a></div>',
  '<div id="siteFooter">Adres: Ulus, Ankara</div>',
  '<div><p>Adres: Ulus, Ankara</p><p>© 2027 Tüm Hakları Saklıdır</p></div>',
  '<div role="dialog">Sporcularımıza bağış yapın.</div>',
  '<div class="cookie-notice">Bu site çerez kullanır.</div>',
  '<div style="display: none">f3a91c</div>',
  '<div class="share-bar">128 paylaşım</div>',
  '<p>Facebook | Twitter | Yazdır</p>',
  '<p>GÖRÜNTÜLENME SAYISI: 1.204</p>',
  '<p>1,2B görüntüleme</p>',
  '<p>3 gün önce</p>',
  '<p>Son güncelleme: 20.03.2027 12:00</p>',
])('leaves out %s', (boilerplate) => {
  expect(extractText(`<div>${CONTENT}${boilerplate}</div>`)).toBe(EXPECTED_TEXT);
});

test.each(['right-sidebar', 'header-fixed', 'menu-open'])(
  'reads through a wrapper with the class %s',
  (className) => {
    expect(extractText(`<div class="${className}">${CONTENT}</div><footer>Ankara</footer>`)).toBe(
      EXPECTED_TEXT,
    );
  },
);

test('keeps every section of a text that spans several containers', () => {
  const renderSection = (number: number) =>
    `<section><p>Madde ${number} - ${'Hüküm metni. '.repeat(number * 30)}</p></section>`;

  expect(extractText(renderSection(1) + renderSection(9)).match(/Madde \d/g)).toEqual(['Madde 1', 'Madde 9']);
});

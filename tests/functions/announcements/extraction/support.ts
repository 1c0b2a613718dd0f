import type { Resource } from '../../../../functions/src/http/HttpClient';

export const NOW = new Date('2027-03-20T09:00:00Z');
export const ORIGIN = 'https://federasyon.example';

export function createResource(
  content: string | Buffer,
  path = '/duyurular',
  contentType?: string,
): Resource {
  return { url: new URL(path, ORIGIN).href, contentType, bytes: Buffer.from(content) };
}

export function repeatMarkup(count: number, render: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => render(index)).join('\n');
}

/** Returns 00:00 in Istanbul on a day of March 2027. */
export function getMarchTime(day: number): string {
  return new Date(Date.UTC(2027, 2, day, -3)).toISOString();
}

const MENU_LABELS = [
  'Ana Sayfa',
  'Tarihçe',
  'Yönetim Kurulu',
  'Merkez Hakem Kurulu',
  'İl Temsilcileri',
  'Kişisel Verilerin Korunması Aydınlatma Metni',
  'Talimatlar',
  'Faaliyet Programı',
  'Foto Galeri',
  'İletişim',
];

export const MENU_LINKS = MENU_LABELS.map((label, index) => `<a href="/sayfa/${index}">${label}</a>`);
export const MENU_LIST = `<ul>${MENU_LINKS.map((link) => `<li>${link}</li>`).join('')}</ul>`;

export const FOOTER_TEXT =
  'Federasyonumuz 1957 yılından bu yana sporun ülke geneline yayılması, sporcu ve antrenör yetiştirilmesi için çalışmaktadır. Bu sitede yayımlanan bilgiler kaynak gösterilmeden kullanılamaz ve çoğaltılamaz.';

/** Wraps `content` in a site's header and footer. */
export function renderPage(content: string, head = '<title>Türkiye Kano Federasyonu</title>'): string {
  return `<!doctype html><html><head>${head}</head><body>
    <header><h1><a href="/">Türkiye Kano Federasyonu</a></h1><span>20 Mart 2027 Cumartesi</span><nav>${MENU_LIST}</nav></header>
    ${content}
    <footer><p>${FOOTER_TEXT}</p>${MENU_LIST}<p>© 2027 Tüm hakları saklıdır.</p></footer>
  </body></html>`;
}

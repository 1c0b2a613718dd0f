import { getIstanbulDate } from '../../../../../domain/isoDates';

export interface Post {
  path: string;
  title: string;
  /** HTML. */
  body: string;
  publishedAt?: Date;
}

function formatDate(publishedAt: Date | undefined): string {
  return publishedAt
    ? `<span class="date">${getIstanbulDate(publishedAt).split('-').reverse().join('.')}</span>`
    : '';
}

/** `menu` maps labels to paths. */
export function renderPage(
  content: string,
  { menu = {}, head = '' }: { menu?: Record<string, string>; head?: string } = {},
) {
  const links = Object.entries(menu).map(([label, path]) => `<li><a href="${path}">${label}</a></li>`);
  return `<!doctype html><html><head><title>Örnek Spor Federasyonu</title>${head}</head><body>
    <header><nav><ul><li><a href="/">Ana Sayfa</a></li>${links.join('')}</ul></nav></header>
    <main>${content}</main><footer>Ulus, Ankara</footer></body></html>`;
}

export function renderCards(posts: Post[], nextPageUrl?: string): string {
  const cards = posts.map(
    ({ path, title, publishedAt }) =>
      `<div class="card"><h3><a href="${path}">${title}</a></h3>${formatDate(publishedAt)}</div>`,
  );
  return `<div class="cards">${cards.join('')}</div>${nextPageUrl ? `<a rel="next" href="${nextPageUrl}">Sonraki</a>` : ''}`;
}

export function renderHeadings(posts: Post[]): string {
  return posts
    .map(
      ({ title, body, publishedAt }) =>
        `<div class="entry"><h3>${title}</h3>${formatDate(publishedAt)}${body}</div>`,
    )
    .join('');
}

export function renderArticle({ title, body, publishedAt }: Post): string {
  return `<article><h1>${title}</h1>${formatDate(publishedAt)}<div class="content">${body}</div></article>`;
}

/** Every entry has the same guid, as the feeds of some CMSs do. */
export function renderFeed(posts: Post[], origin: string): string {
  const entries = posts.map(
    ({
      path,
      title,
      body,
      publishedAt,
    }) => `<item><title>${title}</title><link><![CDATA[${origin}${path}]]></link>
      <guid isPermaLink="false">1</guid>${publishedAt ? `<pubDate>${publishedAt.toUTCString()}</pubDate>` : ''}
      <content:encoded><![CDATA[${body}]]></content:encoded></item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>Duyurular</title><link>${origin}</link><description>Duyurular</description>${entries.join('')}</channel></rss>`;
}

export function renderWordpressPosts(posts: Post[], origin: string): string {
  return JSON.stringify(
    posts.map(({ path, title, body, publishedAt }) => ({
      link: origin + path,
      date_gmt: publishedAt?.toISOString().slice(0, 19),
      title: { rendered: title },
      content: { rendered: body },
    })),
  );
}

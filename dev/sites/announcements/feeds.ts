import { escapeHtml } from '../pages/html';
import type { SiteResponse } from '../server/Route';
import { getItemPath, resolveUrl } from '../sitePaths';
import type { SiteState } from '../SiteState';
import { renderItemBody } from './itemRoutes';
import { getExcerpt } from './listingMarkup';
import { getPageItems, getPositiveInteger, listPublishedItems } from './paging';
import type { SiteItem } from './SiteItem';

const UNPAGED_FEED_SIZE = 20;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

function getEscapedUrl(site: SiteState, item: SiteItem): string {
  return escapeHtml(resolveUrl(site, getItemPath(site, item)));
}

function renderRssChannel(
  site: SiteState,
  items: SiteItem[],
  renderContent: (item: SiteItem) => string,
): SiteResponse {
  const entries = items.map(
    (item) => `<item><title>${escapeHtml(item.title)}</title><link>${getEscapedUrl(site, item)}</link>
      <guid>${getEscapedUrl(site, item)}</guid><pubDate>${item.publishedAt.toUTCString()}</pubDate>
      <description>${escapeHtml(getExcerpt(item))}</description>${renderContent(item)}</item>`,
  );
  const body = `${XML_DECLARATION}
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel>
    <title>${escapeHtml(site.federation.name)}</title><link>${site.origin}/</link>
    <description>Haberler ve duyurular</description><language>tr</language>${entries.join('\n')}</channel></rss>`;
  return { contentType: 'application/rss+xml; charset=utf-8', body };
}

/** Carries excerpts only, so the crawler must request each item's page. */
export function renderRssFeed(site: SiteState): SiteResponse {
  return renderRssChannel(site, getPageItems(site, listPublishedItems(site), 1, UNPAGED_FEED_SIZE), () => '');
}

export function renderWordpressFeed(site: SiteState, query: URLSearchParams): SiteResponse {
  const items = getPageItems(site, listPublishedItems(site), getPositiveInteger(query, 'paged'));
  return renderRssChannel(
    site,
    items,
    (item) => `<content:encoded><![CDATA[${renderItemBody(site, item)}]]></content:encoded>`,
  );
}

export function renderAtomFeed(site: SiteState): SiteResponse {
  const entries = getPageItems(site, listPublishedItems(site), 1, UNPAGED_FEED_SIZE).map(
    (item) => `<entry><title>${escapeHtml(item.title)}</title><link href="${getEscapedUrl(site, item)}"/>
      <id>${getEscapedUrl(site, item)}</id><published>${item.publishedAt.toISOString()}</published>
      <updated>${item.modifiedAt.toISOString()}</updated>
      <content type="html">${escapeHtml(renderItemBody(site, item))}</content></entry>`,
  );
  const updatedAt = new Date(Math.max(...site.items.map(({ modifiedAt }) => modifiedAt.getTime())));
  const body = `${XML_DECLARATION}
    <feed xmlns="http://www.w3.org/2005/Atom"><title>${escapeHtml(site.federation.name)}</title>
    <id>${site.origin}/</id><updated>${updatedAt.toISOString()}</updated>${entries.join('\n')}</feed>`;
  return { contentType: 'application/atom+xml; charset=utf-8', body };
}

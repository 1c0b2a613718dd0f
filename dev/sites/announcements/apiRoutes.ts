import { formatIstanbulTime } from '../../../domain/isoDates';
import { escapeHtml } from '../pages/html';
import { renderJson, type Route, type SiteResponse } from '../server/Route';
import { getItemPath, resolveUrl, SOURCE_PATHS } from '../sitePaths';
import type { Platform } from '../siteProfiles';
import type { SiteState } from '../SiteState';
import { renderAtomFeed, renderRssFeed, renderWordpressFeed } from './feeds';
import { renderItemBody } from './itemRoutes';
import { getExcerpt } from './listingMarkup';
import { DEFAULT_PAGE_SIZE, getPageItems, getPositiveInteger, listPublishedItems } from './paging';
import type { SiteItem } from './SiteItem';

type SourceRenderer = (site: SiteState, query: URLSearchParams) => SiteResponse;

function formatGmtTime(time: Date): string {
  return time.toISOString().slice(0, 19);
}

function createWordpressPost(site: SiteState, item: SiteItem) {
  return {
    id: Number(item.id),
    date: formatIstanbulTime(item.publishedAt),
    date_gmt: formatGmtTime(item.publishedAt),
    modified: formatIstanbulTime(item.modifiedAt),
    modified_gmt: formatGmtTime(item.modifiedAt),
    slug: item.slug,
    status: 'publish',
    type: 'post',
    link: resolveUrl(site, getItemPath(site, item)),
    title: { rendered: escapeHtml(item.title).replaceAll('’', '&#8217;') },
    content: { rendered: renderItemBody(site, item), protected: false },
    excerpt: { rendered: `<p>${escapeHtml(getExcerpt(item))}</p>`, protected: false },
  };
}

function renderWordpressPosts(site: SiteState, query: URLSearchParams): SiteResponse {
  const items = listPublishedItems(site);
  if (query.get('orderby') === 'modified')
    items.sort((left, right) => right.modifiedAt.getTime() - left.modifiedAt.getTime());
  const pageNumber = getPositiveInteger(query, 'page');
  const pageSize = getPositiveInteger(query, 'per_page', DEFAULT_PAGE_SIZE);
  const pageCount = Math.ceil(items.length / pageSize);
  if (pageNumber > Math.max(pageCount, 1))
    return { ...renderJson({ code: 'rest_post_invalid_page_number' }), status: 400 };
  return {
    ...renderJson(
      getPageItems(site, items, pageNumber, pageSize).map((item) => createWordpressPost(site, item)),
    ),
    headers: { 'X-WP-Total': String(items.length), 'X-WP-TotalPages': String(pageCount) },
  };
}

function renderNewsApi(site: SiteState): SiteResponse {
  const items = listPublishedItems(site);
  const data = getPageItems(site, items, 1, items.length).map((item) => ({
    id: Number(item.id),
    headline: item.title,
    slug: item.slug,
    content: renderItemBody(site, item),
    publishDate: formatIstanbulTime(item.publishedAt),
  }));
  return renderJson({ success: true, data });
}

const SOURCE_RENDERERS: Partial<Record<Platform, Record<string, SourceRenderer>>> = {
  wordpress: {
    [SOURCE_PATHS.wordpressPosts]: renderWordpressPosts,
    [SOURCE_PATHS.wordpressFeed]: renderWordpressFeed,
  },
  wordpressPlain: {
    [SOURCE_PATHS.wordpressPlainPosts]: renderWordpressPosts,
    [SOURCE_PATHS.wordpressPlainFeed]: renderWordpressFeed,
  },
  rss: { [SOURCE_PATHS.rss]: renderRssFeed },
  atom: { [SOURCE_PATHS.atom]: renderAtomFeed },
  json: { [SOURCE_PATHS.json]: renderNewsApi },
};

/** Returns the machine-readable listings of the site's platform. */
export function listApiRoutes(site: SiteState): Route[] {
  return Object.entries(SOURCE_RENDERERS[site.profile.platform] ?? {}).map(([path, renderSource]) => ({
    path,
    render: (query) => renderSource(site, query),
  }));
}

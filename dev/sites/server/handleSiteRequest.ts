import type { IncomingHttpHeaders } from 'node:http';
import { unescape } from 'node:querystring';
import { computeHash } from '../../../functions/src/hash';
import { listApiRoutes } from '../announcements/apiRoutes';
import { listItemRoutes } from '../announcements/itemRoutes';
import { listListingRoutes, renderHomePage } from '../announcements/listingRoutes';
import { listCalendarRoutes } from '../calendar/calendarRoutes';
import { listDocumentRoutes } from '../documents/documentRoutes';
import { renderPage } from '../pages/layout';
import { OUTAGE_PAGES } from '../pages/outagePages';
import { listStaticRoutes } from '../pages/staticRoutes';
import type { SiteState } from '../SiteState';
import type { Route, SiteResponse } from './Route';

const ROUTE_PROVIDERS = [
  listStaticRoutes,
  listApiRoutes,
  listListingRoutes,
  listItemRoutes,
  listDocumentRoutes,
  listCalendarRoutes,
];

/** With one of these, "/" addresses a WordPress resource and not the home page. */
const RESOURCE_PARAMETERS = ['p', 'cat', 'feed', 'rest_route'];

function trimTrailingSlash(path: string): string {
  return path.replace(/\/$/, '');
}

function matchesRoute({ path }: Route, url: URL): boolean {
  const [pathname = '', query] = path.split('?');
  return (
    trimTrailingSlash(pathname) === trimTrailingSlash(unescape(url.pathname)) &&
    [...new URLSearchParams(query)].every(([name, value]) => url.searchParams.get(name) === value)
  );
}

async function renderUrl(site: SiteState, url: URL): Promise<SiteResponse> {
  for (const listRoutes of ROUTE_PROVIDERS) {
    const route = listRoutes(site).find((candidate) => matchesRoute(candidate, url));
    if (route) return route.render(url.searchParams);
  }
  if (url.pathname === '/' && !RESOURCE_PARAMETERS.some((name) => url.searchParams.has(name)))
    return renderHomePage(site);
  return {
    ...renderPage(site, 'Sayfa bulunamadı', '<p>Aradığınız sayfa kaldırılmış olabilir.</p>'),
    status: 404,
  };
}

function applyValidators(
  site: SiteState,
  response: SiteResponse,
  requestHeaders: IncomingHttpHeaders,
): SiteResponse {
  const etag = `"${computeHash(response.body)}"`;
  const lastModified = site.lastModifiedByEtag.get(etag) ?? site.getCurrentTime().toUTCString();
  site.lastModifiedByEtag.set(etag, lastModified);

  const headers = { ...response.headers, ETag: etag, 'Last-Modified': lastModified };
  const requestEtag = requestHeaders['if-none-match'];
  const isUnchanged = requestEtag
    ? requestEtag === etag
    : requestHeaders['if-modified-since'] === lastModified;
  return isUnchanged ? { ...response, headers, status: 304, body: '' } : { ...response, headers };
}

async function createResponse(
  site: SiteState,
  url: URL,
  requestHeaders: IncomingHttpHeaders,
): Promise<SiteResponse | undefined> {
  if (site.availability === 'hanging') return undefined;
  if (site.availability !== 'up') return OUTAGE_PAGES[site.availability];
  const response = await renderUrl(site, url);
  return site.profile.hasValidators && !response.status
    ? applyValidators(site, response, requestHeaders)
    : response;
}

/** Resolves to `undefined` when the site hangs. */
export async function handleSiteRequest(
  site: SiteState,
  url: URL,
  requestHeaders: IncomingHttpHeaders,
): Promise<SiteResponse | undefined> {
  site.totalRequestCount += 1;
  site.traffic.requestCount += 1;
  const response = await createResponse(site, url, requestHeaders);
  site.traffic.byteCount += Buffer.byteLength(response?.body ?? '');
  return response;
}

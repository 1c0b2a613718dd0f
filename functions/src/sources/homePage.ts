import type { Resource } from '../http/HttpClient';
import type { JobContext } from '../jobs/FederationJob';
import { canonicalizeUrl } from './canonicalUrl';
import { UnexpectedContentError } from './errors';

const CANONICAL_HOME_URL =
  /^https:\/\/[^/]+\/(tr\/?)?((index|default|home|ana-?sayfa)(\.\w+)?)?(\?aspxerrorpath=.*)?$/i;

function isHomeUrl(url: string): boolean {
  return CANONICAL_HOME_URL.test(canonicalizeUrl(url));
}

/** Many sites answer an unknown URL with a redirect to the home page instead of HTTP 404. */
export function assertNotRedirectedHome(requestedUrl: string, resource: Resource): void {
  if (isHomeUrl(resource.url) && !isHomeUrl(requestedUrl)) {
    throw new UnexpectedContentError(`Request to ${requestedUrl} was redirected to the home page`);
  }
}

/** A site whose listings need a browser usually builds its menu with scripts too. */
export function fetchHomePage(homeUrl: string, { httpClient, pageRenderer }: JobContext): Promise<Resource> {
  return pageRenderer ? pageRenderer.renderPage(homeUrl) : httpClient.fetchResource(homeUrl, 'page');
}

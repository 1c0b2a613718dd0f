import type { SiteResponse } from '../server/Route';
import type { Availability } from '../SiteState';
import { HTML_CONTENT_TYPE } from './html';

function createBarePage(status: number, title: string, content: string): SiteResponse {
  const body = `<!doctype html><html><head><title>${title}</title></head><body><h1>${title}</h1>${content}</body></html>`;
  return { status, contentType: HTML_CONTENT_TYPE, body };
}

/** The response to every request while a site has that availability. */
export const OUTAGE_PAGES: Record<Exclude<Availability, 'up' | 'hanging'>, SiteResponse> = {
  down: createBarePage(
    503,
    'Service Unavailable',
    '<p>The server is temporarily unable to service your request.</p>',
  ),
  blocked: createBarePage(403, 'Forbidden', '<p>You do not have permission to access this resource.</p>'),
  challenge: createBarePage(
    200,
    'Just a moment...',
    `<p>Checking your browser before accessing the site.</p>
    <noscript>Enable JavaScript and cookies to continue</noscript><form id="challenge-form" method="post"></form>
    <script src="/cdn-cgi/challenge-platform/h/b/orchestrate/chl_page/v1"></script>`,
  ),
  maintenance: createBarePage(
    200,
    'Sitemiz bakımda',
    '<p>Bakım çalışması nedeniyle kısa bir süre hizmet veremiyoruz.</p>',
  ),
};

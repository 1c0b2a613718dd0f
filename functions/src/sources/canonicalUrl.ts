import { INLINE_ITEM_FRAGMENT_PREFIX } from '../announcements/article';

const TRACKING_PARAMETER =
  /^(utm_.*|mc_[ce]id|[fg]b?clid|[yd]clid|msclkid|igshid|_g[al]|phpsessid|jsessionid)$/i;
const SESSION_PATH_PARAMETER = /;jsessionid=[^/]*/i;
const PERCENT_ESCAPE = /%[0-9a-f]{2}/gi;
const UNRESERVED_CHARACTER = /[\w.~-]/;
/** Single-page sites address their items as `#/haber/12` or `#!/haber/12`. */
const ROUTE_FRAGMENT = /^#[/!]./;

function normalizeEscape(escape: string): string {
  const character = String.fromCharCode(Number.parseInt(escape.slice(1), 16));
  return UNRESERVED_CHARACTER.test(character) ? character : escape.toUpperCase();
}

/**
 * Returns one string for all spellings of an absolute URL: scheme, `www`, trailing slash, percent-encoding,
 * parameter order, tracking parameters and anchors. The result is an identity key. Do not request it.
 */
export function canonicalizeUrl(url: string): string {
  const { host, pathname, searchParams, hash } = new URL(url);
  const path = pathname
    .replace(SESSION_PATH_PARAMETER, '')
    .replace(PERCENT_ESCAPE, normalizeEscape)
    .split('/')
    .filter(Boolean)
    .join('/');
  const parameters = new URLSearchParams(
    [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name)),
  );
  parameters.sort();
  const query = parameters.size > 0 ? `?${parameters.toString()}` : '';
  const fragment = ROUTE_FRAGMENT.test(hash) || hash.startsWith(INLINE_ITEM_FRAGMENT_PREFIX) ? hash : '';
  return `https://${host.replace(/^www\./, '')}/${path}${query}${fragment}`;
}

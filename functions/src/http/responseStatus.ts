import { foldText } from '../../../domain/turkishText';
import { AccessBlockedError, HttpStatusError } from './errors';
import { getHeader, isSuccessStatus, type RawResponse } from './messages';

const BLOCKED_STATUSES = new Set([401, 403, 451]);
const INSPECTED_BYTE_COUNT = 32 * 1024;

const TITLE_PATTERN = /<title[^<>]{0,200}>([^<]{1,200})</i;

/** Whole folded titles, so that an announcement which only mentions a security check is not matched. */
const CHALLENGE_TITLE_PATTERNS = [
  /^(just a moment|one moment, please|bir dakika,? lutfen|lutfen bekleyin(iz)?)\W*$/,
  /^(access denied|request rejected|erisim engellendi|ddos-guard)\W*$/,
  /^((bot|human) verification|security check|guvenlik (kontrolu|dogrulamasi))\W*$/,
  /^(attention required! \| cloudflare|checking your browser|sucuri website firewall)/,
  /^tarayiciniz (kontrol ediliyor|dogrulaniyor)/,
];

/** Cloudflare and Imperva also inject scripts into ordinary pages; these markers occur in challenges only. */
const CHALLENGE_MARKERS = [
  '_cf_chl_opt',
  'cf-browser-verification',
  'Incapsula incident ID',
  'sucuri_cloudproxy_js',
  '/.well-known/sgcaptcha/',
];

function isChallengePage(response: RawResponse): boolean {
  if (getHeader(response, 'cf-mitigated') === 'challenge') return true;
  if (!/html/i.test(getHeader(response, 'content-type') ?? 'text/html')) return false;
  const html = response.bytes.toString('utf8', 0, INSPECTED_BYTE_COUNT);
  const title = foldText(TITLE_PATTERN.exec(html)?.[1] ?? '').trim();
  return (
    CHALLENGE_TITLE_PATTERNS.some((pattern) => pattern.test(title)) ||
    CHALLENGE_MARKERS.some((marker) => html.includes(marker))
  );
}

/** Throws unless `response` has a 2xx status and is the site's own content. */
export function assertSuccessResponse(response: RawResponse): void {
  const { url, status } = response;
  if (isChallengePage(response)) {
    throw new AccessBlockedError(`Request to ${url.href} returned a challenge page with status=${status}`);
  }
  if (BLOCKED_STATUSES.has(status)) {
    throw new AccessBlockedError(`Request to ${url.href} was refused with status=${status}`);
  }
  if (!isSuccessStatus(status)) throw new HttpStatusError(url.href, status);
}

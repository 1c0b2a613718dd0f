import { unescape as decodePercentEncoding } from 'node:querystring';
import { computeHash } from '../../hash';
import type { Article } from '../article';

/** Increment when a change to extraction or hashing can give an unchanged page another hash. */
export const EXTRACTOR_VERSION = 1;

/** Cache busters, signatures and session ids, which differ between requests for one file. */
const VOLATILE_PARAMETER_PATTERN =
  /^(_|v|t|ts|ver|time(stamp)?|rnd|rand(om)?|(no)?cache|refresh|expires?|sig(nature)?|.*(token|nonce|sessid|sessionid)|(utm_|x-amz-|x-goog-).*)$/i;

/** Leaves out the scheme and the host, which change when a site moves to HTTPS or to a CDN. */
function getAttachmentKey(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const parameters = [...searchParams].filter(([name]) => !VOLATILE_PARAMETER_PATTERN.test(name));
  return [decodePercentEncoding(pathname), ...parameters.map((pair) => pair.join('=')).sort()].join('&');
}

/** Returns a hash that changes with the wording or the attached files, and not with their layout. */
export function computeContentHash(article: Pick<Article, 'title' | 'body' | 'attachments'>): string {
  const texts = [article.title, article.body].map((text) => text.replace(/\s+/g, ''));
  const attachmentKeys = article.attachments.map(({ url }) => getAttachmentKey(url)).sort();
  return computeHash(JSON.stringify([...texts, attachmentKeys]));
}

import { decodeLeadingText } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';

export type ListingFormat = 'json' | 'feed' | 'html';

const FIRST_ELEMENT_PATTERN = /<(?:\w+:)?([a-z]+)[\s>]/i;
const FEED_ROOT_NAMES = ['rss', 'feed', 'rdf'];

/** Reads the format from the bytes, because servers label feeds and JSON as `text/html` too. */
export function detectListingFormat(resource: Resource): ListingFormat {
  const text = decodeLeadingText(resource);
  if (/^\s*[[{]/.test(text)) return 'json';
  const rootName = FIRST_ELEMENT_PATTERN.exec(text)?.[1]?.toLowerCase() ?? '';
  return FEED_ROOT_NAMES.includes(rootName) ? 'feed' : 'html';
}

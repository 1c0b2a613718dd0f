import type { Timestamp } from '../../../../domain/primitives';
import { computeHash } from '../../hash';
import { INLINE_ITEM_FRAGMENT_PREFIX, type ListingItem } from '../article';
import { getFirstPageUrl } from './pageNumber';
import { getTextKey } from './titleText';

const FRAGMENT_HASH_LENGTH = 12;

/**
 * Returns the URL of an item that has no page of its own. It stays the same when the item moves to another
 * position or page, and when its body is edited.
 */
export function createInlineItemUrl(
  listingUrl: string,
  title: string,
  publishedAt: Timestamp | undefined,
): string {
  const url = getFirstPageUrl(listingUrl);
  const hash = computeHash([getTextKey(title), publishedAt].join('\n'));
  url.hash = INLINE_ITEM_FRAGMENT_PREFIX + hash.slice(0, FRAGMENT_HASH_LENGTH);
  return url.href;
}

/**
 * Numbers the inline items that share a title and a date. Counting starts at the end of the listing, so a
 * new item does not change the URLs of older ones.
 */
export function disambiguateInlineUrls(items: ListingItem[]): ListingItem[] {
  const counts = new Map<string, number>();
  const numberedItems = items.toReversed().map((item) => {
    if (!item.sourceUrl.includes(INLINE_ITEM_FRAGMENT_PREFIX)) return item;
    const ordinal = (counts.get(item.sourceUrl) ?? 0) + 1;
    counts.set(item.sourceUrl, ordinal);
    return ordinal === 1 ? item : { ...item, sourceUrl: `${item.sourceUrl}-${ordinal}` };
  });
  return numberedItems.reverse();
}

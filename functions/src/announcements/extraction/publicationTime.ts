import type { Timestamp } from '../../../../domain/primitives';
import { parsePublicationTime } from '../../text/turkishDates';
import type { Article, ListingItem } from '../article';

/** Content management systems print an unset date as the Unix epoch or earlier. */
const MIN_PUBLICATION_TIME = '1995';

/** Returns the time of the first of `dateTexts` that is a plausible date. */
export function parseFirstTime(dateTexts: (string | null | undefined)[], now: Date): Timestamp | undefined {
  for (const dateText of dateTexts) {
    const time = dateText && parsePublicationTime(dateText, now);
    if (time && time > MIN_PUBLICATION_TIME) return time;
  }
  return undefined;
}

/** Prefers the listing's date, unless it lacks a year or is relative. */
export function choosePublicationTime(
  item: Pick<ListingItem, 'publishedAt' | 'isDateApproximate'>,
  article: Pick<Article, 'publishedAt'>,
): Timestamp | undefined {
  if (item.isDateApproximate) return article.publishedAt ?? item.publishedAt;
  return item.publishedAt ?? article.publishedAt;
}

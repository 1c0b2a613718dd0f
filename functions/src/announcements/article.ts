import type { Attachment } from '../../../domain/announcement';
import type { Timestamp } from '../../../domain/primitives';

export interface ArticleContent {
  /** NFC plain text with one paragraph, list item or table row per line. A tab separates table cells. */
  body: string;
  attachments: Attachment[];
}

/** What an announcement's own page says. */
export interface Article extends ArticleContent {
  title: string;
  /** A date without a time of day is 00:00 in Europe/Istanbul. */
  publishedAt?: Timestamp;
}

/** What a listing says about one announcement. */
export interface ListingItem {
  title: string;
  sourceUrl: string;
  publishedAt?: Timestamp;
  /** True when the listing gives no year or a relative time. The date on the item's own page is then better. */
  isDateApproximate?: boolean;
  /** Set when the listing carries the whole announcement, so that `sourceUrl` needs no request. */
  content?: ArticleContent;
}

/** Starts the URL fragment that identifies an item without a page of its own within its listing. */
export const INLINE_ITEM_FRAGMENT_PREFIX = '#item-';

/** The part of a site that a listing belongs to. */
export const SOURCE_SECTIONS = ['news', 'education', 'referee'] as const;
export type SourceSection = (typeof SOURCE_SECTIONS)[number];

import { z } from 'zod';
import { announcementSchema } from '../../../../../domain/announcement';
import { getIstanbulDate } from '../../../../../domain/isoDates';
import { isoDateSchema, type Timestamp } from '../../../../../domain/primitives';
import { createRecordId } from '../../../hash';
import { canonicalizeUrl } from '../../../sources/canonicalUrl';
import { INLINE_ITEM_FRAGMENT_PREFIX, SOURCE_SECTIONS, type Article } from '../../article';
import { computeContentHash } from '../../extraction/contentHash';
import { getTextKey } from '../../extraction/titleText';
import { validatorsSchema } from './crawlState';

/** A route is one way to read an item's content: its own page, or the key of a source that carries content. */
export const PAGE_ROUTE = 'page';

/** Items are grouped by the last digit of their id, so that all of them can be read in bounded batches. */
export const PARTITIONS = [...'0123456789abcdef'];

/** The private record of one announcement. It is the source of truth; the public record is a copy. */
export const storedItemSchema = z.object({
  announcement: announcementSchema.omit({ updatedAt: true }),
  /** Redacted, like `documentText`. */
  body: z.string(),
  /** The text of the attachment, for a page that is no more than its cover note. */
  documentText: z.string().optional(),
  section: z.enum(SOURCE_SECTIONS),
  /** Other URLs under which the item is or was listed. */
  aliasUrls: z.array(z.string()),
  needsRendering: z.boolean(),
  /** The route that `body` came from. Absent until the content has been read. */
  contentRoute: z.string().optional(),
  /** Routes extract slightly different text, so a hash is only ever compared with that of the same route. */
  baselines: z.array(
    z.object({
      route: z.string(),
      hash: z.string(),
      extractorVersion: z.number(),
      validators: validatorsSchema.optional(),
    }),
  ),
  files: z.array(z.object({ url: z.string(), hash: z.string(), validators: validatorsSchema.default({}) })),
  /** The last check answered 404 or 410. */
  isMissing: z.boolean().optional(),
  /** A migration broke the item's URL, and no listing has shown its new one. It is no longer checked. */
  isOrphaned: z.boolean().optional(),
  titleKey: z.string(),
  /** Absent when the source gave no date. */
  publishedDay: isoDateSchema.optional(),
  partition: z.string(),
});
export type StoredItem = z.infer<typeof storedItemSchema>;

/** True for a heading without a page of its own. */
export function isInlineUrl(url: string): boolean {
  return new URL(url).hash.startsWith(INLINE_ITEM_FRAGMENT_PREFIX);
}

/** Returns the identity of an item URL. The key of an item's first URL is its id. */
export function getItemKey(federationId: string, url: string): string {
  return createRecordId(federationId, canonicalizeUrl(url));
}

/** True when any URL of `item` has one of `keys`. */
export function isListedIn({ announcement, aliasUrls }: StoredItem, keys: ReadonlySet<string>): boolean {
  return [announcement.sourceUrl, ...aliasUrls].some((url) =>
    keys.has(getItemKey(announcement.federationId, url)),
  );
}

export function getFullText({ body, documentText }: Pick<StoredItem, 'body' | 'documentText'>): string {
  return [body, documentText].filter(Boolean).join('\n');
}

/** Returns the length of the body without the labels of its attachment links. */
export function getOwnTextLength({ announcement, body }: StoredItem): number {
  return announcement.attachments.reduce((text, { title }) => text.replace(title, ''), body).trim().length;
}

export function setContent(item: StoredItem, article: Article): void {
  item.announcement.title = article.title;
  item.announcement.attachments = article.attachments;
  item.announcement.contentHash = computeContentHash(article);
  item.body = article.body;
  item.titleKey = getTextKey(article.title);
}

/** Dates an undated item. A time after `firstSeenAt` is an event's date or a typing error, and is ignored. */
export function setPublicationTime(item: StoredItem, publishedAt: Timestamp | undefined): void {
  if (item.publishedDay || !publishedAt || publishedAt > item.announcement.firstSeenAt) return;
  item.announcement.publishedAt = publishedAt;
  item.announcement.isDateUnknown = undefined;
  item.publishedDay = getIstanbulDate(publishedAt);
}

export function markPresent(item: StoredItem): void {
  item.announcement.removedAt = undefined;
  item.isMissing = undefined;
  item.isOrphaned = undefined;
}

/** Returns an undated item without content. */
export function createEmptyItem(federationId: string, sourceUrl: string, firstSeenAt: Timestamp): StoredItem {
  const id = getItemKey(federationId, sourceUrl);
  return {
    announcement: {
      id,
      federationId,
      sourceUrl,
      firstSeenAt,
      publishedAt: firstSeenAt,
      title: '',
      summary: '',
      category: 'general',
      coachLevels: [],
      attachments: [],
      contentHash: '',
    },
    body: '',
    section: 'news',
    aliasUrls: [],
    needsRendering: false,
    baselines: [],
    files: [],
    titleKey: '',
    partition: id.slice(-1),
  };
}

import { getIstanbulDate } from '../../../../../domain/isoDates';
import type { Timestamp } from '../../../../../domain/primitives';
import { captureError } from '../../../sources/errors';
import { choosePublicationTime } from '../../extraction/publicationTime';
import { sanitizeArticle } from '../content/articleContent';
import { readItemPage } from '../content/itemPage';
import type { CrawlRun } from '../CrawlRun';
import { getSourceKey, type CrawlSource } from '../listings/crawlSource';
import type { ListedItem } from '../listings/listingPage';
import {
  createEmptyItem,
  markPresent,
  PAGE_ROUTE,
  setContent,
  setPublicationTime,
  type StoredItem,
} from '../state/storedItem';
import { adoptReading } from './revisions';

const MAX_ALIAS_COUNT = 4;

/** Listings often give only the day. */
function addsTimeOfDay(pageTime?: Timestamp, listingTime?: Timestamp): boolean {
  if (!pageTime || !listingTime) return false;
  return pageTime > listingTime && getIstanbulDate(pageTime) === getIstanbulDate(listingTime);
}

/** Builds the item for an unknown URL. With an `error`, it holds only what the listing says. */
export async function readDraftItem(
  listedItem: ListedItem,
  source: CrawlSource,
  run: CrawlRun,
): Promise<{ draft: StoredItem; error?: Error }> {
  const { url, title, publishedAt: listingTime, article } = listedItem;
  const draft = createEmptyItem(run.federationId, url, run.getCurrentTime().toISOString());
  draft.needsRendering = source.format === 'rendered';
  setContent(draft, sanitizeArticle({ title, body: '', attachments: [] }));
  if (article) {
    await adoptReading({ item: draft, route: getSourceKey(source), article }, run);
    return { draft };
  }

  const page = await captureError(readItemPage(draft, run));
  if (!page || page instanceof Error) {
    setPublicationTime(draft, listingTime);
    return { draft, error: page };
  }
  const chosenTime = choosePublicationTime(listedItem, page.article);
  if (addsTimeOfDay(page.article.publishedAt, chosenTime))
    setPublicationTime(draft, page.article.publishedAt);
  setPublicationTime(draft, chosenTime);
  await adoptReading({ item: draft, route: PAGE_ROUTE, ...page }, run);
  return { draft };
}

export function addAliasUrl(item: StoredItem, url: string): void {
  item.aliasUrls = [url, ...item.aliasUrls].slice(0, MAX_ALIAS_COUNT);
}

/** Gives `item` the URL and content of `draft`. Its id and dates stay, and it is not marked as revised. */
export function moveItem(item: StoredItem, draft: StoredItem): void {
  addAliasUrl(item, item.announcement.sourceUrl);
  if (draft.contentRoute) {
    setContent(item, { ...draft.announcement, body: draft.body });
    item.documentText = draft.documentText;
  }
  if (draft.publishedDay) setPublicationTime(item, draft.announcement.publishedAt);
  item.announcement.sourceUrl = draft.announcement.sourceUrl;
  item.needsRendering = draft.needsRendering;
  item.contentRoute = draft.contentRoute;
  item.baselines = draft.baselines;
  item.files = draft.files;
  markPresent(item);
}

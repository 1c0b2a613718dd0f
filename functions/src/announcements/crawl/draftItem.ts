import { captureError } from '../../sources/errors';
import { getIstanbulDate } from '../../text/isoDates';
import { sanitizeArticle } from './articleContent';
import type { CrawlRun } from './CrawlRun';
import { getSourceKey, type CrawlSource } from './crawlSource';
import { readItemPage } from './itemPage';
import type { ListedItem } from './listingPage';
import { adoptReading } from './revisions';
import {
  createEmptyItem,
  markPresent,
  PAGE_ROUTE,
  setContent,
  setPublicationTime,
  type StoredItem,
} from './storedItem';

const MAX_ALIAS_COUNT = 4;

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
  // The listing's date is the more reliable one, and the page often adds the time of day.
  const pageTime = page.article.publishedAt;
  if (
    listingTime &&
    pageTime &&
    pageTime > listingTime &&
    getIstanbulDate(pageTime) === getIstanbulDate(listingTime)
  ) {
    setPublicationTime(draft, pageTime);
  }
  setPublicationTime(draft, listingTime);
  await adoptReading({ item: draft, route: PAGE_ROUTE, ...page }, run);
  return { draft };
}

export function addAliasUrl(item: StoredItem, url: string): void {
  item.aliasUrls = [url, ...item.aliasUrls].slice(0, MAX_ALIAS_COUNT);
}

/** Gives `item` the URL and content of `draft`. Its id and dates stay, and it is not marked as revised. */
export function moveItem(item: StoredItem, draft: StoredItem): void {
  addAliasUrl(item, item.announcement.sourceUrl);
  setContent(item, { ...draft.announcement, body: draft.body });
  if (draft.publishedDay) setPublicationTime(item, draft.announcement.publishedAt);
  item.announcement.sourceUrl = draft.announcement.sourceUrl;
  item.documentText = draft.documentText;
  item.needsRendering = draft.needsRendering;
  item.contentRoute = draft.contentRoute;
  item.baselines = draft.baselines;
  item.files = draft.files;
  markPresent(item);
}

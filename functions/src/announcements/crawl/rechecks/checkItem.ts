import { isNotFoundError } from '../../../http/errors';
import { captureError, isTransientError } from '../../../sources/errors';
import { readItemPage } from '../content/itemPage';
import type { CrawlRun } from '../CrawlRun';
import { findBaseline, type Reading } from '../items/revisions';
import { isInlineUrl, PAGE_ROUTE, type StoredItem } from '../state/storedItem';

/** The item exists unless the check has an `error`. */
export interface ItemCheck {
  item: StoredItem;
  /** A listing of this run carries the item's content, and outranks its page. */
  isCarried: boolean;
  /** The page answered and has a baseline to compare with. */
  isCompared?: boolean;
  /** Absent when the page was not requested or answered HTTP 304. */
  reading?: Reading;
  error?: Error;
}

/** An announcement that was posted in two sections survives the deletion of one copy. */
async function switchToLiveAlias(item: StoredItem, run: CrawlRun): Promise<Reading | undefined> {
  for (const url of item.aliasUrls.filter((aliasUrl) => !isInlineUrl(aliasUrl))) {
    const page = await captureError(readItemPage(item, run, { url }));
    if (!page || page instanceof Error) continue;
    item.aliasUrls = item.aliasUrls.map((aliasUrl) =>
      aliasUrl === url ? item.announcement.sourceUrl : aliasUrl,
    );
    item.announcement.sourceUrl = url;
    item.baselines = item.baselines.filter(({ route }) => route !== PAGE_ROUTE);
    return { item, route: PAGE_ROUTE, ...page };
  }
  return undefined;
}

/** Sends a conditional request for the item's own URL. */
export async function checkItem(item: StoredItem, isCarried: boolean, run: CrawlRun): Promise<ItemCheck> {
  const url = item.announcement.sourceUrl;
  if (isInlineUrl(url)) return { item, isCarried };

  const baseline = findBaseline(item, PAGE_ROUTE);
  const page = await captureError(readItemPage(item, run, { validators: baseline?.validators }));
  if (!(page instanceof Error)) {
    const reading = page && { item, route: PAGE_ROUTE, ...page };
    return { item, isCarried, isCompared: baseline !== undefined, reading };
  }

  const reading = isTransientError(page) ? undefined : await switchToLiveAlias(item, run);
  if (reading) return { item, isCarried, reading };
  // The page of an item from an API is often an empty shell for scripts.
  if (isCarried && !isNotFoundError(page)) return { item, isCarried };
  run.logger.info('Recheck failed', { federationId: run.federationId, url, error: String(page) });
  return { item, isCarried, error: page };
}

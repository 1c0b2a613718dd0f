import { differenceInDays } from 'date-fns/differenceInDays';
import { HttpStatusError } from '../../../http/errors';
import { captureError, isTransientError, UnexpectedContentError } from '../../../sources/errors';
import { findNextPageUrl } from '../../extraction/nextPage';
import type { CrawlRun } from '../CrawlRun';
import { MONITORED_DAYS } from '../rechecks/recheckSchedule';
import { isInlineUrl } from '../state/storedItem';
import type { CrawlSource } from './crawlSource';
import { isDatedListing, isOtherLinkGroup, readListingPage, type ListingPage } from './listingPage';

interface PagingOptions {
  source: CrawlSource;
  /** The first page of the previous read. */
  knownKeys: ReadonlySet<string>;
  isFullRead: boolean;
}

const FIRST_CRAWL_PAGE_COUNT = 3;
const MAX_PAGE_COUNT = 20;
/** After a migration no URL is known, and every item that a phone still keeps needs its new URL. */
const MAX_ITEM_AGE_DAYS = 365;

function needsNextPage(
  { items }: ListingPage,
  { source, knownKeys, isFullRead }: PagingOptions,
  now: Date,
): boolean {
  const oldestTime = items.at(-1)?.publishedAt;
  if (oldestTime && differenceInDays(now, oldestTime) > MAX_ITEM_AGE_DAYS) return false;
  // A known item in the upper half of a page can be pinned there, with unknown items on the next page.
  if (!items.slice(Math.floor(items.length / 2)).some(({ key }) => knownKeys.has(key))) return true;

  // An item without a page of its own can be rechecked only through its listing.
  const lacksItemPages = source.format === 'json' || items.some(({ url }) => isInlineUrl(url));
  return isFullRead && lacksItemPages && differenceInDays(now, oldestTime ?? now) < MONITORED_DAYS;
}

/** Past the last page, WordPress answers 400, feeds answer 404, and other sites redirect to the home page. */
function isEndOfListing(error: Error): boolean {
  return (
    error instanceof UnexpectedContentError || (error instanceof HttpStatusError && !isTransientError(error))
  );
}

/** Returns the items of `firstPage` and of the pages after it, up to the first that has known items. */
export async function readLaterPages(firstPage: ListingPage, options: PagingOptions, run: CrawlRun) {
  const { source, knownKeys } = options;
  const maxPageCount = run.state.firstCrawlAt ? MAX_PAGE_COUNT : FIRST_CRAWL_PAGE_COUNT;
  const itemsByKey = new Map(firstPage.items.map((item) => [item.key, item]));
  const createResult = (hasUnreadPages: boolean) => ({ items: [...itemsByKey.values()], hasUnreadPages });

  let page = firstPage;
  for (let pageCount = 1; pageCount < maxPageCount; pageCount += 1) {
    const url = needsNextPage(page, options, run.now) && findNextPageUrl(page.response);
    if (!url) break;
    if (run.isOutOfTime()) return createResult(true);

    const nextPage = await captureError(readListingPage({ source, url }, run));
    if (nextPage instanceof Error) return createResult(!isEndOfListing(nextPage));
    // A site that ignores the page parameter repeats its first page.
    if (!nextPage || nextPage.items.every(({ key }) => itemsByKey.has(key))) break;
    if (isDatedListing(page.items) && isOtherLinkGroup(nextPage, knownKeys)) break;
    for (const item of nextPage.items) itemsByKey.set(item.key, itemsByKey.get(item.key) ?? item);
    page = nextPage;
  }
  return createResult(false);
}

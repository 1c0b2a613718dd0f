import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { HttpStatusError, RequestTimeoutError } from '../../../http/errors';
import type { CacheValidators } from '../../../http/HttpClient';
import { captureError, isTransientError, UnexpectedContentError } from '../../../sources/errors';
import { EXTRACTOR_VERSION } from '../../extraction/contentHash';
import { findNextPageUrl } from '../../extraction/nextPage';
import type { CrawlRun } from '../CrawlRun';
import type { SourceState } from '../state/crawlState';
import { getSourceKey, type CrawlSource } from './crawlSource';
import {
  getRequestUrl,
  isDatedListing,
  readListingPage,
  type ListedItem,
  type ListingPage,
} from './listingPage';

export interface Listing {
  firstPageItems: ListedItem[];
  /** The items of every page that was read, each once, in listing order. */
  items: ListedItem[];
  validators: CacheValidators;
  hasUnreadPages: boolean;
}

/** Has neither `listing` nor `error` when the source answered HTTP 304. */
export interface SourceRead {
  source: CrawlSource;
  previous: SourceState;
  listing?: Listing;
  error?: Error;
}

const FIRST_CRAWL_PAGE_COUNT = 3;
const MAX_PAGE_COUNT = 20;
/** After a migration no URL is known, and every item that a phone still keeps needs its new URL. */
const MAX_ITEM_AGE_DAYS = 365;
/** Some servers keep answering 304 after a change. */
const MAX_VALIDATOR_AGE_HOURS = 24;
/** Undated links that replace a dated listing for this long are its new design. */
const REDESIGN_CONFIRMATION_HOURS = 72;

function getUsableValidators({ validators, downloadedAt }: SourceState, { now, state }: CrawlRun) {
  const isRecent =
    downloadedAt !== undefined && differenceInHours(now, downloadedAt) < MAX_VALIDATOR_AGE_HOURS;
  return isRecent && state.extractorVersion === EXTRACTOR_VERSION ? validators : undefined;
}

/** A known item in the upper half of a page can be pinned there, with unknown items on the next page. */
function hasReachedKnownItems({ items }: ListingPage, knownKeys: ReadonlySet<string>): boolean {
  return items.slice(Math.floor(items.length / 2)).some(({ key }) => knownKeys.has(key));
}

/** On a page whose item list is empty, the extractor can find another group of links, such as a menu. */
function isOtherLinkGroup({ items }: ListingPage, knownKeys: ReadonlySet<string>): boolean {
  return items.every(({ key, publishedAt }) => !publishedAt && !knownKeys.has(key));
}

function hasLostItemList(firstPage: ListingPage, previous: SourceState, now: Date): boolean {
  if (firstPage.items.length === 0) return true;
  if (
    !previous.isDated ||
    differenceInHours(now, previous.failingSince ?? now) >= REDESIGN_CONFIRMATION_HOURS
  )
    return false;
  return isOtherLinkGroup(firstPage, new Set(previous.entries.map(({ key }) => key)));
}

/** Past the last page, WordPress answers 400, feeds answer 404, and other sites redirect to the home page. */
function isEndOfListing(error: Error): boolean {
  return (
    error instanceof UnexpectedContentError || (error instanceof HttpStatusError && !isTransientError(error))
  );
}

async function readLaterPages(firstPage: ListingPage, { source, previous }: SourceRead, run: CrawlRun) {
  const maxPageCount = run.state.firstCrawlAt ? MAX_PAGE_COUNT : FIRST_CRAWL_PAGE_COUNT;
  const oldestTime = subDays(run.now, MAX_ITEM_AGE_DAYS).toISOString();
  const knownKeys = new Set(previous.entries.map(({ key }) => key));
  const itemsByKey = new Map(firstPage.items.map((item) => [item.key, item]));
  const createResult = (hasUnreadPages: boolean) => ({ items: [...itemsByKey.values()], hasUnreadPages });

  let page = firstPage;
  for (let pageCount = 1; pageCount < maxPageCount; pageCount += 1) {
    const isTooOld = (page.items.at(-1)?.publishedAt ?? oldestTime) < oldestTime;
    const url =
      isTooOld || hasReachedKnownItems(page, knownKeys) ? undefined : findNextPageUrl(page.response);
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

async function readListing(read: SourceRead, run: CrawlRun): Promise<Listing | undefined> {
  const { source, previous } = read;
  if (run.isOutOfTime()) throw new RequestTimeoutError(`The run's time budget ended before ${source.url}`);
  const validators = getUsableValidators(previous, run);
  const firstPage = await readListingPage({ source, url: getRequestUrl(source), validators }, run);
  if (!firstPage) return undefined;
  if (hasLostItemList(firstPage, previous, run.now)) {
    throw new UnexpectedContentError(`Listing ${source.url} has no items`);
  }
  const laterPages = await readLaterPages(firstPage, read, run);
  return { firstPageItems: firstPage.items, validators: firstPage.response.validators, ...laterPages };
}

/** Reads `source` back to the items of its previous read. A failure is part of the result. */
export async function readSource(source: CrawlSource, run: CrawlRun): Promise<SourceRead> {
  const key = getSourceKey(source);
  const previous = run.state.sources.find((state) => state.key === key) ?? {
    key,
    entries: [],
    incompleteReadCount: 0,
  };
  const result = await captureError(readListing({ source, previous }, run));
  return result instanceof Error
    ? { source, previous, error: result }
    : { source, previous, listing: result };
}

/** Returns what the source lists now, in listing order. */
export function getListedEntries({ previous, listing, error }: SourceRead): SourceState['entries'] {
  return error ? [] : (listing?.items ?? previous.entries);
}

export function getListedKeys(read: SourceRead): string[] {
  return getListedEntries(read).map(({ key }) => key);
}

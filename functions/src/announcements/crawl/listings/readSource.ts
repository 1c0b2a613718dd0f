import { differenceInHours } from 'date-fns/differenceInHours';
import { RequestTimeoutError } from '../../../http/errors';
import type { CacheValidators } from '../../../http/HttpClient';
import { captureError, UnexpectedContentError } from '../../../sources/errors';
import { EXTRACTOR_VERSION } from '../../extraction/contentHash';
import type { CrawlRun } from '../CrawlRun';
import { DAILY_INTERVAL_HOURS } from '../rechecks/recheckSchedule';
import type { SourceState } from '../state/crawlState';
import { getSourceKey, type CrawlSource } from './crawlSource';
import { getRequestUrl, isOtherLinkGroup, readListingPage, type ListedItem } from './listingPage';
import { readLaterPages } from './paging';

export interface Listing {
  firstPageItems: ListedItem[];
  /** The items of every page that was read, each once, in listing order. */
  items: ListedItem[];
  validators: CacheValidators;
  isFullRead: boolean;
  hasUnreadPages: boolean;
}

/** Has neither `listing` nor `error` when the source answered HTTP 304. */
export interface SourceRead {
  source: CrawlSource;
  previous: SourceState;
  listing?: Listing;
  error?: Error;
}

/** Undated links that replace a dated listing for this long are its new design. */
const REDESIGN_CONFIRMATION_HOURS = 72;

/** A full read is unconditional, because some servers keep answering 304 after a change. */
function isFullReadDue({ lastFullReadAt }: SourceState, { now, state }: CrawlRun): boolean {
  if (!lastFullReadAt || state.extractorVersion !== EXTRACTOR_VERSION) return true;
  return differenceInHours(now, lastFullReadAt) >= DAILY_INTERVAL_HOURS;
}

function expectsDates({ isDated = false, failingSince }: SourceState, now: Date): boolean {
  return isDated && differenceInHours(now, failingSince ?? now) < REDESIGN_CONFIRMATION_HOURS;
}

async function readListing({ source, previous }: SourceRead, run: CrawlRun): Promise<Listing | undefined> {
  if (run.isOutOfTime()) throw new RequestTimeoutError(`The run's time budget ended before ${source.url}`);
  const isFullRead = isFullReadDue(previous, run);
  const validators = isFullRead ? undefined : previous.validators;
  const firstPage = await readListingPage({ source, url: getRequestUrl(source), validators }, run);
  if (!firstPage) return undefined;

  const knownKeys = new Set(previous.entries.map(({ key }) => key));
  const hasOtherLinks = expectsDates(previous, run.now) && isOtherLinkGroup(firstPage, knownKeys);
  if (firstPage.items.length === 0 || hasOtherLinks) {
    throw new UnexpectedContentError(`Listing ${source.url} has no items`);
  }
  const laterPages = await readLaterPages(firstPage, { source, knownKeys, isFullRead }, run);
  return {
    firstPageItems: firstPage.items,
    validators: firstPage.response.validators,
    isFullRead,
    ...laterPages,
  };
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

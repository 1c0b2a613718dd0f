import { differenceInDays } from 'date-fns/differenceInDays';
import type { Timestamp } from '../../../../../domain/primitives';
import { SpamContentError } from '../../../sources/errors';
import type { CrawlRun } from '../CrawlRun';
import type { IngestedRead } from '../items/ingestListing';
import type { SourceState } from '../state/crawlState';
import { isListedIn } from '../state/storedItem';
import { isDatedListing, type ListedItem } from './listingPage';

/** A source whose newest item is older than this does not replace one that fails. */
const STALE_SOURCE_DAYS = 60;
/** A listing that fails this long while the site keeps publishing has been closed. */
const CLOSED_SOURCE_DAYS = 7;

function findNewestItem(
  items: ListedItem[],
  previous: SourceState,
  now: Timestamp,
): SourceState['newestItem'] {
  const [newestDatedItem] = items
    .flatMap(({ key, publishedAt }) => (publishedAt && publishedAt <= now ? [{ key, publishedAt }] : []))
    .sort((left, right) => right.publishedAt.localeCompare(left.publishedAt));
  if (newestDatedItem) return newestDatedItem;
  const key = items[0]?.key;
  return key && key !== previous.newestItem?.key ? { key, publishedAt: now } : previous.newestItem;
}

/** An incomplete read keeps the old entries and validators, so the next run covers the same range again. */
function getSuccessState(read: IngestedRead, now: Timestamp): SourceState {
  const { previous, listing, isComplete, refusedKeys } = read;
  const state: SourceState = {
    ...previous,
    firstSuccessAt: previous.firstSuccessAt ?? now,
    newestItem: listing ? findNewestItem(listing.firstPageItems, previous, now) : previous.newestItem,
    failingSince: undefined,
    isSuperseded: undefined,
  };
  if (!isComplete) return { ...state, incompleteReadCount: previous.incompleteReadCount + 1 };
  if (!listing) return { ...state, lastSuccessAt: now };
  return {
    ...state,
    entries: listing.firstPageItems
      .filter(({ key }) => !refusedKeys.includes(key))
      .map(({ key, hash }) => ({ key, hash })),
    validators: listing.validators,
    isDated: isDatedListing(listing.firstPageItems),
    lastFullReadAt: listing.isFullRead ? now : previous.lastFullReadAt,
    lastSuccessAt: now,
    incompleteReadCount: 0,
  };
}

function isReplacedBy(failing: SourceState, workingRead: IngestedRead, now: Date): boolean {
  const working = getSuccessState(workingRead, now.toISOString());
  const { failingSince = now.toISOString() } = failing;
  const publishedAt = working.newestItem?.publishedAt;
  if (!publishedAt) return false;
  if (differenceInDays(now, publishedAt) > STALE_SOURCE_DAYS && !workingRead.source.isMainListing)
    return false;

  const hasNeverWorked = failing.firstSuccessAt === undefined;
  const isSuccessor = working.firstSuccessAt !== undefined && working.firstSuccessAt >= failingSince;
  const isClosed = differenceInDays(now, failingSince) >= CLOSED_SOURCE_DAYS && publishedAt > failingSince;
  return hasNeverWorked || isSuccessor || isClosed;
}

async function isMirrored({ newestItem }: SourceState, listedKeys: ReadonlySet<string>, run: CrawlRun) {
  const item = newestItem && listedKeys.size > 0 ? await run.items.findByKey(newestItem.key) : undefined;
  return item !== undefined && isListedIn(item, listedKeys);
}

/** Returns the next state of each source, and the errors of those whose announcements no other delivers. */
export async function assessSources(
  reads: readonly IngestedRead[],
  listedKeys: ReadonlySet<string>,
  run: CrawlRun,
): Promise<{ sources: SourceState[]; errors: Error[] }> {
  const now = run.now.toISOString();
  const workingStates = reads.filter(({ error }) => !error).map((read) => getSuccessState(read, now));
  const sources = [...workingStates];
  const errors: Error[] = [];

  for (const { source, previous, error } of reads) {
    if (!error) continue;
    const isSuperseded =
      previous.isSuperseded === true ||
      reads.some((read) => !read.error && isReplacedBy(previous, read, run.now)) ||
      (await isMirrored(previous, listedKeys, run));
    const failingSince = previous.failingSince ?? now;
    sources.push({ ...previous, failingSince, isSuperseded });

    const isReported = !isSuperseded || error instanceof SpamContentError;
    if (isReported) errors.push(error);
    run.logger[isReported ? 'warn' : 'info']('Source failed', {
      federationId: run.federationId,
      url: source.url,
      error: String(error),
      failingSince,
      isSuperseded,
    });
  }
  const hasOnlySupersededSources = workingStates.length === 0 && errors.length === 0;
  return { sources, errors: hasOnlySupersededSources ? reads.flatMap(({ error }) => error ?? []) : errors };
}

import { ForbiddenAddressError, isNotFoundError } from '../../../http/errors';
import { SpamContentError } from '../../../sources/errors';
import { SOURCE_SECTIONS, type SourceSection } from '../../article';
import type { CrawlRun } from '../CrawlRun';
import type { ListedItem } from '../listings/listingPage';
import type { Listing, SourceRead } from '../listings/readSource';
import { isWithinPushWindow } from '../planPushes';
import { isListedIn, type StoredItem } from '../state/storedItem';
import { addAliasUrl, moveItem, readDraftItem } from './draftItem';
import { findMatchingItem, type ListingContext } from './itemMatching';
import { applyReading, isTemplateChange, type Reading } from './revisions';

export interface IngestedRead extends SourceRead {
  /** False when a page was left for the next run. */
  isComplete: boolean;
  /** The new items that followers should hear about. */
  pushableIds: string[];
  /** Items to check in this run, because they left the listing, returned to it or have a second URL. */
  suspectKeys: string[];
  /** Spam pages and refused addresses. They are tried again whenever the listing is downloaded. */
  refusedKeys: string[];
  movedCount: number;
  itemErrors: Error[];
}

interface Ingestion extends ListingContext {
  result: IngestedRead;
  /** The keys listed above an item of the previous read. Only these are known to be newer than that read. */
  leadingKeys: ReadonlySet<string>;
}

/** The last attempt stores an unreadable item with its listing title, and skips unreadable pages. */
const MAX_READ_ATTEMPTS = 3;

function isLastAttempt({ previous }: SourceRead): boolean {
  return previous.incompleteReadCount + 1 >= MAX_READ_ATTEMPTS;
}

/** An item belongs to the most specific section that lists it. */
function addSection(item: StoredItem, section: SourceSection): void {
  if (SOURCE_SECTIONS.indexOf(section) > SOURCE_SECTIONS.indexOf(item.section)) item.section = section;
}

function isPushable(
  { announcement, publishedDay }: StoredItem,
  { previous }: SourceRead,
  { state, now }: CrawlRun,
) {
  if (!state.firstCrawlAt || state.backlogKeys.includes(announcement.id) || announcement.isDateUnknown)
    return false;
  // An undated item appeared at some time after the previous read.
  const earliestTime = publishedDay ? announcement.publishedAt : previous.lastSuccessAt;
  return earliestTime !== undefined && isWithinPushWindow(earliestTime, now);
}

/** Resolves to the new or matched item, or to `undefined` when the URL is refused or left for the next run. */
async function ingestUnknownUrl(listedItem: ListedItem, ingestion: Ingestion, run: CrawlRun) {
  const { result } = ingestion;
  const { draft, error } = await readDraftItem(listedItem, result.source, run);
  if (error) {
    run.logger.warn('Item page failed', {
      federationId: run.federationId,
      url: listedItem.url,
      error: String(error),
    });
    result.itemErrors.push(error);
    if (error instanceof SpamContentError || error instanceof ForbiddenAddressError) {
      result.refusedKeys.push(listedItem.key);
      return undefined;
    }
    if (!isLastAttempt(result)) {
      result.isComplete = false;
      return undefined;
    }
  }

  const match = await findMatchingItem(draft, ingestion, run);
  if (match && isListedIn(match, ingestion.allListedKeys)) {
    addAliasUrl(match, listedItem.url);
    // The source that still lists the old URL can be a leftover of the previous CMS.
    result.suspectKeys.push(listedItem.key);
  } else if (match) {
    moveItem(match, draft);
    result.movedCount += 1;
  } else {
    if (!draft.publishedDay && !ingestion.leadingKeys.has(listedItem.key))
      draft.announcement.isDateUnknown = true;
    if (isPushable(draft, result, run) && !isNotFoundError(error))
      result.pushableIds.push(draft.announcement.id);
  }
  run.items.registerItem(match ?? draft);
  return match ?? draft;
}

function createIngestion(
  result: IngestedRead,
  listing: Listing,
  allListedKeys: ReadonlySet<string>,
): Ingestion {
  const previousKeys = new Set(result.previous.entries.map(({ key }) => key));
  const orderedKeys = listing.items.map(({ key }) => key);
  const keys = new Set(orderedKeys);
  const lastKnownIndex = orderedKeys.findLastIndex((key) => previousKeys.has(key));
  return {
    result,
    keys,
    allListedKeys,
    vanishedKeys: [...previousKeys].filter((key) => !keys.has(key)),
    isContinuous: lastKnownIndex >= 0,
    leadingKeys: new Set(orderedKeys.slice(0, lastKnownIndex + 1)),
  };
}

/** Creates, matches and revises the items of one source that differ from its previous read. */
export async function ingestListing(
  read: SourceRead,
  allListedKeys: ReadonlySet<string>,
  run: CrawlRun,
): Promise<IngestedRead> {
  const { source, previous, listing } = read;
  const isComplete = !listing?.hasUnreadPages || isLastAttempt(read);
  const result: IngestedRead = {
    ...read,
    isComplete,
    pushableIds: [],
    suspectKeys: [],
    refusedKeys: [],
    movedCount: 0,
    itemErrors: [],
  };
  if (!listing) return result;

  const ingestion = createIngestion(result, listing, allListedKeys);
  const previousHashes = new Map(previous.entries.map(({ key, hash }) => [key, hash]));
  const changedItems = listing.items.filter(
    ({ key, hash }) => !previousHashes.has(key) || previousHashes.get(key) !== hash,
  );
  const readings: Reading[] = [];
  let comparedCount = listing.items.length - changedItems.length;
  for (const listedItem of changedItems) {
    if (run.isOutOfTime()) {
      result.isComplete = false;
      break;
    }
    const knownItem = await run.items.findByKey(listedItem.key);
    if (knownItem) comparedCount += 1;
    const item = knownItem ?? (await ingestUnknownUrl(listedItem, ingestion, run));
    if (!item) continue;
    addSection(item, source.section);
    if (item.isMissing || item.isOrphaned) result.suspectKeys.push(listedItem.key);
    if (listedItem.article) readings.push({ item, route: previous.key, article: listedItem.article });
  }
  const hasNewTemplate = isTemplateChange(readings, comparedCount);
  for (const reading of readings) await applyReading(reading, hasNewTemplate, run);
  result.suspectKeys.push(...ingestion.vanishedKeys);
  return result;
}

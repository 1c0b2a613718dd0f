import { isNotFoundError } from '../../../http/errors';
import { canonicalizeUrl } from '../../../sources/canonicalUrl';
import { captureError, UnexpectedContentError } from '../../../sources/errors';
import { computeFingerprint } from '../content/articleContent';
import { readItemPage } from '../content/itemPage';
import { getWordOverlap } from '../content/wordOverlap';
import type { CrawlRun } from '../CrawlRun';
import { getFullText, isInlineUrl, isListedIn, type StoredItem } from '../state/storedItem';

/** What a run knows about the listing in which an unknown URL appeared. */
export interface ListingContext {
  /** The keys of this listing, and those of all listings. */
  keys: ReadonlySet<string>;
  allListedKeys: ReadonlySet<string>;
  /** The keys that left the listing since its previous read. */
  vanishedKeys: string[];
  /** False when the listing shares no URL with its previous read: a new source, or a migrated site. */
  isContinuous: boolean;
}

/** `sameIfMoved` needs the stored URL to be gone, or to lead to the same page as the new one. */
type Verdict = 'same' | 'sameIfMoved' | 'different';

/** A shorter text ("Liste ektedir.") does not identify an announcement. */
const MIN_DISTINCTIVE_LENGTH = 60;
const SIMILAR_TEXT_OVERLAP = 0.7;

function compareItems(
  stored: StoredItem,
  draft: StoredItem,
  overlap: number,
  listing: ListingContext,
): Verdict {
  const isUndated = !stored.publishedDay || !draft.publishedDay;
  const hasSameDay = !isUndated && stored.publishedDay === draft.publishedDay;
  const isDistinctive = [stored, draft].every((item) => getFullText(item).length >= MIN_DISTINCTIVE_LENGTH);
  const hasSameText = isDistinctive && overlap === 1;
  const hasSimilarText = overlap >= SIMILAR_TEXT_OVERLAP;

  // A corrected title changes the slug.
  if (stored.titleKey !== draft.titleKey) {
    return hasSameText && (hasSameDay || isUndated) && !stored.isMissing ? 'sameIfMoved' : 'different';
  }
  if (hasSameDay) {
    if (overlap === 1) return 'same';
    return hasSimilarText || !listing.isContinuous ? 'sameIfMoved' : 'different';
  }
  // Weekly items share a title and often a text. Only a migration can change an item's date.
  if (!isUndated) return hasSameText && !listing.isContinuous ? 'sameIfMoved' : 'different';

  if (hasSameText && (!listing.isContinuous || isListedIn(stored, listing.allListedKeys))) return 'same';
  return hasSameText || (hasSimilarText && !listing.isContinuous) ? 'sameIfMoved' : 'different';
}

async function hasMoved(stored: StoredItem, draft: StoredItem, listing: ListingContext, run: CrawlRun) {
  if (isInlineUrl(stored.announcement.sourceUrl)) return !isListedIn(stored, listing.allListedKeys);
  const storedPage = await captureError(readItemPage(stored, run));
  if (storedPage instanceof Error) {
    // After a migration the old host can be unreachable for good.
    return (
      !listing.isContinuous || isNotFoundError(storedPage) || storedPage instanceof UnexpectedContentError
    );
  }
  const draftPage = await captureError(readItemPage(draft, run));
  if (!storedPage || !draftPage || draftPage instanceof Error) return false;
  return (
    canonicalizeUrl(storedPage.url) === canonicalizeUrl(draftPage.url) ||
    (stored.publishedDay !== undefined &&
      stored.publishedDay === draft.publishedDay &&
      computeFingerprint(storedPage.article) === computeFingerprint(draftPage.article))
  );
}

/** Returns the stored announcement that `draft`, an item with an unknown URL, repeats. */
export async function findMatchingItem(
  draft: StoredItem,
  listing: ListingContext,
  run: CrawlRun,
): Promise<StoredItem | undefined> {
  const candidateGroups = await Promise.all([
    draft.publishedDay ? run.items.findByField('publishedDay', draft.publishedDay) : [],
    run.items.findByField('titleKey', draft.titleKey),
    run.items.findByKeys(listing.vanishedKeys),
  ]);
  const rankedCandidates = [...new Set(candidateGroups.flat())]
    // Two rows of one listing are two announcements.
    .filter((stored) => !isListedIn(stored, listing.keys))
    .map((stored) => {
      const overlap = getWordOverlap(getFullText(stored), getFullText(draft));
      const equalFieldCount =
        Number(stored.titleKey === draft.titleKey) + Number(stored.publishedDay === draft.publishedDay);
      return { stored, overlap, score: equalFieldCount + overlap };
    })
    .sort((left, right) => right.score - left.score);

  for (const { stored, overlap } of rankedCandidates) {
    const verdict = compareItems(stored, draft, overlap, listing);
    if (verdict === 'same') return stored;
    if (verdict === 'sameIfMoved' && (await hasMoved(stored, draft, listing, run))) return stored;
  }
  return undefined;
}

import { ANALYSIS_VERSION } from '../analysis/analyzeArticle';
import { EXTRACTOR_VERSION } from '../extraction/contentHash';
import type { CrawlRun } from './CrawlRun';
import { analyzeChangedItems } from './items/analyzeItems';
import { ingestListing, type IngestedRead } from './items/ingestListing';
import { getListedEntries, getListedKeys } from './listings/readSource';
import { readSources } from './listings/readSources';
import { assessSources } from './listings/sourceHealth';
import { recheckItems, type RecheckContext } from './rechecks/recheckItems';
import { updateSchedule } from './rechecks/recheckSchedule';
import type { CrawlState } from './state/crawlState';

export interface CrawlResult {
  nextState: CrawlState;
  pushableIds: Set<string>;
  /** The failures that can be hiding announcements. */
  errors: Error[];
}

/** One item with a new URL is a corrected slug. */
const MIN_MIGRATED_ITEM_COUNT = 3;
const MAX_BACKLOG_LENGTH = 1000;

function createRecheckContext(
  reads: IngestedRead[],
  listedKeys: Set<string>,
  errors: Error[],
): RecheckContext {
  const carriedEntries = reads.flatMap(getListedEntries).filter(({ hash }) => hash !== undefined);
  return {
    listedKeys,
    carriedKeys: new Set(carriedEntries.map(({ key }) => key)),
    suspectKeys: reads.flatMap(({ suspectKeys }) => suspectKeys),
    hasMigrated: reads.some(({ movedCount }) => movedCount >= MIN_MIGRATED_ITEM_COUNT),
    areSourcesComplete: errors.length === 0 && reads.every(({ isComplete }) => isComplete),
  };
}

function getBacklogKeys(reads: IngestedRead[], { state }: CrawlRun): string[] {
  const incompleteReads = reads.filter(({ isComplete }) => !isComplete);
  if (!state.firstCrawlAt) return incompleteReads.flatMap(getListedKeys).slice(0, MAX_BACKLOG_LENGTH);
  const hasBacklog =
    incompleteReads.length > 0 ||
    reads.some(({ error, previous }) => error && previous.incompleteReadCount > 0);
  return hasBacklog ? state.backlogKeys : [];
}

/** A listing whose items mostly cannot be read delivers nothing, although it answers. */
function getItemErrors({ listing, itemErrors }: IngestedRead): Error[] {
  return listing && itemErrors.length > listing.items.length / 2 ? itemErrors : [];
}

/** Runs the stages of a crawl. The changed items are left in `run.items`; nothing is committed. */
export async function crawlFederation(run: CrawlRun): Promise<CrawlResult> {
  const { reads: sourceReads, discoveryError, discoveredAt, discoveredSources } = await readSources(run);
  const listedKeys = new Set(sourceReads.flatMap(getListedKeys));
  const isSiteReadable = listedKeys.size > 0;

  const reads: IngestedRead[] = [];
  for (const read of sourceReads) reads.push(await ingestListing(read, listedKeys, run));
  const { sources, errors } = await assessSources(reads, listedKeys, run);
  const recheck = isSiteReadable
    ? await recheckItems(createRecheckContext(reads, listedKeys, errors), run)
    : undefined;
  const repeatedText = await analyzeChangedItems(run);

  const siteError = isSiteReadable ? recheck?.error : discoveryError;
  return {
    errors: [...errors, ...reads.flatMap(getItemErrors), ...(siteError ? [siteError] : [])],
    pushableIds: new Set(reads.flatMap(({ pushableIds }) => pushableIds)),
    nextState: {
      runCount: run.state.runCount + 1,
      firstCrawlAt:
        run.state.firstCrawlAt ?? (isSiteReadable ? run.getCurrentTime().toISOString() : undefined),
      backlogKeys: getBacklogKeys(reads, run),
      extractorVersion: isSiteReadable ? EXTRACTOR_VERSION : run.state.extractorVersion,
      analysisVersion: ANALYSIS_VERSION,
      discoveredAt,
      discoveredSources,
      sources,
      schedule: updateSchedule(recheck?.checkedItems ?? new Set(), run),
      repeatedText,
    },
  };
}

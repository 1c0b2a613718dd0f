import { isNotFoundError } from '../../../http/errors';
import { captureError, isTransientError, UnexpectedContentError } from '../../../sources/errors';
import { computeFingerprint } from '../content/articleContent';
import { checkAttachedFiles } from '../content/attachedFiles';
import { readItemPage } from '../content/itemPage';
import type { CrawlRun } from '../CrawlRun';
import {
  applyReading,
  differsFromBaseline,
  isTemplateChange,
  movesDeadline,
  setBaseline,
  type Reading,
} from '../items/revisions';
import { isListedIn, markPresent, type StoredItem } from '../state/storedItem';
import { checkItem, type ItemCheck } from './checkItem';
import { getDueIds, isMonitored } from './recheckSchedule';

/** What the listings of this run showed. */
export interface RecheckContext {
  listedKeys: ReadonlySet<string>;
  /** The keys that are listed with their content. */
  carriedKeys: ReadonlySet<string>;
  suspectKeys: string[];
  hasMigrated: boolean;
  /** False while a source fails, because that source could list a missing item under a new URL. */
  areSourcesComplete: boolean;
}

const MIN_CONTROL_COUNT = 5;
const MIN_MASS_FAILURE_COUNT = 2;

function isNewlyMissing({ item, error }: ItemCheck): boolean {
  return isNotFoundError(error) && !item.announcement.removedAt;
}

function isMassFailure(checks: readonly ItemCheck[]): boolean {
  const missingCount = checks.filter(isNewlyMissing).length;
  return missingCount >= MIN_MASS_FAILURE_COUNT && missingCount > checks.filter(({ error }) => !error).length;
}

function getReadings(checks: readonly ItemCheck[]): Reading[] {
  return checks.flatMap(({ reading }) => reading ?? []);
}

function isPageTemplateChange(checks: readonly ItemCheck[]): boolean {
  return isTemplateChange(getReadings(checks), checks.filter(({ isCompared }) => isCompared).length);
}

/**
 * Checks the due items. One page cannot tell an edit from a new template, or a removal from a broken site, so
 * any finding is followed by checks of other items, and a site-wide finding by checks of all.
 */
async function collectChecks(context: RecheckContext, run: CrawlRun): Promise<ItemCheck[]> {
  const checksById = new Map<string, ItemCheck>();
  const getOtherIds = () => run.state.schedule.map(({ id }) => id).filter((id) => !checksById.has(id));

  async function checkItems(keys: string[]): Promise<ItemCheck[]> {
    for (const item of await run.items.findByKeys(keys)) {
      if (run.isOutOfTime()) break;
      checksById.set(item.announcement.id, await checkItem(item, isListedIn(item, context.carriedKeys), run));
    }
    return [...checksById.values()];
  }

  const dueChecks = await checkItems([...context.suspectKeys, ...getDueIds(run)]);
  const findingCount =
    dueChecks.filter(isNewlyMissing).length + getReadings(dueChecks).filter(differsFromBaseline).length;
  const controlCount = findingCount === 0 ? 0 : Math.max(MIN_CONTROL_COUNT, findingCount + 1);
  const checks = await checkItems(getOtherIds().slice(0, controlCount));
  const isSiteWide = context.hasMigrated || isMassFailure(checks) || isPageTemplateChange(checks);
  return isSiteWide ? checkItems(getOtherIds()) : checks;
}

/** Marks missing and removed items. Returns an error when the 404 responses are a failure of the site. */
function applyMissingChecks(checks: readonly ItemCheck[], context: RecheckContext, { now }: CrawlRun) {
  const missingItems = checks.filter(isNewlyMissing).map(({ item }) => item);
  if (!isMassFailure(checks) && !context.hasMigrated) {
    const isRemovable = (item: StoredItem) =>
      context.areSourcesComplete && !isListedIn(item, context.carriedKeys);
    for (const item of missingItems.filter(isRemovable)) {
      if (item.isMissing) item.announcement.removedAt = now.toISOString();
      item.isMissing = true;
    }
    return undefined;
  }

  const isListed = (item: StoredItem) => isListedIn(item, context.listedKeys);
  const isSiteBroken = !context.hasMigrated && missingItems.some(isListed);
  for (const item of missingItems) {
    item.isMissing = undefined;
    if (!isSiteBroken && !isListed(item)) item.isOrphaned = true;
  }
  const message = `missingCount=${missingItems.length} of checkedCount=${checks.length} item pages answer 404 or 410`;
  return isSiteBroken ? new UnexpectedContentError(message) : undefined;
}

/** A page with a counter or a random block in its text differs from itself on the next request. */
async function isRepeatable({ item, article }: Reading, run: CrawlRun): Promise<boolean> {
  if (run.isOutOfTime()) return false;
  const page = await captureError(readItemPage(item, run));
  if (!page || page instanceof Error) return false;
  return computeFingerprint(page.article) === computeFingerprint(article);
}

async function applyPageReadings(checks: readonly ItemCheck[], run: CrawlRun): Promise<void> {
  const hasNewTemplate = isPageTemplateChange(checks);
  for (const { item, isCarried, reading } of checks) {
    if (!reading) continue;
    const isChanged = differsFromBaseline(reading);
    // The baseline of an item that is no longer monitored can predate any number of template changes.
    if (isCarried || (isChanged && !isMonitored(item, run.now))) setBaseline(reading);
    else if (!isChanged || movesDeadline(reading, run) || (await isRepeatable(reading, run)))
      await applyReading(reading, hasNewTemplate, run);
  }
}

/** Finds revisions and removals that the listings do not show. Items absent from `checkedItems` stay due. */
export async function recheckItems(
  context: RecheckContext,
  run: CrawlRun,
): Promise<{ checkedItems: Set<StoredItem>; error?: Error }> {
  const checks = await collectChecks(context, run);
  const siteError = applyMissingChecks(checks, context, run);
  for (const { item } of checks.filter(({ error }) => !error)) {
    markPresent(item);
    const hasReplacedFile =
      isMonitored(item, run.now) && !run.isOutOfTime() && (await checkAttachedFiles(item, run));
    if (hasReplacedFile) item.announcement.revisedAt = run.now.toISOString();
  }
  await applyPageReadings(checks, run);

  const isSettled = ({ error }: ItemCheck) => !isTransientError(error) && !(siteError && error);
  return { checkedItems: new Set(checks.filter(isSettled).map(({ item }) => item)), error: siteError };
}

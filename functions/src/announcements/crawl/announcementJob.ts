import { addMinutes } from 'date-fns/addMinutes';
import type { FederationJob, JobContext, JobResult } from '../../jobs/FederationJob';
import { getFailureState } from '../../sources/failureState';
import type { RegistryEntry } from '../../sources/registry';
import { ANALYSIS_VERSION } from '../analysis/analyzeArticle';
import { crawlFederation, type CrawlResult } from './crawlFederation';
import type { CrawlRun } from './CrawlRun';
import { reclassifyItems } from './items/reclassifyItems';
import { planPushes } from './planPushes';
import { commitItems } from './state/commitItems';
import { getCrawlStatePath, readCrawlState } from './state/crawlState';
import { createItemRepository, type ItemChange } from './state/itemRepository';

/** Leaves time for one slow file and the commit within the task's timeout of 9 minutes. */
const TIME_BUDGET_MINUTES = 5;
const MAX_LOGGED_ERROR_COUNT = 5;

async function createRun(entry: RegistryEntry, context: JobContext, endTime: Date): Promise<CrawlRun> {
  const federationId = entry.federation.id;
  return {
    ...context,
    entry,
    federationId,
    now: context.getCurrentTime(),
    state: await readCrawlState(federationId, context),
    items: createItemRepository(federationId, context.store),
    isOutOfTime: () => context.getCurrentTime() > endTime,
  };
}

function countChanges(changes: readonly ItemChange[]) {
  const countUpdates = (field: 'revisedAt' | 'removedAt' | 'sourceUrl') =>
    changes.filter(({ previous, current }) => {
      const value = current.announcement[field];
      return previous && value !== undefined && value !== previous.announcement[field];
    }).length;
  return {
    createdCount: changes.filter(({ previous }) => !previous).length,
    revisedCount: countUpdates('revisedAt'),
    removedCount: countUpdates('removedAt'),
    movedCount: countUpdates('sourceUrl'),
  };
}

function getJobResult({ errors, nextState }: CrawlResult): JobResult {
  if (errors.length > 0) return { state: getFailureState(errors) };
  return { state: nextState.sources.length > 0 ? 'ok' : 'notConfigured' };
}

async function crawlAndCommit(entry: RegistryEntry, context: JobContext, endTime: Date): Promise<JobResult> {
  const run = await createRun(entry, context, endTime);
  const { federationId, state, items } = run;
  if (!state.firstCrawlAt) await items.loadAll();
  else if (state.analysisVersion !== ANALYSIS_VERSION) await reclassifyItems(run);

  const result = await crawlFederation(run);
  const changes = items.getChanges();
  // An overlapping task committed first. Starting again from its state avoids undoing or repeating its work.
  if (changes.length > 0 && (await readCrawlState(federationId, context)).runCount !== state.runCount) {
    return crawlAndCommit(entry, context, endTime);
  }

  // An item with an invalid document is rebuilt from its source. Followers have already heard about it.
  for (const id of items.invalidIds) {
    context.logger.error('Stored item is invalid', { federationId, id });
    result.pushableIds.delete(id);
  }
  const pushes = planPushes(changes, result.pushableIds, entry.federation, run.now);
  await commitItems(run, pushes, [{ path: getCrawlStatePath(federationId), data: result.nextState }]);
  context.logger.info('Announcements crawled', {
    federationId,
    sourceCount: result.nextState.sources.length,
    ...countChanges(changes),
    pushCount: pushes.length,
    errors: result.errors.slice(0, MAX_LOGGED_ERROR_COUNT).map(String),
    durationMs: context.getCurrentTime().getTime() - run.now.getTime(),
  });
  return getJobResult(result);
}

export const announcementJob: FederationJob = {
  name: 'announcements',
  processFederation: (entry, context) =>
    crawlAndCommit(entry, context, addMinutes(context.getCurrentTime(), TIME_BUDGET_MINUTES)),
};

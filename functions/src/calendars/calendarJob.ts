import { isNotFoundError } from '../http/errors';
import type { FederationJob, JobContext, JobResult } from '../jobs/FederationJob';
import { getFailureState } from '../sources/failureState';
import type { RegistryEntry } from '../sources/registry';
import { getSourceUrls } from '../sources/sourceUrls';
import { calendarStateSchema, getCalendarStatePath } from './crawl/calendarState';
import { readProgrammes } from './crawl/readProgrammes';
import { storeProgrammes } from './crawl/storeProgrammes';

async function processFederation(entry: RegistryEntry, context: JobContext): Promise<JobResult> {
  const federationId = entry.federation.id;
  const { store, logger } = context;
  const sourceUrls = await getSourceUrls(entry, 'calendar', context);
  if (sourceUrls.length === 0) return { state: 'notConfigured' };

  const state = calendarStateSchema.parse(await store.readDocument(getCalendarStatePath(federationId)));
  const { programmes, failures } = await readProgrammes(sourceUrls, state, context);
  for (const { url, events, skippedRowCounts } of programmes) {
    logger.info('Calendar read', { federationId, url, eventCount: events.length, skippedRowCounts });
  }
  for (const { url, error } of failures)
    logger.warn('Calendar could not be read', { federationId, url, error: String(error) });

  const newestFileFailure = failures.find(({ isNewestFile }) => isNewestFile);
  const [newestProgramme] = programmes;
  if (!newestProgramme) {
    const failure = newestFileFailure ?? failures.find(({ error }) => !isNotFoundError(error));
    return { state: getFailureState(failures.map(({ error }) => error)), originalUrl: failure?.url };
  }

  const [truncatedProgramme] = await storeProgrammes(federationId, programmes, state, context);
  if (truncatedProgramme) {
    const { url, events } = truncatedProgramme;
    logger.warn('Calendar lists fewer than half of the stored events', {
      federationId,
      url,
      eventCount: events.length,
    });
    return { state: 'failing', originalUrl: url };
  }
  if (newestFileFailure)
    return { state: getFailureState([newestFileFailure.error]), originalUrl: newestFileFailure.url };
  return { state: 'ok', originalUrl: newestProgramme.url };
}

/** Reads a federation's yearly programmes into the `events` collection. */
export const calendarJob: FederationJob = { name: 'calendar', processFederation };

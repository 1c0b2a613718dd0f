import { isNotFoundError } from '../http/errors';
import type { FederationJob, JobContext, JobResult } from '../jobs/FederationJob';
import { getFailureState } from '../sources/failureState';
import type { RegistryEntry } from '../sources/registry';
import { getSourceUrls } from '../sources/sourceUrls';
import { calendarStateSchema, getCalendarStatePath, type CalendarState } from './crawl/calendarState';
import { readProgrammes, type ReadFailure } from './crawl/readProgrammes';
import { storeProgrammes } from './crawl/storeProgrammes';

/** Source URLs are candidates, so a failure counts only for the newest file and for a programme that is in use. */
function isRequired({ url, isNewestFile }: ReadFailure, state: CalendarState): boolean {
  return isNewestFile || state.programmes.some((programme) => programme.url === url);
}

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

  const requiredFailure = failures.find((failure) => isRequired(failure, state));
  const [newestProgramme] = programmes;
  if (!newestProgramme) {
    const failure = requiredFailure ?? failures.find(({ error }) => !isNotFoundError(error));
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
  if (requiredFailure)
    return { state: getFailureState([requiredFailure.error]), originalUrl: requiredFailure.url };
  return { state: 'ok', originalUrl: newestProgramme.url };
}

/** Reads a federation's yearly programmes into the `events` collection. */
export const calendarJob: FederationJob = { name: 'calendar', processFederation };

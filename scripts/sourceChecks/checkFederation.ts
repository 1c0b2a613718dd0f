import type { SourceJob, SourceState } from '../../domain/sourceStatus';
import { announcementJob } from '../../functions/src/announcements/crawl/announcementJob';
import { calendarJob } from '../../functions/src/calendars/calendarJob';
import type { CatalogStore } from '../../functions/src/catalog/CatalogStore';
import { documentJob } from '../../functions/src/documents/documentJob';
import type { FederationJob, JobContext, Logger } from '../../functions/src/jobs/FederationJob';
import { runFederationJob } from '../../functions/src/jobs/runFederationJob';
import { captureError } from '../../functions/src/sources/errors';
import { hasRenderedSource, type RegistryEntry } from '../../functions/src/sources/registry';

export type Clients = Pick<JobContext, 'httpClient' | 'pageRenderer'>;

export interface JobCheck {
  job: SourceJob;
  state: SourceState;
  recordCount: number;
  /** The job's warnings, as text. */
  problems: string[];
}

/** An empty store that keeps only the ids of the public records that it is given. */
function createDryRunStore(recordIds: Set<string>): CatalogStore {
  return {
    readDocument: () => Promise.resolve(undefined),
    readCollection: () => Promise.resolve([]),
    commitChanges({ catalogChanges = [] }) {
      for (const { record } of catalogChanges) recordIds.add(record.id);
      return Promise.resolve();
    },
  };
}

async function checkJob(job: FederationJob, entry: RegistryEntry, clients: Clients): Promise<JobCheck> {
  const recordIds = new Set<string>();
  const problems: string[] = [];
  const recordProblem: Logger['warn'] = (message, { error, url }) => {
    const detail = error ?? url;
    if (typeof detail === 'string') problems.push(`${message}: ${detail}`);
  };
  const result = await captureError(
    runFederationJob(job, entry, {
      ...clients,
      store: createDryRunStore(recordIds),
      pushQueue: { enqueuePush: () => Promise.resolve() },
      logger: { info: () => undefined, warn: recordProblem, error: recordProblem },
      getCurrentTime: () => new Date(),
    }),
  );
  if (result instanceof Error) recordProblem('Job failed', { error: String(result) });
  const state = result instanceof Error ? 'failing' : result.state;
  return { job: job.name, state, recordCount: recordIds.size, problems };
}

/** Runs the three production jobs as a first crawl. Only a `rendered` source gets the browser. */
export async function checkFederation(entry: RegistryEntry, clients: Clients): Promise<JobCheck[]> {
  const { httpClient } = clients;
  return [
    await checkJob(announcementJob, entry, hasRenderedSource(entry) ? clients : { httpClient }),
    await checkJob(documentJob, entry, { httpClient }),
    await checkJob(calendarJob, entry, { httpClient }),
  ];
}

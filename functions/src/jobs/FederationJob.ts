import type { SourceJob, SourceStatus } from '../../../domain/sourceStatus';
import type { CatalogStore } from '../catalog/CatalogStore';
import type { HttpClient, PageRenderer } from '../http/HttpClient';
import type { PushQueue } from '../notifications/pushRequest';
import type { RegistryEntry } from '../sources/registry';

/** `message` is a constant string; variable data goes in `fields`. */
export type Logger = Record<
  'info' | 'warn' | 'error',
  (message: string, fields: Record<string, unknown>) => void
>;

export interface JobContext {
  store: CatalogStore;
  httpClient: HttpClient;
  /** Present only in the function that has the memory for a browser. */
  pageRenderer?: PageRenderer;
  pushQueue: PushQueue;
  logger: Logger;
  getCurrentTime: () => Date;
}

export type JobResult = Omit<SourceStatus, 'lastSuccessAt'>;

export interface FederationJob {
  name: SourceJob;
  /** Reports a source failure in its result. It rejects only on a fault that a task retry can fix. */
  processFederation(entry: RegistryEntry, context: JobContext): Promise<JobResult>;
}

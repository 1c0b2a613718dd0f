import { differenceInHours } from 'date-fns/differenceInHours';
import { z } from 'zod';
import { isoDateSchema, timestampSchema, type Timestamp } from '../../../../domain/primitives';
import type { CatalogStore, ChangeSet } from '../../catalog/CatalogStore';

/** A run that is still unfinished after this time is not a retry of the same daily task. */
const MAX_RESUME_HOURS = 12;
/** A file that ends the task twice, by timeout or by memory, is skipped until the next day. */
const MAX_ATTEMPT_COUNT = 2;

const runSchema = z.object({
  startedAt: timestampSchema,
  /** One entry per started check, in order. All but the last have finished. */
  attemptedLinkIds: z.array(z.string()),
});

const jobStateSchema = z.object({
  /** Present from the first check of a run until its last commit. */
  run: runSchema.optional(),
  /** Documents whose text changed since the last push. */
  pendingDocumentIds: z.array(z.string()).default([]),
  lastPushDate: isoDateSchema.optional(),
});

export type JobState = z.infer<typeof jobStateSchema>;
export type RunProgress = z.infer<typeof runSchema>;

function getJobStatePath(federationId: string): string {
  return `crawlState/${federationId}/jobs/documents`;
}

/** Returns the stored state with its unfinished run, or with a new one. */
export async function loadJobState(
  store: CatalogStore,
  federationId: string,
  now: Timestamp,
): Promise<JobState & { run: RunProgress }> {
  const { run, ...jobState } = jobStateSchema.parse(
    (await store.readDocument(getJobStatePath(federationId))) ?? {},
  );
  const isResumable = run && differenceInHours(now, run.startedAt) < MAX_RESUME_HOURS;
  return { ...jobState, run: isResumable ? run : { startedAt: now, attemptedLinkIds: [] } };
}

export function needsAttempt({ attemptedLinkIds }: RunProgress, linkId: string): boolean {
  const attemptCount = attemptedLinkIds.filter((id) => id === linkId).length;
  return attemptCount === 0 || (attemptedLinkIds.at(-1) === linkId && attemptCount < MAX_ATTEMPT_COUNT);
}

export function createJobStateChanges(federationId: string, jobState: JobState): ChangeSet {
  return { writes: [{ path: getJobStatePath(federationId), data: jobState }] };
}

import { differenceInHours } from 'date-fns';
import type { Federation } from '../../domain/federation';
import type { SourceJob, SourceState } from '../../domain/sourceStatus';
import type { SyncStatus } from '../sync/syncStatus';

/** A job that stopped running leaves its last state as `ok`, so an old success also counts as a failure. */
const MAX_SUCCESS_AGE_HOURS: Record<SourceJob, number> = { announcements: 6, documents: 72, calendar: 72 };

export type SourceProblem = Exclude<SourceState, 'ok'>;

/** Returns the state as of the last sync, or `undefined` when the job has not reported yet. */
export function getSourceState(
  federation: Federation,
  job: SourceJob,
  { sourceStatuses, lastSyncedAt }: SyncStatus,
): SourceState | undefined {
  if (!federation.active) return 'notConfigured';
  const status = sourceStatuses[federation.id]?.[job];
  if (status?.state !== 'ok' || !status.lastSuccessAt || !lastSyncedAt) return status?.state;
  return differenceInHours(lastSyncedAt, status.lastSuccessAt) > MAX_SUCCESS_AGE_HOURS[job]
    ? 'failing'
    : 'ok';
}

export function getSourceProblem(
  federation: Federation,
  job: SourceJob,
  syncStatus: SyncStatus,
): SourceProblem | undefined {
  const state = getSourceState(federation, job, syncStatus);
  return state === 'ok' ? undefined : state;
}

import { differenceInMinutes } from 'date-fns';
import { z } from 'zod';
import { timestampSchema, type Timestamp } from '../../domain/primitives';
import { sourceStatusesSchema } from '../../domain/sourceStatus';
import type { StoreDefinition } from '../storage/persistedStore';

const STALE_AFTER_MINUTES = 120;

const syncStatusSchema = z.object({
  /** The phone's time at the end of the last complete sync. */
  lastSyncedAt: timestampSchema.optional(),
  sourceStatuses: sourceStatusesSchema,
});
export type SyncStatus = z.infer<typeof syncStatusSchema>;

export const SYNC_STATUS_STORE: StoreDefinition<SyncStatus> = {
  key: 'syncStatus',
  version: 1,
  schema: syncStatusSchema,
  initialState: { sourceStatuses: {} },
};

export function isSyncStale(lastSyncedAt: Timestamp, now: Date): boolean {
  return differenceInMinutes(now, lastSyncedAt) > STALE_AFTER_MINUTES;
}

import { z } from 'zod';
import { notificationTargetSchema, PUSH_TOPICS } from '../../../domain/notification';
import { idSchema } from '../../../domain/primitives';
import type { DocumentWrite } from '../catalog/CatalogStore';

export const PUSH_OUTBOX_COLLECTION = 'pushOutbox';

/** One notification for the followers of a federation. */
export const pushRequestSchema = z.object({
  /** Deterministic for its cause. The task queue uses it to drop a repeated request. */
  id: idSchema,
  federationId: idSchema,
  /** An install is notified unless it muted all of these. */
  topics: z.array(z.enum(PUSH_TOPICS)).min(1),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export interface PushQueue {
  /** Enqueues delivery. A second call with the same `request.id` has no effect. */
  enqueuePush(request: PushRequest): Promise<void>;
}

/**
 * Commit this write together with the catalog change that causes the push. `runFederationJob` then moves it
 * to the `PushQueue`, so a crash between the two steps loses nothing.
 */
export function createOutboxWrite(request: PushRequest): DocumentWrite {
  return { path: `${PUSH_OUTBOX_COLLECTION}/${request.id}`, data: request };
}

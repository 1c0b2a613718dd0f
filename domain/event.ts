import { z } from 'zod';
import { idSchema, isoDateSchema, timestampSchema } from './primitives';

export const eventSchema = z.object({
  id: idSchema,
  federationId: idSchema,
  name: z.string().min(1),
  startDate: isoDateSchema,
  /** The last day of the event, inclusive. */
  endDate: isoDateSchema,
  /** The `startDate` before the federation moved the event. */
  previousStartDate: isoDateSchema.optional(),
  place: z.string().optional(),
  /** The year of `startDate`. */
  year: z.int(),
  removedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type FederationEvent = z.infer<typeof eventSchema>;

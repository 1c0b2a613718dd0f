import { z } from 'zod';
import { idSchema, timestampSchema, webUrlSchema } from './primitives';

export const federationRecordSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  branchName: z.string().min(1),
  /** Absent when the federation has no known site. */
  sourceUrl: webUrlSchema.optional(),
  /** False when the site is not confirmed: the federation is listed but not crawled. */
  active: z.boolean(),
  updatedAt: timestampSchema,
});
export type FederationRecord = z.infer<typeof federationRecordSchema>;
export type Federation = Omit<FederationRecord, 'updatedAt'>;

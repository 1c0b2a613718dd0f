import { z } from 'zod';
import { timestampSchema, webUrlSchema } from './primitives';

export const SOURCE_JOBS = ['announcements', 'documents', 'calendar'] as const;
export type SourceJob = (typeof SOURCE_JOBS)[number];

export const sourceStatusSchema = z.object({
  state: z.enum(['ok', 'failing', 'blocked', 'notConfigured']).catch('failing'),
  lastSuccessAt: timestampSchema.optional(),
  /** The calendar job's original file or page, which the app offers when it could not be read. */
  originalUrl: webUrlSchema.optional().catch(undefined),
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;
export type SourceState = SourceStatus['state'];

/** The document `status/sources`, keyed by federation id and then by job. */
export const sourceStatusesSchema = z.record(
  z.string(),
  z
    .object({
      announcements: sourceStatusSchema,
      documents: sourceStatusSchema,
      calendar: sourceStatusSchema,
    })
    .partial()
    .catch({}),
);
export type SourceStatuses = z.infer<typeof sourceStatusesSchema>;

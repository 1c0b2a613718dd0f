import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../../../domain/primitives';
import type { JobContext } from '../../../jobs/FederationJob';
import { discoveredSourceSchema } from '../../../sources/sourceCandidates';

export const validatorsSchema = z.object({
  etag: z.string().optional(),
  lastModified: z.string().optional(),
});

const sourceStateSchema = z.object({
  key: z.string(),
  /** The first page at the last complete read. The next read pages until it reaches these items. */
  entries: z.array(z.object({ key: z.string(), hash: z.string().optional() })),
  validators: validatorsSchema.optional(),
  isDated: z.boolean().optional(),
  lastFullReadAt: timestampSchema.optional(),
  firstSuccessAt: timestampSchema.optional(),
  lastSuccessAt: timestampSchema.optional(),
  /** Consecutive reads that left a later page or an item's page unread. */
  incompleteReadCount: z.int(),
  newestItem: z.object({ key: z.string(), publishedAt: timestampSchema }).optional(),
  failingSince: timestampSchema.optional(),
  /** The source fails, but other sources deliver its announcements. */
  isSuperseded: z.boolean().optional(),
});
export type SourceState = z.infer<typeof sourceStateSchema>;

const scheduleEntrySchema = z.object({
  id: idSchema,
  publishedAt: timestampSchema,
  /** Absent for an item that is kept only as a control sample. */
  nextCheckAt: timestampSchema.optional(),
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

/** The only document that an unchanged run reads. Every list in it is bounded. */
const crawlStateSchema = z.object({
  runCount: z.int().default(0),
  /** Absent until a run has read a listing. */
  firstCrawlAt: timestampSchema.optional(),
  /** Items that the first crawl listed and could not store yet. They are never pushed. */
  backlogKeys: z.array(z.string()).default([]),
  extractorVersion: z.number().optional(),
  analysisVersion: z.number().optional(),
  discoveredAt: timestampSchema.optional(),
  discoveredSources: z.array(discoveredSourceSchema).default([]),
  sources: z.array(sourceStateSchema).default([]),
  /** Newest item first. */
  schedule: z.array(scheduleEntrySchema).default([]),
  repeatedText: z
    .object({ templateLines: z.array(z.string()), stockLines: z.array(z.string()) })
    .default({ templateLines: [], stockLines: [] }),
});
export type CrawlState = z.infer<typeof crawlStateSchema>;

export function getCrawlStatePath(federationId: string): string {
  return `crawlState/${federationId}/jobs/announcements`;
}

/** An invalid document restarts as a first crawl, which finds the stored items again and pushes nothing. */
export async function readCrawlState(
  federationId: string,
  { store, logger }: JobContext,
): Promise<CrawlState> {
  const result = crawlStateSchema.safeParse(
    (await store.readDocument(getCrawlStatePath(federationId))) ?? {},
  );
  if (result.success) return result.data;
  logger.error('Crawl state is invalid', { federationId, error: z.prettifyError(result.error) });
  return crawlStateSchema.parse({});
}

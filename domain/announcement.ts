import { z } from 'zod';
import { idSchema, isoDateSchema, timestampSchema, webUrlSchema } from './primitives';

export const CATEGORIES = ['general', 'course', 'seminar', 'level', 'referee'] as const;
export type Category = (typeof CATEGORIES)[number];

export const COACH_CATEGORIES = ['course', 'seminar', 'level'] as const satisfies readonly Category[];

export const REFEREE_TOPICS = ['course', 'seminar', 'promotion', 'assignment', 'rules', 'other'] as const;
export type RefereeTopic = (typeof REFEREE_TOPICS)[number];

export const MAX_SUMMARY_LENGTH = 500;

export const attachmentSchema = z.object({
  title: z.string(),
  url: webUrlSchema,
  format: z.enum(['pdf', 'word', 'excel', 'image', 'other']).catch('other'),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  federationId: idSchema,
  title: z.string().min(1),
  /** Whole sentences of the body. Empty when the source has no readable prose. */
  summary: z.string(),
  category: z.enum(CATEGORIES).catch('general'),
  /** Set on every announcement that concerns referees, whatever its `category`. */
  refereeTopic: z.enum(REFEREE_TOPICS).optional().catch('other'),
  coachLevels: z.array(z.int().min(1).max(5)),
  /** The source's own date, or `firstSeenAt` when the source gives none or a future one. */
  publishedAt: timestampSchema,
  /** True for an undated item that predates the first crawl of its source. It sorts after dated items. */
  isDateUnknown: z.boolean().optional(),
  firstSeenAt: timestampSchema,
  deadline: isoDateSchema.optional(),
  sourceUrl: webUrlSchema,
  attachments: z.array(attachmentSchema),
  contentHash: z.string(),
  revisedAt: timestampSchema.optional(),
  removedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

/** An announcement for coaches and referees together belongs to its coach category and to `referee`. */
export function getCategories({
  category,
  refereeTopic,
}: Pick<Announcement, 'category' | 'refereeTopic'>): Category[] {
  return refereeTopic && category !== 'referee' ? [category, 'referee'] : [category];
}

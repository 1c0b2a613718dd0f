import { z } from 'zod';

export const calendarStateSchema = z
  .object({
    /** The hash of the last applied programmes. While it is unchanged, the stored events are not read. */
    contentHash: z.string().optional(),
    /** The events that each page or file listed. Only a later version of it can move or cancel them. */
    programmes: z.array(z.object({ url: z.string(), eventIds: z.array(z.string()) })),
    /** Old revisions. They are skipped, so an unreadable new revision cannot bring their dates back. */
    supersededUrls: z.array(z.string()),
  })
  .catch({ programmes: [], supersededUrls: [] });
export type CalendarState = z.infer<typeof calendarStateSchema>;

export function getCalendarStatePath(federationId: string): string {
  return `crawlState/${federationId}/jobs/calendar`;
}

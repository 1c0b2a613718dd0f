import { z } from 'zod';
import { CATEGORIES } from './announcement';
import { idSchema } from './primitives';

export const PUSH_TOPICS = [...CATEGORIES, 'documents'] as const;

/** Android notification channel ids. */
export const PUSH_CHANNEL_ID = 'announcements';
export const REMINDER_CHANNEL_ID = 'reminders';

/** The `data` payload of a push or a local reminder: what a tap opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('announcement'), announcementId: idSchema }),
  z.object({ type: z.literal('digest'), federationId: idSchema }),
  z.object({ type: z.literal('documents'), federationId: idSchema, documentId: idSchema.optional() }),
  z.object({ type: z.literal('event'), eventId: idSchema }),
  z.object({ type: z.literal('licence') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

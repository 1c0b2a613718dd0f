import { z } from 'zod';
import type { Announcement } from '../../domain/announcement';
import type { FederationEvent } from '../../domain/event';
import { countDaysBetween, shiftDate } from '../../domain/isoDates';
import { idSchema, isoDateSchema, type IsoDate } from '../../domain/primitives';
import type { StoreDefinition } from '../storage/persistedStore';

export const EVENT_OFFSET_DAYS = [1, 3, 7];

/** A reminder that has fired is kept this long after its target, so that a postponement schedules it again. */
const RETENTION_DAY_COUNT = 90;

const storedReminderSchema = z.object({
  id: z.string(),
  targetType: z.enum(['announcement', 'event']),
  targetId: idSchema,
  federationId: idSchema,
  title: z.string(),
  /** The local day on which it fires. An instant would no longer be 09:00 after a time zone change. */
  date: isoDateSchema,
  /** The target's deadline or first day, as of the last reconciliation. */
  targetDate: isoDateSchema.optional(),
  /** The chosen number of days before `targetDate`. Absent when `date` does not depend on `targetDate`. */
  offsetDays: z.int().nonnegative().optional(),
  /** True while the event is missing from its programme. */
  isSuspended: z.boolean().optional(),
});
export type StoredReminder = z.infer<typeof storedReminderSchema>;
export type ReminderTarget = Pick<StoredReminder, 'targetType' | 'targetId'>;

export const REMINDERS_STORE: StoreDefinition<StoredReminder[]> = {
  key: 'reminders',
  version: 1,
  schema: z.array(storedReminderSchema),
  initialState: [],
};

/** A target has at most one reminder. */
export function getReminderId({ targetType, targetId }: ReminderTarget): string {
  return `${targetType}:${targetId}`;
}

export function createEventReminder(event: FederationEvent, offsetDays: number): StoredReminder {
  const target = { targetType: 'event', targetId: event.id } as const;
  return {
    ...target,
    id: getReminderId(target),
    federationId: event.federationId,
    title: event.name,
    date: shiftDate(event.startDate, -offsetDays),
    targetDate: event.startDate,
    offsetDays,
  };
}

export function createAnnouncementReminder(announcement: Announcement, date: IsoDate): StoredReminder {
  const { id, federationId, title, deadline } = announcement;
  const target = { targetType: 'announcement', targetId: id } as const;
  return {
    ...target,
    id: getReminderId(target),
    federationId,
    title,
    date,
    targetDate: deadline,
    offsetDays: deadline && date <= deadline ? countDaysBetween(date, deadline) : undefined,
  };
}

export function removeExpiredReminders(reminders: StoredReminder[], today: IsoDate): StoredReminder[] {
  const oldestKeptDate = shiftDate(today, -RETENTION_DAY_COUNT);
  return reminders.filter(
    ({ date, targetDate = date }) => date >= oldestKeptDate || targetDate >= oldestKeptDate,
  );
}

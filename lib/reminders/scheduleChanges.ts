import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Announcement } from '../../domain/announcement';
import type { FederationEvent } from '../../domain/event';
import { idSchema, isoDateSchema, type IsoDate } from '../../domain/primitives';
import { formatEventDates } from '../calendar/eventDates';
import type { Formatters } from '../i18n/formatters';
import type { StoreDefinition } from '../storage/persistedStore';
import { getReminderId } from './storedReminders';

const scheduleChangeSchema = z.object({
  kind: z.enum(['eventMoved', 'eventRemoved', 'eventRestored', 'deadlineMoved']),
  targetType: z.enum(['announcement', 'event']),
  targetId: idSchema,
  title: z.string(),
  /** The dates after the change. A deadline starts and ends on one day. */
  startDate: isoDateSchema,
  endDate: isoDateSchema,
});
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

/** Changes to the targets of reminders and calendar entries. Each is shown until the user dismisses it. */
export const SCHEDULE_CHANGES_STORE: StoreDefinition<ScheduleChange[]> = {
  key: 'scheduleChanges',
  version: 1,
  schema: z.array(scheduleChangeSchema),
  initialState: [],
};

export function createEventChange(event: FederationEvent, wasRemoved: boolean): ScheduleChange {
  const { id, name, startDate, endDate, removedAt } = event;
  const change = { targetType: 'event', targetId: id, title: name, startDate, endDate } as const;
  if (removedAt) return { ...change, kind: 'eventRemoved' };
  return { ...change, kind: wasRemoved ? 'eventRestored' : 'eventMoved' };
}

export function createDeadlineChange({ id, title }: Announcement, deadline: IsoDate): ScheduleChange {
  return {
    kind: 'deadlineMoved',
    targetType: 'announcement',
    targetId: id,
    title,
    startDate: deadline,
    endDate: deadline,
  };
}

/** Keeps the last change of each target. */
export function deduplicateChanges(changes: ScheduleChange[]): ScheduleChange[] {
  return [...new Map(changes.map((change) => [getReminderId(change), change])).values()];
}

export function formatChange(
  change: ScheduleChange,
  now: Date,
  t: TFunction,
  formatters: Formatters,
): string {
  return t(`reminder.scheduleChange.${change.kind}`, {
    dates: formatEventDates(change, formatters, now.getFullYear()),
  });
}

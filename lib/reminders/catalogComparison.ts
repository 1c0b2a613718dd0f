import type { IsoDate } from '../../domain/primitives';
import { getSchedule, type AddedEvent } from '../calendar/addedEvents';
import { hasSameDates } from '../calendar/eventDates';
import { getLocalDate } from '../calendar/localDates';
import type { LocalCatalog } from '../sync/localCatalog';
import { updateAnnouncementReminder, updateEventReminder } from './reminderUpdates';
import { createDeadlineChange, createEventChange, type ScheduleChange } from './scheduleChanges';
import type { StoredReminder } from './storedReminders';

export interface Comparison<Item> {
  /** The compared item itself when its target is unchanged, or is not in the catalog. */
  item: Item;
  change?: ScheduleChange;
}

/** A correction from one past date to another does not affect the user's plans. */
function omitPastChange(
  change: ScheduleChange,
  previousDate: IsoDate,
  now: Date,
): ScheduleChange | undefined {
  const today = getLocalDate(now);
  return change.endDate >= today || previousDate >= today ? change : undefined;
}

export function compareReminder(
  reminder: StoredReminder,
  catalog: LocalCatalog,
  now: Date,
): Comparison<StoredReminder> {
  const { targetType, targetId, targetDate = reminder.date, isSuspended = false } = reminder;
  if (targetType === 'event') {
    const event = catalog.events.getRecord(targetId);
    const item = event ? updateEventReminder(reminder, event, now) : reminder;
    if (!event || item === reminder) return { item };
    return { item, change: omitPastChange(createEventChange(event, isSuspended), targetDate, now) };
  }

  const announcement = catalog.announcements.getRecord(targetId);
  const item = announcement ? updateAnnouncementReminder(reminder, announcement, now) : reminder;
  if (!announcement?.deadline || item === reminder) return { item };
  return {
    item,
    change: omitPastChange(createDeadlineChange(announcement, announcement.deadline), targetDate, now),
  };
}

export function compareAddedEvent(
  addedEvent: AddedEvent,
  catalog: LocalCatalog,
  now: Date,
): Comparison<AddedEvent> {
  const { eventId, knownSchedule } = addedEvent;
  const event = catalog.events.getRecord(eventId);
  const wasRemoved = knownSchedule.removedAt !== undefined;
  if (!event || (hasSameDates(event, knownSchedule) && (event.removedAt !== undefined) === wasRemoved)) {
    return { item: addedEvent };
  }
  return {
    item: { ...addedEvent, knownSchedule: getSchedule(event) },
    change: omitPastChange(createEventChange(event, wasRemoved), knownSchedule.endDate, now),
  };
}

import type { Announcement } from '../../domain/announcement';
import type { FederationEvent } from '../../domain/event';
import { shiftDate } from '../../domain/isoDates';
import type { IsoDate } from '../../domain/primitives';
import { clampReminderDate, getEarliestReminderDate } from './reminderTimes';
import type { StoredReminder } from './storedReminders';

/** Keeps `offsetDays`. When that day is already past, uses the next one that is not after `targetDate`. */
function moveReminder(reminder: StoredReminder, targetDate: IsoDate, now: Date): StoredReminder {
  if (reminder.offsetDays === undefined) return { ...reminder, targetDate };
  const offsetDate = shiftDate(targetDate, -reminder.offsetDays);
  const clampedDate = clampReminderDate(offsetDate, now);
  return { ...reminder, targetDate, date: clampedDate <= targetDate ? clampedDate : offsetDate };
}

/** Returns `reminder` itself when the event has not moved, left its programme or returned to it. */
export function updateEventReminder(
  reminder: StoredReminder,
  { name, startDate, removedAt }: FederationEvent,
  now: Date,
): StoredReminder {
  if (removedAt) return reminder.isSuspended ? reminder : { ...reminder, isSuspended: true };
  if (startDate === reminder.targetDate && !reminder.isSuspended) return reminder;
  return moveReminder({ ...reminder, title: name, isSuspended: false }, startDate, now);
}

/**
 * Returns `reminder` itself when the deadline is unchanged. An announcement that was removed at the source
 * keeps its reminder: the call may only have moved to another page.
 */
export function updateAnnouncementReminder(
  reminder: StoredReminder,
  { title, deadline }: Announcement,
  now: Date,
): StoredReminder {
  if (deadline === reminder.targetDate) return reminder;
  if (!deadline) return { ...reminder, title, targetDate: undefined };
  const missesNewDeadline =
    !reminder.targetDate && deadline < reminder.date && deadline >= getEarliestReminderDate(now);
  const offsetDays = reminder.offsetDays ?? (missesNewDeadline ? 0 : undefined);
  return moveReminder({ ...reminder, title, offsetDays }, deadline, now);
}

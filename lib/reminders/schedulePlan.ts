import { isWithinInterval, subDays } from 'date-fns';
import { selectPendingReminders, type TimedReminder } from './reminderList';

/** iOS keeps 64 pending notifications per app and silently drops the rest. */
export const MAX_SCHEDULED_COUNT = 64;

interface SchedulePlan {
  scheduledReminders: TimedReminder[];
  obsoleteIds: string[];
}

/** `reminders` must be sorted earliest first. `scheduledIds` are the notifications that the phone holds. */
export function planSchedule(reminders: TimedReminder[], scheduledIds: string[], now: Date): SchedulePlan {
  // A reminder can be due and not yet delivered: Android's alarms are inexact, and travelling east moves
  // 09:00 into the past. Cancelling its notification would lose it.
  const undeliveredReminders = reminders.filter(
    ({ fireAt, notificationId }) =>
      scheduledIds.includes(notificationId) && isWithinInterval(fireAt, { start: subDays(now, 1), end: now }),
  );
  const pendingReminders = selectPendingReminders(reminders, now);
  const scheduledReminders = [
    ...pendingReminders.filter(({ targetType }) => targetType === 'licence'),
    ...pendingReminders.filter(({ targetType }) => targetType !== 'licence'),
  ].slice(0, MAX_SCHEDULED_COUNT - undeliveredReminders.length);

  const keptIds = new Set(
    [...undeliveredReminders, ...scheduledReminders].map(({ notificationId }) => notificationId),
  );
  return { scheduledReminders, obsoleteIds: scheduledIds.filter((id) => !keptIds.has(id)) };
}

import { shiftDate } from '../../domain/isoDates';
import type { NotificationTarget } from '../../domain/notification';
import type { IsoDate, Timestamp } from '../../domain/primitives';
import type { Licence } from '../licence/licence';
import { getReminderTime } from './reminderTimes';
import type { ReminderTarget, StoredReminder } from './storedReminders';

export interface LicenceReminder {
  id: string;
  targetType: 'licence';
  date: IsoDate;
  targetDate: IsoDate;
  offsetDays: number;
}

export type Reminder = StoredReminder | LicenceReminder;

/** A reminder with its time in the current time zone. */
export type TimedReminder = Reminder & { fireAt: Timestamp; notificationId: string };

export function getLicenceReminders({ expiryDate, reminderOffsetDays }: Licence): LicenceReminder[] {
  return reminderOffsetDays.map((offsetDays) => ({
    id: `licence:${offsetDays}`,
    targetType: 'licence',
    date: shiftDate(expiryDate, -offsetDays),
    targetDate: expiryDate,
    offsetDays,
  }));
}

/** Returns past and future reminders, earliest first. Suspended reminders are left out. */
export function listReminders(storedReminders: StoredReminder[], licence: Licence | null): TimedReminder[] {
  const activeReminders = storedReminders.filter(({ isSuspended }) => !isSuspended);
  return [...(licence ? getLicenceReminders(licence) : []), ...activeReminders]
    .map((reminder) => ({
      ...reminder,
      fireAt: getReminderTime(reminder.date).toISOString(),
      notificationId: `${reminder.id}:${reminder.date}`,
    }))
    .sort((left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt));
}

export function selectPendingReminders(reminders: TimedReminder[], now: Date): TimedReminder[] {
  const nowTimestamp = now.toISOString();
  return reminders.filter(({ fireAt }) => fireAt > nowTimestamp);
}

export function getNotificationTarget(reminder: ReminderTarget | LicenceReminder): NotificationTarget {
  switch (reminder.targetType) {
    case 'announcement':
      return { type: 'announcement', announcementId: reminder.targetId };
    case 'event':
      return { type: 'event', eventId: reminder.targetId };
    case 'licence':
      return { type: 'licence' };
  }
}

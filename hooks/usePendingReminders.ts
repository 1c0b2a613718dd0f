import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { listReminders, selectPendingReminders, type TimedReminder } from '../lib/reminders/reminderList';
import { getEarliestReminderDate } from '../lib/reminders/reminderTimes';
import { getReminderId, type ReminderTarget, type StoredReminder } from '../lib/reminders/storedReminders';
import { useNow } from './useNow';

/** Earliest first, licence reminders included. */
export function usePendingReminders(): TimedReminder[] {
  const { reminders, licence } = useAppModel().planner;
  return selectPendingReminders(listReminders(useStore(reminders), useStore(licence)), useNow());
}

/** A change to the reminder of another target causes no render. */
export function usePendingReminder(target: ReminderTarget): StoredReminder | undefined {
  const { planner, clock } = useAppModel();
  const reminderId = getReminderId(target);
  const earliestDate = useStore(clock, ({ now }) => getEarliestReminderDate(now));
  return useStore(planner.reminders, (reminders) =>
    reminders.find(({ id, date, isSuspended }) => id === reminderId && date >= earliestDate && !isSuspended),
  );
}

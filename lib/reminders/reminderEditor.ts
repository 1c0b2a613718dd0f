import { getLocalDate } from '../calendar/localDates';
import type { PlannerStores } from '../planner';
import type { Reminder } from './reminderList';
import { removeExpiredReminders } from './storedReminders';

/** Both functions resolve to false when the change could not be stored. */
export function createReminderEditor({ reminders, licence }: PlannerStores) {
  function updateLicenceOffsets(getNextOffsets: (offsets: number[]) => number[]): Promise<boolean> {
    return licence.updateState(
      (state) => state && { ...state, reminderOffsetDays: getNextOffsets(state.reminderOffsetDays) },
    );
  }

  /** Replaces the reminder that has the same `id`. */
  function saveReminder(reminder: Reminder): Promise<boolean> {
    if (reminder.targetType === 'licence') {
      return updateLicenceOffsets((offsets) => [...new Set([...offsets, reminder.offsetDays])]);
    }
    return reminders.updateState((state) => [
      ...removeExpiredReminders(state, getLocalDate(new Date())).filter(({ id }) => id !== reminder.id),
      reminder,
    ]);
  }

  function deleteReminder(reminder: Reminder): Promise<boolean> {
    return reminder.targetType === 'licence'
      ? updateLicenceOffsets((offsets) => offsets.filter((offsetDays) => offsetDays !== reminder.offsetDays))
      : reminders.updateState((state) => state.filter(({ id }) => id !== reminder.id));
  }

  return { saveReminder, deleteReminder };
}

import { useTranslation } from 'react-i18next';
import { useAppModel } from '../contexts/AppModelContext';
import { runInBackground } from '../lib/async';
import type { Reminder } from '../lib/reminders/reminderList';
import { formatReminderTime, getEarliestReminderDate } from '../lib/reminders/reminderTimes';
import { useExternalActions } from './useExternalActions';
import { useFormatters } from './useFormatters';

/** Changes a reminder and reports the result in a toast. A failed write shows the store's own toast. */
export function useReminderActions() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openSystemSettings } = useExternalActions();
  const { planner, toasts, notificationPermission } = useAppModel();

  async function setReminder(reminder: Reminder): Promise<void> {
    // 09:00 can pass between the last render and the tap.
    if (reminder.date < getEarliestReminderDate(new Date())) {
      toasts.showToast({ message: t('reminder.timePassed'), isError: true });
      return;
    }
    if (!(await planner.saveReminder(reminder))) return;
    const isGranted = (await notificationPermission.requestPermission()) === 'granted';
    toasts.showToast(
      isGranted
        ? {
            message: t('reminder.saved', { time: formatReminderTime(reminder.date, new Date(), formatters) }),
          }
        : {
            message: t('reminder.savedWithoutPermission'),
            isError: true,
            action: { label: t('common.openSettings'), onPress: openSystemSettings },
          },
    );
  }

  async function deleteReminder(reminder: Reminder): Promise<void> {
    if (!(await planner.deleteReminder(reminder))) return;
    toasts.showToast({
      message: t('reminder.removed'),
      action: { label: t('common.undo'), onPress: () => void planner.saveReminder(reminder) },
    });
  }

  return {
    setReminder: (reminder: Reminder) => runInBackground('Setting a reminder', setReminder(reminder)),
    deleteReminder: (reminder: Reminder) => void deleteReminder(reminder),
  };
}

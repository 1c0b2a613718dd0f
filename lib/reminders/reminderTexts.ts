import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../services/planner/LocalNotifications';
import { formatFullDate } from '../calendar/localDates';
import type { Formatters } from '../i18n/formatters';
import { getNotificationTarget, type Reminder, type TimedReminder } from './reminderList';

/** Names the day in full. "Tomorrow" would be wrong in a notification that is read a day later. */
export function formatTargetDate(
  { targetType, targetDate }: Pick<Reminder, 'targetType' | 'targetDate'>,
  t: TFunction,
  formatters: Formatters,
): string {
  return targetDate
    ? t(`reminder.targetDate.${targetType}`, { date: formatFullDate(targetDate, formatters) })
    : t('reminder.noTargetDate');
}

export function createNotification(
  reminder: TimedReminder,
  t: TFunction,
  formatters: Formatters,
): LocalNotification {
  return {
    notificationId: reminder.notificationId,
    title:
      reminder.targetType === 'licence'
        ? t('reminder.licenceNotificationTitle', { count: reminder.offsetDays })
        : reminder.title,
    body: formatTargetDate(reminder, t, formatters),
    fireAt: reminder.fireAt,
    target: getNotificationTarget(reminder),
  };
}

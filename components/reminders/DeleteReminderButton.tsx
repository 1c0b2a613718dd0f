import { useTranslation } from 'react-i18next';
import { useReminderActions } from '../../hooks/useReminderActions';
import type { Reminder } from '../../lib/reminders/reminderList';
import { Button } from '../Button';

/** The `headerAction` of a sheet that edits `reminder`. */
export function DeleteReminderButton({ reminder, onClose }: { reminder: Reminder; onClose: () => void }) {
  const { t } = useTranslation();
  const { deleteReminder } = useReminderActions();

  function handlePress(): void {
    onClose();
    deleteReminder(reminder);
  }

  return <Button label={t('reminder.remove')} variant="text" color="danger" onPress={handlePress} />;
}

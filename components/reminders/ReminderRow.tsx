import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useReminderActions } from '../../hooks/useReminderActions';
import { getNotificationTarget, type Reminder } from '../../lib/reminders/reminderList';
import { formatTargetDate } from '../../lib/reminders/reminderTexts';
import { formatReminderTime } from '../../lib/reminders/reminderTimes';
import { IconButton } from '../IconButton';
import { FederationTile, IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Note } from '../Note';

export function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const openTarget = useOpenTarget();
  const { deleteReminder } = useReminderActions();
  const isLicence = reminder.targetType === 'licence';
  const title = isLicence ? t('reminder.licenceTitle', { count: reminder.offsetDays }) : reminder.title;

  return (
    <ListRow
      title={title}
      subtitle={formatTargetDate(reminder, t, formatters)}
      leading={
        isLicence ? (
          <IconTile icon="ribbon" tone="accentText" />
        ) : (
          <FederationTile federationId={reminder.federationId} />
        )
      }
      accessory={
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={`${t('reminder.remove')}: ${title}`}
          isPlain
          onPress={() => deleteReminder(reminder)}
        />
      }
      onPress={() => openTarget(getNotificationTarget(reminder))}
    >
      <Note icon="alarm" color="accentText" text={formatReminderTime(reminder.date, now, formatters)} />
    </ListRow>
  );
}

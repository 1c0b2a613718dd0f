import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Announcement } from '../../domain/announcement';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePendingReminder } from '../../hooks/usePendingReminders';
import { formatReminderTime } from '../../lib/reminders/reminderTimes';
import { Button } from '../Button';
import { AnnouncementReminderSheet } from './AnnouncementReminderSheet';

/** Sets, changes or deletes the announcement's reminder. While one is pending, it shows that day. */
export function AnnouncementReminderButton({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const reminder = usePendingReminder({ targetType: 'announcement', targetId: announcement.id });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={reminder ? formatters.formatShortDate(reminder.date, now) : t('reminder.set')}
        accessibilityLabel={
          reminder && t('reminder.change', { time: formatReminderTime(reminder.date, now, formatters) })
        }
        icon={reminder ? 'alarm' : 'alarm-outline'}
        color={reminder && 'accentText'}
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={announcement.deadline !== undefined && styles.inDeadlineCard}
      />
      {isSheetOpen && (
        <AnnouncementReminderSheet
          announcement={announcement}
          reminder={reminder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the button wraps onto a row of its own, and fills it.
  inDeadlineCard: { flexGrow: 1, maxWidth: '100%' },
});

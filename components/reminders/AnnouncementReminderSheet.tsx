import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { Announcement } from '../../domain/announcement';
import type { IsoDate } from '../../domain/primitives';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useReminderActions } from '../../hooks/useReminderActions';
import { formatFullDate } from '../../lib/calendar/localDates';
import { formatTargetDate } from '../../lib/reminders/reminderTexts';
import {
  clampReminderDate,
  formatReminderTime,
  getDeadlineWarning,
  getEarliestReminderDate,
} from '../../lib/reminders/reminderTimes';
import { createAnnouncementReminder, type StoredReminder } from '../../lib/reminders/storedReminders';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Note } from '../Note';
import { ScreenFooter, ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';
import { DeleteReminderButton } from './DeleteReminderButton';

const WARNING_TONES = { today: 'danger', late: 'orange', closed: 'general' } as const;

function DeadlineNotice({ deadline, date }: { deadline: IsoDate; date: IsoDate }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const warning = getDeadlineWarning(deadline, date, useNow());
  if (!warning) {
    const text = formatTargetDate({ targetType: 'announcement', targetDate: deadline }, t, formatters);
    return <Note icon="time-outline" color="textSecondary" text={text} />;
  }
  return (
    <Banner
      icon="time"
      tone={WARNING_TONES[warning]}
      title={t(`reminder.deadlineWarning.${warning}.title`)}
      message={t(`reminder.deadlineWarning.${warning}.message`, {
        date: formatFullDate(deadline, formatters),
      })}
    />
  );
}

interface AnnouncementReminderSheetProps {
  announcement: Announcement;
  reminder: StoredReminder | undefined;
  onClose: () => void;
}

export function AnnouncementReminderSheet({
  announcement,
  reminder,
  onClose,
}: AnnouncementReminderSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const { DatePicker } = useAppModel().services.pickers;
  const { setReminder } = useReminderActions();
  const { deadline } = announcement;
  const [chosenDate, setChosenDate] = useState(reminder?.date ?? deadline);
  const date = clampReminderDate(chosenDate, now);

  function handleConfirm(): void {
    onClose();
    setReminder(createAnnouncementReminder(announcement, date));
  }

  return (
    <Sheet
      title={t('reminder.date')}
      onClose={onClose}
      headerAction={reminder && <DeleteReminderButton reminder={reminder} onClose={onClose} />}
    >
      <ScreenScrollView alwaysBounceVertical={false}>
        {deadline && <DeadlineNotice deadline={deadline} date={date} />}
        <DatePicker
          label={t('reminder.date')}
          value={date}
          minimumDate={getEarliestReminderDate(now)}
          onChange={setChosenDate}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('reminder.confirm', { time: formatReminderTime(date, now, formatters) })}
          icon="alarm-outline"
          variant={deadline && date > deadline ? 'secondary' : 'primary'}
          onPress={handleConfirm}
        />
      </ScreenFooter>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import type { FederationEvent } from '../../domain/event';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePendingReminder } from '../../hooks/usePendingReminders';
import { useReminderActions } from '../../hooks/useReminderActions';
import { formatReminderTime, getEarliestReminderDate } from '../../lib/reminders/reminderTimes';
import {
  createEventReminder,
  EVENT_OFFSET_DAYS,
  type StoredReminder,
} from '../../lib/reminders/storedReminders';
import { Banner } from '../Banner';
import { EventSummary } from '../calendar/EventSummary';
import { CardGroup } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';
import { DeleteReminderButton } from './DeleteReminderButton';

export function EventReminderSheet({ event, onClose }: { event: FederationEvent; onClose: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const { setReminder } = useReminderActions();
  const pendingReminder = usePendingReminder({ targetType: 'event', targetId: event.id });
  const options = EVENT_OFFSET_DAYS.map((offsetDays) => {
    const reminder = createEventReminder(event, offsetDays);
    return { offsetDays, reminder, isPast: reminder.date < getEarliestReminderDate(now) };
  });

  function handleSelect(reminder: StoredReminder): void {
    onClose();
    setReminder(reminder);
  }

  return (
    <Sheet
      title={t('reminder.remindMe')}
      onClose={onClose}
      headerAction={pendingReminder && <DeleteReminderButton reminder={pendingReminder} onClose={onClose} />}
    >
      <ScreenScrollView>
        <EventSummary event={event} />
        {options.every(({ isPast }) => isPast) && (
          <Banner icon="time" tone="orange" title={t('reminder.allOffsetsPassed')} />
        )}
        <CardGroup>
          {options.map(({ offsetDays, reminder, isPast }) => (
            <ListRow
              key={offsetDays}
              title={t('reminder.offset', { count: offsetDays })}
              subtitle={
                isPast ? t('reminder.offsetPassed') : formatReminderTime(reminder.date, now, formatters)
              }
              leading={<Icon name="alarm" color={isPast ? 'textMuted' : 'accentText'} />}
              selection={{ role: 'radio', isSelected: reminder.date === pendingReminder?.date }}
              isDisabled={isPast}
              onPress={() => handleSelect(reminder)}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
    </Sheet>
  );
}

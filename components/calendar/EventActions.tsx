import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FederationEvent } from '../../domain/event';
import { countDaysBetween } from '../../domain/isoDates';
import { useCalendarWrite } from '../../hooks/useCalendarWrite';
import { useWrittenEntry } from '../../hooks/useFederationEvent';
import { usePendingReminder } from '../../hooks/usePendingReminders';
import { useToday } from '../../hooks/useToday';
import { getEntryState } from '../../lib/calendar/addedEvents';
import { Button } from '../Button';
import type { EventSheetState } from './EventSheet';

const ENTRY_BUTTON_STYLES = {
  absent: { icon: 'add-circle-outline', color: 'text' },
  current: { icon: 'checkmark-circle', color: 'success' },
  outdated: { icon: 'sync', color: 'orange' },
} as const;

export interface EventActionsProps {
  event: FederationEvent;
  onOpenSheet: (state: EventSheetState) => void;
}

function CalendarButton({ event, onOpenSheet }: EventActionsProps) {
  const { t } = useTranslation();
  const state = getEntryState(useWrittenEntry(event.id), event);
  const label = t(`calendar.entry.button.${state}`);
  const { writeEvent, pendingEventId } = useCalendarWrite(({ id }, isPermissionDenied) => {
    if (isPermissionDenied) onOpenSheet({ type: 'calendarPermission', eventId: id });
  });
  return (
    <Button
      {...ENTRY_BUTTON_STYLES[state]}
      label={label}
      accessibilityLabel={`${label}: ${event.name}`}
      variant="secondary"
      isCompact
      isBusy={pendingEventId === event.id}
      onPress={() =>
        state === 'absent' ? writeEvent(event) : onOpenSheet({ type: 'calendarEntry', eventId: event.id })
      }
      style={styles.button}
    />
  );
}

function ReminderButton({ event, onOpenSheet }: EventActionsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const reminder = usePendingReminder({ targetType: 'event', targetId: event.id });
  if (!reminder && event.startDate <= today) return null;

  const label = reminder
    ? t('reminder.offset', { count: countDaysBetween(reminder.date, event.startDate) })
    : t('reminder.remindMe');
  return (
    <Button
      label={label}
      accessibilityLabel={`${reminder ? t('reminder.change', { time: label }) : label}: ${event.name}`}
      icon={reminder ? 'alarm' : 'alarm-outline'}
      color={reminder && 'accentText'}
      variant="secondary"
      isCompact
      onPress={() => onOpenSheet({ type: 'reminder', eventId: event.id })}
      style={styles.button}
    />
  );
}

/** Renders nothing for an event that is over or was removed. */
export function EventActions(props: EventActionsProps) {
  const today = useToday();
  if (props.event.removedAt || props.event.endDate < today) return null;
  return (
    <View style={styles.row}>
      <CalendarButton {...props} />
      <ReminderButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // A label that needs more than half of the width moves the other button to a second row.
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingHorizontal: 8 },
});

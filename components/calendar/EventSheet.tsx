import { useFederationEvent } from '../../hooks/useFederationEvent';
import { EventReminderSheet } from '../reminders/EventReminderSheet';
import { CalendarEntrySheet } from './CalendarEntrySheet';

export interface EventSheetState {
  type: 'reminder' | 'calendarEntry' | 'calendarPermission';
  eventId: string;
}

interface EventSheetProps extends EventSheetState {
  /** `undefined` closes the sheet. */
  onChange: (state: EventSheetState | undefined) => void;
}

/** The sheet that an event's buttons open. The list owns it, because a row can be recycled for another event. */
export function EventSheet({ type, eventId, onChange }: EventSheetProps) {
  const event = useFederationEvent(eventId);
  const closeSheet = () => onChange(undefined);
  if (!event) return null;
  if (type === 'reminder') return <EventReminderSheet event={event} onClose={closeSheet} />;
  return (
    <CalendarEntrySheet
      event={event}
      isPermissionDenied={type === 'calendarPermission'}
      onPermissionDenied={() => onChange({ type: 'calendarPermission', eventId })}
      onClose={closeSheet}
    />
  );
}

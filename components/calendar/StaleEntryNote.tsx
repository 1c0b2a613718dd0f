import { useTranslation } from 'react-i18next';
import { useFederationEvent, useWrittenEntry } from '../../hooks/useFederationEvent';
import { hasSameDates } from '../../lib/calendar/eventDates';
import { Note } from '../Note';

/** Warns that the phone's calendar still holds an entry for an event that has moved or was removed. */
export function StaleEntryNote({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const event = useFederationEvent(eventId);
  const entry = useWrittenEntry(eventId);
  if (!event || !entry || (!event.removedAt && hasSameDates(entry, event))) return null;
  return (
    <Note
      icon="calendar-outline"
      color="orange"
      text={t(event.removedAt ? 'calendar.entry.removedHint' : 'calendar.entry.outdatedHint')}
    />
  );
}

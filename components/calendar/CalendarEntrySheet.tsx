import { useTranslation } from 'react-i18next';
import { useAppModel } from '../../contexts/AppModelContext';
import type { FederationEvent } from '../../domain/event';
import { useCalendarWrite } from '../../hooks/useCalendarWrite';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useWrittenEntry } from '../../hooks/useFederationEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { formatEventDates, hasSameDates } from '../../lib/calendar/eventDates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenFooter, ScreenScrollView } from '../Screen';
import { Sheet } from '../Sheet';
import { EventSummary } from './EventSummary';

interface CalendarEntrySheetProps {
  event: FederationEvent;
  isPermissionDenied: boolean;
  onPermissionDenied: () => void;
  onClose: () => void;
}

/**
 * Confirms writing an event that was added before, or explains a refused permission. One sheet serves both,
 * because iOS cannot present a modal while another one closes.
 */
export function CalendarEntrySheet({
  event,
  isPermissionDenied,
  onPermissionDenied,
  onClose,
}: CalendarEntrySheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openSystemSettings } = useExternalActions();
  const access = useAppModel().services.deviceCalendar.canEditEntries ? 'editable' : 'addOnly';
  const { writeEvent, pendingEventId } = useCalendarWrite((_event, isDenied) =>
    isDenied ? onPermissionDenied() : onClose(),
  );
  const entryDates = useWrittenEntry(event.id) ?? event;
  const state = hasSameDates(entryDates, event) ? 'current' : 'outdated';

  function handleOpenSettings(): void {
    onClose();
    openSystemSettings();
  }

  const { title, message, action } = isPermissionDenied
    ? {
        title: t('calendar.permission.title'),
        message: t('calendar.permission.message'),
        action: { label: t('common.openSettings'), onPress: handleOpenSettings },
      }
    : {
        title: t(`calendar.entry.${state}.title`),
        message: t(`calendar.entry.${state}.${access}`, {
          dates: formatEventDates(entryDates, formatters, event.year),
        }),
        action: { label: t(`calendar.entry.${state}.action`), onPress: () => writeEvent(event) },
      };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScreenScrollView>
        <EventSummary event={event} />
        <AppText color="textSecondary">{message}</AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          {...action}
          variant={isPermissionDenied || state === 'outdated' ? 'primary' : 'secondary'}
          isBusy={pendingEventId === event.id}
        />
        <Button label={t('common.cancel')} variant="text" color="textSecondary" onPress={onClose} />
      </ScreenFooter>
    </Sheet>
  );
}

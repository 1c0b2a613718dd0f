import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppModel } from '../contexts/AppModelContext';
import type { FederationEvent } from '../domain/event';
import { logFailure } from '../lib/async';
import { formatEventDates } from '../lib/calendar/eventDates';
import { useFormatters } from './useFormatters';

/** Writes an event to the phone's calendar. A success or a failure shows a toast; a refusal is left to the caller. */
export function useCalendarWrite(onSettled: (event: FederationEvent, isPermissionDenied: boolean) => void) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { planner, toasts } = useAppModel();

  async function writeEvent(event: FederationEvent): Promise<void> {
    try {
      const result = await planner.writeToCalendar(event);
      onSettled(event, result === 'permissionDenied');
      if (result !== 'written') return;
      const dates = formatEventDates(event, formatters, new Date().getFullYear());
      toasts.showToast({ message: t('calendar.entry.written', { dates }) });
    } catch (error) {
      logFailure(`Writing eventId=${event.id} to the device calendar`, error);
      onSettled(event, false);
      toasts.showToast({
        message: t('calendar.entry.failed'),
        isError: true,
        action: { label: t('common.retry'), onPress: () => void writeEvent(event) },
      });
    }
  }

  const { mutate, isPending, variables } = useMutation({ mutationFn: writeEvent });
  return { writeEvent: mutate, pendingEventId: isPending ? variables.id : undefined };
}

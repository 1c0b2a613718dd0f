import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppModel } from '../contexts/AppModelContext';
import { getIsoYear } from '../domain/isoDates';
import {
  adjustFilterToEvent,
  getYearOptions,
  isInYear,
  resolveFederationIds,
  selectEvents,
  type CalendarFilter,
} from '../lib/calendar/eventSelection';
import { useFederationEvent } from './useFederationEvent';
import { useFollowedIds } from './useFederations';
import { useToday } from './useToday';

/** Returns the removed events that the user had planned for. They stay listed, so that the removal is noticed. */
function usePlannedRemovedIds(): string[] {
  const { planner, catalog } = useAppModel();
  const isRemoved = (eventId: string) => catalog.events.getRecord(eventId)?.removedAt !== undefined;
  const remindedIds = useStore(
    planner.reminders,
    useShallow((reminders) => reminders.map(({ targetId }) => targetId).filter(isRemoved)),
  );
  const addedIds = useStore(
    planner.addedEvents,
    useShallow((addedEvents) => addedEvents.map(({ eventId }) => eventId).filter(isRemoved)),
  );
  return useMemo(() => [...remindedIds, ...addedIds], [remindedIds, addedIds]);
}

/** Applies `chosenFilter`, adjusted so that it matches the event `focusedEventId`. */
export function useCalendarEvents(chosenFilter: CalendarFilter, focusedEventId: string | undefined) {
  const { records } = useStore(useAppModel().catalog.events);
  const focusedEvent = useFederationEvent(focusedEventId);
  const followedIds = useFollowedIds();
  const plannedRemovedIds = usePlannedRemovedIds();
  const currentYear = getIsoYear(useToday());

  return useMemo(() => {
    const filter = focusedEvent ? adjustFilterToEvent(chosenFilter, focusedEvent, followedIds) : chosenFilter;
    const federationIds = resolveFederationIds(filter, followedIds);
    const retainedIds = focusedEvent ? [...plannedRemovedIds, focusedEvent.id] : plannedRemovedIds;
    const federationEvents = selectEvents(records, federationIds, retainedIds);
    return {
      filter,
      federationIds,
      focusedEvent,
      events: federationEvents.filter((event) => isInYear(event, filter.year)),
      yearOptions: getYearOptions(federationEvents, [currentYear, filter.year]),
    };
  }, [records, chosenFilter, focusedEvent, followedIds, plannedRemovedIds, currentYear]);
}
export type CalendarSelection = ReturnType<typeof useCalendarEvents>;

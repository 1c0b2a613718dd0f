import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { FederationEvent } from '../domain/event';
import { findAddedEvent } from '../lib/calendar/addedEvents';
import type { WrittenEntry } from '../services/planner/DeviceCalendar';

export function useFederationEvent(eventId: string | undefined): FederationEvent | undefined {
  const { events } = useAppModel().catalog;
  return useStore(events, () => (eventId ? events.getRecord(eventId) : undefined));
}

/** Returns what the app last wrote to the phone's calendar for the event. */
export function useWrittenEntry(eventId: string): WrittenEntry | undefined {
  return useStore(useAppModel().planner.addedEvents, (state) => findAddedEvent(state, eventId)?.entry);
}

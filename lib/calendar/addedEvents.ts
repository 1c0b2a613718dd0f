import { z } from 'zod';
import { eventSchema, type FederationEvent } from '../../domain/event';
import { idSchema, isoDateSchema } from '../../domain/primitives';
import type { StoreDefinition } from '../storage/persistedStore';
import { hasSameDates, type EventDates } from './eventDates';

const addedEventSchema = z.object({
  eventId: idSchema,
  /** What was written to the phone's calendar. */
  entry: z.object({ entryId: z.string(), startDate: isoDateSchema, endDate: isoDateSchema }),
  /** The event's schedule when the user was last told about it. */
  knownSchedule: eventSchema.pick({ startDate: true, endDate: true, removedAt: true }),
});
export type AddedEvent = z.infer<typeof addedEventSchema>;

/** The events that the user added to the phone's calendar. */
export const ADDED_EVENTS_STORE: StoreDefinition<AddedEvent[]> = {
  key: 'addedEvents',
  version: 1,
  schema: z.array(addedEventSchema),
  initialState: [],
};

type EntryState = 'absent' | 'current' | 'outdated';

export function getSchedule({ startDate, endDate, removedAt }: FederationEvent): AddedEvent['knownSchedule'] {
  return { startDate, endDate, removedAt };
}

export function createAddedEvent(event: FederationEvent, entryId: string): AddedEvent {
  const { id, startDate, endDate } = event;
  return { eventId: id, entry: { entryId, startDate, endDate }, knownSchedule: getSchedule(event) };
}

export function findAddedEvent(addedEvents: AddedEvent[], eventId: string): AddedEvent | undefined {
  return addedEvents.find((addedEvent) => addedEvent.eventId === eventId);
}

export function getEntryState(entry: EventDates | undefined, event: FederationEvent): EntryState {
  if (!entry) return 'absent';
  return hasSameDates(entry, event) ? 'current' : 'outdated';
}

import type { FederationEvent } from '../../../../domain/event';
import { getIstanbulDate } from '../../../../domain/isoDates';
import { getExactKey, removeDuplicateEvents } from '../events/listedEvent';
import type { CalendarState } from './calendarState';
import { createEventRecord, hasChanged, updateEventRecord, type EventRecord } from './eventRecords';
import { matchEvents } from './matchEvents';
import { compareVersions } from './programmeVersions';
import type { Programme } from './readProgrammes';

interface UpdateInput {
  federationId: string;
  programmes: Programme[];
  storedProgrammes: CalendarState['programmes'];
  storedEvents: FederationEvent[];
  now: Date;
}

interface UpdatePlan {
  changedRecords: EventRecord[];
  storedProgrammes: CalendarState['programmes'];
  /** Revisions that list too few events to be believed. They change nothing. */
  truncatedProgrammes: Programme[];
}

/** Compares the programmes that were read with the stored ones, and returns the records to write. */
export function planUpdate({
  federationId,
  programmes,
  storedProgrammes,
  storedEvents,
  now,
}: UpdateInput): UpdatePlan {
  const today = getIstanbulDate(now);
  const storedEventsById = new Map(storedEvents.map((event) => [event.id, event]));
  const knownKeys = new Set(storedEvents.filter(({ removedAt }) => !removedAt).map(getExactKey));
  const comparisons = storedProgrammes.map((storedProgramme) => {
    const events = storedProgramme.eventIds.flatMap((id) => storedEventsById.get(id) ?? []);
    const isOver = events.every(({ endDate }) => endDate < today);
    return { storedProgramme, isOver, ...compareVersions(events, programmes, knownKeys, today) };
  });
  const revisions = comparisons.filter(({ versions, isTruncated }) => versions.length > 0 && !isTruncated);
  const truncatedProgrammes = comparisons.flatMap(({ versions, isTruncated }) =>
    isTruncated ? versions : [],
  );
  const acceptedProgrammes = programmes.filter((programme) => !truncatedProgrammes.includes(programme));

  const listedEvents = removeDuplicateEvents(acceptedProgrammes.flatMap(({ events }) => events));
  const revisedEvents = [...new Set(revisions.flatMap(({ expectedEvents }) => expectedEvents))];
  const matches = matchEvents(listedEvents, storedEvents, revisedEvents);
  const listedRecords = listedEvents.map((event) => {
    const storedEvent = matches.get(event);
    return storedEvent
      ? updateEventRecord(storedEvent, event)
      : createEventRecord(event, federationId, (id) => storedEventsById.has(id));
  });
  const matchedEvents = new Set(matches.values());
  const cancelledRecords = revisedEvents
    .filter((event) => !matchedEvents.has(event) && !event.removedAt)
    .map((event) => ({ ...event, removedAt: now.toISOString() }));

  const idsByKey = new Map(listedRecords.map((record) => [getExactKey(record), record.id]));
  const unreadProgrammes = comparisons.filter(
    (comparison) => !revisions.includes(comparison) && !comparison.isOver,
  );
  return {
    changedRecords: [
      ...listedRecords.filter((record) => hasChanged(record, storedEventsById.get(record.id))),
      ...cancelledRecords,
    ],
    storedProgrammes: [
      ...acceptedProgrammes.map(({ url, events }) => ({
        url,
        eventIds: events.flatMap((event) => idsByKey.get(getExactKey(event)) ?? []),
      })),
      ...unreadProgrammes.map(({ storedProgramme }) => storedProgramme),
    ],
    truncatedProgrammes,
  };
}

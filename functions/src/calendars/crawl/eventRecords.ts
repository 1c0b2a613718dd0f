import type { FederationEvent } from '../../../../domain/event';
import { getIsoYear } from '../../../../domain/isoDates';
import { createRecordId } from '../../hash';
import { getExactKey, type ListedEvent } from '../events/listedEvent';

export type EventRecord = Omit<FederationEvent, 'updatedAt'>;

const COMPARED_FIELDS = ['name', 'startDate', 'endDate', 'place', 'removedAt'] as const;

/** A moved event keeps the id of its first dates, so a new event on those dates needs another one. */
export function createEventRecord(
  event: ListedEvent,
  federationId: string,
  isIdTaken: (id: string) => boolean,
): EventRecord {
  let id = createRecordId(federationId, getExactKey(event));
  while (isIdTaken(id)) id = createRecordId(federationId, id);
  return { ...event, id, federationId, year: getIsoYear(event.startDate) };
}

export function updateEventRecord(storedEvent: FederationEvent, event: ListedEvent): EventRecord {
  const { id, federationId, startDate } = storedEvent;
  const previousStartDate = event.startDate === startDate ? storedEvent.previousStartDate : startDate;
  return { ...event, id, federationId, year: getIsoYear(event.startDate), previousStartDate };
}

export function hasChanged(record: EventRecord, storedEvent: FederationEvent | undefined): boolean {
  return COMPARED_FIELDS.some((field) => record[field] !== storedEvent?.[field]);
}

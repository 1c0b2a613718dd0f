import type { FederationEvent } from '../../../../domain/event';
import { getIsoYear } from '../../../../domain/isoDates';
import { groupBy } from '../../groupBy';
import { getNameKey } from '../../text/alignedFolding';

/** An event as a programme lists it. */
export type ListedEvent = Pick<FederationEvent, 'name' | 'startDate' | 'endDate' | 'place'>;

/** Stays the same when the event moves to other dates. */
export function getIdentityKey({ name, place }: ListedEvent): string {
  return `${getNameKey(name)}|${getNameKey(place)}`;
}

/** Tells this year's edition of a yearly event from next year's. */
export function getEditionKey(event: ListedEvent): string {
  return `${getIdentityKey(event)}|${getIsoYear(event.startDate)}`;
}

export function getExactKey(event: ListedEvent): string {
  return `${getIdentityKey(event)}|${event.startDate}|${event.endDate}`;
}

export function removeDuplicateEvents(events: ListedEvent[]): ListedEvent[] {
  return [...groupBy(events, getExactKey).values()].flatMap((duplicates) => duplicates.slice(0, 1));
}

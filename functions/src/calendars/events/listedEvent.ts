import type { FederationEvent } from '../../../../domain/event';
import { groupBy } from '../../groupBy';
import { foldAligned } from '../../text/alignedFolding';
import { getIsoYear } from '../../text/isoDates';

/** An event as a programme lists it. */
export type ListedEvent = Pick<FederationEvent, 'name' | 'startDate' | 'endDate' | 'place'>;

/** Ignores letter case, diacritics, spacing and punctuation, which differ between revisions and formats. */
export function getTextKey(text = ''): string {
  return foldAligned(text).replace(/[^\p{L}\d]/gu, '');
}

/** Stays the same when the event moves to other dates. */
export function getIdentityKey({ name, place }: ListedEvent): string {
  return `${getTextKey(name)}|${getTextKey(place)}`;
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

import type { FederationEvent } from '../../../../domain/event';
import { groupBy } from '../../groupBy';
import { getNameKey } from '../../text/alignedFolding';
import { getEditionKey, getExactKey, getIdentityKey, type ListedEvent } from '../events/listedEvent';

function getNameAndDatesKey({ name, startDate, endDate }: ListedEvent): string {
  return `${getNameKey(name)}|${startDate}|${endDate}`;
}

/**
 * Returns the stored event that each listed event continues. Exact dates match first. Any other match must be
 * the only one on both sides, and only `revisedEvents` and cancelled events can match that way.
 */
export function matchEvents(
  listedEvents: ListedEvent[],
  storedEvents: FederationEvent[],
  revisedEvents: FederationEvent[],
): Map<ListedEvent, FederationEvent> {
  const matchRules: [FederationEvent[], (event: ListedEvent) => string][] = [
    [storedEvents, getExactKey],
    [revisedEvents, getIdentityKey],
    [revisedEvents, getNameAndDatesKey],
    // A postponed event can be absent from one revision and return in the next.
    [storedEvents.filter(({ removedAt }) => removedAt), getEditionKey],
  ];
  const matches = new Map<ListedEvent, FederationEvent>();
  for (const [candidates, getKey] of matchRules) {
    const matchedEvents = new Set(matches.values());
    const candidatesByKey = groupBy(
      candidates.filter((event) => !matchedEvents.has(event)),
      getKey,
    );
    for (const [key, [listedEvent, otherListedEvent]] of groupBy(
      listedEvents.filter((event) => !matches.has(event)),
      getKey,
    )) {
      const [candidate, otherCandidate] = candidatesByKey.get(key) ?? [];
      if (listedEvent && candidate && !otherListedEvent && !otherCandidate)
        matches.set(listedEvent, candidate);
    }
  }
  return matches;
}

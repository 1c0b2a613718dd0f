import type { FederationEvent } from '../../../../domain/event';
import { countDaysBetween } from '../../../../domain/isoDates';
import type { IsoDate } from '../../../../domain/primitives';
import { getEditionKey, getExactKey, type ListedEvent } from '../events/listedEvent';
import type { Programme } from './readProgrammes';

/** A revision can move its first or last event this far beyond the dates of the previous version. */
const SPAN_MARGIN_DAYS = 45;

export interface VersionComparison {
  /** The programmes that were read in place of the stored one. */
  versions: Programme[];
  /** The stored events that `versions` must list, or else they have moved or are cancelled. */
  expectedEvents: FederationEvent[];
  /** True when `versions` list fewer than half as many events as expected. */
  isTruncated: boolean;
}

function holdsForMost<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

function getStartDates(events: ListedEvent[]): IsoDate[] {
  return events.map(({ startDate }) => startDate).sort();
}

/** Drops each programme that mostly repeats an earlier one: an old revision, or a copy in another format. */
export function removeSupersededProgrammes(programmes: Programme[]): Programme[] {
  const current: { programme: Programme; keys: Set<string> }[] = [];
  for (const programme of programmes) {
    const keys = programme.events.map(getEditionKey);
    const isSuperseded = current.some((newer) => holdsForMost(keys, (key) => newer.keys.has(key)));
    if (!isSuperseded) current.push({ programme, keys: new Set(keys) });
  }
  return current.map(({ programme }) => programme);
}

/**
 * Finds the new versions of a stored programme by their content, because a revision can have a new URL and next
 * year's programme can have the old one. `knownKeys` has the exact keys of the federation's stored events.
 */
export function compareVersions(
  storedEvents: FederationEvent[],
  programmes: Programme[],
  knownKeys: Set<string>,
  today: IsoDate,
): VersionComparison {
  const ownKeys = new Set(storedEvents.map(getExactKey));
  const storedDates = getStartDates(storedEvents);
  const [firstDate = today, lastDate = today] = [storedDates[0], storedDates.at(-1)];
  function belongsToProgramme(event: ListedEvent): boolean {
    const key = getExactKey(event);
    if (knownKeys.has(key)) return ownKeys.has(key);
    return (
      countDaysBetween(event.startDate, firstDate) <= SPAN_MARGIN_DAYS &&
      countDaysBetween(lastDate, event.startDate) <= SPAN_MARGIN_DAYS
    );
  }

  const versions = programmes.filter(({ events }) => holdsForMost(events, belongsToProgramme));
  const listedDates = getStartDates(versions.flatMap(({ events }) => events));
  const [firstListedDate] = listedDates;
  if (!firstListedDate) return { versions, expectedEvents: [], isTruncated: false };
  // A page of upcoming events drops each event once it has started.
  const expectedEvents = storedEvents.filter(
    ({ startDate }) => startDate > today || startDate >= firstListedDate,
  );
  return { versions, expectedEvents, isTruncated: listedDates.length < expectedEvents.length / 2 };
}

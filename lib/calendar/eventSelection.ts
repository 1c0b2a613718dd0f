import type { FederationEvent } from '../../domain/event';
import { getIsoYear } from '../../domain/isoDates';

export interface CalendarFilter {
  year: number;
  /** `followed` tracks the user's stars as they change. An empty list selects every federation. */
  federations: 'followed' | readonly string[];
}

export function resolveFederationIds(
  { federations }: CalendarFilter,
  followedIds: readonly string[],
): readonly string[] {
  return federations === 'followed' ? followedIds : federations;
}

/** An event that runs over New Year belongs to both years. */
export function isInYear(event: FederationEvent, year: number): boolean {
  return event.year === year || getIsoYear(event.endDate) === year;
}

/** Returns `filter` with the smallest change that makes it match `event`. */
export function adjustFilterToEvent(
  filter: CalendarFilter,
  event: FederationEvent,
  followedIds: readonly string[],
): CalendarFilter {
  const federationIds = resolveFederationIds(filter, followedIds);
  const hasFederation = federationIds.length === 0 || federationIds.includes(event.federationId);
  return {
    year: isInYear(event, filter.year) ? filter.year : event.year,
    federations: hasFederation ? filter.federations : [event.federationId],
  };
}

/** An event that was removed from its programme is left out, unless its id is in `retainedIds`. */
export function selectEvents(
  events: readonly FederationEvent[],
  federationIds: readonly string[],
  retainedIds: readonly string[],
): FederationEvent[] {
  const federationIdSet = new Set(federationIds);
  return events.filter(
    ({ id, federationId, removedAt }) =>
      (federationIdSet.size === 0 || federationIdSet.has(federationId)) &&
      (!removedAt || retainedIds.includes(id)),
  );
}

export interface YearOption {
  year: number;
  eventCount: number;
}

/** Returns `requiredYears` and every year that has an event, in ascending order. */
export function getYearOptions(
  events: readonly FederationEvent[],
  requiredYears: readonly number[],
): YearOption[] {
  const eventCounts = new Map(requiredYears.map((year) => [year, 0]));
  const countEvent = (year: number) => eventCounts.set(year, (eventCounts.get(year) ?? 0) + 1);
  for (const { year, endDate } of events) {
    countEvent(year);
    if (getIsoYear(endDate) !== year) countEvent(getIsoYear(endDate));
  }
  return [...eventCounts]
    .map(([year, eventCount]) => ({ year, eventCount }))
    .sort((left, right) => left.year - right.year);
}

import type { FederationEvent } from '../../domain/event';
import { shiftDate } from '../../domain/isoDates';
import type { IsoDate } from '../../domain/primitives';
import { getDateMonth } from './localDates';

/** A league that began months ago is still under way, but opening the list there would hide this week. */
const MAX_ONGOING_AGE_DAYS = 7;

/** A month row's `id` is its `YYYY-MM`. */
export type CalendarRow =
  { type: 'month'; id: string } | { type: 'event'; id: string; event: FederationEvent };

/** `events` must be sorted by `startDate`. */
export function createCalendarRows(events: readonly FederationEvent[]) {
  const rows: CalendarRow[] = [];
  const monthIndexes: number[] = [];
  let previousMonth: string | undefined;
  for (const event of events) {
    const month = getDateMonth(event.startDate);
    if (month !== previousMonth) {
      monthIndexes.push(rows.length);
      rows.push({ type: 'month', id: month });
    }
    previousMonth = month;
    rows.push({ type: 'event', id: event.id, event });
  }
  return { rows, monthIndexes };
}

/** Returns the first event that is under way or still to come, or the last event when all are over. */
export function findCurrentEvent(
  events: readonly FederationEvent[],
  today: IsoDate,
): FederationEvent | undefined {
  const earliestStartDate = shiftDate(today, -MAX_ONGOING_AGE_DAYS);
  return (
    events.find(({ startDate, endDate }) => startDate >= earliestStartDate && endDate >= today) ??
    events.at(-1)
  );
}

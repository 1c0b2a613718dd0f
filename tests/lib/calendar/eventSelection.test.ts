import { expect, test } from 'vitest';
import { createCalendarRows, findCurrentEvent } from '../../../lib/calendar/calendarRows';
import {
  adjustFilterToEvent,
  getYearOptions,
  isInYear,
  selectEvents,
} from '../../../lib/calendar/eventSelection';
import { REMOVED_AT } from '../../support/plannerRecords';
import { buildEvent } from '../../support/records';

const buildRange = (startDate: string, endDate = startDate) =>
  buildEvent({ startDate, endDate, year: Number(startDate.slice(0, 4)) });

test('an event over New Year belongs to both years', () => {
  const event = buildRange('2026-12-28', '2027-01-03');

  expect([2025, 2026, 2027, 2028].filter((year) => isInYear(event, year))).toEqual([2026, 2027]);
});

test('offers the required years and the years that have events', () => {
  const events = [buildRange('2025-12-28', '2026-01-03'), buildRange('2026-05-01')];

  expect(getYearOptions(events, [2027])).toEqual([
    { year: 2025, eventCount: 1 },
    { year: 2026, eventCount: 2 },
    { year: 2027, eventCount: 0 },
  ]);
});

test('keeps a removed event only when it is retained', () => {
  const events = [buildEvent({ removedAt: REMOVED_AT }), buildEvent({ removedAt: REMOVED_AT })];

  expect(selectEvents(events, [], [events[1].id])).toEqual([events[1]]);
});

test('leaves a filter that already matches the event', () => {
  const filter = { year: 2027, federations: 'followed' } as const;

  expect(adjustFilterToEvent(filter, buildEvent(), ['yuzme', 'boks'])).toEqual(filter);
});

test('switches to the year and federation of an event outside the filter', () => {
  const filter = adjustFilterToEvent({ year: 2027, federations: 'followed' }, buildRange('2028-02-01'), [
    'boks',
  ]);

  expect(filter).toEqual({ year: 2028, federations: ['yuzme'] });
});

test('starts each month with a header row', () => {
  const { rows, monthIndexes } = createCalendarRows(
    ['2027-03-05', '2027-03-27', '2027-05-02'].map((date) => buildRange(date)),
  );

  expect(monthIndexes.map((index) => [index, rows[index].id])).toEqual([
    [0, '2027-03'],
    [3, '2027-05'],
  ]);
});

test('the current event is one that is under way', () => {
  const events = [buildRange('2027-02-25'), buildRange('2027-02-27', '2027-03-01'), buildRange('2027-03-05')];

  expect(findCurrentEvent(events, '2027-03-01')).toBe(events[1]);
});

test('a league that began months ago is not the current event', () => {
  const events = [buildRange('2027-01-04', '2027-06-30'), buildRange('2027-03-05'), buildRange('2027-04-05')];

  expect(findCurrentEvent(events, '2027-03-01')).toBe(events[1]);
});

test('the current event is the last one when all are over', () => {
  const events = [buildRange('2027-01-04'), buildRange('2027-02-05')];

  expect(findCurrentEvent(events, '2027-03-01')).toBe(events[1]);
});

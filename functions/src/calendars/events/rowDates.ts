import { countDaysBetween } from '../../../../domain/isoDates';
import { resolveDateRange, type DateRange } from '../../text/turkishDates';
import { findMaximum } from '../findMaximum';
import { MAX_COLUMN_COUNT } from '../tables/table';
import type { Column } from './header';
import type { CellDate } from './rowCells';

/** A league can last a season. A longer range has a mistyped year. */
const MAX_EVENT_DAY_COUNT = 365;

export type YearResolver = (month: number) => number | undefined;

function isStartAndEnd(first: CellDate, second: CellDate | undefined, columns: Column[]): second is CellDate {
  if (!second || first.end || second.end) return false;
  const [firstColumn, secondColumn] = [columns[first.columnIndex], columns[second.columnIndex]];
  if (secondColumn?.role === 'end') return true;
  return !firstColumn?.label || !secondColumn?.label || firstColumn.label === secondColumn.label;
}

function resolveDate({ start, end }: CellDate, getYear: YearResolver): DateRange | undefined {
  const year = start.year ?? end?.year ?? getYear(start.month);
  if (!year) return undefined;
  const range = resolveDateRange({ start: end?.year ? start : { ...start, year }, end }, `${year}-01-01`);
  return range && countDaysBetween(range.startDate, range.endDate) <= MAX_EVENT_DAY_COUNT ? range : undefined;
}

/** Joins a start cell and an end cell into one range. An invalid date gives `undefined`. */
function resolveRanges(
  dates: CellDate[],
  columns: Column[],
  getYear: YearResolver,
): (DateRange | undefined)[] {
  const [first, second] = dates;
  if (!first) return [];
  if (isStartAndEnd(first, second, columns)) {
    const range = resolveDate({ ...first, end: second.start }, getYear);
    // Without a header, an earlier second date is the application deadline.
    if (range || columns.length > 0) return [range, ...resolveRanges(dates.slice(2), columns, getYear)];
  }
  const lacksStart = columns[first.columnIndex]?.role === 'end' && !first.end;
  return [
    lacksStart ? undefined : resolveDate(first, getYear),
    ...resolveRanges(dates.slice(1), columns, getYear),
  ];
}

/**
 * Returns the days on which a row's event takes place: one range per date column of the header. Without a
 * header it is the latest range, because an application period comes before its event.
 */
export function getEventRanges(dates: CellDate[], columns: Column[], getYear: YearResolver): DateRange[] {
  const roles = columns.map(({ role }) => role);
  const hasEndColumnFirst = roles.includes('end') && roles.indexOf('end') < roles.indexOf('start');
  const orderedDates = hasEndColumnFirst ? dates.toReversed() : dates;
  const ranges = resolveRanges(orderedDates.slice(0, MAX_COLUMN_COUNT), columns, getYear);
  const validRanges = ranges.filter((range) => range !== undefined);
  if (columns.length > 0) return validRanges;
  const latestRange = findMaximum(validRanges, ({ startDate }) => Date.parse(startDate));
  return latestRange && validRanges.length === ranges.length ? [latestRange] : [];
}

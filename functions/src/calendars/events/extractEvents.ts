import { foldAligned } from '../../text/alignedFolding';
import { redactPersonalData } from '../../text/redaction';
import type { Table } from '../tables/table';
import { normalizeDateOrder } from './dateOrder';
import type { Column } from './header';
import { removeDuplicateEvents, type ListedEvent } from './listedEvent';
import { getYearInPeriod, type Period } from './period';
import { parseRow, type ParsedRow } from './rowCells';
import { getEventRanges } from './rowDates';
import { splitSections } from './sections';
import { joinSplitDates } from './splitDates';
import { addNamesAndPlaces, type NamedRow } from './textColumns';
import { CANCELLATION, EVENT_WORD, HOLIDAY, PROGRAMME_NOTE } from './vocabulary';

type SkipReason =
  'noDefiniteDays' | 'noYear' | 'invalidDate' | 'noName' | 'holiday' | 'cancelled' | 'note' | 'otherTable';

export interface EventExtraction {
  events: ListedEvent[];
  skippedRowCounts: Partial<Record<SkipReason, number>>;
}

const MAX_NAME_LENGTH = 400;
const MIN_EVENT_ROW_RATIO = 1 / 3;

/** News lists and amendment histories also have rows with a date and a text. */
function isProgramme(rows: NamedRow[], columns: Column[]): boolean {
  if (columns.some(({ role }) => role === 'name' || role === 'place')) return true;
  const eventRows = rows.filter(
    ({ name = '', place, dates }) =>
      place !== undefined || dates.some(({ end }) => end) || EVENT_WORD.test(foldAligned(name)),
  );
  return eventRows.length >= rows.length * MIN_EVENT_ROW_RATIO;
}

function findExclusion(name: string, cells: string[]): SkipReason | undefined {
  const foldedName = foldAligned(name);
  if (!name) return 'noName';
  if (name.length > MAX_NAME_LENGTH || PROGRAMME_NOTE.test(foldedName)) return 'note';
  if (HOLIDAY.test(foldedName) && !EVENT_WORD.test(foldedName)) return 'holiday';
  return cells.some((cell) => CANCELLATION.test(foldAligned(cell))) ? 'cancelled' : undefined;
}

/** Returns the year or the season that the rows with a year agree on. */
function inferPeriod(rows: ParsedRow[]): Period | undefined {
  const years = new Set(
    rows.flatMap(({ dates }) => dates.flatMap(({ start, end }) => start.year ?? end?.year ?? [])),
  );
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  return years.size > 0 && lastYear - firstYear <= 1 ? { firstYear, lastYear } : undefined;
}

/**
 * Turns rows of cells into events, whatever format they came from. A missing year comes from the titles above
 * the row, then from `defaultPeriod`, then from the other rows. It is never taken from the clock.
 */
export function extractEvents(tables: Table[], defaultPeriod?: Period): EventExtraction {
  const events: ListedEvent[] = [];
  const skippedRowCounts: EventExtraction['skippedRowCounts'] = {};
  function countSkippedRows(reason: SkipReason, rowCount = 1): void {
    if (rowCount > 0) skippedRowCounts[reason] = (skippedRowCounts[reason] ?? 0) + rowCount;
  }

  for (const section of splitSections(tables.map(normalizeDateOrder))) {
    const { columns } = section;
    const parsedRows = joinSplitDates(section).map((row) => parseRow(row, columns));
    const datedRows = parsedRows.filter(({ dates }) => dates.length > 0);
    const rows = addNamesAndPlaces(datedRows, columns);
    countSkippedRows('noDefiniteDays', parsedRows.length - rows.length);
    if (!isProgramme(rows, columns)) {
      countSkippedRows('otherTable', rows.length);
      continue;
    }

    const fallbackPeriod = defaultPeriod ?? inferPeriod(rows);
    for (const { name = '', place, cells, dates, period = fallbackPeriod } of rows) {
      const exclusion = findExclusion(name, cells);
      const getYear = (month: number) => period && getYearInPeriod(month, period, events.at(-1)?.startDate);
      const ranges = exclusion ? [] : getEventRanges(dates, columns, getYear);
      const hasYear = period !== undefined || dates.some(({ start, end }) => start.year ?? end?.year);
      if (ranges.length === 0) countSkippedRows(exclusion ?? (hasYear ? 'invalidDate' : 'noYear'));
      const texts = { name: redactPersonalData(name), place: place && redactPersonalData(place) };
      events.push(...ranges.map((range) => ({ ...texts, ...range })));
    }
  }
  return { events: removeDuplicateEvents(events), skippedRowCounts };
}

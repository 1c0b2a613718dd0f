import { foldAligned } from '../../text/alignedFolding';
import { redactPersonalData } from '../../text/redaction';
import type { Table } from '../tables/table';
import { removeDuplicateEvents, type ListedEvent } from './listedEvent';
import { getYearInPeriod, type Period } from './period';
import { parseRow, type ParsedRow } from './rowCells';
import { getEventRanges } from './rowDates';
import { splitSections } from './sections';
import { joinSplitDates } from './splitDates';
import { addNamesAndPlaces } from './textColumns';
import { CANCELLATION, EVENT_WORD, HOLIDAY, PROGRAMME_NOTE } from './vocabulary';

type SkipReason = 'noDefiniteDays' | 'noYear' | 'invalidDate' | 'noName' | 'holiday' | 'cancelled' | 'note';

export interface EventExtraction {
  events: ListedEvent[];
  skippedRowCounts: Partial<Record<SkipReason, number>>;
}

function findExclusion(name: string, cells: string[]): SkipReason | undefined {
  const foldedName = foldAligned(name);
  if (!name) return 'noName';
  if (PROGRAMME_NOTE.test(foldedName)) return 'note';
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

  for (const section of splitSections(tables)) {
    const { columns } = section;
    const datedRows = joinSplitDates(section)
      .map((row) => parseRow(row, columns))
      .filter(({ dates }) => dates.length > 0);
    countSkippedRows('noDefiniteDays', section.rows.length - datedRows.length);
    const fallbackPeriod = defaultPeriod ?? inferPeriod(datedRows);

    for (const { name = '', place, cells, dates, period = fallbackPeriod } of addNamesAndPlaces(
      datedRows,
      columns,
    )) {
      const exclusion = findExclusion(name, cells);
      const getYear = (month: number) => period && getYearInPeriod(month, period, events.at(-1)?.startDate);
      const ranges = exclusion ? [] : getEventRanges(dates, columns, getYear);
      const hasYear = period !== undefined || dates.some(({ start, end }) => start.year ?? end?.year);
      if (ranges.length === 0) countSkippedRows(exclusion ?? (hasYear ? 'invalidDate' : 'noYear'));
      for (const range of ranges)
        events.push({ name: redactPersonalData(name), ...range, place: place && redactPersonalData(place) });
    }
  }
  return { events: removeDuplicateEvents(events), skippedRowCounts };
}

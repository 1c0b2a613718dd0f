import { foldAligned } from '../../text/alignedFolding';
import { findDateMentions } from '../../text/dateMentions';
import type { Table } from '../tables/table';
import { getCellKind } from './cellKinds';
import { parseHeader, type Column } from './header';
import { findPeriod, type Period } from './period';

/** What the titles, headings and month cells above a row say about its dates. */
interface RowContext {
  period?: Period;
  monthText?: string;
}

export interface DataRow extends RowContext {
  cells: string[];
}

/** Rows that share a header. `columns` is empty for rows that have none. */
export interface Section {
  columns: Column[];
  rows: DataRow[];
}

const MONTH_HEADING_SUFFIX = / (?:ayi )?(?:faaliyet|etkinlik|yarisma|program|takvim).*$/;
/** Another heading's year can be part of a name: "2028 Olimpiyat Hazırlıkları". */
const PERIOD_HEADING = /\b(?:yili|sezon|program|takvim|faaliyet|donem)|^[^a-z]*$/;

function applyHeading(context: RowContext, heading: string): RowContext {
  const foldedHeading = foldAligned(heading);
  const monthText = foldedHeading.replace(MONTH_HEADING_SUFFIX, '');
  if (getCellKind(monthText) === 'month') return { period: context.period ?? findPeriod(heading), monthText };
  const period = !context.period || PERIOD_HEADING.test(foldedHeading) ? findPeriod(heading) : undefined;
  return { ...context, period: period ?? context.period };
}

function getHeading(cells: string[]): string | undefined {
  const [text = '', otherText] = new Set(cells.filter(Boolean));
  return otherText !== undefined || findDateMentions(text)[0]?.startIndex === 0 ? undefined : text;
}

function getLabels(columns: Column[]): string {
  return columns.map(({ label }) => label).join('\t');
}

/** Separates the data rows of `tables` from titles, headers, month headings and blank rows. */
export function splitSections(tables: Table[]): Section[] {
  let context: RowContext = {};
  return tables.flatMap(({ titleLines, rows }) => {
    context = titleLines.reduce(applyHeading, { period: context.period });
    const sectionsByLabels = new Map<string, Section>();
    let header: Column[] = [];
    let headerRowIndex = -1;
    rows.forEach((cells, rowIndex) => {
      const heading = getHeading(cells);
      if (heading !== undefined) {
        context = applyHeading(context, heading);
        return;
      }
      const newHeader = parseHeader(cells, headerRowIndex === rowIndex - 1 ? header : []);
      if (newHeader) {
        [header, headerRowIndex] = [newHeader, rowIndex];
        return;
      }
      context = {
        ...context,
        monthText: cells.find((cell) => getCellKind(cell) === 'month') ?? context.monthText,
      };
      const columns = cells.length === header.length ? header : [];
      const section = sectionsByLabels.get(getLabels(columns)) ?? { columns, rows: [] };
      section.rows.push({ ...context, cells });
      sectionsByLabels.set(getLabels(columns), section);
    });
    return [...sectionsByLabels.values()];
  });
}

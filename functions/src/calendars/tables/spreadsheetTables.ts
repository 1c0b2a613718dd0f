import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { createParseError, DocumentTooLargeError } from '../../documents/text/errors';
import { normalizeWhitespace } from '../../html/text';
import { MAX_COLUMN_COUNT, type Table } from './table';

const MAX_ROW_COUNT = 50_000;
/** Literal text and locale codes in a number format: `"gün"`, `[$-41F]`. */
const FORMAT_LITERALS = /"[^"]*"|\[[^\]]*\]/g;

const monthFormatter = new Intl.DateTimeFormat('tr', { month: 'long', year: 'numeric', timeZone: 'UTC' });

/** A date cell is read by its value, because its displayed form depends on the locale. */
function getCellText(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  if (!(cell.v instanceof Date)) return normalizeWhitespace(String(cell.v));
  const format = String(cell.z).replace(FORMAT_LITERALS, '');
  if (/d/i.test(format)) return cell.v.toISOString().slice(0, 10);
  // "Nisan 2027" is stored as 1 April, a day that the sheet does not show.
  return /y|mmm/i.test(format) ? monthFormatter.format(cell.v) : '';
}

function readRows(sheet: WorkSheet): string[][] {
  const sheetRows: ((CellObject | undefined)[] | undefined)[] = sheet['!data'] ?? [];
  if (sheetRows.length > MAX_ROW_COUNT)
    throw new DocumentTooLargeError(`Sheet exceeds maxRowCount=${MAX_ROW_COUNT}`);
  const usedColumnCount = sheetRows.reduce((count, row) => Math.max(count, row?.length ?? 0), 0);
  const columnCount = Math.min(usedColumnCount, MAX_COLUMN_COUNT);
  const rows = Array.from(sheetRows, (row) =>
    Array.from({ length: columnCount }, (_, index) => getCellText(row?.[index])),
  );
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c] ?? '';
    for (const row of rows.slice(start.r, end.r + 1)) row.fill(text, start.c, end.c + 1);
  }
  return rows;
}

function readWorkbook(bytes: Buffer, format: string): WorkBook {
  try {
    return read(bytes, {
      dense: true,
      cellDates: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetRows: MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    throw createParseError(format, error);
  }
}

/** Returns one table per visible sheet. Hidden sheets hold drafts and earlier years. */
export function readSpreadsheetTables(bytes: Buffer, format: 'xlsx' | 'xls'): Table[] {
  const workbook = readWorkbook(bytes, format);
  return workbook.SheetNames.flatMap((name, index) => {
    const sheet = workbook.Sheets[name];
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    return sheet && !isHidden ? [{ titleLines: [name], rows: readRows(sheet) }] : [];
  });
}

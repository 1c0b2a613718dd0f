import { foldAligned } from '../../text/alignedFolding';
import { findDateMentions, maskDateMentions, type DateMention } from '../../text/dateMentions';
import { getMonthName, WEEKDAY_SOURCE } from '../../text/dateVocabulary';
import { getCellKind } from './cellKinds';
import { isEventDateRole, type Column } from './header';
import type { DataRow } from './sections';
import { EVENT_WORD } from './vocabulary';

export interface CellDate extends Pick<DateMention, 'start' | 'end'> {
  columnIndex: number;
}

export interface ParsedRow extends DataRow {
  dates: CellDate[];
  /** The cells that can be a name or a place. Every other cell is empty here. */
  texts: string[];
}

const DATE_CELL_FILLER = new RegExp(
  `\\([^()#]*\\)|\\b(?:${WEEKDAY_SOURCE}|(?:tarih|arasi|gun|saat|basla|bitis)[a-z]*|ve|ile)\\b`,
  'g',
);
const APPLICATION_NOTE = /(?:\b(?:son|on) )?\b(?:basvuru|kayit).*/;
const SEPARATORS = /^[-–:,/| ]+/;

const DAY_AND_MONTH = /(?<=^|- ?)(\d\d?)[./](0[1-9]|1[0-2])\.?(?= ?-|$)/g;
const NUMERIC_DATES_WITHOUT_YEAR = /^(?:\d\d?(?:[./]\d\d\.?)? ?- ?)?\d\d?[./]\d\d\.?$/;
/** A spreadsheet date that has lost its number format: the days since 30 December 1899. */
const SERIAL_DATE = /^[45]\d{4}$/;

/** Rewrites the forms that are dates only under a date header. Elsewhere "10.05" is a time of day. */
function expandShortDate(text: string): string {
  if (SERIAL_DATE.test(text)) return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString();
  if (!NUMERIC_DATES_WITHOUT_YEAR.test(text)) return text;
  return text.replace(
    DAY_AND_MONTH,
    (_match, day: string, month: string) => `${day} ${getMonthName(Number(month))}`,
  );
}

/** Returns the dates of a cell that holds nothing else. "29 Ekim Kupası" is a name. */
function readDateCell(cell: string, isDateColumn: boolean): DateMention[] {
  if (!/\d/.test(cell)) return [];
  const foldedCell = foldAligned(cell);
  const text = (isDateColumn ? expandShortDate(foldedCell) : foldedCell).replace(APPLICATION_NOTE, '');
  const mentions = findDateMentions(text);
  const remainder = maskDateMentions(text, mentions);
  // One end of a range is unreadable, and the other end alone would be a wrong date.
  if (/^[\d./]+ ?- ?#|# ?- ?\d\d?(?![\d:]|\.[0-5][05]$)/.test(remainder)) return [];
  return isDateColumn || !/[a-z]/.test(remainder.replace(DATE_CELL_FILLER, '')) ? mentions : [];
}

function isText(cell: string): boolean {
  return /\p{L}{2}/u.test(cell) && ['other', 'unknown'].includes(getCellKind(cell));
}

/** Reads a line of a list, where the name follows the date in one cell: "24-25 Nisan Bahar Kupası". */
function parseListRow(row: DataRow): ParsedRow | undefined {
  const columnIndex = row.cells.findIndex(isText);
  const cell = row.cells[columnIndex] ?? '';
  const [mention] = findDateMentions(cell);
  if (mention?.startIndex !== 0 || (!mention.end && !mention.start.year)) return undefined;
  const name = cell.slice(mention.endIndex).replace(SEPARATORS, '');
  if (!/^[\p{Lu}\d]/u.test(name) || !EVENT_WORD.test(foldAligned(name))) return undefined;
  const texts = row.cells.map((text) => (isText(text) && text !== cell ? text : '')).with(columnIndex, name);
  return { ...row, dates: [{ ...mention, columnIndex }], texts };
}

export function parseRow(row: DataRow, columns: Column[]): ParsedRow {
  const dates: CellDate[] = [];
  const texts = row.cells.map((cell, columnIndex) => {
    const { role, label } = columns[columnIndex] ?? {};
    const isMergedCopy = cell === row.cells[columnIndex - 1] && role === columns[columnIndex - 1]?.role;
    if (isMergedCopy || role === 'otherDate') return '';
    // Pazar and Çarşamba are towns as well as weekdays.
    if (role === 'place') return /\p{L}/u.test(cell) ? cell : '';
    const mentions = isEventDateRole(role) || !label ? readDateCell(cell, isEventDateRole(role)) : [];
    dates.push(...mentions.map(({ start, end }) => ({ start, end, columnIndex })));
    return mentions.length === 0 && !isEventDateRole(role) && isText(cell) ? cell : '';
  });
  const listRow = dates.length === 0 && columns.length === 0 ? parseListRow(row) : undefined;
  return listRow ?? { ...row, dates, texts };
}

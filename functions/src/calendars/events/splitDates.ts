import { findDateMentions } from '../../text/dateMentions';
import { findMaximum } from '../findMaximum';
import { getCellKind, UNKNOWN_DATE, type CellKind } from './cellKinds';
import { isEventDateRole, type Column } from './header';
import type { DataRow, Section } from './sections';

const SAMPLE_ROW_COUNT = 200;
const YEARS = /20\d\d(?: ?[-/] ?20\d\d)?/;

function countRows(rows: DataRow[], predicate: (cells: string[]) => boolean): number {
  return rows.filter(({ cells }) => predicate(cells)).length;
}

function isDayRange(cell = ''): boolean {
  return /\D/.test(cell) && getCellKind(cell) === 'days';
}

/** Days start again every month, and row numbers only grow. */
function isRowNumberColumn(rows: DataRow[], columnIndex: number): boolean {
  const numbers = rows
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter((cell) => /^\d/.test(cell))
    .map(Number);
  const isFirstColumn = rows.every(({ cells }) => !cells.slice(0, columnIndex).some(Boolean));
  return (
    isFirstColumn && numbers.every((number, index) => number === 1 || number > (numbers[index - 1] ?? 0))
  );
}

/** Without a header, the days are in the column that holds ranges or stands beside the month. */
function inferDayIndexes(allRows: DataRow[]): number[] {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const datedRowCount = countRows(rows, (cells) => cells.some((cell) => findDateMentions(cell).length > 0));
  if (datedRowCount >= rows.length / 2) return [];
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const indexes = [...Array(columnCount).keys()].filter(
    (index) =>
      rows.some(({ cells }) => getCellKind(cells[index] ?? '') === 'days') && !isRowNumberColumn(rows, index),
  );
  const countRanges = (index: number) => countRows(rows, (cells) => isDayRange(cells[index]));
  const hasMonths = (index: number) => rows.some(({ cells }) => getCellKind(cells[index] ?? '') === 'month');
  const beforeMonth = indexes.filter((index) => hasMonths(index + 1));
  // "24 | 26 | Nisan" has a start and an end column.
  const startIndexes = indexes.filter(
    (index) => beforeMonth.includes(index + 1) && countRanges(index + 1) === 0,
  );
  if (beforeMonth.length > 0) return [...startIndexes, ...beforeMonth];
  // Far from its row's month cell, "11-12" is an age group.
  const hasMonthCells = rows.some(({ cells }) => cells.some((cell) => getCellKind(cell) === 'month'));
  const dayIndex = findMaximum(
    indexes.filter((index) => !hasMonthCells || hasMonths(index - 1)),
    countRanges,
  );
  return dayIndex === undefined ? [] : [dayIndex];
}

/** One year beside "Aralık / Ocak" can belong to either month. The programme's period decides, or else the start. */
function getYearsText(monthNames: string, year: string, { period }: DataRow): string {
  if (year.length !== 4 || !/^ara\S*\W+oca/i.test(monthNames)) return year;
  return period ? '' : `${year}/${Number(year) + 1}`;
}

function joinRow(row: DataRow, dayIndexes: number[], columns: Column[]): DataRow {
  const { cells } = row;
  if (!dayIndexes.some((index) => getCellKind(cells[index] ?? '') === 'days')) return row;
  const kinds = cells.map(getCellKind);
  const findCell = (kind: CellKind, dayIndex: number) =>
    cells[kinds.indexOf(kind, dayIndex)] ?? cells[kinds.lastIndexOf(kind)];
  const monthCell = cells[columns.findIndex(({ role }) => role === 'month')];
  const inheritedMonth = monthCell || cells.includes(UNKNOWN_DATE) ? monthCell : row.monthText;

  const joinedCells = cells.map((cell, index) => {
    if (kinds[index] !== 'days' || !dayIndexes.includes(index)) return cell;
    const month = findCell('month', index) ?? inheritedMonth ?? '';
    const year = YEARS.exec(month)?.[0] ?? findCell('year', index) ?? '';
    const monthNames = month
      .replace(YEARS, '')
      .replace(/ ay[ıi]$/i, '')
      .trim();
    return /^\d+$/.test(month)
      ? `${cell}.${month}.${year}`
      : `${cell} ${monthNames} ${getYearsText(monthNames, year, row)}`.trim();
  });
  return { ...row, cells: joinedCells };
}

/** Completes each cell that holds only days with the month and the year from other cells or from a heading. */
export function joinSplitDates({ columns, rows }: Section): DataRow[] {
  const dayIndexes =
    columns.length > 0
      ? [...columns.keys()].filter((index) => isEventDateRole(columns[index]?.role))
      : inferDayIndexes(rows);
  return rows.map((row) => joinRow(row, dayIndexes, columns));
}

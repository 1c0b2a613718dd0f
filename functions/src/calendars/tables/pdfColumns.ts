import { normalizeWhitespace } from '../../html/text';
import { parseHeader } from '../events/header';
import { findMaximum } from '../findMaximum';
import { getLength, getOverlap, joinIntervals, type Interval, type PdfCell } from './pdfCells';
import type { PdfRow } from './pdfRows';

/** A page header or footer has up to two parts. */
const MIN_TRUSTED_CELL_COUNT = 3;

function sortCells({ cells }: PdfRow): PdfCell[] {
  return cells.toSorted((left, right) => left.horizontal.start - right.horizontal.start);
}

function findColumnIndex(horizontal: Interval, columns: Interval[]): number {
  return findMaximum(columns.entries(), ([, column]) => getOverlap(column, horizontal))?.[0] ?? 0;
}

/** One row with an extra cell is a stray piece of text, unless that row is the header. */
function countColumns(rows: PdfRow[]): number {
  const [longestRow, secondRow] = rows.toSorted((left, right) => right.cells.length - left.cells.length);
  const texts = longestRow?.cells.map(({ text }) => text) ?? [];
  const secondCount = secondRow?.cells.length ?? 0;
  return secondCount < MIN_TRUSTED_CELL_COUNT || parseHeader(texts) ? texts.length : secondCount;
}

/** Measures the columns on the rows that have the most cells. A page with an empty column keeps `previousColumns`. */
export function findColumns(rows: PdfRow[], previousColumns: Interval[]): Interval[] {
  const columnCount = countColumns(rows);
  const columns: Interval[] = [];
  for (const row of rows.filter(({ cells }) => cells.length === columnCount)) {
    sortCells(row).forEach(({ horizontal }, index) => {
      columns[index] = joinIntervals(columns[index] ?? horizontal, horizontal);
    });
  }
  const previousIndexes = new Set(columns.map((column) => findColumnIndex(column, previousColumns)));
  return columnCount < previousColumns.length && previousIndexes.size === columnCount
    ? previousColumns
    : columns;
}

/** Estimates the position of each word from its character offset. */
function splitWords({ text, horizontal }: PdfCell): Pick<PdfCell, 'text' | 'horizontal'>[] {
  const getPosition = (offset: number) => horizontal.start + (getLength(horizontal) * offset) / text.length;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    horizontal: { start: getPosition(index), end: getPosition(index + word.length) },
  }));
}

/** Returns the text of `row` in each of `columns`. A row with one cell is a heading and stays one cell. */
export function getCellTexts(row: PdfRow, columns: Interval[]): string[] {
  const cells = sortCells(row);
  if (cells.length === 1 || cells.length === columns.length)
    return cells.map(({ text }) => normalizeWhitespace(text));

  const usedIndexes = cells.map(({ horizontal }) => findColumnIndex(horizontal, columns));
  const emptyColumns = columns.filter((_, index) => !usedIndexes.includes(index));
  const texts = columns.map(() => '');
  for (const cell of cells) {
    // pdf.js joins the texts of neighbouring cells that almost touch.
    const isJoined = emptyColumns.some((column) => getOverlap(column, cell.horizontal) > cell.fontSize / 2);
    for (const { text, horizontal } of isJoined ? splitWords(cell) : [cell])
      texts[findColumnIndex(horizontal, columns)] += ` ${text}`;
  }
  return texts.map(normalizeWhitespace);
}

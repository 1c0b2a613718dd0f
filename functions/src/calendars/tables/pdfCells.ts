import type { PdfTextItem } from '../../documents/text/readPdfPages';
import { getCellKind } from '../events/cellKinds';

/** A stretch of the page along one axis, in points. */
export interface Interval {
  start: number;
  end: number;
}

export interface PdfCell {
  text: string;
  horizontal: Interval;
  vertical: Interval;
  fontSize: number;
}

interface CompositeCell extends PdfCell {
  parts: PdfCell[];
}

// Distances are multiples of the font size.
const MAX_BASELINE_SHIFT = 0.3;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.4;
const MAX_LINE_GAP = 0.55;

/** Two lines beside two rows can be one merged cell. More lines, each beside its own row, are separate cells. */
const MAX_MERGED_LINE_COUNT = 2;

/** Negative when there is a gap between the intervals. */
export function getOverlap(first: Interval, second: Interval): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

export function getCentre({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function joinIntervals(first: Interval, second: Interval): Interval {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

function getSameLineSeparator(line: PdfCell, next: PdfCell): string | undefined {
  const baselineShift = Math.abs(next.vertical.end - line.vertical.end) / line.fontSize;
  const gap = (next.horizontal.start - line.horizontal.end) / line.fontSize;
  if (baselineShift > MAX_BASELINE_SHIFT || Math.abs(gap) > MAX_WORD_GAP) return undefined;
  return gap > MIN_WORD_GAP ? ' ' : '';
}

/** A month on a line of its own is a heading, unless the other line holds the rest of its date. */
function hasMonthHeading(upperText: string, lowerText: string): boolean {
  if (getCellKind(upperText) === 'month') return getCellKind(`${upperText} ${lowerText}`) !== 'month';
  return getCellKind(lowerText) === 'month' && /\p{L}$/u.test(upperText);
}

function getWrappedLineSeparator(cell: PdfCell, next: PdfCell): string | undefined {
  const gap = (next.vertical.start - cell.vertical.end) / cell.fontSize;
  const isBelow =
    gap > -MAX_BASELINE_SHIFT && gap <= MAX_LINE_GAP && getOverlap(cell.horizontal, next.horizontal) > 0;
  return isBelow && !hasMonthHeading(cell.text, next.text) ? ' ' : undefined;
}

function mergeNeighbours(
  parts: PdfCell[],
  getSeparator: (cell: PdfCell, next: PdfCell) => string | undefined,
): CompositeCell[] {
  const cells: CompositeCell[] = [];
  for (const part of parts) {
    const cell = cells.at(-1);
    const separator = cell && getSeparator(cell, part);
    if (!cell || separator === undefined) {
      cells.push({ ...part, parts: [part] });
      continue;
    }
    cell.parts.push(part);
    cell.text += separator + part.text;
    cell.horizontal = joinIntervals(cell.horizontal, part.horizontal);
    cell.vertical = joinIntervals(cell.vertical, part.vertical);
  }
  return cells;
}

/** Excel draws its merged cells last, one below the other, so in narrow rows they look like one wrapped cell. */
function isColumnOfCells({ parts }: CompositeCell, cells: PdfCell[]): boolean {
  const hasOwnRow = ({ vertical, fontSize }: PdfCell) =>
    cells.some(
      (cell) => getLength(joinIntervals(cell.vertical, vertical)) <= fontSize * (1 + MAX_BASELINE_SHIFT),
    );
  return parts.length > MAX_MERGED_LINE_COUNT && parts.every(hasOwnRow);
}

/** A PDF writer draws one cell at a time, so the lines of a wrapped cell are consecutive in `items`. */
export function buildPdfCells(items: PdfTextItem[]): PdfCell[] {
  const runs = items.map(({ text, x, y, width, fontSize }) => ({
    text,
    horizontal: { start: x, end: x + width },
    vertical: { start: y - fontSize, end: y },
    fontSize,
  }));
  const cells = mergeNeighbours(mergeNeighbours(runs, getSameLineSeparator), getWrappedLineSeparator);
  return cells.flatMap((cell) => (isColumnOfCells(cell, cells) ? cell.parts : [cell]));
}

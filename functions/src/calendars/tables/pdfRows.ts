import { findMaximum } from '../findMaximum';
import { getCentre, getLength, getOverlap, type Interval, type PdfCell } from './pdfCells';

export interface PdfRow {
  /** That of the row's tallest cell. */
  vertical: Interval;
  cells: PdfCell[];
}

function canJoinRow(cell: PdfCell, row: PdfRow): boolean {
  if (getOverlap(cell.vertical, row.vertical) < getLength(cell.vertical) / 2) return false;
  // Two cells of one row are never above each other.
  return row.cells.every(
    ({ horizontal, vertical }) =>
      getOverlap(horizontal, cell.horizontal) <= 0 || getOverlap(vertical, cell.vertical) > 0,
  );
}

/**
 * Groups the cells of a page into rows, from top to bottom. The tallest cell of a row spans the other cells,
 * whether they are aligned to its top, its middle or its bottom.
 */
export function groupPdfRows(cells: PdfCell[]): PdfRow[] {
  const rows: PdfRow[] = [];
  for (const cell of cells.toSorted((left, right) => getLength(right.vertical) - getLength(left.vertical))) {
    const nearestRow = findMaximum(
      rows.filter((row) => canJoinRow(cell, row)),
      ({ vertical }) => -Math.abs(getCentre(vertical) - getCentre(cell.vertical)),
    );
    if (nearestRow) nearestRow.cells.push(cell);
    else rows.push({ vertical: cell.vertical, cells: [cell] });
  }
  return rows.sort((upper, lower) => upper.vertical.start - lower.vertical.start);
}

import { UnreadableDocumentError } from '../../documents/text/errors';
import type { PdfPage } from '../../documents/text/readPdfPages';
import { buildPdfCells, type Interval } from './pdfCells';
import { findColumns, getCellTexts } from './pdfColumns';
import { fillMergedMonths } from './pdfMonthLabels';
import { groupPdfRows } from './pdfRows';
import type { Table } from './table';

/** Rebuilds one table from the text positions of all pages. */
export function buildPdfTable(pages: PdfPage[]): Table {
  if (pages.every(({ items }) => items.length === 0)) {
    throw new UnreadableDocumentError(`PDF with pageCount=${pages.length} has no text layer`);
  }
  // The pages share one vertical axis, because a merged cell can continue on the next page.
  const pageHeight = Math.max(...pages.map(({ height }) => height));
  const rowsByPage = pages.map(({ items }, pageIndex) =>
    groupPdfRows(buildPdfCells(items.map((item) => ({ ...item, y: item.y + pageIndex * pageHeight })))),
  );
  let columns: Interval[] = [];
  const rows = fillMergedMonths(rowsByPage).flatMap((pageRows) => {
    columns = findColumns(pageRows, columns);
    return pageRows.map((row) => getCellTexts(row, columns));
  });
  return { titleLines: [], rows };
}

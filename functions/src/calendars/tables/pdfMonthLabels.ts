import { getCellKind, UNKNOWN_DATE } from '../events/cellKinds';
import { findMaximum } from '../findMaximum';
import { getCentre, getOverlap, joinIntervals, type PdfCell } from './pdfCells';
import type { PdfRow } from './pdfRows';

/** A multiple of the font size. */
const MAX_CENTRE_OFFSET = 0.5;

function isMonthLabel({ text }: PdfCell): boolean {
  return getCellKind(text) === 'month';
}

function hasDaysCell({ cells }: PdfRow): boolean {
  return cells.length > 1 && cells.some(({ text }) => getCellKind(text) === 'days');
}

/** Gives each row the label in the middle of its group. Returns no pair when the labels are not centred. */
function assignCentredLabels(labels: PdfCell[], dayRows: PdfRow[]): [PdfRow, PdfCell][] {
  const labelsByRow = new Map<PdfRow, PdfCell>();
  for (const label of labels) {
    const remainingRows = dayRows.slice(labelsByRow.size);
    const start = remainingRows[0]?.vertical.start ?? 0;
    const lastIndex = remainingRows.findIndex(
      ({ vertical: { end } }) =>
        Math.abs(getCentre({ start, end }) - getCentre(label.vertical)) <= MAX_CENTRE_OFFSET * label.fontSize,
    );
    if (lastIndex < 0) return [];
    for (const row of remainingRows.slice(0, lastIndex + 1)) labelsByRow.set(row, label);
  }
  return labelsByRow.size === dayRows.length ? [...labelsByRow] : [];
}

function getFirstDay({ cells }: PdfRow): number {
  // A row number also looks like a day, and stands further left.
  const dayCells = cells.filter(({ text }) => getCellKind(text) === 'days');
  return Number.parseInt(findMaximum(dayCells, ({ horizontal }) => horizontal.start)?.text ?? '', 10);
}

/** Gives each run of rising days the only month that is printed beside it. */
function assignLabelsByDayOrder(labels: PdfCell[], dayRows: PdfRow[]): [PdfRow, PdfCell][] {
  const runs: PdfRow[][] = [];
  dayRows.forEach((row, index) => {
    const previousRow = dayRows[index - 1];
    if (!previousRow || getFirstDay(row) < getFirstDay(previousRow)) runs.push([]);
    runs.at(-1)?.push(row);
  });
  return runs.flatMap((run) => {
    const extent = run.map(({ vertical }) => vertical).reduce(joinIntervals);
    const runLabels = labels.filter(({ vertical }) => getOverlap(vertical, extent) > 0);
    const [label] = runLabels;
    if (label && runLabels.every(({ text }) => text === label.text))
      return run.map((row): [PdfRow, PdfCell] => [row, label]);
    return assignCentredLabels(runLabels, run);
  });
}

function listLabels(rows: PdfRow[]): PdfCell[] {
  return rows.flatMap(({ cells }) => cells.filter(isMonthLabel));
}

/**
 * A PDF prints a merged month cell once. Above or beside its first row, it reads like a heading. From any other
 * position it is copied to its rows here, and a row whose month stays unclear gets `UNKNOWN_DATE`.
 */
export function fillMergedMonths(pages: PdfRow[][]): PdfRow[][] {
  const labels = listLabels(pages.flat());
  const dayRows = labels.length > 0 ? pages.flat().filter(hasDaysCell) : [];
  const [[firstLabel], [firstRow]] = [labels, dayRows];
  if (!firstLabel || !firstRow) return pages;
  const centredLabels = pages.flatMap((rows) =>
    assignCentredLabels(listLabels(rows), rows.filter(hasDaysCell)),
  );
  const isBelowFirstRow = ([row, label]: [PdfRow, PdfCell]) => getCentre(label.vertical) > row.vertical.end;
  if (!isBelowFirstRow([firstRow, firstLabel]) && !centredLabels.some(isBelowFirstRow)) return pages;

  const labelsByRow = new Map([...assignLabelsByDayOrder(labels, dayRows), ...centredLabels]);
  return pages.map((rows) =>
    rows.map((row) => {
      if (!hasDaysCell(row) || row.cells.some(isMonthLabel)) return row;
      return { ...row, cells: [...row.cells, labelsByRow.get(row) ?? { ...firstLabel, text: UNKNOWN_DATE }] };
    }),
  );
}

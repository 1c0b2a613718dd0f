import type { PdfPage, PdfTextItem } from './readPdfPages';

// Distances are multiples of the font size.
const MAX_BASELINE_SHIFT = 0.55;
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 3;

/** The share of the page height, at the top and at the bottom, that can hold a header or a footer. */
const MARGIN_RATIO = 0.12;

export interface PdfLine {
  text: string;
  left: number;
  right: number;
  y: number;
  fontSize: number;
  /** True for a line with wide gaps, such as a table row or a footer. */
  hasCells: boolean;
}

function isOnLine(item: PdfTextItem, line: PdfLine): boolean {
  return Math.abs(item.y - line.y) <= MAX_BASELINE_SHIFT * Math.max(item.fontSize, line.fontSize);
}

function appendItem(line: PdfLine, item: PdfTextItem): void {
  const gap = (item.x - line.right) / item.fontSize;
  const isNewWord = gap > MIN_WORD_GAP || gap < -1;
  // The widest run sets the metrics, so that a bullet or a superscript does not.
  if (item.width > line.right - line.left) {
    line.y = item.y;
    line.fontSize = item.fontSize;
  }
  line.text += isNewWord ? ` ${item.text}` : item.text;
  line.hasCells ||= gap > MIN_CELL_GAP;
  line.right = item.x + item.width;
}

/** PDF writers draw the header and the footer together, either before or after the body. */
function moveMarginLines(lines: PdfLine[], pageHeight: number): PdfLine[] {
  const isAtTop = (line: PdfLine) => line.y < pageHeight * MARGIN_RATIO;
  const isAtBottom = (line: PdfLine) => line.y > pageHeight * (1 - MARGIN_RATIO);
  const isInBody = (line: PdfLine) => !isAtTop(line) && !isAtBottom(line);
  const bodyStart = Math.max(0, lines.findIndex(isInBody));
  const bodyEnd = lines.findLastIndex(isInBody) + 1;
  const marginLines = [...lines.slice(0, bodyStart), ...lines.slice(bodyEnd)].sort(
    (upper, lower) => upper.y - lower.y,
  );
  return [
    ...marginLines.filter(isAtTop),
    ...lines.slice(bodyStart, bodyEnd),
    ...marginLines.filter(isAtBottom),
  ];
}

/** Returns the printed lines of `page` in reading order, with the header first and the footer last. */
export function buildPdfLines(page: PdfPage): PdfLine[] {
  const lines: PdfLine[] = [];
  for (const item of page.items) {
    const line = lines.at(-1);
    const { text, x, y, width, fontSize } = item;
    if (line && isOnLine(item, line)) appendItem(line, item);
    else lines.push({ text, left: x, right: x + width, y, fontSize, hasCells: false });
  }
  return moveMarginLines(lines, page.height);
}

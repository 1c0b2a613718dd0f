import { endsWithPunctuation, joinWrappedText, startsInLowerCase, startsWithMarker } from './paragraphRules';
import { buildPdfLines, type PdfLine } from './pdfLines';
import type { PdfPage } from './readPdfPages';

// Distances are multiples of the font size.
const DEFAULT_LINE_SPACING = 1.4;
const MAX_LINE_SPACING = 2.5;
const RIGHT_EDGE_TOLERANCE = 1.5;
const MIN_WRAPPED_LINE_WIDTH = 12;

const LINE_SPACING_TOLERANCE = 1.2;
const FONT_SIZE_TOLERANCE = 0.15;
const MAX_MARGIN_RATIO = 0.15;
/** A table or a footer can be wider than the text, so the longest lines do not define the right edge. */
const RIGHT_EDGE_QUANTILE = 0.9;

interface ColumnLayout {
  rightEdge: number;
  lineSpacing: number;
}

function getQuantile(values: number[], quantile: number): number | undefined {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length * quantile)];
}

function getSpacing(previous: PdfLine, line: PdfLine): number {
  return (line.y - previous.y) / line.fontSize;
}

/** A line that is above its predecessor starts the next column or table cell. */
function splitColumns(lines: PdfLine[]): PdfLine[][] {
  const columns: PdfLine[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous && line.y > previous.y) columns.at(-1)?.push(line);
    else columns.push([line]);
  }
  return columns;
}

function continuesSentence(previous: PdfLine, line: PdfLine): boolean {
  return !endsWithPunctuation(previous.text) && startsInLowerCase(line.text) && !startsWithMarker(line.text);
}

function measureColumn(lines: PdfLine[], pageWidth: number): ColumnLayout {
  const wrapSpacings = lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    return previous && continuesSentence(previous, line) ? [getSpacing(previous, line)] : [];
  });
  const lineSpacing = getQuantile(
    wrapSpacings.filter((spacing) => spacing < MAX_LINE_SPACING),
    0.5,
  );
  if (lineSpacing === undefined) {
    // No sentence visibly wraps, so the longest line may be short. Page margins are usually symmetric.
    const leftEdge =
      getQuantile(
        lines.map(({ left }) => left),
        0,
      ) ?? 0;
    return {
      rightEdge: pageWidth - Math.min(leftEdge, pageWidth * MAX_MARGIN_RATIO),
      lineSpacing: DEFAULT_LINE_SPACING,
    };
  }
  const rightEdges = lines.map(({ right }) => right);
  return { rightEdge: getQuantile(rightEdges, RIGHT_EDGE_QUANTILE) ?? pageWidth, lineSpacing };
}

/** True when the first word of `line` would not have fitted at the end of `previous`. */
function isForcedWrap(previous: PdfLine, line: PdfLine, rightEdge: number): boolean {
  const [firstWord = ''] = line.text.split(' ', 1);
  const firstWordWidth = ((line.right - line.left) * firstWord.length) / line.text.length;
  return previous.right + firstWordWidth > rightEdge - RIGHT_EDGE_TOLERANCE * line.fontSize;
}

function continuesParagraph(previous: PdfLine, line: PdfLine, layout: ColumnLayout): boolean {
  const spacing = getSpacing(previous, line);
  const hasSameFontSize = Math.abs(previous.fontSize / line.fontSize - 1) <= FONT_SIZE_TOLERANCE;
  if (!hasSameFontSize || spacing > MAX_LINE_SPACING) return false;

  const isWide = previous.right - previous.left >= MIN_WRAPPED_LINE_WIDTH * previous.fontSize;
  const hasLineSpacing = spacing <= layout.lineSpacing * LINE_SPACING_TOLERANCE;
  if (continuesSentence(previous, line)) return isWide || hasLineSpacing;

  const isIndented = line.left > previous.left + line.fontSize && !startsWithMarker(previous.text);
  if (startsWithMarker(line.text) || line.hasCells || isIndented) return false;
  return isWide && hasLineSpacing && isForcedWrap(previous, line, layout.rightEdge);
}

function joinColumnLines(lines: PdfLine[], pageWidth: number): string[] {
  const layout = measureColumn(lines, pageWidth);
  const paragraphs: string[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous && continuesParagraph(previous, line, layout)) paragraphs.at(-1)?.push(line.text);
    else paragraphs.push([line.text]);
  }
  return paragraphs.map(joinWrappedText);
}

/** Returns the paragraphs of `page`, each with its wrapped lines joined. */
export function buildPdfParagraphs(page: PdfPage): string[] {
  return splitColumns(buildPdfLines(page)).flatMap((lines) => joinColumnLines(lines, page.width));
}

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getFont } from './fonts';
import { DEFAULT_CREATION_TIME, normalizeParagraph, type Paragraph } from './paragraph';

/** Lengths are in points. */
const MARGIN = 72;
const MARGIN_TEXT_OFFSET = 36;
const CELL_PADDING = 5;
const MIN_SPACE_BELOW_HEADING = 70;

const PARAGRAPH_STYLES = {
  title: { font: 'bold', fontSize: 13, align: 'center', paragraphGap: 12 },
  heading: { font: 'bold', fontSize: 11, align: 'left', paragraphGap: 3 },
  body: { font: 'regular', fontSize: 11, align: 'left', paragraphGap: 12 },
} as const;

const SCAN_LINE_PATTERN = /\S.{0,78}(?=\s|$)/g;
const SCAN_LINES_PER_PAGE = 38;
const SCAN_LINE_HEIGHT = 18;

interface TextPdfOptions {
  paragraphs: readonly Paragraph[];
  /** Adds a running header and page numbers. */
  header?: string;
  createdAt?: Date;
  password?: string;
}

interface TablePdfOptions {
  titleLines?: readonly string[];
  /** Repeated at the top of each page. */
  header?: readonly string[];
  rows: readonly (readonly string[])[];
  /** Relative column widths. Columns are equal by default. */
  columnWeights?: readonly number[];
}

function openPdf(options: PDFKit.PDFDocumentOptions, createdAt = DEFAULT_CREATION_TIME) {
  return new PDFDocument({ size: 'A4', margin: MARGIN, info: { CreationDate: createdAt }, ...options })
    .registerFont('regular', getFont('regular'))
    .registerFont('bold', getFont('bold'));
}

function closePdf(pdf: PDFKit.PDFDocument): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}

function drawParagraph(pdf: PDFKit.PDFDocument, paragraph: Paragraph): void {
  const { text, style } = normalizeParagraph(paragraph);
  const { font, fontSize, align, paragraphGap } = PARAGRAPH_STYLES[style];
  if (style !== 'body' && pdf.y + MIN_SPACE_BELOW_HEADING > pdf.page.maxY()) pdf.addPage();
  pdf.font(font, fontSize).text(text, { align, paragraphGap, lineGap: 4 });
}

function drawPageMargins(pdf: PDFKit.PDFDocument, header: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { width, height } = pdf.switchToPage(pageIndex);
    pdf.font('regular', 8).fillColor('#555555');
    pdf.text(header, MARGIN, MARGIN_TEXT_OFFSET, { lineBreak: false });
    const label = `Sayfa ${pageIndex + 1} / ${pageCount}`;
    pdf.text(label, (width - pdf.widthOfString(label)) / 2, height - MARGIN_TEXT_OFFSET, {
      lineBreak: false,
    });
  }
}

export function createTextPdf({ paragraphs, header, createdAt, password }: TextPdfOptions): Promise<Buffer> {
  const pdf = openPdf({ bufferPages: true, userPassword: password }, createdAt);
  for (const paragraph of paragraphs) drawParagraph(pdf, paragraph);
  if (header) drawPageMargins(pdf, header);
  return closePdf(pdf);
}

export function createTablePdf({
  titleLines = [],
  header,
  rows,
  columnWeights,
}: TablePdfOptions): Promise<Buffer> {
  const pdf = openPdf({ layout: 'landscape' });
  const weights = columnWeights ?? (header ?? rows[0] ?? []).map(() => 1);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const columnWidths = weights.map((weight) => ((pdf.page.width - 2 * MARGIN) * weight) / totalWeight);

  function measureRow(cells: readonly string[]): number {
    const textHeights = columnWidths.map((columnWidth, index) =>
      pdf.heightOfString(cells[index] ?? '', { width: columnWidth - 2 * CELL_PADDING }),
    );
    return Math.max(...textHeights) + 2 * CELL_PADDING;
  }

  function drawRow(cells: readonly string[], font: string): void {
    pdf.font(font, 9).lineWidth(0.5);
    const rowHeight = measureRow(cells);
    const top = pdf.y;
    let left = MARGIN;
    for (const [index, columnWidth] of columnWidths.entries()) {
      pdf.rect(left, top, columnWidth, rowHeight).stroke();
      pdf.text(cells[index] ?? '', left + CELL_PADDING, top + CELL_PADDING, {
        width: columnWidth - 2 * CELL_PADDING,
      });
      left += columnWidth;
    }
    pdf.y = top + rowHeight;
  }

  for (const text of titleLines) drawParagraph(pdf, { text, style: 'title' });
  if (header) drawRow(header, 'bold');
  for (const row of rows) {
    if (pdf.y + measureRow(row) > pdf.page.maxY()) {
      pdf.addPage();
      if (header) drawRow(header, 'bold');
    }
    drawRow(row, 'regular');
  }
  return closePdf(pdf);
}

function drawOutlines(pdf: PDFKit.PDFDocument, line: string, baseline: number): void {
  const font = getFont('regular');
  const scale = PARAGRAPH_STYLES.body.fontSize / font.unitsPerEm;
  pdf.save().translate(MARGIN, baseline).scale(scale, -scale);
  for (const glyph of font.glyphsForString(line)) {
    const outline = glyph.path.toSVG();
    if (outline) pdf.path(outline).fill('#333333');
    pdf.translate(glyph.advanceWidth, 0);
  }
  pdf.restore();
}

/** Draws the text as skewed outlines: a person can read it, but the file has no text layer. */
export function createScannedPdf({
  paragraphs = ['ASLI GİBİDİR'],
  pageCount = 1,
  createdAt,
}: Partial<Pick<TextPdfOptions, 'paragraphs' | 'createdAt'>> & { pageCount?: number } = {}): Promise<Buffer> {
  const pdf = openPdf({ autoFirstPage: false }, createdAt);
  const lines = paragraphs.flatMap(
    (paragraph) => normalizeParagraph(paragraph).text.match(SCAN_LINE_PATTERN) ?? [],
  );
  for (let pageIndex = 0; pageIndex < pageCount || lines.length > 0; pageIndex++) {
    pdf.addPage().rect(0, 0, pdf.page.width, pdf.page.height).fill('#f3f1ea').rotate(0.5);
    for (const [lineIndex, line] of lines.splice(0, SCAN_LINES_PER_PAGE).entries())
      drawOutlines(pdf, line, MARGIN + lineIndex * SCAN_LINE_HEIGHT);
  }
  return closePdf(pdf);
}

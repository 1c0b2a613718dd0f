import { Document, HeadingLevel, Packer, Paragraph as DocxParagraph, Table, TableCell, TableRow } from 'docx';
import { DEFAULT_CREATION_TIME, normalizeParagraph, type Paragraph } from './paragraph';

const HEADING_LEVELS = { title: HeadingLevel.HEADING_1, heading: HeadingLevel.HEADING_2, body: undefined };

interface DocxOptions {
  paragraphs?: readonly Paragraph[];
  /** One table after the paragraphs. */
  rows?: readonly (readonly string[])[];
  createdAt?: Date;
}

function createParagraph(paragraph: Paragraph): DocxParagraph {
  const { text, style } = normalizeParagraph(paragraph);
  return new DocxParagraph({ text, heading: HEADING_LEVELS[style] });
}

function createRow(cells: readonly string[]): TableRow {
  return new TableRow({
    children: cells.map((cell) => new TableCell({ children: [createParagraph(cell)] })),
  });
}

export function createDocx({
  paragraphs = [],
  rows = [],
  createdAt = DEFAULT_CREATION_TIME,
}: DocxOptions): Promise<Buffer> {
  const tables = rows.length > 0 ? [new Table({ rows: rows.map(createRow) })] : [];
  const children = [...paragraphs.map(createParagraph), ...tables];
  return Packer.toBuffer(new Document({ created: createdAt, modified: createdAt, sections: [{ children }] }));
}

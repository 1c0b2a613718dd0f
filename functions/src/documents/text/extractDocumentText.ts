import type { DocumentFormat, LibraryDocument } from '../../../../domain/document';
import { loadHtml } from '../../html/loadHtml';
import { extractMainText } from '../../html/mainContent';
import type { Resource } from '../../http/HttpClient';
import { DocumentTooLargeError, EncryptedDocumentError } from './errors';
import { detectDocumentFormat } from './fileFormat';
import { buildPdfParagraphs } from './pdfParagraphs';
import { MAX_PAGE_COUNT, readPdfPages } from './readPdfPages';
import { repairText } from './repairText';
import { readDocText, readDocxText } from './wordText';

/** Increment it when the same bytes give another text. Stored texts are then replaced without revisions. */
export const TEXT_VERSION = 1;

/** Word and HTML documents have no fixed pages. They are divided at about the length of a printed page. */
const FLOWING_PAGE_LENGTH = 3000;
/** The text layer of a scan holds at most a stamp or a page number. */
const MIN_LETTER_COUNT = 30;

export interface DocumentText {
  format: DocumentFormat;
  /** One paragraph per line. A scan has blank pages, and an encrypted file has none. */
  pages: string[];
  textStatus: LibraryDocument['textStatus'];
}

function normalizeParagraphs(paragraphs: string[]): string[] {
  return paragraphs
    .map((text) =>
      repairText(text)
        .replace(/[^\S\t]+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function paginateText(text: string): string[] {
  const pages: string[] = [];
  let page = '';
  for (const paragraph of normalizeParagraphs(text.split('\n'))) {
    if (page.length >= FLOWING_PAGE_LENGTH) {
      pages.push(page);
      page = '';
    }
    page += page ? `\n${paragraph}` : paragraph;
  }
  pages.push(page);
  if (pages.length > MAX_PAGE_COUNT) {
    throw new DocumentTooLargeError(
      `Text with pageCount=${pages.length} exceeds maxPageCount=${MAX_PAGE_COUNT}`,
    );
  }
  return pages;
}

async function readPages(resource: Resource, format: DocumentFormat): Promise<string[]> {
  switch (format) {
    case 'pdf':
      return (await readPdfPages(resource.bytes)).map((page) =>
        normalizeParagraphs(buildPdfParagraphs(page)).join('\n'),
      );
    case 'docx':
      return paginateText(await readDocxText(resource.bytes));
    case 'doc':
      return paginateText(await readDocText(resource.bytes));
    case 'html':
      return paginateText(extractMainText(loadHtml(resource)));
  }
}

function hasText(pages: string[]): boolean {
  return pages.some((page) => page.replace(/\P{L}+/gu, '').length >= MIN_LETTER_COUNT);
}

/** Rejects with an `UnreadableDocumentError` when the bytes are corrupt, too large or of another format. */
export async function extractDocumentText(resource: Resource): Promise<DocumentText> {
  const format = detectDocumentFormat(resource);
  try {
    const pages = await readPages(resource, format);
    return { format, pages, textStatus: hasText(pages) ? 'available' : 'scanned' };
  } catch (error) {
    if (error instanceof EncryptedDocumentError) return { format, pages: [], textStatus: 'encrypted' };
    throw error;
  }
}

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

const MIN_LETTER_COUNT = 30;
const MAX_STAMP_LENGTH = 500;
const MAX_COVER_PAGE_SHARE = 0.2;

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

/** The text layer of a scan holds at most a cover page, page numbers, or one stamp on every page. */
function hasText(pages: string[]): boolean {
  const pageLetters = pages.map((page) => page.replace(/\P{L}+/gu, ''));
  const isStamp =
    pages.length > 1 &&
    new Set(pageLetters).size === 1 &&
    pages.every((page) => page.length < MAX_STAMP_LENGTH);
  const textPageCount = pageLetters.filter((letters) => letters.length >= MIN_LETTER_COUNT).length;
  return !isStamp && textPageCount > pages.length * MAX_COVER_PAGE_SHARE;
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

import { getDocumentProxy } from 'unpdf';
import {
  createParseError,
  DocumentTooLargeError,
  EncryptedDocumentError,
  UnreadableDocumentError,
} from './errors';
import { repairText } from './repairText';

export const MAX_PAGE_COUNT = 2000;

/** pdf.js prints its warnings to stdout at any higher level. */
const VERBOSITY_ERRORS_ONLY = 0;
const TRAILER_SCAN_LENGTH = 4096;
const OBJECT_HEADER = /\d \d{1,5} obj\b/;

/** A run of text. Units are points, from the top left corner of the page as it is displayed. */
export interface PdfTextItem {
  text: string;
  x: number;
  /** The baseline. It grows downwards. */
  y: number;
  width: number;
  fontSize: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** In content stream order, which is usually reading order. No item is blank. */
  items: PdfTextItem[];
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** pdf.js recovers the leading pages of a truncated file, which would read as a shorter version. */
function isTruncated(bytes: Buffer): boolean {
  const markerOffset = bytes.lastIndexOf('%%EOF');
  if (markerOffset < 0) return true;
  // A linearised or incrementally saved file has several markers. No object follows the final one.
  return OBJECT_HEADER.test(bytes.toString('latin1', markerOffset, markerOffset + TRAILER_SCAN_LENGTH));
}

async function readPage(document: PdfDocument, pageNumber: number): Promise<PdfPage> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const items: PdfTextItem[] = [];
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const [, , skewX = 0, scaleY = 0, pageX = 0, pageY = 0] = item.transform as number[];
    const [x = 0, y = 0] = viewport.convertToViewportPoint(pageX, pageY) as number[];
    items.push({ text: repairText(item.str), x, y, width: item.width, fontSize: Math.hypot(skewX, scaleY) });
  }
  page.cleanup();
  return { width: viewport.width, height: viewport.height, items };
}

/** Rejects with an `UnreadableDocumentError` or one of its subclasses. `bytes` stays usable. */
export async function readPdfPages(bytes: Buffer): Promise<PdfPage[]> {
  if (isTruncated(bytes)) throw new UnreadableDocumentError(`PDF is truncated at byteLength=${bytes.length}`);
  let document: PdfDocument | undefined;
  try {
    // pdf.js detaches its input, so it gets a copy.
    document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: VERBOSITY_ERRORS_ONLY });
    if (document.numPages > MAX_PAGE_COUNT) {
      throw new DocumentTooLargeError(
        `PDF with pageCount=${document.numPages} exceeds maxPageCount=${MAX_PAGE_COUNT}`,
      );
    }
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      pages.push(await readPage(document, pageNumber));
    }
    return pages;
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    throw needsPassword
      ? new EncryptedDocumentError('PDF requires a password')
      : createParseError('pdf', error);
  } finally {
    await document?.destroy();
  }
}

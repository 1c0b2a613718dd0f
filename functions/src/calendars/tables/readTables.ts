import { UnreadableDocumentError } from '../../documents/text/errors';
import { detectFileFormat } from '../../documents/text/fileFormat';
import { readPdfPages } from '../../documents/text/readPdfPages';
import { convertDocxToHtml } from '../../documents/text/wordText';
import { loadHtml, loadHtmlFragment } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import { readHtmlTables } from './htmlTables';
import { buildPdfTable } from './pdfTable';
import { readSpreadsheetTables } from './spreadsheetTables';
import type { Table } from './table';

/** Rejects with an `UnreadableDocumentError` for a corrupt, encrypted, scanned or unsupported file. */
export async function readTables(resource: Resource): Promise<Table[]> {
  const format = detectFileFormat(resource);
  switch (format) {
    case 'html':
      return readHtmlTables(loadHtml(resource));
    case 'docx':
      return readHtmlTables(loadHtmlFragment(await convertDocxToHtml(resource.bytes)));
    case 'pdf':
      return [buildPdfTable(await readPdfPages(resource.bytes))];
    case 'xlsx':
    case 'xls':
      return readSpreadsheetTables(resource.bytes, format);
    default:
      throw new UnreadableDocumentError(
        `Calendar ${resource.url} has format=${format}; expected html, pdf, xlsx, xls or docx`,
      );
  }
}

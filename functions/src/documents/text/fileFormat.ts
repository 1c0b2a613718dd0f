import { DOCUMENT_FORMATS, type DocumentFormat } from '../../../../domain/document';
import type { Resource } from '../../http/HttpClient';
import { UnreadableDocumentError } from './errors';

export type FileFormat = DocumentFormat | 'xlsx' | 'xls' | 'image' | 'unknown';

/** PDF readers accept the header anywhere in the first 1,024 bytes. */
const HEADER_LENGTH = 1024;
const PDF_SIGNATURE = /%PDF-\d/;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const IMAGE_SIGNATURE = /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|II\*\0|MM\0\*)/s;
const HTML_TAG = /<(?:!doctype html|html|head|meta|body|main|article|div|table|ul|h[1-6]|p)[\s>]/i;

function detectZipFormat(bytes: Buffer): FileFormat {
  // The central directory, which lists the entry names, is at the end of the archive.
  if (bytes.lastIndexOf('word/document') >= 0) return 'docx';
  return bytes.lastIndexOf('xl/workbook') >= 0 ? 'xlsx' : 'unknown';
}

function detectCompoundFileFormat({ bytes, url, contentType = '' }: Resource): FileFormat {
  // An encrypted DOCX and an encrypted XLSX have the same streams.
  const encryptedFormat = /\.xlsx|spreadsheet/i.test(url + contentType) ? 'xlsx' : 'docx';
  const formatsByStreamName: Record<string, FileFormat> = {
    WordDocument: 'doc',
    Workbook: 'xls',
    Book: 'xls',
    EncryptedPackage: encryptedFormat,
  };
  const findEntry = (name: string, offset = 0) => bytes.indexOf(`${name}\0`, offset, 'utf16le');
  const directoryOffset = Math.max(0, findEntry('Root Entry'));
  // The streams of an embedded object follow the main stream in the directory.
  const [firstStream] = Object.entries(formatsByStreamName)
    .map(([name, format]) => ({ format, offset: findEntry(name, directoryOffset) }))
    .filter(({ offset }) => offset >= 0)
    .sort((left, right) => left.offset - right.offset);
  return firstStream?.format ?? 'unknown';
}

/** Detects the format from the bytes, because servers send wrong extensions and content types. */
export function detectFileFormat(resource: Resource): FileFormat {
  const header = resource.bytes.toString('latin1', 0, HEADER_LENGTH);
  if (header.startsWith(ZIP_SIGNATURE)) return detectZipFormat(resource.bytes);
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) return detectCompoundFileFormat(resource);
  if (IMAGE_SIGNATURE.test(header)) return 'image';
  if (PDF_SIGNATURE.test(header)) return 'pdf';
  return HTML_TAG.test(header) || resource.contentType?.includes('html') ? 'html' : 'unknown';
}

/** Throws an `UnreadableDocumentError` for a format that the library does not hold. */
export function detectDocumentFormat(resource: Resource): DocumentFormat {
  const fileFormat = detectFileFormat(resource);
  const format = DOCUMENT_FORMATS.find((documentFormat) => documentFormat === fileFormat);
  if (format) return format;
  throw new UnreadableDocumentError(
    `File ${resource.url} has format=${fileFormat}; expected one of ${DOCUMENT_FORMATS.join(', ')}`,
  );
}

import type { LibraryDocument } from '../../domain/document';
import type { FileSample } from '../../services/library/DocumentFileService';

/** PDF readers accept the header anywhere in the first 1,024 bytes. */
export const SAMPLE_HEAD_BYTES = 1024;
/** Covers a ZIP comment, and the page markup that some download scripts append to a PDF. */
export const SAMPLE_TAIL_BYTES = 131_072;

const PDF_SIGNATURE = '%PDF-';
const PDF_END_MARKER = '%%EOF';
const PDF_OBJECT_HEADER = /\d \d{1,5} obj\b/;
const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_END_MARKER = 'PK\x05\x06';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const COMPOUND_FILE_SECTOR_BYTES = 512;

/** The phone's `TextDecoder` supports only UTF-8. */
function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

/** A linearised or incrementally saved PDF has several end markers. No object follows the final one. */
function hasFinalPdfMarker(tail: string): boolean {
  const markerIndex = tail.lastIndexOf(PDF_END_MARKER);
  return markerIndex >= 0 && !PDF_OBJECT_HEADER.test(tail.slice(markerIndex));
}

/** Checks the structure, not `contentHash`: some sites generate different bytes for every request. */
export function isCompleteFile(sample: FileSample, { format, sizeBytes }: LibraryDocument): boolean {
  const head = decodeLatin1(sample.head);
  if (format === 'pdf') return head.includes(PDF_SIGNATURE) && hasFinalPdfMarker(decodeLatin1(sample.tail));
  if (head.startsWith(ZIP_SIGNATURE)) return decodeLatin1(sample.tail).includes(ZIP_END_MARKER);

  // A DOC or an encrypted DOCX has no end marker. Most writers pad it to whole sectors.
  const hasPlausibleSize =
    sample.sizeBytes % COMPOUND_FILE_SECTOR_BYTES === 0 || sample.sizeBytes >= sizeBytes;
  return head.startsWith(COMPOUND_FILE_SIGNATURE) && hasPlausibleSize;
}

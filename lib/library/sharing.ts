import type { DocumentFormat } from '../../domain/document';
import type { ShareOptions } from '../../services/library/DocumentFileService';

/** File systems allow 255 bytes, and a Turkish letter takes two. */
const MAX_BASE_NAME_LENGTH = 80;
const UNSAFE_CHARACTERS = /[^\p{L}\p{N}()-]+/gu;
const FALLBACK_BASE_NAME = 'Belge';

const MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  doc: 'application/msword',
};

export function getShareOptions(title: string, format: Exclude<DocumentFormat, 'html'>): ShareOptions {
  const baseName = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .trim();
  return { fileName: `${baseName || FALLBACK_BASE_NAME}.${format}`, mimeType: MIME_TYPES[format] };
}

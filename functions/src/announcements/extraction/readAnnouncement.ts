import type { Attachment } from '../../../../domain/announcement';
import { detectFileFormat } from '../../documents/text/fileFormat';
import { getLinkedFileFormat } from '../../html/fileLinks';
import { isMarkup } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import type { Article } from '../article';
import { getFileTitle } from './attachments';
import { ExtractionError } from './errors';
import { extractArticle, type ArticleOptions } from './extractArticle';

const ATTACHMENT_FORMATS = {
  pdf: 'pdf',
  docx: 'word',
  doc: 'word',
  xlsx: 'excel',
  xls: 'excel',
  image: 'image',
  unknown: 'other',
} as const satisfies Record<string, Attachment['format']>;

async function readDocumentText(resource: Resource): Promise<string> {
  // Most announcements are pages, so the PDF and Word parsers load on first use.
  const { extractDocumentText } = await import('../../documents/text/extractDocumentText');
  const { pages } = await extractDocumentText(resource);
  return pages.filter(Boolean).join('\n');
}

/**
 * Reads an announcement from whatever its URL returned. A file becomes its own attachment, and the text of
 * a PDF or Word file is the body.
 */
export async function readAnnouncement(resource: Resource, options: ArticleOptions): Promise<Article> {
  const { url } = resource;
  const detectedFormat = detectFileFormat(resource);
  const fileFormat = detectedFormat === 'unknown' && isMarkup(resource) ? 'html' : detectedFormat;
  const expectedFormat = getLinkedFileFormat(new URL(url).pathname) ?? 'html';
  // An error page or an empty body in place of a file would otherwise read as a revision.
  const isFile = fileFormat !== 'html' && fileFormat !== 'unknown';
  if (!isFile && expectedFormat !== fileFormat && expectedFormat !== 'other') {
    throw new ExtractionError(`Announcement at ${url} has format=${fileFormat}; expected ${expectedFormat}`);
  }
  if (fileFormat === 'html') return extractArticle(resource, options);

  const format = ATTACHMENT_FORMATS[fileFormat];
  const title = options.listingTitle ?? getFileTitle(url);
  const body = format === 'pdf' || format === 'word' ? await readDocumentText(resource) : '';
  return { title, body, attachments: [{ title, url, format }] };
}

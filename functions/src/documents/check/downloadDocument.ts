import type { CheerioAPI } from 'cheerio';
import type { DocumentFormat } from '../../../../domain/document';
import { computeHash } from '../../hash';
import { loadHtml } from '../../html/loadHtml';
import { extractMainText } from '../../html/mainContent';
import type { HttpClient, Resource } from '../../http/HttpClient';
import { DEFAULT_LIMITS } from '../../http/limits';
import { assertNotRedirectedHome } from '../../sources/homePage';
import type { DocumentLink } from '../links/extractDocumentLinks';
import { getDownloadUrl, isDocumentFileUrl } from '../links/fileUrls';
import { findWrappedFileUrl } from '../links/wrapperPage';
import { parseKeywordStart } from '../revisions/articleStarts';
import { DocumentTooLargeError, UnreadableDocumentError } from '../text/errors';
import { detectDocumentFormat } from '../text/fileFormat';
import { getSimilarity, getWordSet } from '../text/similarity';

const MIN_ARTICLE_COUNT = 2;
const MIN_UNNUMBERED_TEXT_LENGTH = 1000;
const MIN_HEADING_SIMILARITY = 0.6;

export interface Download {
  resource: Resource;
  /** The requested URL. The URL after redirects can be signed and expire. */
  fileUrl: string;
  format: DocumentFormat;
  bytesHash: string;
}

async function downloadUrl(fileUrl: string, httpClient: HttpClient): Promise<Download> {
  const resource = await httpClient.fetchResource(fileUrl, 'document');
  return {
    resource,
    fileUrl,
    format: detectDocumentFormat(resource),
    bytesHash: computeHash(resource.bytes),
  };
}

async function downloadFile(linkUrl: string, httpClient: HttpClient): Promise<Download> {
  const download = await downloadUrl(getDownloadUrl(linkUrl), httpClient);
  if (download.format === 'html')
    throw new UnreadableDocumentError(`File URL ${download.fileUrl} returned format=html`);
  return download;
}

/** False for an error page, a maintenance page, and a detail page whose file is missing. */
function holdsRegulationText($: CheerioAPI, title: string): boolean {
  const titleWords = getWordSet(title);
  const hasTitle = $('title, h1, h2')
    .toArray()
    .some((heading) => getSimilarity(getWordSet($(heading).text()), titleWords) >= MIN_HEADING_SIMILARITY);
  const text = extractMainText($);
  const articleCount = text.split('\n').filter(parseKeywordStart).length;
  return articleCount >= MIN_ARTICLE_COUNT || (hasTitle && text.length >= MIN_UNNUMBERED_TEXT_LENGTH);
}

/** Downloads the file behind a link, or the linked page when the regulation exists only as HTML. */
export async function downloadDocument(
  { linkUrl, title }: DocumentLink,
  httpClient: HttpClient,
): Promise<Download> {
  if (isDocumentFileUrl(linkUrl)) return downloadFile(linkUrl, httpClient);
  const download = await downloadUrl(getDownloadUrl(linkUrl), httpClient);
  if (download.format !== 'html') return download;

  assertNotRedirectedHome(download.fileUrl, download.resource);
  // The request had a file's size limit, because the link did not tell its format.
  const { maxBytes } = DEFAULT_LIMITS.page;
  if (download.resource.bytes.length > maxBytes)
    throw new DocumentTooLargeError(`Page ${linkUrl} exceeds maxBytes=${maxBytes}`);
  const $ = loadHtml(download.resource);
  const wrappedFileUrl = findWrappedFileUrl($, download.resource.url, title);
  if (wrappedFileUrl) return downloadFile(wrappedFileUrl, httpClient);
  if (holdsRegulationText($, title)) return download;
  throw new UnreadableDocumentError(`Page ${linkUrl} has neither a file nor the text of title="${title}"`);
}

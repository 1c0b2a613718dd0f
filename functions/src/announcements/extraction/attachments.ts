import type { AnyNode, Element } from 'domhandler';
import type { Attachment } from '../../../../domain/announcement';
import { isNonContent } from '../../html/contentFilter';
import { findClosest, listElements } from '../../html/dom';
import { getLinkedFileFormat } from '../../html/fileLinks';
import { resolveUrl } from '../../html/links';
import { BLOCK_TAGS, getInlineText, normalizeWhitespace } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import type { ResourceKind } from '../../http/HttpClient';
import { getTextKey, getUrlStem, isGenericLabel } from './titleText';

const MAX_ATTACHMENT_COUNT = 50;
const MAX_ATTACHMENT_TITLE_LENGTH = 200;
const MAX_CAPTION_LENGTH = 100;
const MIN_CONTENT_IMAGE_WIDTH = 120;

const DECORATIVE_IMAGE_PATTERN = /logo|icon|ikon|avatar|emoji|spacer|placeholder|loading|\.(svg|gif)\b/i;
/** The end of "Reglaman için tıklayınız". After a verb ("indirmek için"), the rest is no noun phrase. */
const CALL_TO_ACTION_PATTERN = /(?<!m[ae]k) [iİ]ç[iİ]n (lütfen |buraya )?t[ıI]klay[ıI]n([ıI]z)?\W*$/i;
const URL_ATTRIBUTES_BY_TAG = new Map([
  ['a', 'href'],
  ['iframe', 'src'],
  ['embed', 'src'],
  ['object', 'data'],
]);

/** Selects the request limits for an announcement's URL. */
export function getResourceKind(url: string): ResourceKind {
  return getLinkedFileFormat(url) ? 'document' : 'page';
}

/** Returns a readable title from the file name in `url`. */
export function getFileTitle(url: string): string {
  return normalizeWhitespace(getUrlStem(url).replace(/[-_+]+/g, ' '));
}

function chooseTitle(url: string, labels: (string | undefined)[]): string {
  const titles = labels.map((label) => normalizeWhitespace(label ?? '').replace(CALL_TO_ACTION_PATTERN, ''));
  const descriptiveTitle = titles.find(
    (title) => title && !title.startsWith('http') && !isGenericLabel(getTextKey(title)),
  );
  return (descriptiveTitle ?? getFileTitle(url)).slice(0, MAX_ATTACHMENT_TITLE_LENGTH);
}

/** Returns the file that a viewer such as `viewer.html?file=…` displays, or else `url`. */
function unwrapViewerUrl(url: string): string {
  const { pathname, searchParams } = new URL(url);
  if (!/viewer|gview|\/op\/(embed|view)/i.test(pathname)) return url;
  const fileUrl = searchParams.get('file') ?? searchParams.get('url') ?? searchParams.get('src');
  return resolveUrl(fileUrl ?? undefined, url) ?? url;
}

/** Returns the text of a short paragraph whose only link is `link`. */
function getSurroundingText(link: Element): string | undefined {
  const block = findClosest(link, ({ name }) => BLOCK_TAGS.has(name));
  if (!block || link.name !== 'a') return undefined;
  const { plainTextLength, fileLinkCount, pageLinkCount } = getTextStatistics(block);
  const isCaption = plainTextLength <= MAX_CAPTION_LENGTH && fileLinkCount + pageLinkCount === 1;
  return isCaption ? getInlineText(block, isNonContent) : undefined;
}

function readFileLink(element: Element, baseUrl: string): Attachment[] {
  const attributeName = URL_ATTRIBUTES_BY_TAG.get(element.name);
  const linkUrl = attributeName && resolveUrl(element.attribs[attributeName], baseUrl);
  if (!linkUrl) return [];
  const url = unwrapViewerUrl(linkUrl);
  const format = getLinkedFileFormat(url) ?? (element.attribs.download === undefined ? undefined : 'other');
  const text = format && getInlineText(element, isNonContent);
  // A link from a thumbnail to its full size is a photo gallery.
  if (!format || (format === 'image' && !text)) return [];
  return [
    {
      title: chooseTitle(url, [text, element.attribs.title, getSurroundingText(element)]),
      url: url.replace(/#.*/, ''),
      format,
    },
  ];
}

function readImage({ name, attribs }: Element, baseUrl: string): Attachment[] {
  const url = name === 'img' && resolveUrl(attribs['data-src'] ?? attribs.src, baseUrl);
  if (!url || DECORATIVE_IMAGE_PATTERN.test(`${url} ${attribs.class}`)) return [];
  if (Number(attribs.width) < MIN_CONTENT_IMAGE_WIDTH) return [];
  return [{ title: chooseTitle(url, [attribs.alt]), url, format: 'image' }];
}

/** Keeps one attachment per URL. A title from the page replaces one from the file name. */
export function deduplicateAttachments(attachments: Attachment[]): Attachment[] {
  const attachmentsByUrl = new Map<string, Attachment>();
  for (const attachment of attachments) {
    const previous = attachmentsByUrl.get(attachment.url);
    if (!previous || previous.title === getFileTitle(previous.url))
      attachmentsByUrl.set(attachment.url, attachment);
  }
  return [...attachmentsByUrl.values()].slice(0, MAX_ATTACHMENT_COUNT);
}

function holdsNoAttachment(element: Element): boolean {
  const { fileLinkCount, pageLinkCount, mediaCount } = getTextStatistics(element);
  return fileLinkCount + pageLinkCount + mediaCount === 0 || isNonContent(element);
}

/** Returns the files that the content of `nodes` links to or embeds. */
export function extractFiles(nodes: AnyNode[], baseUrl: string): Attachment[] {
  const elements = listElements(nodes, holdsNoAttachment);
  return deduplicateAttachments(elements.flatMap((element) => readFileLink(element, baseUrl)));
}

/** Returns the images in the content of `nodes`, without icons and logos. */
export function extractImages(nodes: AnyNode[], baseUrl: string): Attachment[] {
  const elements = listElements(nodes, holdsNoAttachment);
  return deduplicateAttachments(elements.flatMap((element) => readImage(element, baseUrl)));
}

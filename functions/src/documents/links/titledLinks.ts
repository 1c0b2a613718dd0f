import type { CheerioAPI } from 'cheerio';
import { isTag, isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { isInsideBoilerplate } from '../../html/boilerplate';
import { getBaseUrl, resolveUrl } from '../../html/links';
import { getBlockText, getInlineText } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import { DocumentTooLargeError } from '../text/errors';
import { isDocumentFileUrl } from './fileUrls';
import { findKnownName } from './titleRules';
import { cleanTitle, MAX_TITLE_LENGTH } from './titles';

/** Regulation pages also open files from scripted buttons and show them in frames. */
const LINK_SELECTOR = 'a[href], [data-href], [data-url], [onclick], iframe, embed, object';
const MAX_PAGE_LINK_COUNT = 5000;
const URL_ATTRIBUTES = ['href', 'data-href', 'data-url', 'data-downloadurl', 'data-src', 'src', 'data'];
const EMBED_TAGS = new Set(['iframe', 'embed', 'object']);
const SCRIPTED_URL = /(?:window\.open\(|location(?:\.href)?\s*=)\s*['"]([^'"]+)/;

/** A row or a card can offer one document through several links: view, PDF and Word. */
const MAX_ROW_LINK_COUNT = 3;
const MAX_ROW_LINE_COUNT = 12;
const MAX_ROW_TEXT_LENGTH = 2000;
const MAX_PRECEDING_NODE_COUNT = 6;

export interface TitledLink {
  url: string;
  /** From the link, or from its row or card. Empty when neither has a name. */
  title: string;
  /** False for a link that says only "İndir", for an icon and for a frame. */
  hasOwnTitle: boolean;
  isEmbedded: boolean;
  isBoilerplate: boolean;
}

type LinkCounts = Map<AnyNode, number>;

function getLinkUrl({ attribs }: Element, baseUrl: string): string | undefined {
  const references = [
    ...URL_ATTRIBUTES.map((name) => attribs[name]),
    SCRIPTED_URL.exec(attribs.onclick ?? '')?.[1],
  ];
  return references.map((reference) => resolveUrl(reference, baseUrl)).find(Boolean);
}

function countLinksByNode(elements: Element[]): LinkCounts {
  const linkCounts: LinkCounts = new Map();
  for (const element of elements) {
    for (let node: ParentNode | null = element; node; node = node.parent) {
      linkCounts.set(node, (linkCounts.get(node) ?? 0) + 1);
    }
  }
  return linkCounts;
}

function listNames(node: AnyNode): string[] {
  if (isTag(node) && getTextStatistics(node).plainTextLength > MAX_ROW_TEXT_LENGTH) return [];
  const lines = getBlockText(node).split(/[\n\t]/);
  if (lines.length > MAX_ROW_LINE_COUNT) return [];
  return lines
    .filter((line) => line.length <= MAX_TITLE_LENGTH)
    .map(cleanTitle)
    .filter(Boolean);
}

function getOwnTitle(element: Element): string {
  if (EMBED_TAGS.has(element.name)) return '';
  const isCard = element.children.some((child) => isTag(child) && /^(?:div|p|h\d|td)$/.test(child.name));
  return (isCard && findKnownName(listNames(element))) || cleanTitle(getInlineText(element));
}

/** Reads "Name <a>İndir</a><br>" lists, where no element encloses a name together with its link. */
function listPrecedingNames(row: AnyNode, linkCounts: LinkCounts): string[] {
  const names: string[] = [];
  let node = row.prev;
  for (
    let nodeCount = 0;
    node && nodeCount < MAX_PRECEDING_NODE_COUNT && !linkCounts.has(node);
    nodeCount += 1
  ) {
    names.push(...listNames(node).reverse());
    node = node.prev;
  }
  return names;
}

/** Returns the names around a link, nearest first, from the largest ancestor that holds no other document. */
function listRowNames(element: Element, linkCounts: LinkCounts): string[] {
  const names: string[] = [];
  for (let row: ParentNode = element; row.parent && !findKnownName(names); row = row.parent) {
    const parentLinkCount = linkCounts.get(row.parent) ?? 0;
    if (parentLinkCount !== linkCounts.get(row)) {
      if (names.length === 0) names.push(...listPrecedingNames(row, linkCounts));
      if (names.length > 0 || parentLinkCount > MAX_ROW_LINK_COUNT) break;
    }
    names.push(...listNames(row.parent));
  }
  return names;
}

function getRowTitle(element: Element, linkCounts: LinkCounts): string {
  const labels = [element.attribs.title, element.attribs['aria-label']].map((label) =>
    cleanTitle(label ?? ''),
  );
  const rowNames = listRowNames(element, linkCounts);
  return findKnownName([...rowNames, ...labels]) ?? rowNames[0] ?? '';
}

/** Minified markup has no whitespace between a name and the badges that CSS sets apart from it. */
function separateDecorations($: CheerioAPI): void {
  for (const { children } of $('a, button, span, small')) {
    const [node] = children;
    const isLabel = node && children.length === 1 && isText(node) && /^\S.{1,30}\S$/.test(node.data);
    if (isLabel && /\p{L}{2}|\d[./]\d/u.test(node.data) && cleanTitle(node.data) === '')
      node.data = ` ${node.data} `;
  }
}

/** Returns the links and embedded files of a page, in document order, each with its best title. */
export function extractTitledLinks($: CheerioAPI, pageUrl: string): TitledLink[] {
  separateDecorations($);
  const baseUrl = getBaseUrl($, pageUrl);
  const elements = $(LINK_SELECTOR).toArray();
  if (elements.length > MAX_PAGE_LINK_COUNT) {
    throw new DocumentTooLargeError(
      `Page ${pageUrl} with linkCount=${elements.length} exceeds maxPageLinkCount=${MAX_PAGE_LINK_COUNT}`,
    );
  }
  const links = elements.flatMap((element) => {
    const url = getLinkUrl(element, baseUrl);
    const isEmbedded = EMBED_TAGS.has(element.name);
    const isFile = element.attribs.type === 'application/pdf' || (url && isDocumentFileUrl(url));
    return url && (isFile || !isEmbedded) ? [{ element, url, isEmbedded }] : [];
  });
  const linkCounts = countLinksByNode(links.map(({ element }) => element));
  return links.map(({ element, url, isEmbedded }) => {
    const ownTitle = getOwnTitle(element);
    return {
      url,
      title: ownTitle || getRowTitle(element, linkCounts),
      hasOwnTitle: ownTitle !== '',
      isEmbedded,
      isBoilerplate: isInsideBoilerplate(element),
    };
  });
}

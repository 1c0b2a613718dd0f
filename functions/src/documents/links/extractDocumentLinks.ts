import type { DocumentKind } from '../../../../domain/document';
import { getLinkedFileFormat } from '../../html/fileLinks';
import { loadHtml } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import { canonicalizeUrl } from '../../sources/canonicalUrl';
import { getNameKey } from '../../text/alignedFolding';
import { DocumentTooLargeError } from '../text/errors';
import { getDownloadUrl, isDocumentFileUrl, isOtherFileUrl } from './fileUrls';
import { extractTitledLinks, type TitledLink } from './titledLinks';
import {
  classifyKind,
  endsWithNormativeNoun,
  isNounPhrase,
  getTitleSubject,
  namesSingleCompetition,
} from './titleRules';
import { cleanTitle, getFileNameTitle } from './titles';

const MAX_LINK_COUNT = 500;
const SOCIAL_HOST =
  /(?:^|\.)(?:facebook|twitter|x|instagram|linkedin|youtube|youtu|whatsapp|wa|t|pinterest)\.(?:com|be|me)$/;
const ARCHIVE_PATH = /\/(?:category|kategori|tag|etiket)\//i;

export interface DocumentLink {
  title: string;
  kind: DocumentKind;
  linkUrl: string;
}

export interface IndexPage {
  documents: DocumentLink[];
  /** Pages of the same site that probably list more documents. */
  subIndexUrls: string[];
  /** The page itself, when its heading names a regulation. */
  ownDocument?: DocumentLink;
}

/** Equal for two links that lead to the same resource. */
export function getLinkKey(url: string): string {
  return canonicalizeUrl(getDownloadUrl(url));
}

function readFileLink(link: TitledLink, pageHeading: string): DocumentLink | undefined {
  const fileNameTitle = getFileNameTitle(getDownloadUrl(link.url));
  // The nearest text of an untitled link can be the heading of the whole list.
  const isListHeading = !link.hasOwnTitle && getTitleSubject(link.title) === 'collection';
  const title = (isListHeading ? fileNameTitle : link.title) || fileNameTitle || link.title;
  const knownName = [title, fileNameTitle].find((name) => getTitleSubject(name) !== 'unknown');
  if (!title || (knownName ? getTitleSubject(knownName) === 'other' : link.isBoilerplate)) return undefined;
  return { title, kind: classifyKind(knownName ?? `${pageHeading} ${title}`), linkUrl: link.url };
}

function readPageLink({
  title,
  url,
  isBoilerplate,
}: Pick<TitledLink, 'title' | 'url' | 'isBoilerplate'>): DocumentLink | undefined {
  const { hostname, pathname, search } = new URL(url);
  const isHomePage = pathname === '/' && !search;
  if (isHomePage || SOCIAL_HOST.test(hostname) || ARCHIVE_PATH.test(pathname)) return undefined;
  if (getTitleSubject(title) !== 'normative' || !isNounPhrase(title)) return undefined;
  // A menu can list standing regulations. A sidebar's event directives are rotating news.
  if (isBoilerplate && namesSingleCompetition(title)) return undefined;
  return { title, kind: classifyKind(title), linkUrl: url };
}

/** A link text that is missing or cut short can still lead to a page whose URL has the whole name. */
function readPageLinkBySlug(link: TitledLink): DocumentLink | undefined {
  const slugTitle = getFileNameTitle(link.url);
  const isPartOfSlug = getNameKey(slugTitle).startsWith(getNameKey(link.title));
  if (link.isBoilerplate || !isPartOfSlug || !endsWithNormativeNoun(slugTitle) || !slugTitle.includes(' '))
    return undefined;
  const document = readPageLink({ ...link, title: slugTitle });
  return document && { ...document, title: link.title || slugTitle };
}

function readLink(link: TitledLink, pageHeading: string): DocumentLink | undefined {
  const isFile =
    link.isEmbedded || isDocumentFileUrl(link.url) || getLinkedFileFormat(link.url) !== undefined;
  return isFile ? readFileLink(link, pageHeading) : (readPageLink(link) ?? readPageLinkBySlug(link));
}

function isSubIndex(link: TitledLink, pageUrl: string): boolean {
  const url = new URL(canonicalizeUrl(link.url));
  const page = new URL(canonicalizeUrl(pageUrl));
  if (url.host !== page.host || isDocumentFileUrl(link.url)) return false;
  const subject = getTitleSubject(link.title);
  const isBelowPage =
    page.pathname !== '/' && url.pathname.startsWith(`${page.pathname.replace(/\/$/, '')}/`);
  return subject === 'collection' || (subject === 'unknown' && isBelowPage);
}

/** Finds the regulations and game rules that a page links to. */
export function extractDocumentLinks(resource: Resource): IndexPage {
  const $ = loadHtml(resource);
  const pageHeading = cleanTitle($('h1').last().text());
  const pageKey = getLinkKey(resource.url);
  const documentsByKey = new Map<string, DocumentLink>();
  const keysWithOwnTitle = new Set<string>();
  const subIndexUrls = new Set<string>();

  for (const link of extractTitledLinks($, resource.url)) {
    const key = getLinkKey(link.url);
    if (key === pageKey || keysWithOwnTitle.has(key) || isOtherFileUrl(link.url)) continue;
    const document = readLink(link, pageHeading);
    if (document) documentsByKey.set(key, document);
    if (document && link.hasOwnTitle) keysWithOwnTitle.add(key);
    if (!document && isSubIndex(link, resource.url)) subIndexUrls.add(getDownloadUrl(link.url));
  }
  if (documentsByKey.size > MAX_LINK_COUNT) {
    throw new DocumentTooLargeError(
      `Page ${resource.url} with documentCount=${documentsByKey.size} exceeds maxLinkCount=${MAX_LINK_COUNT}`,
    );
  }
  return {
    documents: [...documentsByKey.values()],
    subIndexUrls: [...subIndexUrls],
    ownDocument: readPageLink({ title: pageHeading, url: resource.url, isBoilerplate: false }),
  };
}

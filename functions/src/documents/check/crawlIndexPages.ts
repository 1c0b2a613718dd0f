import { findNextPageUrl } from '../../announcements/extraction/nextPage';
import { isNotFoundError } from '../../http/errors';
import type { JobContext } from '../../jobs/FederationJob';
import { assertNotRedirectedHome } from '../../sources/homePage';
import {
  extractDocumentLinks,
  getLinkKey,
  type DocumentLink,
  type IndexPage,
} from '../links/extractDocumentLinks';
import { getDownloadUrl, isDocumentFileUrl } from '../links/fileUrls';
import { mayNameCollection } from '../links/titleRules';

const MAX_INDEX_PAGE_COUNT = 40;
const MAX_INDEX_DEPTH = 2;

export interface ListedDocument extends DocumentLink {
  /** The link key of the page that lists the document. */
  indexKey: string;
}

/** `missing` is HTTP 404 or 410. An `empty` page can be a maintenance page. */
type PageOutcome = 'read' | 'empty' | 'missing' | 'failed';

export interface DocumentListing {
  documentsByLinkKey: Map<string, ListedDocument>;
  outcomesByIndexKey: Map<string, PageOutcome>;
  errors: unknown[];
}

interface PageVisit {
  url: string;
  depth: number;
  /** True for a link such as "Oyun Kuralları", which leads either to one document or to a list of them. */
  isAmbiguous?: boolean;
}

function listChildVisits({ documents, subIndexUrls }: IndexPage, depth: number): PageVisit[] {
  const ambiguousLinks = documents.filter(
    ({ title, linkUrl }) => mayNameCollection(title) && !isDocumentFileUrl(linkUrl),
  );
  return [
    ...subIndexUrls.map((url) => ({ url, depth })),
    ...ambiguousLinks.map(({ linkUrl }) => ({ url: getDownloadUrl(linkUrl), depth, isAmbiguous: true })),
  ];
}

/** Adds the documents of one page to `listing`, and returns the pages to visit next. */
async function visitPage(
  { url, depth, isAmbiguous }: PageVisit,
  listing: DocumentListing,
  { httpClient }: JobContext,
): Promise<PageVisit[]> {
  const { documentsByLinkKey, outcomesByIndexKey } = listing;
  const indexKey = getLinkKey(url);
  const resource = await httpClient.fetchResource(url, 'page');
  assertNotRedirectedHome(url, resource);
  const page = extractDocumentLinks(resource);

  // Menus repeat on every page, so only new links show that a page is an index.
  const newDocuments = page.documents.filter(({ linkUrl }) => !documentsByLinkKey.has(getLinkKey(linkUrl)));
  outcomesByIndexKey.set(indexKey, newDocuments.length > 0 ? 'read' : 'empty');
  if (isAmbiguous && newDocuments.length < 2) return [];
  if (depth === 0 && newDocuments.length === 0 && page.ownDocument) newDocuments.push(page.ownDocument);
  for (const document of newDocuments)
    documentsByLinkKey.set(getLinkKey(document.linkUrl), { ...document, indexKey });

  const nextPageUrl = newDocuments.length > 0 ? findNextPageUrl(resource) : undefined;
  return [
    ...(nextPageUrl ? [{ url: nextPageUrl, depth }] : []),
    ...(depth < MAX_INDEX_DEPTH ? listChildVisits(page, depth + 1) : []),
  ];
}

/** Reads a federation's index pages and their sub-indexes, breadth first. */
export async function crawlIndexPages(rootUrls: string[], context: JobContext): Promise<DocumentListing> {
  const listing: DocumentListing = {
    documentsByLinkKey: new Map(),
    outcomesByIndexKey: new Map(),
    errors: [],
  };
  const queue: PageVisit[] = rootUrls.map((url) => ({ url, depth: 0 }));
  for (const visit of queue) {
    const indexKey = getLinkKey(visit.url);
    if (listing.outcomesByIndexKey.size >= MAX_INDEX_PAGE_COUNT) break;
    if (listing.outcomesByIndexKey.has(indexKey)) continue;
    try {
      queue.push(...(await visitPage(visit, listing, context)));
    } catch (error) {
      listing.outcomesByIndexKey.set(indexKey, isNotFoundError(error) ? 'missing' : 'failed');
      listing.errors.push(error);
      context.logger.warn('Document index failed', { url: visit.url, error: String(error) });
    }
  }
  // A page that lists other documents is not a document, whatever the link to it says.
  for (const [linkKey, { indexKey }] of [...listing.documentsByLinkKey]) {
    if (indexKey !== linkKey) listing.documentsByLinkKey.delete(indexKey);
  }
  return listing;
}

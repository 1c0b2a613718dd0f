import type { Announcement } from '../../domain/announcement';
import type { LibraryDocument } from '../../domain/document';
import type { FederationEvent } from '../../domain/event';
import type { IsoDate } from '../../domain/primitives';
import { moveMatchesFirst } from '../arrays';
import { yieldToEventLoop } from '../async';
import type { LocalCatalog } from '../sync/localCatalog';
import type { LocalCollection } from '../sync/localCollection';
import { getTitleText, matchesAllTerms, matchesTerm, type SearchTerm } from './searchText';

/** Half of a 60 Hz frame. */
const MAX_BLOCKING_MS = 8;

export interface DocumentHit {
  document: LibraryDocument;
  /** The first page that matches. Absent when the title alone matches. */
  pageNumber?: number;
}

/** In each group, title matches come first. */
export interface SearchResults {
  announcements: Announcement[];
  events: FederationEvent[];
  documents: DocumentHit[];
}

export interface SearchSources {
  catalog: LocalCatalog;
  /** The folded pages of each downloaded document, by document id. */
  foldedPagesById: ReadonlyMap<string, readonly string[]>;
  /** Most federations have a document of the same name, so the followed ones come first. */
  followedIds: readonly string[];
  today: IsoDate;
}

type YieldIfDue = () => Promise<void>;

/** Returns a checkpoint that lets typing through, and that ends a search whose query has changed. */
function createCheckpoint(signal: AbortSignal | undefined): YieldIfDue {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < MAX_BLOCKING_MS) return;
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('Search was aborted');
    sliceStartTime = performance.now();
  };
}

async function searchCollection<Record extends { removedAt?: string }>(
  collection: LocalCollection<Record>,
  terms: SearchTerm[],
  yieldIfDue: YieldIfDue,
) {
  const titleMatches: Record[] = [];
  const otherMatches: Record[] = [];
  for (const entries of collection.getEntryGroups()) {
    for (const { record, searchText } of entries) {
      if (!matchesAllTerms(searchText, terms) || record.removedAt) continue;
      (matchesAllTerms(getTitleText(searchText), terms) ? titleMatches : otherMatches).push(record);
    }
    await yieldIfDue();
  }
  return { titleMatches, otherMatches };
}

async function searchDocuments(
  { catalog, foldedPagesById, followedIds }: SearchSources,
  terms: SearchTerm[],
  yieldIfDue: YieldIfDue,
): Promise<DocumentHit[]> {
  const titleHits: DocumentHit[] = [];
  const pageHits: DocumentHit[] = [];
  for (const entries of catalog.documents.getEntryGroups()) {
    for (const { record: document, searchText } of entries) {
      const foldedPages = foldedPagesById.get(document.id);
      if (matchesAllTerms(searchText, terms)) {
        if (foldedPages || !document.removedAt) titleHits.push({ document });
      } else if (foldedPages) {
        const remainingTerms = terms.filter((term) => !matchesTerm(searchText, term));
        const pageIndex = foldedPages.findIndex((page) => matchesAllTerms(page, remainingTerms));
        if (pageIndex !== -1) pageHits.push({ document, pageNumber: pageIndex + 1 });
        await yieldIfDue();
      }
    }
    await yieldIfDue();
  }
  const isFollowed = ({ document }: DocumentHit) => followedIds.includes(document.federationId);
  return [...moveMatchesFirst(titleHits, isFollowed), ...moveMatchesFirst(pageHits, isFollowed)];
}

/** `events` must be sorted by `startDate`. Returns the upcoming ones, then the past ones latest first. */
function moveUpcomingFirst(events: FederationEvent[], today: IsoDate): FederationEvent[] {
  return [
    ...events.filter(({ endDate }) => endDate >= today),
    ...events.filter(({ endDate }) => endDate < today).reverse(),
  ];
}

/** Finds the records in which every term starts a word, by scanning the text that was folded when it was stored. */
export async function searchCatalog(
  sources: SearchSources,
  terms: SearchTerm[],
  signal?: AbortSignal,
): Promise<SearchResults> {
  if (terms.length === 0) return { announcements: [], events: [], documents: [] };
  const yieldIfDue = createCheckpoint(signal);
  const announcements = await searchCollection(sources.catalog.announcements, terms, yieldIfDue);
  const events = await searchCollection(sources.catalog.events, terms, yieldIfDue);
  return {
    announcements: announcements.titleMatches.concat(announcements.otherMatches),
    events: [events.titleMatches, events.otherMatches].flatMap((matches) =>
      moveUpcomingFirst(matches, sources.today),
    ),
    documents: await searchDocuments(sources, terms, yieldIfDue),
  };
}

import { subDays } from 'date-fns';
import type { DocumentKind, LibraryDocument } from '../../domain/document';
import { compareTurkishText } from '../../domain/turkishText';
import { foldWords } from '../search/searchText';
import type { LocalDocument, LocalDocuments } from './localDocuments';

const UPDATED_BADGE_DAYS = 30;
const MAX_RECENT_UPDATE_COUNT = 10;
const REFEREE_TITLE_WORDS = / (?:hakem|gozlemci|juri|mhk|mhgk|musabaka gorevli)/;

/**
 * "Updated": changed within 30 days, or after the download. A differing hash also proves a change after the
 * download, when a wrong phone clock has put `downloadedAt` in the future.
 */
export function isDocumentUpdated(
  { changedAt, contentHash }: LibraryDocument,
  localDocument: LocalDocument | undefined,
  now: Date,
): boolean {
  if (localDocument && localDocument.downloadedHash !== contentHash) return true;
  if (!changedAt) return false;
  const isAfterDownload = localDocument !== undefined && changedAt > localDocument.downloadedAt;
  return isAfterDownload || changedAt >= subDays(now, UPDATED_BADGE_DAYS).toISOString();
}

/** Returns the documents that a source still lists, and every downloaded one. */
export function listAvailableDocuments(
  records: readonly LibraryDocument[],
  localDocuments: LocalDocuments,
): LibraryDocument[] {
  const recordIds = new Set(records.map(({ id }) => id));
  const snapshots = Object.values(localDocuments).map(({ snapshot }) => snapshot);
  return [
    ...records.filter(({ id, removedAt }) => !removedAt || localDocuments[id]),
    ...snapshots.filter(({ id }) => !recordIds.has(id)),
  ];
}

export function countByKind(documents: readonly LibraryDocument[]): Record<DocumentKind, number> {
  const counts = { regulation: 0, gameRule: 0 };
  for (const { kind } of documents) counts[kind] += 1;
  return counts;
}

function getChangeTime({ changedAt }: LibraryDocument): number {
  return changedAt ? Date.parse(changedAt) : 0;
}

/** Sorts changes of the last 30 days first, then by title. A download does not move its row. */
export function sortDocuments(documents: readonly LibraryDocument[], now: Date): LibraryDocument[] {
  const getRecentChangeTime = (document: LibraryDocument) =>
    isDocumentUpdated(document, undefined, now) ? getChangeTime(document) : 0;
  return [...documents].sort(
    (left, right) =>
      getRecentChangeTime(right) - getRecentChangeTime(left) || compareTurkishText(left.title, right.title),
  );
}

/** Returns the latest updates, those of followed federations first. */
export function selectRecentUpdates(
  documents: readonly LibraryDocument[],
  { localDocuments, followedIds, now }: { localDocuments: LocalDocuments; followedIds: string[]; now: Date },
): LibraryDocument[] {
  const getFollowRank = ({ federationId }: LibraryDocument) => (followedIds.includes(federationId) ? 0 : 1);
  return documents
    .filter(
      (document) => !document.removedAt && isDocumentUpdated(document, localDocuments[document.id], now),
    )
    .sort(
      (left, right) =>
        getFollowRank(left) - getFollowRank(right) || getChangeTime(right) - getChangeTime(left),
    )
    .slice(0, MAX_RECENT_UPDATE_COUNT);
}

/** Returns the game rules and referee directives of `federationIds`, or of all federations when it is empty. */
export function selectRefereeDocuments(
  documents: readonly LibraryDocument[],
  federationIds: readonly string[],
): LibraryDocument[] {
  return documents
    .filter(({ federationId }) => federationIds.length === 0 || federationIds.includes(federationId))
    .filter(({ kind, title }) => kind === 'gameRule' || REFEREE_TITLE_WORDS.test(foldWords(title)));
}

/** Returns the first `maxCount` documents, starting with a game rule so that both kinds are represented. */
export function selectRefereePreview(
  documents: readonly LibraryDocument[],
  maxCount: number,
): LibraryDocument[] {
  const gameRule = documents.find(({ kind }) => kind === 'gameRule');
  const others = documents.filter((document) => document !== gameRule);
  return (gameRule ? [gameRule, ...others] : others).slice(0, maxCount);
}

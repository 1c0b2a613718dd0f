import type { LibraryDocument } from '../../domain/document';
import type { Federation } from '../../domain/federation';
import type { LocalDocuments } from './localDocuments';

export interface FederationRowData {
  federation: Federation;
  isFollowed: boolean;
  documentCount: number;
  downloadedCount: number;
  /** The position within its section: followed federations, or the others. */
  isFirst: boolean;
  isLast: boolean;
}

function countByFederation(documents: readonly LibraryDocument[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { federationId } of documents) counts.set(federationId, (counts.get(federationId) ?? 0) + 1);
  return counts;
}

/** Returns one row per federation, the followed ones first. */
export function createFederationRows(
  federations: readonly Federation[],
  followedIds: readonly string[],
  documents: readonly LibraryDocument[],
  localDocuments: LocalDocuments,
): FederationRowData[] {
  const documentCounts = countByFederation(documents);
  const downloadedCounts = countByFederation(documents.filter(({ id }) => localDocuments[id]));
  return [true, false].flatMap((isFollowed) => {
    const section = federations.filter(({ id }) => followedIds.includes(id) === isFollowed);
    return section.map((federation, index) => ({
      federation,
      isFollowed,
      documentCount: documentCounts.get(federation.id) ?? 0,
      downloadedCount: downloadedCounts.get(federation.id) ?? 0,
      isFirst: index === 0,
      isLast: index === section.length - 1,
    }));
  });
}

import type { CatalogCollection } from '../../domain/catalog';
import type { Timestamp } from '../../domain/primitives';

/** Reads the public collections. Results are unvalidated; every method rejects when the server is unreachable. */
export interface CatalogApi {
  /** Reads `status/cursors` and `status/sources` in one request. A missing document is `undefined`. */
  fetchStatus(): Promise<{ cursors: unknown; sources: unknown }>;
  /** Returns the records with `updatedAt > cursor`, oldest change first. */
  fetchChanges(collection: CatalogCollection, cursor: Timestamp, maxCount: number): Promise<unknown[]>;
  fetchNewestAnnouncements(maxCount: number): Promise<unknown[]>;
  /** Resolves to `undefined` when the record does not exist. */
  fetchAnnouncement(announcementId: string): Promise<unknown>;
  /** Ordered by `index`. */
  fetchTextChunks(documentId: string): Promise<unknown[]>;
  /** Newest first. */
  fetchRevisions(documentId: string, maxCount: number): Promise<unknown[]>;
}

import type { CatalogCollection, CatalogRecords } from '../../../domain/catalog';

/** Replaces a whole public record. The store assigns its `updatedAt`. */
export type CatalogChange = {
  [Name in CatalogCollection]: { collection: Name; record: Omit<CatalogRecords[Name], 'updatedAt'> };
}[CatalogCollection];

/** A write outside the four synced collections: crawl state, a subcollection, the push outbox. */
export interface DocumentWrite {
  path: string;
  /** JSON values only. */
  data: object;
  /** Deep-merges `data` into the stored document instead of replacing it. */
  merge?: boolean;
}

export interface ChangeSet {
  catalogChanges?: CatalogChange[];
  writes?: DocumentWrite[];
  deletedPaths?: string[];
}

export interface StoredDocument {
  id: string;
  data: unknown;
}

export interface EqualityFilter {
  field: string;
  value: string;
}

/** The crawl jobs' access to Firestore. */
export interface CatalogStore {
  /** Resolves to `undefined` when the document does not exist. */
  readDocument(path: string): Promise<unknown>;
  readCollection(path: string, filter?: EqualityFilter): Promise<StoredDocument[]>;
  /** Applies `changeSet` atomically and omits `undefined` fields. Firestore limits a commit to 10 MiB. */
  commitChanges(changeSet: ChangeSet): Promise<void>;
}

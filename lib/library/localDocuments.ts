import { z } from 'zod';
import { documentSchema, type LibraryDocument } from '../../domain/document';
import { idSchema, timestampSchema } from '../../domain/primitives';
import type { PersistedStore, StoreDefinition } from '../storage/persistedStore';
import type { LocalCatalog } from '../sync/localCatalog';

const localDocumentSchema = z.object({
  documentId: idSchema,
  /** A relative path of `FileStorage`. An `html` document has no file of its own, so this is its text. */
  localPath: z.string(),
  downloadedHash: z.string(),
  downloadedAt: timestampSchema,
  /** The record of the downloaded version. It also replaces a record that is missing from the catalog. */
  snapshot: documentSchema,
});
export type LocalDocument = z.infer<typeof localDocumentSchema>;

/** Keyed by document id. */
export type LocalDocuments = Record<string, LocalDocument>;

/** `version` also covers the format of the files that the entries refer to. */
export const LOCAL_DOCUMENTS_STORE: StoreDefinition<LocalDocuments> = {
  key: 'localDocuments',
  version: 1,
  schema: z.record(idSchema, localDocumentSchema),
  initialState: {},
};

/** The page number that each document last showed, keyed by document id. */
export const LAST_PAGES_STORE: StoreDefinition<Record<string, number>> = {
  key: 'lastPages',
  version: 1,
  schema: z.record(idSchema, z.int().positive()),
  initialState: {},
};

/** True when the source offers a version that the phone does not have. */
export function needsDownload(document: LibraryDocument, localDocument: LocalDocument | undefined): boolean {
  return !document.removedAt && document.contentHash !== localDocument?.downloadedHash;
}

/** Copies `removedAt` into the snapshots, so that the tag survives the loss of the catalog record. */
export function trackRemovals(
  localDocuments: PersistedStore<LocalDocuments>,
  documents: LocalCatalog['documents'],
): void {
  documents.subscribe(() => {
    const changedEntries: LocalDocuments = {};
    for (const entry of Object.values(localDocuments.getState())) {
      const { removedAt } = documents.getRecord(entry.documentId) ?? entry.snapshot;
      if (removedAt === entry.snapshot.removedAt) continue;
      changedEntries[entry.documentId] = { ...entry, snapshot: { ...entry.snapshot, removedAt } };
    }
    if (Object.keys(changedEntries).length === 0) return;
    void localDocuments.updateState((state) => ({ ...state, ...changedEntries }));
  });
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import type { LibraryDocument } from '../domain/document';
import { listAvailableDocuments } from '../lib/library/documentSelection';
import type { DownloadState } from '../lib/library/downloadQueue';
import type { LocalDocument } from '../lib/library/localDocuments';

export function useAvailableDocuments(): LibraryDocument[] {
  const { catalog, library } = useAppModel();
  const { records } = useStore(catalog.documents);
  const localDocuments = useStore(library.localDocuments);
  return useMemo(() => listAvailableDocuments(records, localDocuments), [records, localDocuments]);
}

export function useLocalDocument(documentId: string): LocalDocument | undefined {
  return useStore(useAppModel().library.localDocuments, (localDocuments) => localDocuments[documentId]);
}

/** Reads the catalog, then the snapshot of the downloaded copy. */
export function useDocument(documentId: string): LibraryDocument | undefined {
  const { documents } = useAppModel().catalog;
  const record = useStore(documents, () => documents.getRecord(documentId));
  const localDocument = useLocalDocument(documentId);
  return record ?? localDocument?.snapshot;
}

export function useDownloadState(documentId: string): DownloadState | undefined {
  return useStore(useAppModel().library.downloads.store, (states) => states[documentId]);
}

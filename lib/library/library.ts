import type { LibraryDocument, Revision } from '../../domain/document';
import type { LibraryServices } from '../../services/library/LibraryServices';
import { runInBackground } from '../async';
import type { CoreModel } from '../coreModel';
import { createCopyStorage } from './copyStorage';
import { fetchRevisions } from './documentContent';
import { createDownloader } from './downloader';
import { createDownloadQueue } from './downloadQueue';
import { LAST_PAGES_STORE, LOCAL_DOCUMENTS_STORE, trackRemovals } from './localDocuments';

/** Loads the downloaded documents and deletes what an interrupted download left behind. */
export async function loadLibrary(core: CoreModel, { documentFiles }: LibraryServices) {
  const [localDocuments, lastPages] = await Promise.all([
    core.loadStore(LOCAL_DOCUMENTS_STORE),
    core.loadStore(LAST_PAGES_STORE),
  ]);
  const copyStorage = createCopyStorage(localDocuments, core.services);
  const downloads = createDownloadQueue(createDownloader({ core, documentFiles, copyStorage, getDocument }));

  function getDocument(documentId: string): LibraryDocument {
    const document =
      core.catalog.documents.getRecord(documentId) ?? localDocuments.getState()[documentId]?.snapshot;
    if (!document) throw new Error(`No record or copy has documentId=${documentId}`);
    return document;
  }

  /** Offline, an outdated copy gives the revisions up to its own version. */
  function loadRevisions(document: LibraryDocument): Promise<Revision[]> {
    const readStored = () => copyStorage.readContent(document.id, 'revisions');
    const fetchLatest = () => fetchRevisions(core.services.catalogApi, document);
    const isCopyCurrent = localDocuments.getState()[document.id]?.downloadedHash === document.contentHash;
    return isCopyCurrent ? readStored().catch(fetchLatest) : fetchLatest().catch(readStored);
  }

  function clearDownloads(): Promise<void> {
    downloads.cancelDownloads(Object.keys(downloads.store.getState()));
    return copyStorage.deleteAllCopies();
  }

  trackRemovals(localDocuments, core.catalog.documents);
  core.isOnline.subscribe((isOnline) => {
    if (isOnline) downloads.retryOfflineFailures();
  });
  // After a failed read, every complete copy would look unreferenced too.
  if (!localDocuments.wasUnreadable) {
    runInBackground('Deleting incomplete downloads', copyStorage.deleteUnreferencedFiles());
  }

  return {
    localDocuments,
    lastPages,
    downloads,
    loadRevisions,
    clearDownloads,
    getDownloadsSizeBytes: copyStorage.getSizeBytes,
    /** The text at index `pageNumber - 1`. Rejects when there is no readable copy. */
    readPages: (documentId: string) => copyStorage.readContent(documentId, 'pages'),
    /** The result of `readPages`, with each page passed through `foldWords`. */
    readFoldedPages: (documentId: string) => copyStorage.readContent(documentId, 'foldedPages'),
  };
}

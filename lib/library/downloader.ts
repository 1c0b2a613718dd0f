import type { LibraryDocument } from '../../domain/document';
import type { DocumentFileService } from '../../services/library/DocumentFileService';
import { logFailure } from '../async';
import type { CoreModel } from '../coreModel';
import { writeSidecars } from './copyFiles';
import type { CopyStorage } from './copyStorage';
import { fetchPages, fetchRevisions, StaleRecordError } from './documentContent';
import { DownloadError, type DownloadFailure } from './downloadError';
import { downloadValidFile } from './downloadFile';
import type { DownloadContext, RunDownload } from './downloadQueue';

const RETRY_DELAYS_MS = [500, 1500, 3000];
const NON_RETRYABLE_FAILURES: DownloadFailure[] = ['offline', 'storage'];
/** Phones refuse writes before the reported free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 10_000_000;

interface DownloaderDependencies {
  core: CoreModel;
  documentFiles: DocumentFileService;
  copyStorage: CopyStorage;
  getDocument: (documentId: string) => LibraryDocument;
}

/** Returns the function that downloads one document's file, text and revisions, with retries. */
export function createDownloader({
  core,
  documentFiles,
  copyStorage,
  getDocument,
}: DownloaderDependencies): RunDownload {
  const { catalogApi, fileStorage } = core.services;

  async function downloadVersion(document: LibraryDocument, { signal, reportProgress }: DownloadContext) {
    const [pages, revisions] = await Promise.all([
      fetchPages(catalogApi, document),
      fetchRevisions(catalogApi, document),
    ]);
    // The record's size is used because a chunked response does not state its own.
    const onProgress = (receivedBytes: number) =>
      reportProgress(receivedBytes / Math.max(document.sizeBytes, receivedBytes, 1));

    await copyStorage.storeCopy(document, async (localPath) => {
      if (document.format !== 'html') {
        await downloadValidFile(documentFiles, document, localPath, { signal, onProgress });
      }
      await writeSidecars(fileStorage, localPath, { pages, revisions });
      if (signal.aborted) throw new Error(`Download of documentId=${document.id} was aborted`);
    });
  }

  /** The record can change before the download, on the server, or during it, by a sync. */
  async function downloadLatestVersion(document: LibraryDocument, context: DownloadContext): Promise<void> {
    try {
      await downloadVersion(document, context);
    } catch (error) {
      if (error instanceof StaleRecordError) await core.runSync();
      throw error;
    }
    const latestDocument = getDocument(document.id);
    if (latestDocument.contentHash !== document.contentHash)
      await downloadLatestVersion(latestDocument, context);
  }

  function classifyFailure(error: unknown, sizeBytes: number): DownloadFailure {
    if (!core.isOnline.getState()) return 'offline';
    if (documentFiles.getFreeSpaceBytes() < sizeBytes + FREE_SPACE_MARGIN_BYTES) return 'storage';
    return error instanceof DownloadError ? error.failure : 'network';
  }

  const runAttempt: RunDownload = async (documentId, context) => {
    if (context.signal.aborted) return undefined;
    if (!core.isOnline.getState()) return 'offline';
    const document = getDocument(documentId);
    try {
      await downloadLatestVersion(document, context);
      return undefined;
    } catch (error) {
      if (context.signal.aborted) return undefined;
      logFailure(`Downloading documentId=${documentId}`, error);
      return classifyFailure(error, document.sizeBytes);
    }
  };

  return async (documentId, context) => {
    let failure = await runAttempt(documentId, context);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (!failure || NON_RETRYABLE_FAILURES.includes(failure)) break;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      failure = await runAttempt(documentId, context);
    }
    return failure;
  };
}

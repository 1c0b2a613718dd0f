import type { LibraryDocument } from '../../domain/document';
import type { CoreServices } from '../../services/CoreServices';
import { logFailure } from '../async';
import type { PersistedStore } from '../storage/persistedStore';
import {
  createLocalPath,
  DOWNLOAD_DIRECTORY,
  getCopyPaths,
  readSidecar,
  type SidecarName,
} from './copyFiles';
import { DownloadError } from './downloadError';
import type { LocalDocument, LocalDocuments } from './localDocuments';
import { replaceEntry } from './recordEntries';

/**
 * Every copy is written under new file names, and counts as downloaded only once `localDocuments` refers to it.
 * That write is atomic, so an interruption leaves the previous copy and, at most, unreferenced files.
 */
export function createCopyStorage(
  localDocuments: PersistedStore<LocalDocuments>,
  { fileStorage, device }: CoreServices,
) {
  const pendingLocalPaths = new Set<string>();
  const listEntries = () => Object.values(localDocuments.getState());

  function writeEntry(documentId: string, entry: LocalDocument | undefined): Promise<boolean> {
    return localDocuments.updateState((state) => replaceEntry(state, documentId, entry));
  }

  /** A file that cannot be deleted now is deleted on the next launch. */
  async function deleteCopy(localPath: string): Promise<void> {
    try {
      for (const path of getCopyPaths(localPath)) await fileStorage.deleteFile(path);
    } catch (error) {
      logFailure(`Deleting localPath=${localPath}`, error);
    }
  }

  async function commitCopy(document: LibraryDocument, localPath: string): Promise<void> {
    const previousEntry = localDocuments.getState()[document.id];
    const isStored = await writeEntry(document.id, {
      documentId: document.id,
      localPath,
      downloadedHash: document.contentHash,
      downloadedAt: new Date().toISOString(),
      snapshot: document,
    });
    if (!isStored) {
      await writeEntry(document.id, previousEntry);
      throw new DownloadError('storage', `Entry for documentId=${document.id} could not be written`);
    }
    if (previousEntry) await deleteCopy(previousEntry.localPath);
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    const files = await fileStorage.listFiles(DOWNLOAD_DIRECTORY);
    const localPaths = [...pendingLocalPaths, ...listEntries().map(({ localPath }) => localPath)];
    const referencedPaths = new Set(localPaths.flatMap(getCopyPaths));
    for (const { path } of files) {
      if (!referencedPaths.has(path)) await fileStorage.deleteFile(path);
    }
  }

  /** Replaces the document's copy with the files that `writeFiles` creates. */
  async function storeCopy(document: LibraryDocument, writeFiles: (localPath: string) => Promise<void>) {
    const localPath = createLocalPath(device.createUuid(), document.format);
    pendingLocalPaths.add(localPath);
    try {
      await writeFiles(localPath);
      await commitCopy(document, localPath);
    } catch (error) {
      await deleteCopy(localPath);
      throw error;
    } finally {
      pendingLocalPaths.delete(localPath);
    }
  }

  async function readContent<Name extends SidecarName>(documentId: string, name: Name) {
    const entry = localDocuments.getState()[documentId];
    if (!entry) throw new Error(`No copy of documentId=${documentId} is stored`);
    return readSidecar(fileStorage, entry.localPath, name);
  }

  async function deleteAllCopies(): Promise<void> {
    // On a full disk the first write fails, and only succeeds once the files are gone.
    const isCleared = await localDocuments.updateState(() => ({}));
    await deleteUnreferencedFiles();
    if (isCleared || (await localDocuments.updateState((state) => state))) return;
    throw new Error('Cleared localDocuments could not be written');
  }

  async function getSizeBytes(): Promise<number> {
    const files = await fileStorage.listFiles(DOWNLOAD_DIRECTORY);
    return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  }

  return { storeCopy, readContent, deleteUnreferencedFiles, deleteAllCopies, getSizeBytes };
}
export type CopyStorage = ReturnType<typeof createCopyStorage>;

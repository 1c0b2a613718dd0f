import type { LibraryDocument } from '../../domain/document';
import type { DocumentFileService, DownloadOptions } from '../../services/library/DocumentFileService';
import { DownloadError } from './downloadError';
import { getDownloadUrls, needsHttpsUpgrade } from './downloadUrls';
import { isCompleteFile, SAMPLE_HEAD_BYTES, SAMPLE_TAIL_BYTES } from './fileValidation';

/** Resolves once `path` holds a complete file of the document's format. */
export async function downloadValidFile(
  documentFiles: DocumentFileService,
  document: LibraryDocument,
  path: string,
  options: DownloadOptions,
): Promise<void> {
  const { fileUrl, format } = document;
  let lastError: unknown;
  for (const url of getDownloadUrls(fileUrl)) {
    try {
      await documentFiles.downloadFile(url, path, options);
      const sample = await documentFiles.readFileSample(path, SAMPLE_HEAD_BYTES, SAMPLE_TAIL_BYTES);
      if (isCompleteFile(sample, document)) return;
      lastError = new DownloadError(
        'invalidFile',
        `Response from ${url} is not a complete format=${format} file`,
      );
    } catch (error) {
      if (options.signal.aborted) throw error;
      lastError = error;
    }
  }
  if (lastError instanceof DownloadError) throw lastError;
  const failure = needsHttpsUpgrade(fileUrl) ? 'cleartext' : 'network';
  throw new DownloadError(failure, `Request for fileUrl=${fileUrl} failed`, { cause: lastError });
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getDeviceFile } from '../storage/deviceFileStorage';
import type { DocumentFileService, FileSample } from './DocumentFileService';

const SHARE_DIRECTORY_NAME = 'shared';

function readFileSampleSync(path: string, headBytes: number, tailBytes: number): FileSample {
  const file = getDeviceFile(path);
  const sizeBytes = file.size;
  const handle = file.open(FileMode.ReadOnly);
  try {
    const head = handle.readBytes(headBytes);
    handle.offset = Math.max(0, sizeBytes - tailBytes);
    return { head, tail: handle.readBytes(tailBytes), sizeBytes };
  } finally {
    handle.close();
  }
}

export const expoDocumentFileService: DocumentFileService = {
  async downloadFile(url, path, { signal, onProgress }) {
    const file = getDeviceFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, {
      // Federations replace a file under the same URL, so a cached response can be the previous version.
      headers: { 'Cache-Control': 'no-cache' },
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  readFileSample: (path, headBytes, tailBytes) =>
    new Promise((resolve) => resolve(readFileSampleSync(path, headBytes, tailBytes))),

  getFreeSpaceBytes: () => Paths.availableDiskSpace,

  /** The share sheet takes the name from the file. Android reads it after the call, so the copy stays until the next. */
  async shareFile(path, { fileName, mimeType }) {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const namedCopy = new File(directory, fileName);
    await getDeviceFile(path).copy(namedCopy);
    await shareAsync(namedCopy.uri, { mimeType, dialogTitle: fileName });
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from './FileStorage';

export function getDeviceFile(path: string): File {
  return new File(Paths.document, path);
}

/** expo-file-system's synchronous calls throw; `FileStorage` callers expect a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const deviceFileStorage: FileStorage = {
  readText: (path) => getDeviceFile(path).text(),

  writeText: (path, text) =>
    runAsPromise(() => {
      const file = getDeviceFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    }),

  deleteFile: (path) =>
    runAsPromise(() => {
      const file = getDeviceFile(path);
      if (file.exists) file.delete();
    }),

  listFiles: (directoryPath) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
    }),
};

import type { FileStorage } from '../../services/storage/FileStorage';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';

export function createMemoryKeyValueStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
  };
}

export function createMemoryFileStorage(): FileStorage & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    readText(path) {
      const text = files.get(path);
      return text === undefined
        ? Promise.reject(new Error(`No file at path=${path}`))
        : Promise.resolve(text);
    },
    writeText: (path, text) => Promise.resolve(void files.set(path, text)),
    deleteFile: (path) => Promise.resolve(void files.delete(path)),
    listFiles: (directoryPath) =>
      Promise.resolve(
        [...files]
          .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directoryPath)
          .map(([path, text]) => ({ path, sizeBytes: text.length })),
      ),
  };
}

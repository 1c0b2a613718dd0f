import type { CatalogStore } from '../../functions/src/catalog/CatalogStore';
import { createCatalogWrites, CURSORS_PATH } from '../../functions/src/catalog/catalogWrites';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const MAX_COMMIT_BYTES = 10 * MAX_DOCUMENT_BYTES;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mergeData(stored: unknown, update: unknown): unknown {
  if (!isRecord(stored) || !isRecord(update)) return update ?? stored;
  const entries = Object.entries(update).map(([key, value]) => [key, mergeData(stored[key], value)]);
  return { ...stored, ...Object.fromEntries(entries) };
}

/** An in-memory `CatalogStore` that enforces Firestore's size limits and counts operations as Firestore bills them. */
export function createMemoryCatalogStore(getCurrentTime = () => new Date()) {
  const collections = new Map<string, Map<string, string>>();
  const counters = { readCount: 0, writeCount: 0, catalogWriteCount: 0 };

  function locateDocument(path: string) {
    const separatorIndex = path.lastIndexOf('/');
    const collectionPath = path.slice(0, separatorIndex);
    const collection = collections.get(collectionPath) ?? new Map<string, string>();
    collections.set(collectionPath, collection);
    return { collection, id: path.slice(separatorIndex + 1) };
  }

  function getData(path: string) {
    const { collection, id } = locateDocument(path);
    const json = collection.get(id);
    return json === undefined ? undefined : JSON.parse(json);
  }

  function listDocuments(path: string) {
    return [...(collections.get(path) ?? [])].map(([id, json]) => ({ id, data: JSON.parse(json) }));
  }

  const store: CatalogStore = {
    async readDocument(path) {
      counters.readCount += 1;
      return getData(path);
    },

    async readCollection(path, filter) {
      const documents = listDocuments(path).filter(
        ({ data }) => !filter || data[filter.field] === filter.value,
      );
      counters.readCount += Math.max(1, documents.length);
      return documents;
    },

    async commitChanges({ catalogChanges = [], writes = [], deletedPaths = [] }) {
      const catalogWrites =
        catalogChanges.length > 0
          ? createCatalogWrites(catalogChanges, getData(CURSORS_PATH), getCurrentTime())
          : [];
      const serializedWrites = [...writes, ...catalogWrites].map(({ path, data, merge }) => ({
        path,
        json: JSON.stringify(merge ? mergeData(getData(path), data) : data),
      }));
      const sizes = serializedWrites.map(({ json }) => Buffer.byteLength(json));
      if (sizes.some((size) => size > MAX_DOCUMENT_BYTES))
        throw new Error(`Document exceeds maxBytes=${MAX_DOCUMENT_BYTES}`);
      if (sizes.reduce((sum, size) => sum + size, 0) > MAX_COMMIT_BYTES)
        throw new Error(`Commit exceeds maxBytes=${MAX_COMMIT_BYTES}`);

      for (const { collection, id } of deletedPaths.map(locateDocument)) collection.delete(id);
      for (const { path, json } of serializedWrites) {
        const { collection, id } = locateDocument(path);
        collection.set(id, json);
      }
      counters.readCount += catalogChanges.length > 0 ? 1 : 0;
      counters.writeCount += serializedWrites.length + deletedPaths.length;
      counters.catalogWriteCount += catalogChanges.length;
    },
  };

  /** `getData` and `listData` inspect the store without changing `counters`. */
  return {
    ...store,
    counters,
    getData,
    listData: (path: string) => listDocuments(path).map(({ data }) => data),
  };
}

import { CATALOG_COLLECTIONS, type CatalogCollection } from '../../domain/catalog';
import type { Revision, TextChunk } from '../../domain/document';
import type { SourceStatuses } from '../../domain/sourceStatus';
import type { CatalogApi } from '../../services/catalog/CatalogApi';

interface ServerRecord {
  id: string;
  updatedAt: string;
  publishedAt?: string;
}

export interface FakeCatalogApi extends CatalogApi {
  isReachable: boolean;
  requestCount: number;
  sourceStatuses: SourceStatuses;
  /** Keyed by document id. */
  textChunks: Record<string, TextChunk[]>;
  revisions: Record<string, Revision[]>;
  /** Creates or replaces records and, like the server, gives each a later `updatedAt` than any before. */
  publishRecords(collection: CatalogCollection, records: readonly ServerRecord[]): void;
}

/** An in-memory server for tests and benchmarks. */
export function createFakeCatalogApi(): FakeCatalogApi {
  const collections: Record<CatalogCollection, ServerRecord[]> = {
    announcements: [],
    federations: [],
    events: [],
    documents: [],
  };
  let lastUpdateTime = 0;

  function sendResponse<Result>(result: Result): Promise<Result> {
    api.requestCount += 1;
    return api.isReachable
      ? Promise.resolve(result)
      : Promise.reject(new Error('Catalog server is unreachable'));
  }

  const api: FakeCatalogApi = {
    isReachable: true,
    requestCount: 0,
    sourceStatuses: {},
    textChunks: {},
    revisions: {},

    publishRecords(name, records) {
      const replacedIds = new Set(records.map(({ id }) => id));
      collections[name] = collections[name].filter(({ id }) => !replacedIds.has(id));
      for (const record of records) {
        lastUpdateTime = Math.max(lastUpdateTime + 1, Date.parse(record.updatedAt));
        collections[name].push({ ...record, updatedAt: new Date(lastUpdateTime).toISOString() });
      }
    },

    fetchStatus() {
      const cursors = Object.fromEntries(
        CATALOG_COLLECTIONS.map((name) => [name, collections[name].at(-1)?.updatedAt]),
      );
      return sendResponse({ cursors, sources: api.sourceStatuses });
    },

    fetchNewestAnnouncements(maxCount) {
      const getTime = ({ publishedAt = '' }: ServerRecord) => Date.parse(publishedAt);
      return sendResponse(
        [...collections.announcements]
          .sort((left, right) => getTime(right) - getTime(left))
          .slice(0, maxCount),
      );
    },

    fetchChanges(name, cursor, maxCount) {
      const startIndex = collections[name].findLastIndex(({ updatedAt }) => updatedAt <= cursor) + 1;
      return sendResponse(collections[name].slice(startIndex, startIndex + maxCount));
    },

    fetchAnnouncement: (announcementId) =>
      sendResponse(collections.announcements.find(({ id }) => id === announcementId)),
    fetchTextChunks: (documentId) => sendResponse(api.textChunks[documentId] ?? []),
    fetchRevisions: (documentId, maxCount) =>
      sendResponse((api.revisions[documentId] ?? []).slice(0, maxCount)),
  };
  return api;
}

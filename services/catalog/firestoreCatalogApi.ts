import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { rejectAfterTimeout } from '../../lib/async';
import type { CatalogApi } from './CatalogApi';

const READ_TIMEOUT_MS = 15_000;
/** A page of records or a document's text can be several hundred kilobytes. */
const QUERY_TIMEOUT_MS = 60_000;

/** Uses the Lite SDK: offline, it rejects, whereas the full SDK resolves with an empty result. */
export function createFirestoreCatalogApi(firestore: Firestore): CatalogApi {
  async function runQuery(path: string, ...constraints: QueryConstraint[]): Promise<unknown[]> {
    const snapshot = await rejectAfterTimeout(
      getDocs(query(collection(firestore, path), ...constraints)),
      QUERY_TIMEOUT_MS,
    );
    return snapshot.docs.map((document) => document.data());
  }

  return {
    async fetchStatus() {
      const { docs } = await rejectAfterTimeout(getDocs(collection(firestore, 'status')), READ_TIMEOUT_MS);
      const getData = (id: string) => docs.find((document) => document.id === id)?.data();
      return { cursors: getData('cursors'), sources: getData('sources') };
    },

    async fetchAnnouncement(announcementId) {
      const snapshot = await rejectAfterTimeout(
        getDoc(doc(firestore, 'announcements', announcementId)),
        READ_TIMEOUT_MS,
      );
      return snapshot.data();
    },

    fetchChanges: (name, cursor, maxCount) =>
      runQuery(name, where('updatedAt', '>', cursor), orderBy('updatedAt'), limit(maxCount)),
    fetchNewestAnnouncements: (maxCount) =>
      runQuery('announcements', orderBy('publishedAt', 'desc'), limit(maxCount)),
    fetchTextChunks: (documentId) => runQuery(`documents/${documentId}/textChunks`, orderBy('index')),
    fetchRevisions: (documentId, maxCount) =>
      runQuery(`documents/${documentId}/revisions`, orderBy('detectedAt', 'desc'), limit(maxCount)),
  };
}

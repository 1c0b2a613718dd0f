import type { Firestore } from 'firebase-admin/firestore';
import type { CatalogStore } from './CatalogStore';
import { createCatalogWrites, CURSORS_PATH } from './catalogWrites';
import { omitUndefinedFields } from './omitUndefinedFields';

/** Every catalog commit contends for `status/cursors`, so the SDK's default of 5 attempts is too few. */
const MAX_TRANSACTION_ATTEMPTS = 15;

export function createFirestoreCatalogStore(firestore: Firestore, getCurrentTime: () => Date): CatalogStore {
  return {
    async readDocument(path) {
      return (await firestore.doc(path).get()).data();
    },

    async readCollection(path, filter) {
      const collection = firestore.collection(path);
      const query = filter ? collection.where(filter.field, '==', filter.value) : collection;
      return (await query.get()).docs.map((snapshot) => ({ id: snapshot.id, data: snapshot.data() }));
    },

    async commitChanges({ catalogChanges = [], writes = [], deletedPaths = [] }) {
      await firestore.runTransaction(
        async (transaction) => {
          const allWrites = [...writes];
          if (catalogChanges.length > 0) {
            const cursorsSnapshot = await transaction.get(firestore.doc(CURSORS_PATH));
            allWrites.push(...createCatalogWrites(catalogChanges, cursorsSnapshot.data(), getCurrentTime()));
          }
          for (const path of deletedPaths) transaction.delete(firestore.doc(path));
          for (const { path, data, merge = false } of allWrites)
            transaction.set(firestore.doc(path), omitUndefinedFields(data), { merge });
        },
        { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
      );
    },
  };
}

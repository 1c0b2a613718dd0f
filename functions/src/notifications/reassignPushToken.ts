import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { INSTALLS_COLLECTION } from '../../../domain/install';

/** A Restore updates the old and the new install in one commit, so `createTime` breaks ties. */
function compareNewestFirst(left: QueryDocumentSnapshot, right: QueryDocumentSnapshot): number {
  return (
    right.updateTime.toMillis() - left.updateTime.toMillis() ||
    right.createTime.toMillis() - left.createTime.toMillis()
  );
}

/**
 * Leaves `pushToken` only on the install that was written last. The stored write times decide, because
 * Firestore triggers can arrive twice or out of order.
 */
export async function reassignPushToken(firestore: Firestore, pushToken: string): Promise<void> {
  const query = firestore.collection(INSTALLS_COLLECTION).where('pushToken', '==', pushToken);
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    const staleInstalls = docs.toSorted(compareNewestFirst).slice(1);
    for (const { ref } of staleInstalls) transaction.update(ref, { pushToken: null });
  });
}

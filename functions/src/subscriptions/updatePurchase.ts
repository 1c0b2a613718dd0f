import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { INSTALLS_COLLECTION } from '../../../domain/install';
import type { Entitlement } from '../../../domain/subscription';
import { getEntitlement, PURCHASES_COLLECTION, purchaseSchema, type Purchase } from './purchase';

/**
 * Replaces a purchase with the result of `getUpdated`, or deletes it when that is `undefined`. The same
 * transaction rewrites the premium fields of the previous and the new holder. Returns their entitlements by uid.
 */
export function updatePurchase(
  firestore: Firestore,
  purchaseId: string,
  now: Date,
  getUpdated: (stored: Purchase | undefined) => Purchase | undefined,
): Promise<Map<string, Entitlement>> {
  const purchases = firestore.collection(PURCHASES_COLLECTION);
  const reference = purchases.doc(purchaseId);

  return firestore.runTransaction(async (transaction) => {
    const stored = purchaseSchema.optional().parse((await transaction.get(reference)).data());
    const updated = getUpdated(stored);
    const holderUids = new Set([stored, updated].flatMap((purchase) => purchase?.uid ?? []));

    const entitlements = new Map<string, Entitlement>();
    for (const uid of holderUids) {
      const { docs } = await transaction.get(purchases.where('uid', '==', uid));
      const heldPurchases = docs
        .filter(({ id }) => id !== purchaseId)
        .map((snapshot) => purchaseSchema.parse(snapshot.data()));
      if (updated?.uid === uid) heldPurchases.push(updated);
      entitlements.set(uid, getEntitlement(heldPurchases, now));
    }

    if (updated) transaction.set(reference, updated);
    else transaction.delete(reference);
    for (const [uid, { premium, expiresAt }] of entitlements) {
      const premiumFields = { isPremium: premium, premiumExpiresAt: expiresAt ?? FieldValue.delete() };
      transaction.set(firestore.collection(INSTALLS_COLLECTION).doc(uid), premiumFields, { merge: true });
    }
    return entitlements;
  });
}

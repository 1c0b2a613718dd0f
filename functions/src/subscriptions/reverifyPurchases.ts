import pLimit from 'p-limit';
import { createPurchase, PURCHASES_COLLECTION, purchaseSchema } from './purchase';
import { updatePurchase } from './updatePurchase';
import type { PurchaseContext } from './verifyPurchase';

/** Any further due purchases wait for the next run. */
const MAX_PURCHASES_PER_RUN = 2000;
const MAX_CONCURRENT_VERIFICATIONS = 8;

async function reverifyPurchase(
  purchaseId: string,
  receipt: string,
  { firestore, purchaseVerifier, now }: PurchaseContext,
): Promise<void> {
  const verified = await purchaseVerifier.verifyReceipt(receipt);
  await updatePurchase(firestore, purchaseId, now, (stored) => {
    // The app may have sent a newer receipt, or restored to another install, during the verification.
    if (stored?.receipt !== receipt) return stored;
    return verified && createPurchase(stored.uid, receipt, verified.expiresAt, now);
  });
}

/** Asks the store about each purchase at its expiry, so a renewal counts even if the app is not opened. */
export async function reverifyPurchases(context: PurchaseContext): Promise<void> {
  const { docs } = await context.firestore
    .collection(PURCHASES_COLLECTION)
    .where('nextCheckAt', '<=', context.now.toISOString())
    .orderBy('nextCheckAt')
    .limit(MAX_PURCHASES_PER_RUN)
    .get();

  await pLimit(MAX_CONCURRENT_VERIFICATIONS).map(docs, async (snapshot) => {
    try {
      await reverifyPurchase(snapshot.id, purchaseSchema.parse(snapshot.data()).receipt, context);
    } catch (error) {
      context.logger.error('Purchase re-verification failed', {
        purchaseId: snapshot.id,
        error: String(error),
      });
    }
  });
}

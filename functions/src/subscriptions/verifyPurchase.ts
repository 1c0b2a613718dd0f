import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { VerifyPurchaseResponse } from '../../../domain/install';
import { computeHash } from '../hash';
import type { Logger } from '../jobs/FederationJob';
import { createPurchase } from './purchase';
import type { PurchaseVerifier } from './PurchaseVerifier';
import { updatePurchase } from './updatePurchase';

export interface PurchaseContext {
  firestore: Firestore;
  purchaseVerifier: PurchaseVerifier;
  logger: Logger;
  now: Date;
}

/** Assigns the purchase that `receipt` proves to the install `uid`, and takes it from any other install. */
export async function verifyPurchase(
  uid: string,
  receipt: string,
  context: PurchaseContext,
): Promise<VerifyPurchaseResponse> {
  const { firestore, purchaseVerifier, logger, now } = context;
  const verified = await purchaseVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error('Purchase verification failed', { uid, error: String(error) });
    throw new HttpsError('unavailable', 'The store did not answer the verification request');
  });
  if (!verified) throw new HttpsError('permission-denied', 'The receipt was rejected');

  const entitlements = await updatePurchase(firestore, computeHash(verified.transactionId), now, () =>
    createPurchase(uid, receipt, verified.expiresAt, now),
  );
  return entitlements.get(uid) ?? { premium: false };
}

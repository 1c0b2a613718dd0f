import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { MAX_RECEIPT_LENGTH, verifyPurchaseRequestSchema } from '../../../domain/install';
import type { PurchaseVerifier } from './PurchaseVerifier';
import { reverifyPurchases } from './reverifyPurchases';
import { verifyPurchase, type PurchaseContext } from './verifyPurchase';

export function createPurchaseFunctions(purchaseVerifier: PurchaseVerifier, firestore: Firestore) {
  const createContext = (): PurchaseContext => ({ firestore, purchaseVerifier, logger, now: new Date() });

  return {
    verifyPurchase: onCall<unknown>(({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'The caller must be signed in');
      const request = verifyPurchaseRequestSchema.safeParse(data).data;
      if (!request) {
        throw new HttpsError(
          'invalid-argument',
          `receipt must be a string of 1 to ${MAX_RECEIPT_LENGTH} characters`,
        );
      }
      return verifyPurchase(auth.uid, request.receipt, createContext());
    }),

    reverifyPurchases: onSchedule({ schedule: '40 * * * *', memory: '512MiB', timeoutSeconds: 540 }, () =>
      reverifyPurchases(createContext()),
    ),
  };
}

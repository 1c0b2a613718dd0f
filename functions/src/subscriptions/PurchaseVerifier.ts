export interface VerifiedPurchase {
  /** Identifies the subscription in its store. Renewals and restores keep it. */
  transactionId: string;
  /** The end of the latest paid or grace period. It is in the past for a lapsed subscription. */
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /**
   * Resolves to the store's current state of the subscription that `receipt` names, or to `undefined` when the
   * receipt is forged, refunded or for another product. Rejects when the store gives no answer.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined>;
}

/** The production verifier until a store adapter is supplied. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};

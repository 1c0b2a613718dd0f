import type { PurchaseVerifier } from '../../functions/src/subscriptions/PurchaseVerifier';
import { parseSandboxReceipt } from '../sandboxReceipt';

export const sandboxPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt(receipt) {
    const purchase = parseSandboxReceipt(receipt);
    return Promise.resolve(purchase && { ...purchase, expiresAt: new Date(purchase.expiresAt) });
  },
};

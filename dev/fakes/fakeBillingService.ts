import { addMonths } from 'date-fns';
import {
  PurchaseCancelledError,
  type BillingService,
  type Plan,
  type PurchaseResult,
} from '../../services/billing/BillingService';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createSandboxReceipt, parseSandboxReceipt } from '../sandboxReceipt';

export const SANDBOX_RECEIPT_KEY = 'sandboxStore.receipt';

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 399.99, currencyCode: 'TRY' },
  { id: 'monthly', period: 'month', price: 49.99, currencyCode: 'TRY' },
];

export type PurchaseOutcome = 'complete' | 'cancel' | 'fail';

/** A sandbox store. `accountStorage` stands for the store account, which outlives the app's own data. */
export function createFakeBillingService(
  accountStorage: KeyValueStorage,
  chooseOutcome: () => Promise<PurchaseOutcome>,
): BillingService {
  async function readPurchase(): Promise<PurchaseResult> {
    const receipt = (await accountStorage.getItem(SANDBOX_RECEIPT_KEY)) ?? '';
    const expiresAt = parseSandboxReceipt(receipt)?.expiresAt ?? '';
    return expiresAt > new Date().toISOString() ? { premium: true, expiresAt, receipt } : { premium: false };
  }

  return {
    getPlans: () => Promise.resolve(PLANS),
    restore: readPurchase,
    getEntitlement: readPurchase,

    async purchase(planId) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel')
        throw new PurchaseCancelledError(`Purchase of planId=${planId} was cancelled`);
      if (outcome === 'fail') throw new Error(`Purchase of planId=${planId} was declined`);
      const expiresAt = addMonths(new Date(), planId === 'yearly' ? 12 : 1).toISOString();
      await accountStorage.setItem(
        SANDBOX_RECEIPT_KEY,
        createSandboxReceipt({ transactionId: `${planId}-${Date.now()}`, expiresAt }),
      );
      return readPurchase();
    },
  };
}

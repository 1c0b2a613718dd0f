import { z } from 'zod';
import { timestampSchema } from '../../domain/primitives';
import { entitlementSchema, isPremiumActive } from '../../domain/subscription';
import type { BillingService, PurchaseResult } from '../../services/billing/BillingService';
import type { InstallApi } from '../../services/install/InstallApi';
import { createMutex, runInBackground } from '../async';
import type { LoadStore, StoreDefinition } from '../storage/persistedStore';

const cachedEntitlementSchema = entitlementSchema.extend({
  checkedAt: timestampSchema.optional(),
  receipt: z.string().optional(),
  /** True until the server has seen `receipt` after the latest entitlement change. */
  isReceiptPending: z.boolean(),
});
type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const ENTITLEMENT_STORE: StoreDefinition<CachedEntitlement> = {
  key: 'entitlement',
  version: 1,
  schema: cachedEntitlementSchema,
  initialState: { premium: false, isReceiptPending: false },
};

export async function loadSubscription(
  { billingService, installApi }: { billingService: BillingService; installApi: InstallApi },
  loadStore: LoadStore,
) {
  const store = await loadStore(ENTITLEMENT_STORE);
  const runExclusive = createMutex();

  function submitPendingReceipt(): Promise<void> {
    return runExclusive(async () => {
      const { receipt, isReceiptPending } = store.getState();
      if (!receipt || !isReceiptPending) return;
      await installApi.submitReceipt(receipt);
      await store.updateState((state) => ({ ...state, isReceiptPending: state.receipt !== receipt }));
    });
  }

  /** Unlocks at once; the server follows in the background. Resolves to whether `result` grants premium. */
  async function applyPurchase(result: PurchaseResult): Promise<boolean> {
    const now = new Date();
    if (!isPremiumActive(result, now)) return false;
    await store.updateState(() => ({ ...result, checkedAt: now.toISOString(), isReceiptPending: true }));
    runInBackground('Submitting the receipt', submitPendingReceipt());
    return true;
  }

  async function checkEntitlement(): Promise<void> {
    const cached = store.getState();
    const { premium, expiresAt, receipt = cached.receipt } = await billingService.getEntitlement();
    // A purchase that completed during the request is newer than this answer.
    if (store.getState().receipt !== cached.receipt) return;
    const hasChanged = premium !== cached.premium || expiresAt !== cached.expiresAt;
    await store.updateState((state) => ({
      ...state,
      premium,
      expiresAt,
      receipt,
      checkedAt: new Date().toISOString(),
      isReceiptPending: state.isReceiptPending || hasChanged,
    }));
  }

  return {
    store,
    isPremium: () => isPremiumActive(store.getState(), new Date()),
    purchasePlan: async (planId: string) => applyPurchase(await billingService.purchase(planId)),
    restorePurchases: async () => applyPurchase(await billingService.restore()),
    /** Rejects offline, and the cached entitlement then serves until its `expiresAt`. */
    refreshEntitlement: () => checkEntitlement().finally(submitPendingReceipt),
  };
}
export type Subscription = Awaited<ReturnType<typeof loadSubscription>>;

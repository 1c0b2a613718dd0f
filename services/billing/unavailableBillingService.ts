import type { BillingService } from './BillingService';

/** The production adapter while the app has no store billing library: it offers no plans. */
export const unavailableBillingService: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`No store offers planId=${planId}`)),
  restore: () => Promise.resolve({ premium: false }),
  getEntitlement: () => Promise.resolve({ premium: false }),
};

import type { Entitlement } from '../../domain/subscription';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface PurchaseResult extends Entitlement {
  /** The store's proof of purchase, which the server verifies. Absent when `premium` is false. */
  receipt?: string;
}

export class PurchaseCancelledError extends Error {}

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** Rejects with `PurchaseCancelledError` when the user closes the store's dialog. */
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Rejects when the store is unreachable. With a `receipt`, a reinstall needs no Restore. */
  getEntitlement(): Promise<PurchaseResult>;
}

import { addDays, addMilliseconds, differenceInMilliseconds, min, subHours } from 'date-fns';
import { z } from 'zod';
import { timestampSchema } from '../../../domain/primitives';
import { isPremiumActive, type Entitlement } from '../../../domain/subscription';

export const PURCHASES_COLLECTION = 'purchases';

/** The re-verification runs hourly, so this lead finds an early renewal before premium lapses. */
const CHECK_LEAD_HOURS = 1;

/** The stores retry a failed renewal payment for up to 60 days. */
const BILLING_RETRY_DAYS = 60;

/** A record of `purchases`. Its id is the hash of the store's transaction id. */
export const purchaseSchema = z.object({
  /** The one install that the purchase serves. */
  uid: z.string(),
  receipt: z.string(),
  expiresAt: timestampSchema,
  nextCheckAt: timestampSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** After `expiresAt`, the interval between checks doubles until it reaches a day. */
function getNextCheckTime(expiresAt: Date, now: Date): Date {
  if (expiresAt > now) return subHours(expiresAt, CHECK_LEAD_HOURS);
  return min([addMilliseconds(now, differenceInMilliseconds(now, expiresAt)), addDays(now, 1)]);
}

/** Returns `undefined` for a subscription that lapsed too long ago to renew. */
export function createPurchase(
  uid: string,
  receipt: string,
  expiresAt: Date,
  now: Date,
): Purchase | undefined {
  if (addDays(expiresAt, BILLING_RETRY_DAYS) < now) return undefined;
  const nextCheckAt = getNextCheckTime(expiresAt, now).toISOString();
  return { uid, receipt, expiresAt: expiresAt.toISOString(), nextCheckAt };
}

/** An install that holds several purchases is premium until the last one expires. */
export function getEntitlement(purchases: Purchase[], now: Date): Entitlement {
  const expiresAt = purchases
    .map((purchase) => purchase.expiresAt)
    .sort()
    .at(-1);
  if (expiresAt === undefined) return { premium: false };
  return { premium: isPremiumActive({ premium: true, expiresAt }, now), expiresAt };
}

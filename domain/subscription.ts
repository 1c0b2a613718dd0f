import { z } from 'zod';
import { timestampSchema } from './primitives';

export const FREE_FOLLOW_LIMIT = 5;

export const entitlementSchema = z.object({ premium: z.boolean(), expiresAt: timestampSchema.optional() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPremiumActive({ premium, expiresAt }: Entitlement, now: Date): boolean {
  return premium && (expiresAt === undefined || expiresAt > now.toISOString());
}

export function canAddFollow(followCount: number, isPremium: boolean): boolean {
  return isPremium || followCount < FREE_FOLLOW_LIMIT;
}

/** `followedFederationIds` must be ordered earliest follow first. */
export function getNotifiedFederationIds(
  followedFederationIds: readonly string[],
  isPremium: boolean,
): readonly string[] {
  return isPremium ? followedFederationIds : followedFederationIds.slice(0, FREE_FOLLOW_LIMIT);
}

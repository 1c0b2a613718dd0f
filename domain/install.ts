import { z } from 'zod';
import { PUSH_TOPICS } from './notification';
import { idSchema, timestampSchema } from './primitives';
import { entitlementSchema } from './subscription';

export const INSTALLS_COLLECTION = 'installs';

/** `firestore.rules` enforces the same limits. */
export const MAX_PUSH_TOKEN_LENGTH = 256;
export const MAX_FOLLOW_COUNT = 200;

/**
 * The fields of `installs/{uid}` that the app writes. The write must merge: the rules refuse one that drops
 * the server's fields.
 */
export const installRegistrationSchema = z.object({
  installId: z.guid(),
  /** `null` when notifications are off. */
  pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH).nullable(),
  /** Earliest follow first. */
  followedFederationIds: z.array(idSchema).max(MAX_FOLLOW_COUNT),
  mutedTopics: z.array(z.enum(PUSH_TOPICS)).max(PUSH_TOPICS.length),
});
export type InstallRegistration = z.infer<typeof installRegistrationSchema>;

/** The whole document. Only the server writes the premium fields. */
export const installSchema = installRegistrationSchema.extend({
  isPremium: z.boolean().default(false),
  premiumExpiresAt: timestampSchema.optional(),
});
export type Install = z.infer<typeof installSchema>;

export const FUNCTIONS_REGION = 'europe-west3';

/** Entry points export the functions under this name, and Firebase prefixes each function's name with it. */
export const FUNCTION_GROUP = 'backend';

/**
 * The callable that verifies a receipt and writes the premium fields of the caller's install. Its error codes
 * are `unauthenticated`, `invalid-argument`, `permission-denied` (receipt rejected) and `unavailable` (retry).
 */
export const VERIFY_PURCHASE_FUNCTION = `${FUNCTION_GROUP}-verifyPurchase`;

export const MAX_RECEIPT_LENGTH = 100_000;

export const verifyPurchaseRequestSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

export const verifyPurchaseResponseSchema = entitlementSchema;
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;

import { z } from 'zod';
import { idSchema, timestampSchema } from '../domain/primitives';

const RECEIPT_PATTERN = /^sandbox\/(?<transactionId>[^/]+)\/(?<expiresAt>[^/]+)$/;

const sandboxPurchaseSchema = z.object({ transactionId: idSchema, expiresAt: timestampSchema });
export type SandboxPurchase = z.infer<typeof sandboxPurchaseSchema>;

/** Returns a receipt that only the development backend accepts. */
export function createSandboxReceipt({ transactionId, expiresAt }: SandboxPurchase): string {
  return `sandbox/${transactionId}/${expiresAt}`;
}

/** Returns `undefined` unless `receipt` has the format of `createSandboxReceipt`. */
export function parseSandboxReceipt(receipt: string): SandboxPurchase | undefined {
  return sandboxPurchaseSchema.safeParse(RECEIPT_PATTERN.exec(receipt)?.groups).data;
}

import { expect, test } from 'vitest';
import { createSandboxReceipt } from '../../../dev/sandboxReceipt';
import { createPurchase } from '../../../functions/src/subscriptions/purchase';
import { rejectingPurchaseVerifier } from '../../../functions/src/subscriptions/PurchaseVerifier';

const EXPIRY = new Date('2027-03-01T12:00:00Z');

test.each([
  ['an hour before it expires', '2027-02-01T12:00:00Z', '2027-03-01T11:00:00.000Z'],
  ['after twice the time since it expired', '2027-03-01T14:00:00Z', '2027-03-01T16:00:00.000Z'],
  ['at least daily during the billing retry period', '2027-04-01T12:00:00Z', '2027-04-02T12:00:00.000Z'],
])('checks a purchase again %s', (_description, now, expectedCheckTime) => {
  expect(createPurchase('uid-1', 'receipt', EXPIRY, new Date(now))?.nextCheckAt).toBe(expectedCheckTime);
});

test('keeps no purchase that expired more than 60 days ago', () => {
  expect(createPurchase('uid-1', 'receipt', EXPIRY, new Date('2027-05-01T12:00:00Z'))).toBeUndefined();
});

test('the production verifier rejects a sandbox receipt', async () => {
  const receipt = createSandboxReceipt({ transactionId: 'order-1', expiresAt: '2099-01-01T00:00:00.000Z' });

  expect(await rejectingPurchaseVerifier.verifyReceipt(receipt)).toBeUndefined();
});

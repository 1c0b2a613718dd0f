import { expect, test } from 'vitest';
import { createSandboxReceipt, parseSandboxReceipt } from '../../dev/sandboxReceipt';

test('parses the purchase from its sandbox receipt', () => {
  const purchase = { transactionId: 'order-1', expiresAt: '2027-04-01T09:00:00.000Z' };

  expect(parseSandboxReceipt(createSandboxReceipt(purchase))).toEqual(purchase);
});

test.each(['', 'premium', 'sandbox/order-1/tomorrow', 'store/order-1/2027-04-01T09:00:00.000Z'])(
  'rejects the receipt %j',
  (receipt) => {
    expect(parseSandboxReceipt(receipt)).toBeUndefined();
  },
);

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSandboxReceipt } from '../../dev/sandboxReceipt';
import { MAX_RECEIPT_LENGTH } from '../../domain/install';
import { readAsServer } from '../support/emulatorBackend';
import {
  callVerifyPurchase,
  createClient,
  createRegisteredClient,
  createSignedInClient,
} from '../support/emulatorClient';

const EXPIRY = '2099-01-01T00:00:00.000Z';

function createReceipt(expiresAt = EXPIRY): string {
  return createSandboxReceipt({ transactionId: randomUUID(), expiresAt });
}

test('returns the entitlement of a valid receipt', async () => {
  const entitlement = await callVerifyPurchase(await createSignedInClient(), { receipt: createReceipt() });

  expect(entitlement).toEqual({ premium: true, expiresAt: EXPIRY });
});

test("adds the premium fields to the caller's install", async () => {
  const client = await createRegisteredClient();

  await callVerifyPurchase(client, { receipt: createReceipt() });

  expect(await readAsServer(`installs/${client.uid}`)).toMatchObject({
    pushToken: client.pushToken,
    isPremium: true,
    premiumExpiresAt: EXPIRY,
  });
});

test('moves premium to the install that restores the receipt', async () => {
  const buyer = await createSignedInClient();
  const restorer = await createSignedInClient();
  const receipt = createReceipt();
  await callVerifyPurchase(buyer, { receipt });

  await callVerifyPurchase(restorer, { receipt });

  expect(await readAsServer(`installs/${buyer.uid}`)).toEqual({ isPremium: false });
  expect(await readAsServer(`installs/${restorer.uid}`)).toMatchObject({ isPremium: true });
});

test('refuses an unauthenticated caller', async () => {
  await expect(callVerifyPurchase(createClient(), { receipt: createReceipt() })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each([
  ['a forged receipt', { receipt: 'premium' }, 'functions/permission-denied'],
  ['premium fields in place of a receipt', { isPremium: true }, 'functions/invalid-argument'],
  ['an oversized receipt', { receipt: 'a'.repeat(MAX_RECEIPT_LENGTH + 1) }, 'functions/invalid-argument'],
])('refuses %s and writes nothing', async (_name, request, code) => {
  const client = await createSignedInClient();

  await expect(callVerifyPurchase(client, request)).rejects.toMatchObject({ code });

  expect(await readAsServer(`installs/${client.uid}`)).toBeUndefined();
});

test('grants no premium for an expired receipt, whatever expiry the caller claims', async () => {
  const client = await createSignedInClient();
  const receipt = createReceipt(new Date().toISOString());

  await callVerifyPurchase(client, { receipt, premium: true, expiresAt: EXPIRY });

  expect(await readAsServer(`installs/${client.uid}`)).toMatchObject({ isPremium: false });
});

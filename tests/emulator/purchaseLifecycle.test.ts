import { beforeEach, expect, test, vi } from 'vitest';
import type { PurchaseVerifier } from '../../functions/src/subscriptions/PurchaseVerifier';
import { reverifyPurchases } from '../../functions/src/subscriptions/reverifyPurchases';
import { verifyPurchase, type PurchaseContext } from '../../functions/src/subscriptions/verifyPurchase';
import { clearFirestore, getAdminFirestore } from '../support/emulatorBackend';

const PROJECT_ID = 'demo-purchases';
const PURCHASE_TIME = '2027-03-01T09:00:00.000Z';
const EXPIRY = '2027-04-01T09:00:00.000Z';
const RENEWED_EXPIRY = '2027-05-01T09:00:00.000Z';

const firestore = getAdminFirestore(PROJECT_ID);

type VerifyReceipt = PurchaseVerifier['verifyReceipt'];

function acceptUntil(expiresAt: string): VerifyReceipt {
  return async (receipt) => ({ transactionId: `store/${receipt}`, expiresAt: new Date(expiresAt) });
}

const failRequest: VerifyReceipt = () => Promise.reject(new Error('Store unavailable'));

function createContext(now: string, verifyReceipt: VerifyReceipt): PurchaseContext {
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  return { firestore, purchaseVerifier: { verifyReceipt }, logger, now: new Date(now) };
}

async function readInstall(uid: string) {
  return (await firestore.doc(`installs/${uid}`).get()).data();
}

beforeEach(async () => {
  await clearFirestore(PROJECT_ID);
  await verifyPurchase('buyer', 'receipt-1', createContext(PURCHASE_TIME, acceptUntil(EXPIRY)));
});

test('does not ask the store about a purchase that is not due', async () => {
  const verifyReceipt = vi.fn(acceptUntil(EXPIRY));

  await reverifyPurchases(createContext('2027-03-31T09:00:00Z', verifyReceipt));

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test('extends premium before it expires when the store renewed the subscription', async () => {
  await reverifyPurchases(createContext('2027-04-01T08:40:00Z', acceptUntil(RENEWED_EXPIRY)));

  expect(await readInstall('buyer')).toEqual({ isPremium: true, premiumExpiresAt: RENEWED_EXPIRY });
});

test('ends premium at expiry without a renewal', async () => {
  await reverifyPurchases(createContext(EXPIRY, acceptUntil(EXPIRY)));

  expect(await readInstall('buyer')).toEqual({ isPremium: false, premiumExpiresAt: EXPIRY });
});

test('restores premium when the renewal payment succeeds days after a lapse', async () => {
  await reverifyPurchases(createContext('2027-04-02T09:00:00Z', acceptUntil(EXPIRY)));

  await reverifyPurchases(createContext('2027-04-05T09:00:00Z', acceptUntil(RENEWED_EXPIRY)));

  expect(await readInstall('buyer')).toMatchObject({ isPremium: true });
});

test('ends premium when the store no longer accepts the receipt', async () => {
  await reverifyPurchases(createContext('2027-04-01T08:40:00Z', async () => undefined));

  expect(await readInstall('buyer')).toEqual({ isPremium: false });
});

test('repeats a re-verification that the store did not answer', async () => {
  await reverifyPurchases(createContext(EXPIRY, failRequest));

  await reverifyPurchases(createContext(EXPIRY, acceptUntil(RENEWED_EXPIRY)));

  expect(await readInstall('buyer')).toMatchObject({ premiumExpiresAt: RENEWED_EXPIRY });
});

test('does not undo a Restore that happens during a re-verification', async () => {
  const restoreAndAccept: VerifyReceipt = async (receipt) => {
    await verifyPurchase('restorer', receipt, createContext(EXPIRY, acceptUntil(RENEWED_EXPIRY)));
    return acceptUntil(RENEWED_EXPIRY)(receipt);
  };

  await reverifyPurchases(createContext(EXPIRY, restoreAndAccept));

  expect(await readInstall('buyer')).toEqual({ isPremium: false });
  expect(await readInstall('restorer')).toMatchObject({ isPremium: true });
});

test('keeps premium when only the older of two purchases lapses', async () => {
  await verifyPurchase('buyer', 'receipt-2', createContext(PURCHASE_TIME, acceptUntil(RENEWED_EXPIRY)));

  await reverifyPurchases(createContext(EXPIRY, acceptUntil(EXPIRY)));

  expect(await readInstall('buyer')).toEqual({ isPremium: true, premiumExpiresAt: RENEWED_EXPIRY });
});

test('leaves one premium install when two restore a receipt at once', async () => {
  const context = createContext(PURCHASE_TIME, acceptUntil(EXPIRY));

  await Promise.all(['first', 'second'].map((uid) => verifyPurchase(uid, 'receipt-1', context)));

  const premiumInstalls = await firestore.collection('installs').where('isPremium', '==', true).get();
  expect(premiumInstalls.size).toBe(1);
});

test('reports a store outage as unavailable, so that the app retries', async () => {
  await expect(
    verifyPurchase('buyer', 'receipt-2', createContext(PURCHASE_TIME, failRequest)),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

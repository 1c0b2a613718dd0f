import { beforeEach, expect, test, vi } from 'vitest';
import { createStoreLoader } from '../../../lib/storage/persistedStore';
import { loadSubscription } from '../../../lib/subscription/subscription';
import { createTestServices } from '../../support/testServices';

beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-03-01T06:00:00Z') }));

const launchApp = (services) =>
  loadSubscription(services, createStoreLoader(services.keyValueStorage, vi.fn()));

async function purchaseMonthlyPlan(services) {
  const subscription = await launchApp(services);
  await subscription.purchasePlan('monthly');
  await vi.runAllTimersAsync();
  return subscription;
}

test('a purchase unlocks premium while the server is unreachable', async () => {
  const services = createTestServices();
  services.installApi.isReachable = false;

  expect((await purchaseMonthlyPlan(services)).isPremium()).toBe(true);
});

test('submits a receipt again on the next launch after a failed call', async () => {
  const services = createTestServices();
  services.installApi.isReachable = false;
  await purchaseMonthlyPlan(services);
  services.installApi.isReachable = true;

  await (await launchApp(services)).refreshEntitlement();

  expect(services.installApi.receipts).toHaveLength(1);
});

test('does not submit the receipt again while the entitlement is unchanged', async () => {
  const services = createTestServices();
  await purchaseMonthlyPlan(services);

  await (await launchApp(services)).refreshEntitlement();

  expect(services.installApi.receipts).toHaveLength(1);
});

test('submits the receipt again after a renewal', async () => {
  const services = createTestServices();
  const subscription = await purchaseMonthlyPlan(services);
  vi.spyOn(services.billingService, 'getEntitlement').mockResolvedValue({
    premium: true,
    expiresAt: '2027-05-01T06:00:00.000Z',
  });

  await subscription.refreshEntitlement();

  expect(services.installApi.receipts).toHaveLength(2);
});

test.each([
  ['2027-03-31', true],
  ['2027-04-02', false],
])('offline on %s, the cached monthly entitlement gives isPremium=%s', async (date, expected) => {
  const services = createTestServices();
  await purchaseMonthlyPlan(services);
  vi.spyOn(services.billingService, 'getEntitlement').mockRejectedValue(new Error('Store is unreachable'));
  vi.setSystemTime(date);
  const subscription = await launchApp(services);

  await expect(subscription.refreshEntitlement()).rejects.toThrow();

  expect(subscription.isPremium()).toBe(expected);
});

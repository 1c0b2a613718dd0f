import { beforeEach, expect, test, vi } from 'vitest';
import { createFakeAdService } from '../../../dev/fakes/fakeAdService';
import { createInterstitials } from '../../../lib/subscription/interstitials';

beforeEach(() => void vi.useFakeTimers());

async function countAdsForTwoOpens(intervalMs: number) {
  const adService = createFakeAdService();
  const interstitials = createInterstitials(adService, () => false);
  await interstitials.preloadAd();
  await interstitials.showAdIfDue();
  await vi.advanceTimersByTimeAsync(intervalMs);
  await interstitials.showAdIfDue();
  return adService.shownCount;
}

test('shows no second ad within 60 seconds', async () => {
  expect(await countAdsForTwoOpens(59_999)).toBe(1);
});

test('shows the next ad after 60 seconds', async () => {
  expect(await countAdsForTwoOpens(60_000)).toBe(2);
});

test('does not wait for an ad that is still loading', async () => {
  const adService = { load: () => new Promise(() => undefined), show: vi.fn() };
  const interstitials = createInterstitials(adService, () => false);
  void interstitials.preloadAd();

  await interstitials.showAdIfDue();

  expect(adService.show).not.toHaveBeenCalled();
});

test('resolves when showing the ad fails', async () => {
  const interstitials = createInterstitials(
    createFakeAdService(() => Promise.reject(new Error('No fill'))),
    () => false,
  );
  await interstitials.preloadAd();

  await expect(interstitials.showAdIfDue()).resolves.toBeUndefined();
});

test('loads no ad for premium', async () => {
  const adService = { load: vi.fn(), show: vi.fn() };

  await createInterstitials(adService, () => true).preloadAd();

  expect(adService.load).not.toHaveBeenCalled();
});

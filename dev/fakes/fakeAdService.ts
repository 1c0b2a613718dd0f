import type { AdService } from '../../services/ads/AdService';

export interface FakeAdService extends AdService {
  shouldFailLoad: boolean;
  shownCount: number;
}

/** `presentAd` resolves when the user closes the ad. */
export function createFakeAdService(
  presentAd: () => Promise<unknown> = () => Promise.resolve(),
): FakeAdService {
  const service: FakeAdService = {
    shouldFailLoad: false,
    shownCount: 0,
    load: () =>
      service.shouldFailLoad ? Promise.reject(new Error('Sample ad failed to load')) : Promise.resolve(true),
    async show() {
      service.shownCount += 1;
      await presentAd();
    },
  };
  return service;
}

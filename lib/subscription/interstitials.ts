import type { AdService } from '../../services/ads/AdService';
import { logFailure } from '../async';

const MIN_AD_INTERVAL_MS = 60_000;

export function createInterstitials(adService: AdService, isPremium: () => boolean) {
  let state: 'empty' | 'loading' | 'ready' | 'showing' = 'empty';
  let lastClosedTime = -Infinity;

  async function preloadAd(): Promise<void> {
    if (state !== 'empty' || isPremium()) return;
    state = 'loading';
    const isLoaded = await adService.load().catch((error: unknown) => logFailure('Loading an ad', error));
    state = isLoaded ? 'ready' : 'empty';
  }

  /** Shows only an ad that is already loaded, so a slow or failed load never delays the caller. Never rejects. */
  async function showAdIfDue(): Promise<void> {
    if (state === 'ready' && !isPremium() && Date.now() - lastClosedTime >= MIN_AD_INTERVAL_MS) {
      state = 'showing';
      await adService.show().catch((error: unknown) => logFailure('Showing an ad', error));
      lastClosedTime = Date.now();
      state = 'empty';
    }
    void preloadAd();
  }

  return { preloadAd, showAdIfDue };
}

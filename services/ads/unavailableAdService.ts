import type { AdService } from './AdService';

/** The production adapter while the app has no ad network: it loads no ad. */
export const unavailableAdService: AdService = {
  load: () => Promise.resolve(false),
  show: () => Promise.reject(new Error('No interstitial is loaded')),
};

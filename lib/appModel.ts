import type { Services } from '../services/Services';
import { loadCoreModel } from './coreModel';
import { loadLibrary } from './library/library';
import { loadInstallSync } from './notifications/installSync';
import { loadPlanner } from './planner';
import { createInterstitials } from './subscription/interstitials';
import { loadSubscription } from './subscription/subscription';

/** Loads all of the app's state from the phone's storage. */
export async function loadAppModel(services: Services) {
  const core = await loadCoreModel(services);
  const [subscription, syncInstall, library, planner] = await Promise.all([
    loadSubscription(services, core.loadStore),
    loadInstallSync(core),
    loadLibrary(core, services),
    loadPlanner(core, services),
  ]);
  return {
    ...core,
    services,
    subscription,
    syncInstall,
    library,
    planner,
    interstitials: createInterstitials(services.adService, subscription.isPremium),
  };
}
export type AppModel = Awaited<ReturnType<typeof loadAppModel>>;

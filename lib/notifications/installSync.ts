import { differenceInDays } from 'date-fns';
import { z } from 'zod';
import type { InstallRegistration } from '../../domain/install';
import { timestampSchema } from '../../domain/primitives';
import { createMutex } from '../async';
import type { CoreModel } from '../coreModel';
import { getFollowedIds } from '../federations/follows';
import type { StoreDefinition } from '../storage/persistedStore';

/** The server removes a token that a push service reports as dead. A periodic write restores one that works again. */
const REWRITE_AFTER_DAYS = 7;

const installStateSchema = z.object({
  installId: z.string().optional(),
  lastWrite: z.object({ registrationJson: z.string(), writtenAt: timestampSchema }).optional(),
});

const INSTALL_STORE: StoreDefinition<z.infer<typeof installStateSchema>> = {
  key: 'install',
  version: 1,
  schema: installStateSchema,
  initialState: {},
};

/**
 * Returns a function that writes `installs/{uid}` when it differs from the last confirmed write.
 * A failed write is therefore repeated by the next call, on this launch or a later one.
 */
export async function loadInstallSync({
  services,
  loadStore,
  settings,
  follows,
  notificationPermission,
}: CoreModel): Promise<() => Promise<void>> {
  const store = await loadStore(INSTALL_STORE);
  const runExclusive = createMutex();
  let registeredToken: string | null = null;

  async function getPushToken(): Promise<string | null> {
    if (!settings.getState().isPushEnabled || notificationPermission.store.getState() !== 'granted')
      return null;
    registeredToken ??= await services.pushService.register();
    return registeredToken;
  }

  async function writeChangedRegistration(): Promise<void> {
    const pushToken = await getPushToken();
    const followedFederationIds = getFollowedIds(follows.getState());
    const { installId: storedInstallId, lastWrite } = store.getState();
    if (!storedInstallId && !pushToken && followedFederationIds.length === 0) return;

    const installId = storedInstallId ?? services.device.createUuid();
    const registration: InstallRegistration = {
      installId,
      pushToken,
      followedFederationIds,
      mutedTopics: settings.getState().mutedTopics,
    };
    const registrationJson = JSON.stringify(registration);
    const now = new Date();
    if (
      lastWrite?.registrationJson === registrationJson &&
      differenceInDays(now, lastWrite.writtenAt) < REWRITE_AFTER_DAYS
    )
      return;

    // A write that times out may still reach the server, so `lastWrite` is cleared before the request.
    await store.updateState(() => ({ installId }));
    await services.installApi.writeInstall(registration);
    await store.updateState(() => ({
      installId,
      lastWrite: { registrationJson, writtenAt: now.toISOString() },
    }));
  }

  return () => runExclusive(writeChangedRegistration);
}

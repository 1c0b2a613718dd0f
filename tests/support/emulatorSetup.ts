import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { LOOPBACK_HOST, type EmulatorAddress } from '../../dev/emulators/settings';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { findFreePortRange } from '../../dev/sites/server/ports';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';

/** WordPress, card list, table and script-rendered sites, and a federation without a site. */
const FEDERATION_IDS = ['yuzme', 'voleybol', 'futbol', 'tenis', 'kizak'];

export interface TestEmulators extends EmulatorAddress {
  /** Where the functions expect `startTestSites`. */
  sites: { port: number; federationIds: string[] };
  /** The port on which the functions expect `startExpoPushMock`. */
  expoPort: number;
}

declare module 'vitest' {
  interface ProvidedContext {
    emulators: TestEmulators;
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const sites = {
    port: await findFreePortRange(1 + BUNDLED_FEDERATIONS.length),
    federationIds: FEDERATION_IDS,
  };
  const expoPort = await findFreePortRange(1);
  const { host, ports, stop } = await startEmulators({
    entryFile: path.join(import.meta.dirname, 'emulatorFunctions.ts'),
    sites,
    environment: { EXPO_BASE_URL: `http://${LOOPBACK_HOST}:${expoPort}` },
  });
  project.provide('emulators', { host, ports, sites, expoPort });
  return stop;
}

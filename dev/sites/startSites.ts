import type { Server } from 'node:http';
import { BUNDLED_FEDERATIONS } from '../../domain/bundledFederations';
import type { RegistryEntry } from '../../functions/src/sources/registry';
import { LOOPBACK_HOST } from '../emulators/settings';
import type { JobRunner } from './control/controlActions';
import { createControlHandler } from './control/createControlHandler';
import { createSite, getSiteById, type SimulatedSite } from './createSite';
import { createRegistryEntry, defineSites, type RegistryOptions } from './registry';
import { startHttpServer, stopHttpServer, type RequestHandler } from './server/httpServer';
import { findFreePortRange, isAddressInUseError } from './server/ports';
import type { Traffic } from './SiteState';

export interface SitesOptions extends Partial<RegistryOptions> {
  seed?: number | string;
  getCurrentTime?: () => Date;
  /** Enables the control page's "Run now" buttons. */
  runJob?: JobRunner;
}

export interface SiteSimulator {
  /** Serves the control page and the push inbox. */
  port: number;
  controlUrl: string;
  /** Includes the inactive federations, which have no site. */
  registry: RegistryEntry[];
  sites: SimulatedSite[];
  getSite: (federationId: string) => SimulatedSite;
  getTraffic: () => Traffic;
  resetTraffic: () => void;
  close: () => Promise<void>;
}

/** Listens on loopback and on `host`. Returns the function that stops the servers. */
async function startServers(
  host: string,
  endpoints: { port: number; handleRequest: RequestHandler }[],
): Promise<() => Promise<void>> {
  const servers: Server[] = [];
  async function stopServers(): Promise<void> {
    await Promise.all(servers.map(stopHttpServer));
  }

  try {
    for (const address of new Set([LOOPBACK_HOST, host]))
      for (const { port, handleRequest } of endpoints)
        servers.push(await startHttpServer(address, port, handleRequest));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}

async function startOnPort(port: number, options: SitesOptions): Promise<SiteSimulator> {
  const { seed = 1, host = LOOPBACK_HOST, getCurrentTime = () => new Date(), runJob } = options;
  const definitions = defineSites({ ...options, host, port });
  const sites = definitions
    .filter(({ federation }) => federation.active)
    .map((definition) => createSite(definition, seed, getCurrentTime));
  const sumTraffic = (field: keyof Traffic) => sites.reduce((sum, site) => sum + site.getTraffic()[field], 0);

  return {
    port,
    controlUrl: `http://${host}:${port}`,
    registry: definitions.map(createRegistryEntry),
    sites,
    getSite: (federationId) => getSiteById(sites, federationId),
    getTraffic: () => ({ requestCount: sumTraffic('requestCount'), byteCount: sumTraffic('byteCount') }),
    resetTraffic: () => sites.forEach((site) => site.resetTraffic()),
    close: await startServers(host, [{ port, handleRequest: createControlHandler(sites, runJob) }, ...sites]),
  };
}

/** Serves one simulated site per active federation. With `port` 0, the default, it selects a free range. */
export async function startSites(options: SitesOptions = {}): Promise<SiteSimulator> {
  if (options.port) return startOnPort(options.port, options);
  const port = await findFreePortRange(1 + (options.siteCount ?? BUNDLED_FEDERATIONS.length));
  try {
    return await startOnPort(port, options);
  } catch (error) {
    // Another process can take a port between the search and the listen call.
    if (isAddressInUseError(error)) return startSites(options);
    throw error;
  }
}

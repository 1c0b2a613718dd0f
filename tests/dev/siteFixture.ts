import { onTestFinished } from 'vitest';
import type { SiteProfile } from '../../dev/sites/siteProfiles';
import { startSites, type SitesOptions } from '../../dev/sites/startSites';

export const NOW = new Date('2027-03-01T09:00:00Z');

export async function startSimulator(options: SitesOptions) {
  const simulator = await startSites({ getCurrentTime: () => NOW, ...options });
  onTestFinished(simulator.close);
  return simulator;
}

export async function startSite(federationId: string, profile: Partial<SiteProfile> = {}) {
  const simulator = await startSimulator({
    federationIds: [federationId],
    profiles: { [federationId]: profile },
  });
  return simulator.getSite(federationId);
}

export async function fetchResource(url: string) {
  const response = await fetch(url, { headers: { connection: 'close' } });
  const contentType = response.headers.get('content-type') ?? undefined;
  return { url, contentType, status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}

export async function fetchText(url: string): Promise<string> {
  return (await fetchResource(url)).bytes.toString();
}

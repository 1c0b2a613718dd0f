import type { AddressPolicy } from '../http/addressPolicy';
import type { GuardedHttpClient } from '../http/createHttpClient';
import type { PageRenderer } from '../http/HttpClient';

export interface BrowserSettings {
  executablePath: string;
  browserArguments?: string[];
}

export interface ClientDependencies {
  addressPolicy: AddressPolicy;
  findBrowser: () => Promise<BrowserSettings> | BrowserSettings;
}

/** Imports the HTTP client and the page renderer on first use. */
export function createClientLoader({ addressPolicy, findBrowser }: ClientDependencies) {
  // Tasks of one instance share the client, which holds the per-host queue and the robots.txt cache.
  let httpClient: GuardedHttpClient | undefined;

  async function loadHttpClient(): Promise<GuardedHttpClient> {
    const { createHttpClient } = await import('../http/createHttpClient');
    httpClient ??= createHttpClient({ addressPolicy });
    return httpClient;
  }

  async function loadPageRenderer(): Promise<PageRenderer> {
    const { createPageRenderer } = await import('../http/createPageRenderer');
    return createPageRenderer({ ...(await findBrowser()), httpClient: await loadHttpClient() });
  }

  return { loadHttpClient, loadPageRenderer };
}

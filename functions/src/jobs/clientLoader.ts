import type { AddressPolicy } from '../http/addressPolicy';
import type { GuardedHttpClient } from '../http/createHttpClient';
import type { PageRenderer } from '../http/HttpClient';
import type { PageRendererOptions } from '../http/createPageRenderer';

export interface ClientDependencies {
  addressPolicy: AddressPolicy;
  browser: Pick<PageRendererOptions, 'executablePath' | 'browserArguments'>;
}

/** Imports the HTTP client and the page renderer on first use. */
export function createClientLoader({ addressPolicy, browser }: ClientDependencies) {
  // Tasks of one instance share the client, which holds the per-host queue and the robots.txt cache.
  let httpClient: GuardedHttpClient | undefined;

  async function loadHttpClient(): Promise<GuardedHttpClient> {
    const { createHttpClient } = await import('../http/createHttpClient');
    httpClient ??= createHttpClient({ addressPolicy });
    return httpClient;
  }

  async function loadPageRenderer(): Promise<PageRenderer> {
    const { createPageRenderer } = await import('../http/createPageRenderer');
    return createPageRenderer({ ...browser, httpClient: await loadHttpClient() });
  }

  return { loadHttpClient, loadPageRenderer };
}

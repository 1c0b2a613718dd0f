import type { RequestListener } from 'node:http';
import { loopbackAddressPolicy } from '../../../dev/loopbackAddressPolicy';
import { createHttpClient, type HttpClientOptions } from '../../../functions/src/http/createHttpClient';
import { startTestServer, type TestServer } from '../../support/testServer';

export function createTestClient(options: Partial<HttpClientOptions> = {}) {
  return createHttpClient({ addressPolicy: loopbackAddressPolicy, ...options });
}

/** Starts a server that answers /robots.txt with `robotsText` and every other path with `handler`. */
export function startSite(handler: RequestListener, robotsText = ''): Promise<TestServer> {
  return startTestServer((request, response) => {
    if (request.url === '/robots.txt') response.end(robotsText);
    else handler(request, response);
  });
}

export function getRequestPaths(server: TestServer): string[] {
  return server.requests.map(({ url }) => url);
}

export function createManualClock() {
  let time = Date.UTC(2027, 2, 1);
  return {
    getCurrentTime: () => new Date(time),
    advanceMinutes(minuteCount: number) {
      time += minuteCount * 60_000;
    },
  };
}

/** Allows a test server at its IP address and refuses the same server at `getLocalhostUrl`. */
export const ipLiteralOnlyPolicy = { ...loopbackAddressPolicy, isHostnameAllowed: () => false };

export function getLocalhostUrl(server: TestServer): string {
  return server.url.replace('127.0.0.1', 'localhost');
}

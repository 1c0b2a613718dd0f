import type { ServerResponse } from 'node:http';
import { expect, test } from 'vitest';
import { createManualClock, createTestClient, getRequestPaths, startSite } from './support';

function startThrottlingSite(status: number, retryAfter: string) {
  let requestCount = 0;
  return startSite((_, response) => {
    requestCount += 1;
    if (requestCount === 1) response.writeHead(status, { 'retry-after': retryAfter });
    response.end('Duyuru');
  });
}

test('sends one request at a time to a host', async () => {
  const events: string[] = [];
  const site = await startSite((request, response) => {
    events.push(`start ${request.url}`);
    setTimeout(() => {
      events.push(`end ${request.url}`);
      response.end();
    }, 30);
  });
  const client = createTestClient();

  await Promise.all(['/a', '/b'].map((path) => client.fetchResource(site.url + path, 'page')));

  expect(events).toEqual(['start /a', 'end /a', 'start /b', 'end /b']);
});

test('sends requests to two ports of one address concurrently', async () => {
  const pendingResponses: ServerResponse[] = [];
  const startWaitingSite = () =>
    startSite((_, response) => {
      pendingResponses.push(response);
      if (pendingResponses.length === 2) pendingResponses.forEach((pending) => pending.end());
    });
  const sites = [await startWaitingSite(), await startWaitingSite()];
  const client = createTestClient();

  expect(await Promise.all(sites.map(({ url }) => client.fetchResource(url, 'page')))).toHaveLength(2);
});

test('retries once after a short Retry-After', async () => {
  const site = await startThrottlingSite(429, '0');

  await createTestClient().fetchResource(site.url, 'page');

  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/', '/']);
});

test.each([
  [429, '3600'],
  [503, 'Mon, 01 Mar 2027 01:00:00 GMT'],
])('sends nothing to a host after HTTP %i until Retry-After: %s', async (status, retryAfter) => {
  const site = await startThrottlingSite(status, retryAfter);
  const { getCurrentTime, advanceMinutes } = createManualClock();
  const client = createTestClient({ getCurrentTime });

  await expect(client.fetchResource(`${site.url}/a`, 'page')).rejects.toThrow(`status=${status}`);
  advanceMinutes(59);
  await expect(client.fetchResource(`${site.url}/b`, 'page')).rejects.toThrow(`status=${status}`);
  advanceMinutes(1);
  await client.fetchResource(`${site.url}/c`, 'page');

  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/a', '/c']);
});

test('retries after a day whatever Retry-After says', async () => {
  const site = await startThrottlingSite(503, '99999999');
  const { getCurrentTime, advanceMinutes } = createManualClock();
  const client = createTestClient({ getCurrentTime });
  await expect(client.fetchResource(site.url, 'page')).rejects.toThrow('status=503');

  advanceMinutes(24 * 60);

  expect((await client.fetchResource(site.url, 'page')).bytes.toString()).toBe('Duyuru');
});

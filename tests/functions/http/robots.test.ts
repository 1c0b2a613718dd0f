import { expect, test } from 'vitest';
import { AccessBlockedError } from '../../../functions/src/http/errors';
import { startTestServer } from '../../support/testServer';
import { createManualClock, createTestClient, getRequestPaths, startSite } from './support';

test('does not request a disallowed path', async () => {
  const site = await startSite((_, response) => response.end(), 'User-agent: *\nDisallow: /uye/');

  await expect(createTestClient().fetchResource(`${site.url}/uye/1`, 'page')).rejects.toThrow(
    AccessBlockedError,
  );
  expect(getRequestPaths(site)).toEqual(['/robots.txt']);
});

test('obeys a group that names the crawler', async () => {
  const robotsText = 'User-agent: *\nAllow: /\n\nUser-agent: SahaBulteniBot\nDisallow: /';
  const site = await startSite((_, response) => response.end(), robotsText);

  await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow('robots.txt disallows');
});

test('applies the rules of a redirect target', async () => {
  const target = await startSite((_, response) => response.end(), 'User-agent: *\nDisallow: /');
  const site = await startSite((_, response) => response.writeHead(301, { location: target.url }).end());

  await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(AccessBlockedError);
});

test('requests robots.txt once for concurrent requests', async () => {
  const site = await startSite((_, response) => response.end());
  const client = createTestClient();

  await Promise.all(['/a', '/b'].map((path) => client.fetchResource(site.url + path, 'page')));

  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/a', '/b']);
});

test('requests robots.txt again after 24 hours', async () => {
  const site = await startSite((_, response) => response.end());
  const { getCurrentTime, advanceMinutes } = createManualClock();
  const client = createTestClient({ getCurrentTime });

  await client.fetchResource(site.url, 'page');
  advanceMinutes(24 * 60);
  await client.fetchResource(site.url, 'page');

  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/', '/robots.txt', '/']);
});

test.each([403, 404])('treats HTTP %i for robots.txt as no restriction', async (status) => {
  const site = await startTestServer((request, response) =>
    response.writeHead(request.url === '/robots.txt' ? status : 200).end('Duyuru'),
  );

  expect((await createTestClient().fetchResource(site.url, 'page')).bytes.toString()).toBe('Duyuru');
});

test('requests no page until a failing robots.txt answers', async () => {
  let status = 500;
  const site = await startTestServer((_, response) => response.writeHead(status).end());
  const client = createTestClient();

  await expect(client.fetchResource(site.url, 'page')).rejects.toThrow('status=500');
  status = 200;
  await client.fetchResource(site.url, 'page');

  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/robots.txt', '/']);
});

import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { findChromium } from '../../../dev/findChromium';
import { createPageRenderer } from '../../../functions/src/http/createPageRenderer';
import { AccessBlockedError, ForbiddenAddressError } from '../../../functions/src/http/errors';
import {
  createTestClient,
  getLocalhostUrl,
  getRequestPaths,
  ipLiteralOnlyPolicy,
  startSite,
} from './support';

function renderPage(url: string, timeoutMs?: number) {
  const httpClient = createTestClient({ addressPolicy: ipLiteralOnlyPolicy });
  return createPageRenderer({ httpClient, executablePath: findChromium(), timeoutMs }).renderPage(url);
}

function servePage(html: string): RequestListener {
  return (_, response) => response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(html);
}

test('returns the markup that a script builds from a POST request, after a redirect', async () => {
  const html = `<script>fetch('/api', { method: 'POST', body: 'Kış' }).then((response) => response.text())
    .then((title) => { document.body.innerHTML = '<h2>' + title + '</h2>'; })</script>`;
  const site = await startSite(async (request, response) => {
    if (request.url === '/') response.writeHead(302, { location: '/duyurular' }).end();
    else if (request.url === '/api') response.end(`${await text(request)} kampı`);
    else servePage(html)(request, response);
  });

  const { url, bytes } = await renderPage(site.url);

  expect(url).toBe(`${site.url}/duyurular`);
  expect(bytes.toString()).toContain('<h2>Kış kampı</h2>');
});

test('lets nothing in a page reach a refused host', async () => {
  const refusedSite = await startSite((_, response) => response.end());
  const refusedUrl = getLocalhostUrl(refusedSite);
  const html = `<p>Duyurular</p><img src="${refusedUrl}/image"><iframe src="${refusedUrl}/frame"></iframe>
    <link rel="prefetch" href="${refusedUrl}/prefetch"><script src="${refusedUrl}/script"></script>
    <script>
      fetch('${refusedUrl}/fetch');
      fetch('/redirect');
      navigator.sendBeacon('${refusedUrl}/beacon');
      new Worker(URL.createObjectURL(new Blob(['fetch("${refusedUrl}/worker")'])));
      window.open('${refusedUrl}/popup');
    </script>`;
  const site = await startSite((request, response) => {
    if (request.url === '/redirect') response.writeHead(302, { location: refusedUrl }).end();
    else servePage(html)(request, response);
  });

  await renderPage(site.url);

  expect(getRequestPaths(site)).toContain('/redirect');
  expect(refusedSite.requests).toEqual([]);
});

test('opens no WebSocket, even to an allowed address', async () => {
  const site = await startSite(
    servePage(
      `<script>new WebSocket('ws://' + location.host + '/socket').onerror = () => { document.title = 'closed'; }</script>`,
    ),
  );

  const { bytes } = await renderPage(site.url);

  expect(bytes.toString()).toContain('<title>closed</title>');
  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/']);
});

test('reports a challenge page as blocked without running its script', async () => {
  const site = await startSite(servePage('<title>Just a moment...</title><script src="/solve.js"></script>'));

  await expect(renderPage(site.url)).rejects.toThrow(AccessBlockedError);
  expect(getRequestPaths(site)).toEqual(['/robots.txt', '/']);
});

test('times out on a script that never ends', async () => {
  const site = await startSite(servePage('<script>for (;;);</script>'));

  await expect(renderPage(site.url, 1000)).rejects.toThrow('timeoutMs=1000');
});

test('refuses a URL with another scheme', async () => {
  await expect(renderPage('data:text/html,Duyuru')).rejects.toThrow(ForbiddenAddressError);
});

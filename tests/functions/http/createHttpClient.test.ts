import { brotliCompressSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  AccessBlockedError,
  HttpStatusError,
  NetworkError,
  RequestTimeoutError,
  ResponseTooLargeError,
} from '../../../functions/src/http/errors';
import { createTestClient, getRequestPaths, startSite } from './support';

const LAST_MODIFIED = 'Mon, 01 Mar 2027 06:00:00 GMT';

describe('requests', () => {
  test('returns the body with its content type and validators', async () => {
    const headers = { 'content-type': 'text/html', etag: '"v1"', 'last-modified': LAST_MODIFIED };
    const site = await startSite((_, response) => response.writeHead(200, headers).end('Duyuru'));

    expect(await createTestClient().fetchResource(`${site.url}/a`, 'page')).toEqual({
      url: `${site.url}/a`,
      contentType: 'text/html',
      bytes: Buffer.from('Duyuru'),
      validators: { etag: '"v1"', lastModified: LAST_MODIFIED },
    });
  });

  test('names the app in User-Agent', async () => {
    const site = await startSite((_, response) => response.end());

    await createTestClient().fetchResource(site.url, 'page');

    expect(site.requests.at(-1)?.headers['user-agent']).toMatch(/^SahaBulteniBot\/.*Saha Bulteni/);
  });

  test('sends both validators and resolves to undefined on HTTP 304', async () => {
    const site = await startSite((_, response) =>
      response.writeHead(304, { 'content-encoding': 'gzip' }).end(),
    );
    const validators = { etag: '"v1"', lastModified: LAST_MODIFIED };

    expect(await createTestClient().fetchIfModified(site.url, 'page', validators)).toBeUndefined();
    expect(site.requests.at(-1)?.headers).toMatchObject({
      'if-none-match': '"v1"',
      'if-modified-since': LAST_MODIFIED,
    });
  });

  test.each([
    ['/Ana Statü.pdf', '/Ana%20Stat%C3%BC.pdf'],
    ['/Ana%20Stat%C3%BC.pdf', '/Ana%20Stat%C3%BC.pdf'],
    ['/Yar%FD%FE listesi?il=İzmir', '/Yar%FD%FE%20listesi?il=%C4%B0zmir'],
    ['/duyurular#item-1', '/duyurular'],
  ])('requests %s as %s', async (path, expectedPath) => {
    const site = await startSite((_, response) => response.end());

    await createTestClient().fetchResource(site.url + path, 'document');

    expect(getRequestPaths(site).at(-1)).toBe(expectedPath);
  });

  test.each([404, 410, 500])('rejects HTTP %i with its status', async (status) => {
    const site = await startSite((_, response) => response.writeHead(status).end());

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toEqual(
      new HttpStatusError(`${site.url}/`, status),
    );
  });

  test('reports a reset connection as a network error', async () => {
    const site = await startSite((request) => request.socket.destroy());

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(NetworkError);
  });
});

describe('redirects', () => {
  function startRedirectingSite() {
    return startSite((request, response) => {
      const remainingCount = Number(request.url?.slice(1));
      if (remainingCount > 0) response.writeHead(302, { location: `/${remainingCount - 1}` });
      response.end();
    });
  }

  test('follows 5 redirects and reports the final URL', async () => {
    const site = await startRedirectingSite();

    expect((await createTestClient().fetchResource(`${site.url}/5`, 'page')).url).toBe(`${site.url}/0`);
  });

  test('rejects a sixth redirect', async () => {
    const site = await startRedirectingSite();

    await expect(createTestClient().fetchResource(`${site.url}/6`, 'page')).rejects.toThrow('maxRedirects=5');
  });

  test('follows a Location header that holds raw UTF-8', async () => {
    const site = await startSite((request, response) => {
      if (request.url !== '/') return response.end();
      request.socket.end('HTTP/1.1 301 Moved\r\nLocation: /yarış\r\nConnection: close\r\n\r\n');
    });

    expect((await createTestClient().fetchResource(site.url, 'page')).url).toBe(
      `${site.url}/yar%C4%B1%C5%9F`,
    );
  });
});

describe('bodies', () => {
  const shortTimeoutLimits = { page: { maxBytes: 1000, timeoutMs: 300 } };

  test.each([
    ['gzip', gzipSync],
    ['br', brotliCompressSync],
  ])('decompresses %s', async (encoding, compress) => {
    const site = await startSite((_, response) =>
      response.writeHead(200, { 'content-encoding': encoding }).end(compress('Güreş')),
    );

    expect((await createTestClient().fetchResource(site.url, 'page')).bytes.toString()).toBe('Güreş');
  });

  test('applies the page limit to the decompressed size', async () => {
    const site = await startSite((_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(6_000_000))),
    );

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow('maxBytes=5242880');
  });

  test('accepts a document that exceeds the page limit', async () => {
    const site = await startSite((_, response) => response.end(Buffer.alloc(6_000_000)));

    expect((await createTestClient().fetchResource(site.url, 'document')).bytes.length).toBe(6_000_000);
  });

  test('rejects an oversized Content-Length before the body arrives', async () => {
    const site = await startSite((_, response) =>
      response.writeHead(200, { 'content-length': 200_000_000 }).flushHeaders(),
    );

    await expect(createTestClient().fetchResource(site.url, 'document')).rejects.toThrow(
      ResponseTooLargeError,
    );
  });

  test('stops reading an endless body', async () => {
    const site = await startSite((_, response) => {
      const writeChunk = () => response.write(Buffer.alloc(256 * 1024));
      response.on('drain', writeChunk);
      writeChunk();
    });

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(ResponseTooLargeError);
  });

  test('times out when the server never answers', async () => {
    const site = await startSite(() => undefined);
    const client = createTestClient({ limits: shortTimeoutLimits });

    await expect(client.fetchResource(site.url, 'page')).rejects.toThrow('timeoutMs=300');
  });

  test('times out when the body never ends', async () => {
    const site = await startSite((_, response) => response.write('<html>'));
    const client = createTestClient({ limits: shortTimeoutLimits });

    await expect(client.fetchResource(site.url, 'page')).rejects.toThrow(RequestTimeoutError);
  });

  test.each([
    ['Content-Length', 'Content-Length: 100\r\nConnection: close\r\n\r\n%PDF'],
    ['chunked', 'Transfer-Encoding: chunked\r\nConnection: close\r\n\r\n4\r\n%PDF\r\n'],
  ])('rejects a truncated %s body', async (_, message) => {
    const site = await startSite((request) => request.socket.end(`HTTP/1.1 200 OK\r\n${message}`));

    await expect(createTestClient().fetchResource(site.url, 'document')).rejects.toThrow(NetworkError);
  });

  test('rejects a truncated gzip stream', async () => {
    const site = await startSite((_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('Talimat').subarray(0, -10)),
    );

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(NetworkError);
  });
});

describe('blocked access', () => {
  test.each([401, 403, 451])('reports HTTP %i as blocked', async (status) => {
    const site = await startSite((_, response) => response.writeHead(status).end());

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(AccessBlockedError);
  });

  test.each([
    [200, '<title>Just a moment...</title>'],
    [503, '<title>Bir dakika lütfen…</title>'],
    [200, '<title>Request Rejected</title>'],
    [200, '<script>window._cf_chl_opt = {}</script>'],
  ])('reports a challenge with HTTP %i as blocked: %s', async (status, html) => {
    const site = await startSite((_, response) => response.writeHead(status).end(html));

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow(AccessBlockedError);
  });

  test.each([
    '<title>Güvenlik Kontrolü Eğitimi Başlıyor</title>',
    '<title>Duyurular</title><script src="/cdn-cgi/challenge-platform/scripts/jsd/main.js"></script>',
  ])('accepts an ordinary page: %s', async (html) => {
    const site = await startSite((_, response) => response.end(html));

    expect((await createTestClient().fetchResource(site.url, 'page')).bytes.toString()).toBe(html);
  });
});

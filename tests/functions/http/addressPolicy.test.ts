import { describe, expect, test } from 'vitest';
import { createLoopbackAddressPolicy, loopbackAddressPolicy } from '../../../dev/loopbackAddressPolicy';
import { assertUrlAllowed, publicAddressPolicy } from '../../../functions/src/http/addressPolicy';
import { ForbiddenAddressError } from '../../../functions/src/http/errors';
import { createTestClient, getLocalhostUrl, ipLiteralOnlyPolicy, startSite } from './support';

describe('the public policy, as a pure function', () => {
  test.each([
    'http://127.0.0.1/',
    'http://2130706433/',
    'http://0x7f.1/',
    'http://0.0.0.0/',
    'http://10.1.2.3/',
    'http://172.20.0.1/',
    'http://192.168.1.1/',
    'http://169.254.10.20/',
    'http://100.64.0.1/',
    'http://224.0.0.1/',
    'http://[::1]/',
    'http://[fe80::1]/',
    'http://[fd00::1]/',
    'http://[::ffff:10.0.0.1]/',
    'http://[::10.0.0.1]/',
    'http://[64:ff9b::a00:1]/',
    'http://[2002:a00:1::]/',
    'http://localhost/',
    'http://intranet./',
    'http://files.internal/',
    'file:///duyuru.html',
    'javascript:void(0)',
    'ftp://federasyon.example/',
  ])('refuses %s', (url) => {
    expect(() => assertUrlAllowed(new URL(url), publicAddressPolicy)).toThrow(ForbiddenAddressError);
  });

  test.each(['https://www.federasyon.example/', 'http://93.184.216.34/', 'http://[2606:2800:220:1::1]/'])(
    'allows %s',
    (url) => {
      expect(() => assertUrlAllowed(new URL(url), publicAddressPolicy)).not.toThrow();
    },
  );
});

describe('the development policy, as a pure function', () => {
  test.each(['https://federasyon.example/', 'http://127.0.0.1.example/', 'http://192.168.1.20/'])(
    'refuses %s',
    (url) => {
      expect(() => assertUrlAllowed(new URL(url), loopbackAddressPolicy)).toThrow(ForbiddenAddressError);
    },
  );

  test('allows only the given address of the local network', () => {
    const policy = createLoopbackAddressPolicy('192.168.1.20');

    expect(['192.168.1.20', '192.168.1.21'].map(policy.isAddressAllowed)).toEqual([true, false]);
  });
});

describe('the client', () => {
  const noAddressPolicy = { ...loopbackAddressPolicy, isAddressAllowed: () => false };

  test('sends nothing to a refused IP literal', async () => {
    const site = await startSite((_, response) => response.end());
    const client = createTestClient({ addressPolicy: noAddressPolicy });

    await expect(client.fetchResource(site.url, 'page')).rejects.toThrow(ForbiddenAddressError);
    expect(site.requests).toEqual([]);
  });

  test('sends nothing to an allowed hostname that resolves to a refused address', async () => {
    const site = await startSite((_, response) => response.end());
    const client = createTestClient({ addressPolicy: noAddressPolicy });

    await expect(client.fetchResource(getLocalhostUrl(site), 'page')).rejects.toThrow(ForbiddenAddressError);
    expect(site.requests).toEqual([]);
  });

  test('connects to an allowed hostname that resolves to allowed addresses', async () => {
    const site = await startSite((_, response) => response.end('Duyuru'));

    const response = await createTestClient().fetchResource(getLocalhostUrl(site), 'page');

    expect(response.bytes.toString()).toBe('Duyuru');
  });

  test('does not follow a redirect to a refused host', async () => {
    const refusedSite = await startSite((_, response) => response.end());
    const site = await startSite((_, response) =>
      response.writeHead(302, { location: getLocalhostUrl(refusedSite) }).end(),
    );
    const client = createTestClient({ addressPolicy: ipLiteralOnlyPolicy });

    await expect(client.fetchResource(site.url, 'page')).rejects.toThrow(ForbiddenAddressError);
    expect(refusedSite.requests).toEqual([]);
  });

  test('does not follow a redirect to another scheme', async () => {
    const site = await startSite((_, response) =>
      response.writeHead(302, { location: 'javascript:void(0)' }).end(),
    );

    await expect(createTestClient().fetchResource(site.url, 'page')).rejects.toThrow('protocol=javascript:');
  });

  test('refuses a text that is not a URL', async () => {
    await expect(createTestClient().fetchResource('duyurular', 'page')).rejects.toThrow(
      'Invalid url=duyurular',
    );
  });
});

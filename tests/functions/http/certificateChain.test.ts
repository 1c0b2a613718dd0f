import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ForbiddenAddressError } from '../../../functions/src/http/errors';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createTestClient, getLocalhostUrl, ipLiteralOnlyPolicy } from './support';

const AUTHORITY_EXTENSION = 'basicConstraints=critical,CA:TRUE';
const directory = mkdtempSync(join(tmpdir(), 'certificates-'));
let issuerServer: TestServer;

function runOpenSsl(command: string): void {
  execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
}

function readFile(fileName: string): string {
  return readFileSync(join(directory, fileName), 'utf8');
}

/** Writes `NAME.key` and `NAME.pem`. Without an `issuer`, the certificate is self-signed. */
function createCertificate(name: string, extensions: string[], issuer?: string): void {
  writeFileSync(join(directory, 'extensions'), extensions.join('\n'));
  const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key -CAcreateserial` : `-signkey ${name}.key`;
  runOpenSsl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
  runOpenSsl(`req -new -key ${name}.key -subj /CN=${name} -out request`);
  runOpenSsl(`x509 -req -sha256 -days 1 -in request -extfile extensions ${signer} -out ${name}.pem`);
}

/** Starts a site that sends its own certificate and no intermediate. */
function startTlsSite({
  issuer = 'intermediate',
  issuerOrigin = issuerServer.url,
  subjectName = 'IP:127.0.0.1',
}) {
  const issuerExtension = `authorityInfoAccess=caIssuers;URI:${issuerOrigin}/${issuer}`;
  createCertificate('leaf', [`subjectAltName=${subjectName}`, issuerExtension], issuer);
  return startTestServer((_, response) => response.end('Duyuru'), {
    key: readFile('leaf.key'),
    cert: readFile('leaf.pem'),
  });
}

function fetchPage({ url }: TestServer) {
  const client = createTestClient({
    addressPolicy: ipLiteralOnlyPolicy,
    rootCertificates: [readFile('root.pem')],
  });
  return client.fetchResource(url, 'page');
}

beforeAll(async () => {
  issuerServer = await startTestServer((request, response) =>
    response.end(new X509Certificate(readFile(`${request.url}.pem`)).raw),
  );
  createCertificate('root', [AUTHORITY_EXTENSION]);
  createCertificate('intermediate', [AUTHORITY_EXTENSION], 'root');
  createCertificate('untrusted', [AUTHORITY_EXTENSION]);
});

afterAll(async () => {
  await issuerServer.close();
  rmSync(directory, { recursive: true });
});

test('reads a site whose chain is complete', async () => {
  const site = await startTlsSite({ issuer: 'root' });

  expect((await fetchPage(site)).bytes.toString()).toBe('Duyuru');
});

test('completes a missing intermediate from the CA Issuers URL', async () => {
  const site = await startTlsSite({});

  expect((await fetchPage(site)).bytes.toString()).toBe('Duyuru');
});

test('sends no request when the downloaded issuer has no trusted root', async () => {
  const site = await startTlsSite({ issuer: 'untrusted' });

  await expect(fetchPage(site)).rejects.toThrow('no chain to a trusted root');
  expect(site.requests).toEqual([]);
});

test('still checks the host name after completing the chain', async () => {
  const site = await startTlsSite({ subjectName: 'DNS:federasyon.example' });

  await expect(fetchPage(site)).rejects.toThrow("does not match certificate's altnames");
});

test('applies the address policy to the CA Issuers URL', async () => {
  const site = await startTlsSite({ issuerOrigin: getLocalhostUrl(issuerServer) });

  await expect(fetchPage(site)).rejects.toThrow(ForbiddenAddressError);
});

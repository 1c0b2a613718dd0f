import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import { createServer as createTlsServer, type ServerOptions } from 'node:https';
import type { AddressInfo } from 'node:net';
import { onTestFinished, TestRunner } from 'vitest';

export interface TestServer {
  /** The origin, without a trailing slash. */
  url: string;
  requests: { url: string; method: string; headers: IncomingHttpHeaders }[];
  close(): Promise<void>;
}

/** Starts a server on a free loopback port. One that is started inside a test closes when the test ends. */
export async function startTestServer(
  handler: RequestListener,
  tlsOptions?: ServerOptions,
): Promise<TestServer> {
  const requests: TestServer['requests'] = [];
  const server = tlsOptions ? createTlsServer(tlsOptions) : createServer();
  server.on('request', (request, response) => {
    requests.push({ url: request.url ?? '', method: request.method ?? '', headers: request.headers });
    handler(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close(): Promise<void> {
    if (!server.listening) return;
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  if (TestRunner.getCurrentTest()) onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return { url: `${tlsOptions ? 'https' : 'http'}://127.0.0.1:${port}`, requests, close };
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { SiteResponse } from './Route';

/** Resolves to `undefined` to leave the request without a response. */
export type RequestHandler = (url: URL, request: IncomingMessage) => Promise<SiteResponse | undefined>;

/** The browser preview runs on another origin, and must see an amended file on its next download. */
const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
  'Cache-Control': 'no-cache',
};

export function createTextResponse(status: number, body = ''): SiteResponse {
  return { status, contentType: 'text/plain; charset=utf-8', body };
}

function sendResponse(
  response: ServerResponse,
  { status = 200, contentType, headers, body }: SiteResponse,
): void {
  const contentHeaders = body.length > 0 && {
    'Content-Type': contentType,
    'Content-Length': Buffer.byteLength(body),
  };
  response.writeHead(status, { ...COMMON_HEADERS, ...contentHeaders, ...headers }).end(body);
}

export async function startHttpServer(
  host: string,
  port: number,
  handleRequest: RequestHandler,
): Promise<Server> {
  async function getResponse(request: IncomingMessage): Promise<SiteResponse | undefined> {
    if (request.method === 'OPTIONS') return createTextResponse(204);
    return handleRequest(new URL(`http://${host}:${port}${request.url}`), request);
  }

  const server = createServer((request, response) => {
    getResponse(request).then(
      (result) => result && sendResponse(response, result),
      (error: unknown) => sendResponse(response, createTextResponse(500, String(error))),
    );
  });
  await once(server.listen(port, host), 'listening');
  return server;
}

export async function stopHttpServer(server: Server): Promise<void> {
  if (!server.listening) return;
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}

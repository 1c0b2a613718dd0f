import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_PAYLOAD_BYTES = 4096;

const sendRequestSchema = z.array(z.looseObject({ to: z.string().or(z.array(z.string())) }));
const receiptRequestSchema = z.object({ ids: z.array(z.string()) });

export type ExpoMessage = { to: string } & Record<string, unknown>;

interface MockResponse {
  status: number;
  body: object;
}

function createFailure(error: string) {
  return { status: 'error', message: error, details: { error } };
}

function createRefusal(status: number, code: string, details?: object): MockResponse {
  return { status, body: { errors: [{ code, message: code, details }] } };
}

/** Serves the two endpoints of Expo's push API on loopback, with its documented limits and errors. */
export async function startExpoPushMock({ port = 0 } = {}) {
  /** One entry per accepted recipient. */
  const messages: ExpoMessage[] = [];
  const requests: { url?: string; authorization?: string }[] = [];
  const tokensByReceiptId = new Map<string, string>();
  const faults = {
    isUnavailable: false,
    ticketErrorsByToken: new Map<string, string>(),
    receiptErrorsByToken: new Map<string, string>(),
    /** Tokens of another Expo project, to which the sender has no access. */
    foreignTokens: new Set<string>(),
  };

  function createTicket({ to, ...payload }: ExpoMessage) {
    const isTooBig = Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES;
    const error = isTooBig ? 'MessageTooBig' : faults.ticketErrorsByToken.get(to);
    if (error) return createFailure(error);
    const id = randomUUID();
    tokensByReceiptId.set(id, to);
    messages.push({ to, ...payload });
    return { status: 'ok', id };
  }

  function createReceipt(receiptId: string) {
    const error = faults.receiptErrorsByToken.get(tokensByReceiptId.get(receiptId) ?? '');
    return error ? createFailure(error) : { status: 'ok' };
  }

  function handleSend(body: unknown): MockResponse {
    const batch = sendRequestSchema
      .parse(body)
      .flatMap((message) => [message.to].flat().map((to) => ({ ...message, to })));
    const tokens = batch.map(({ to }) => to);
    const own = tokens.filter((token) => !faults.foreignTokens.has(token));
    const foreign = tokens.filter((token) => faults.foreignTokens.has(token));
    if (batch.length > MAX_MESSAGES_PER_REQUEST) return createRefusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (foreign.length === 0) return { status: 200, body: { data: batch.map(createTicket) } };
    if (own.length === 0) return createRefusal(401, 'UNAUTHORIZED');
    return createRefusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', { '@other/app': foreign, '@own/app': own });
  }

  async function handleRequest(request: IncomingMessage): Promise<MockResponse> {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    if (faults.isUnavailable) return createRefusal(503, 'INTERNAL_SERVER_ERROR');
    if (request.url === '/--/api/v2/push/send') return handleSend(body);
    const receipts = receiptRequestSchema.parse(body).ids.map((id) => [id, createReceipt(id)] as const);
    return { status: 200, body: { data: Object.fromEntries(receipts) } };
  }

  const server = createServer((request, response) => {
    void handleRequest(request).then(({ status, body }) => {
      // A kept-alive connection would outlive this mock and fail the first request to the next one.
      response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
      response.end(JSON.stringify(body));
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  async function stop(): Promise<void> {
    await once(server.close(), 'close');
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messages,
    requests,
    faults,
    stop,
  };
}

export type ExpoPushMock = Awaited<ReturnType<typeof startExpoPushMock>>;

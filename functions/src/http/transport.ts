import { Agent, request as sendUndiciRequest, type Dispatcher } from 'undici';
import { assertUrlAllowed, createGuardedLookup, type AddressPolicy } from './addressPolicy';
import { createConnector } from './connector';
import { NetworkError, RequestError } from './errors';
import type { RequestLimits } from './limits';
import { getHeader, type RawRequest, type RawResponse, type RequestSender } from './messages';
import { followRedirects } from './redirects';
import { ACCEPT_ENCODING, assertWithinSizeLimit, readResponseBody } from './responseBody';
import { enforceTimeout } from './timeout';
import { USER_AGENT } from './userAgent';

const CERTIFICATE_LIMITS: RequestLimits = { maxBytes: 64 * 1024, timeoutMs: 10_000 };

async function dispatchRequest(
  request: RawRequest,
  dispatcher: Dispatcher,
  signal: AbortSignal,
): Promise<RawResponse> {
  const response = await sendUndiciRequest(request.url, {
    dispatcher,
    signal,
    method: request.method ?? 'GET',
    body: request.body,
    headers: {
      accept: '*/*',
      ...request.headers,
      'accept-encoding': ACCEPT_ENCODING,
      'accept-language': 'tr',
      'user-agent': USER_AGENT,
    },
  });
  assertWithinSizeLimit(Number(getHeader(response, 'content-length') ?? 0), request);
  const bytes = await readResponseBody(response.body, getHeader(response, 'content-encoding'), request);
  return { url: request.url, status: response.statusCode, headers: response.headers, bytes };
}

function describeCause(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeCause).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Returns the only function that opens connections. It enforces the address policy and the limits. */
export function createTransport(
  addressPolicy: AddressPolicy,
  rootCertificates?: readonly string[],
): RequestSender {
  const connect = createConnector({
    lookup: createGuardedLookup(addressPolicy),
    rootCertificates,
    downloadCertificate: async (url) =>
      (await followRedirects(sendRequest, { url, limits: CERTIFICATE_LIMITS })).bytes,
  });
  const dispatcher = new Agent({ connect });

  async function sendRequest(request: RawRequest): Promise<RawResponse> {
    const { url, limits } = request;
    assertUrlAllowed(url, addressPolicy);
    const controller = new AbortController();
    const signal = request.signal ? AbortSignal.any([controller.signal, request.signal]) : controller.signal;
    try {
      signal.throwIfAborted();
      // undici applies an abort only after it has connected, so a signal alone does not bound the time.
      return await enforceTimeout(dispatchRequest(request, dispatcher, signal), url, limits.timeoutMs);
    } catch (error) {
      controller.abort();
      if (error instanceof RequestError) throw error;
      throw new NetworkError(`Request to ${url.href} failed: ${describeCause(error)}`, { cause: error });
    }
  }

  return sendRequest;
}

import { assertUrlAllowed, type AddressPolicy } from './addressPolicy';
import { applyHostQueue } from './hostQueue';
import type { CacheValidators, HttpClient, HttpResponse, ResourceKind } from './HttpClient';
import { DEFAULT_LIMITS, type RequestLimits } from './limits';
import { getHeader, type RawRequest, type RawResponse, type RequestSender } from './messages';
import { followRedirects, parseRequestUrl } from './redirects';
import { assertSuccessResponse } from './responseStatus';
import { applyRobotsRules } from './robots';
import { createTransport } from './transport';

export interface HttpClientOptions {
  addressPolicy: AddressPolicy;
  /** The clock of the robots.txt cache and of `Retry-After`. */
  getCurrentTime?: () => Date;
  limits?: Partial<Record<ResourceKind, RequestLimits>>;
  /** PEM certificates that replace Node's root store. */
  rootCertificates?: readonly string[];
}

export interface GuardedHttpClient extends HttpClient {
  /** Sends one request of any method under the address policy, robots.txt and the host's queue. */
  sendRequest: RequestSender;
}

function createHttpResponse(response: RawResponse): HttpResponse {
  assertSuccessResponse(response);
  return {
    url: response.url.href,
    contentType: getHeader(response, 'content-type'),
    bytes: response.bytes,
    validators: { etag: getHeader(response, 'etag'), lastModified: getHeader(response, 'last-modified') },
  };
}

/** Create one client per process: it holds the host queues and the robots.txt cache. */
export function createHttpClient(options: HttpClientOptions): GuardedHttpClient {
  const { addressPolicy, rootCertificates, getCurrentTime = () => new Date() } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const sendQueuedRequest = applyHostQueue(createTransport(addressPolicy, rootCertificates), getCurrentTime);
  const sendPermittedRequest = applyRobotsRules(sendQueuedRequest, limits.page, getCurrentTime);

  async function sendRequest(request: RawRequest): Promise<RawResponse> {
    // A `file:` or `javascript:` URL has no origin to request robots.txt from.
    assertUrlAllowed(request.url, addressPolicy);
    return sendPermittedRequest(request);
  }

  function sendGetRequest(url: string, kind: ResourceKind, validators: CacheValidators = {}) {
    const headers = { 'if-none-match': validators.etag, 'if-modified-since': validators.lastModified };
    return followRedirects(sendRequest, { url: parseRequestUrl(url), limits: limits[kind], headers });
  }

  return {
    sendRequest,

    async fetchResource(url, kind) {
      return createHttpResponse(await sendGetRequest(url, kind));
    },

    async fetchIfModified(url, kind, validators) {
      const response = await sendGetRequest(url, kind, validators);
      return response.status === 304 ? undefined : createHttpResponse(response);
    },
  };
}

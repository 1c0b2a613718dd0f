import type { HTTPRequest, ResourceType, ResponseForRequest } from 'puppeteer-core';
import { RequestError } from './errors';
import { DEFAULT_LIMITS, MAX_REDIRECTS } from './limits';
import type { RawResponse, RequestSender } from './messages';
import { createRedirectLimitError, getRedirectUrl, parseRequestUrl } from './redirects';
import { assertSuccessResponse } from './responseStatus';

const MAX_REQUEST_COUNT = 200;

/** Images, fonts, styles and media do not change a page's markup, so they are never requested. */
const SERVED_RESOURCE_TYPES: ResourceType[] = ['document', 'script', 'xhr', 'fetch', 'preflight'];
/** The body is passed on decompressed and whole, and the browser makes no connections to be hinted at. */
const OMITTED_RESPONSE_HEADERS = [
  'content-encoding',
  'content-length',
  'transfer-encoding',
  'alt-svc',
  'link',
];

export type RequestHandler = (request: HTTPRequest) => Promise<void>;

function convertResponse(response: RawResponse): Partial<ResponseForRequest> {
  const headers = Object.entries({ ...response.headers, location: getRedirectUrl(response)?.href }).filter(
    ([name, value]) => value !== undefined && !OMITTED_RESPONSE_HEADERS.includes(name),
  );
  return { status: response.status, headers: Object.fromEntries(headers), body: response.bytes };
}

function isMainDocument(request: HTTPRequest): boolean {
  return request.isNavigationRequest() && request.frame()?.parentFrame() === null;
}

/**
 * Returns a handler that answers a page's intercepted requests through `sendRequest`. The handler rejects when
 * the main document fails. A failed subresource fails only within the page, as it would in any browser.
 */
export function createRequestHandler(sendRequest: RequestSender, signal: AbortSignal): RequestHandler {
  let requestCount = 0;

  async function forwardRequest(request: HTTPRequest): Promise<Partial<ResponseForRequest>> {
    const url = parseRequestUrl(request.url());
    requestCount += 1;
    if (requestCount > MAX_REQUEST_COUNT)
      throw new RequestError(`Page exceeds maxRequests=${MAX_REQUEST_COUNT}`);
    if (request.redirectChain().length > MAX_REDIRECTS) throw createRedirectLimitError(url);
    const response = await sendRequest({
      url,
      signal,
      limits: DEFAULT_LIMITS.page,
      method: request.method(),
      headers: request.headers(),
      body: request.hasPostData() ? await request.fetchPostData() : undefined,
    });
    if (isMainDocument(request) && !getRedirectUrl(response)) assertSuccessResponse(response);
    return convertResponse(response);
  }

  return async function handleRequest(request: HTTPRequest): Promise<void> {
    if (!SERVED_RESOURCE_TYPES.includes(request.resourceType())) return request.abort('blockedbyclient');
    try {
      await request.respond(await forwardRequest(request));
    } catch (error) {
      if (isMainDocument(request) || !(error instanceof RequestError)) throw error;
      await request.abort('failed');
    }
  };
}

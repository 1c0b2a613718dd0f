import { ForbiddenAddressError, TooManyRedirectsError } from './errors';
import { MAX_REDIRECTS } from './limits';
import { getHeader, type RawRequest, type RawResponse, type RequestSender } from './messages';

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

/** Percent-encodes spaces and non-ASCII letters, and leaves existing percent-encoding as it is. */
export function parseRequestUrl(url: string, baseUrl?: URL): URL {
  if (!URL.canParse(url, baseUrl)) throw new ForbiddenAddressError(`Invalid url=${url}`);
  return new URL(url, baseUrl);
}

export function getRedirectUrl(response: RawResponse): URL | undefined {
  const location = getHeader(response, 'location');
  if (!location || !REDIRECT_STATUSES.has(response.status)) return undefined;
  // Header values arrive as Latin-1. Encoding each byte keeps a raw UTF-8 or windows-1254 path intact.
  const encodedLocation = location.replace(
    /[\u0080-\u00ff]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return parseRequestUrl(encodedLocation, response.url);
}

export function createRedirectLimitError(url: URL): TooManyRedirectsError {
  return new TooManyRedirectsError(`Request to ${url.href} exceeds maxRedirects=${MAX_REDIRECTS}`);
}

/** Sends every hop through `sendRequest`, so that its checks apply to each one. */
export async function followRedirects(sendRequest: RequestSender, request: RawRequest): Promise<RawResponse> {
  let url = request.url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
    const response = await sendRequest({ ...request, url });
    const redirectUrl = getRedirectUrl(response);
    if (!redirectUrl) return response;
    url = redirectUrl;
  }
  throw createRedirectLimitError(request.url);
}

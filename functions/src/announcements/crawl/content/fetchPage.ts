import type { CacheValidators, HttpResponse, ResourceKind } from '../../../http/HttpClient';
import type { JobContext } from '../../../jobs/FederationJob';
import { assertNotRedirectedHome } from '../../../sources/homePage';

interface PageRequest {
  url: string;
  kind: ResourceKind;
  needsRendering: boolean;
  validators?: CacheValidators;
}

async function sendRequest(request: PageRequest, { httpClient, pageRenderer }: JobContext) {
  const { url, kind, needsRendering, validators } = request;
  if (needsRendering && pageRenderer) return { ...(await pageRenderer.renderPage(url)), validators: {} };
  return validators ? httpClient.fetchIfModified(url, kind, validators) : httpClient.fetchResource(url, kind);
}

/** Resolves to `undefined` only when `request.validators` still match. */
export async function fetchPage(
  request: PageRequest,
  context: JobContext,
): Promise<HttpResponse | undefined> {
  const response = await sendRequest(request, context);
  if (response) assertNotRedirectedHome(request.url, response);
  return response;
}

/** Bytes with their origin: the input of every extractor. */
export interface Resource {
  /** The URL after redirects. It is the base of relative links. */
  url: string;
  contentType?: string;
  bytes: Buffer;
}

export interface CacheValidators {
  etag?: string;
  lastModified?: string;
}

export interface HttpResponse extends Resource {
  validators: CacheValidators;
}

/** Selects the size limit and the timeout of a request. */
export type ResourceKind = 'page' | 'document';

/** Both methods reject with an error from `errors.ts` unless the final status is 2xx or 304. */
export interface HttpClient {
  fetchResource(url: string, kind: ResourceKind): Promise<HttpResponse>;
  /** Sends a conditional request. Resolves to `undefined` on HTTP 304. */
  fetchIfModified(
    url: string,
    kind: ResourceKind,
    validators: CacheValidators,
  ): Promise<HttpResponse | undefined>;
}

export interface PageRenderer {
  /** Runs the page's scripts in a browser and returns the resulting HTML. */
  renderPage(url: string): Promise<Resource>;
}

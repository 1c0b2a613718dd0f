/** Base class of every request failure. */
export class RequestError extends Error {
  override name = this.constructor.name;
}

export class HttpStatusError extends RequestError {
  constructor(
    url: string,
    readonly status: number,
  ) {
    super(`Request to ${url} failed with status=${status}`);
  }
}

/** The site refuses the crawler: robots.txt, HTTP 401, 403 or 451, or a challenge page. */
export class AccessBlockedError extends RequestError {}

/** The URL has a scheme or an address that the client's address policy refuses. */
export class ForbiddenAddressError extends RequestError {}

export class ResponseTooLargeError extends RequestError {}

export class RequestTimeoutError extends RequestError {}

export class TooManyRedirectsError extends RequestError {}

/** A DNS, connection or TLS failure, or a truncated body. */
export class NetworkError extends RequestError {}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof HttpStatusError && (error.status === 404 || error.status === 410);
}

import { HttpStatusError, NetworkError, RequestTimeoutError } from '../http/errors';

/** The request succeeded, but the response is not the requested content. */
export class UnexpectedContentError extends Error {
  override name = this.constructor.name;
}

export class SpamContentError extends UnexpectedContentError {}

/** True when the same request is likely to succeed in the next run. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof HttpStatusError) return error.status >= 500 || error.status === 429;
  return error instanceof NetworkError || error instanceof RequestTimeoutError;
}

/**
 * Resolves to the rejection of `operation` instead of rejecting. Use it for requests and extraction, where any
 * failure is the site's. A store failure must reject the task, so that it is retried.
 */
export async function captureError<Result>(operation: Promise<Result>): Promise<Result | Error> {
  try {
    return await operation;
  } catch (error) {
    return error instanceof Error ? error : new Error(String(error));
  }
}

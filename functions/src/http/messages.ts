import type { RequestLimits } from './limits';

export interface RawRequest {
  url: URL;
  limits: RequestLimits;
  method?: string;
  /** Names are in lower case. */
  headers?: Record<string, string | undefined>;
  body?: string;
  /** Cancels the request, also while it waits in the host's queue. */
  signal?: AbortSignal;
}

export interface RawResponse {
  url: URL;
  status: number;
  headers: Record<string, string | string[] | undefined>;
  /** Decompressed. */
  bytes: Buffer;
}

/** Sends one request. It follows no redirect and resolves for every status. */
export type RequestSender = (request: RawRequest) => Promise<RawResponse>;

/** Returns the last value of a repeated header. */
export function getHeader({ headers }: Pick<RawResponse, 'headers'>, name: string): string | undefined {
  const value = headers[name];
  return Array.isArray(value) ? value.at(-1) : value;
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

import type { ResourceKind } from './HttpClient';

const MEBIBYTE = 1024 * 1024;

export interface RequestLimits {
  /** Applies to the decompressed body. */
  maxBytes: number;
  /** Covers one request from connecting to the last byte, without its wait in the host's queue. */
  timeoutMs: number;
}

export const DEFAULT_LIMITS: Record<ResourceKind, RequestLimits> = {
  page: { maxBytes: 5 * MEBIBYTE, timeoutMs: 20_000 },
  document: { maxBytes: 100 * MEBIBYTE, timeoutMs: 120_000 },
};

export const MAX_REDIRECTS = 5;

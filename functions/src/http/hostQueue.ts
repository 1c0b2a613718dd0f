import { setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { getHeader, type RawRequest, type RawResponse, type RequestSender } from './messages';

const RETRY_AFTER_STATUSES = new Set([429, 503]);
const MAX_INLINE_RETRY_DELAY_MS = 5_000;
/** Bounds a misconfigured header, so that the host is still retried daily. */
const MAX_RETRY_DELAY_MS = 24 * 3_600_000;

interface HostState {
  enqueue: LimitFunction;
  /** The response that asked for a delay. It answers every request to the host before `endTime`. */
  backoff?: { response: RawResponse; endTime: number };
}

function getRetryDelayMs(response: RawResponse, now: Date): number | undefined {
  const value = getHeader(response, 'retry-after')?.trim();
  if (!value || !RETRY_AFTER_STATUSES.has(response.status)) return undefined;
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - now.getTime();
  return Number.isNaN(delayMs) ? undefined : Math.min(Math.max(delayMs, 0), MAX_RETRY_DELAY_MS);
}

/** Wraps `sendRequest` so that each host gets one request at a time and none before its `Retry-After`. */
export function applyHostQueue(sendRequest: RequestSender, getCurrentTime: () => Date): RequestSender {
  const statesByHost = new Map<string, HostState>();

  async function sendWithRetry(request: RawRequest): Promise<RawResponse> {
    const response = await sendRequest(request);
    const delayMs = getRetryDelayMs(response, getCurrentTime());
    if (delayMs === undefined || delayMs > MAX_INLINE_RETRY_DELAY_MS) return response;
    await sleep(delayMs);
    return sendRequest(request);
  }

  async function sendWithBackoff(request: RawRequest, state: HostState): Promise<RawResponse> {
    if (state.backoff && getCurrentTime().getTime() < state.backoff.endTime) {
      return { ...state.backoff.response, url: request.url };
    }
    const response = await sendWithRetry(request);
    const now = getCurrentTime();
    const delayMs = getRetryDelayMs(response, now);
    state.backoff = delayMs ? { response, endTime: now.getTime() + delayMs } : undefined;
    return response;
  }

  return (request) => {
    const state = statesByHost.get(request.url.host) ?? { enqueue: pLimit(1) };
    statesByHost.set(request.url.host, state);
    return state.enqueue(() => sendWithBackoff(request, state));
  };
}

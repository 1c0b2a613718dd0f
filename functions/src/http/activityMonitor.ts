import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/**
 * Tracks the requests that are served to a page. Puppeteer's `waitForNetworkIdle` also counts requests of
 * workers and detached frames, which never finish.
 */
export function createActivityMonitor() {
  let pendingCount = 0;
  let lastActivityTime = 0;
  return {
    async trackRequest(request: Promise<void>): Promise<void> {
      pendingCount += 1;
      try {
        await request;
      } finally {
        pendingCount -= 1;
        lastActivityTime = performance.now();
      }
    },

    /** Resolves after `idleTimeMs` without a request, or after `maxWaitMs` for a page that keeps polling. */
    async waitUntilIdle(idleTimeMs: number, maxWaitMs: number): Promise<void> {
      const startTime = performance.now();
      while (performance.now() - startTime < maxWaitMs) {
        await sleep(POLL_INTERVAL_MS);
        const idleStartTime = Math.max(startTime, lastActivityTime);
        if (pendingCount === 0 && performance.now() - idleStartTime >= idleTimeMs) return;
      }
    },
  };
}

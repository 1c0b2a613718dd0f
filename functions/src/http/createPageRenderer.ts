import type { Browser, Page } from 'puppeteer-core';
import { createActivityMonitor } from './activityMonitor';
import { assertHttpProtocol } from './addressPolicy';
import { createRequestHandler, type RequestHandler } from './browserRequests';
import type { GuardedHttpClient } from './createHttpClient';
import type { PageRenderer, Resource } from './HttpClient';
import { DEFAULT_LIMITS } from './limits';
import { parseRequestUrl } from './redirects';
import { assertWithinSizeLimit } from './responseBody';
import { enforceTimeout } from './timeout';

/** A page's scripts come from one host, one request at a time, so a render needs more than one request does. */
const DEFAULT_RENDER_TIMEOUT_MS = 60_000;
const NETWORK_IDLE_TIME_MS = 1_000;

/**
 * Every host, IP literals included, fails to resolve, and WebRTC may not use UDP. The browser therefore has
 * no network of its own, and what interception does not cover (WebSockets, service workers) cannot connect.
 */
const NETWORK_ISOLATION_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--no-proxy-server',
  '--force-webrtc-ip-handling-policy=disable_non_proxied_udp',
  '--webrtc-ip-handling-policy=disable_non_proxied_udp',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export interface PageRendererOptions {
  httpClient: GuardedHttpClient;
  /** A function is called at each render, so a missing browser fails only the sources that need one. */
  executablePath: string | (() => string | Promise<string>);
  /** Additional command-line switches of the browser. */
  browserArguments?: string[];
  timeoutMs?: number;
}

async function launchBrowser({
  executablePath,
  browserArguments = [],
}: PageRendererOptions): Promise<Browser> {
  const { launch } = await import('puppeteer-core');
  // Chromium refuses to start its sandbox as root.
  const sandboxArguments = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  return launch({
    executablePath: typeof executablePath === 'string' ? executablePath : await executablePath(),
    pipe: true,
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    downloadBehavior: { policy: 'deny' },
    args: [
      ...NETWORK_ISOLATION_ARGUMENTS,
      '--disable-gpu',
      '--no-first-run',
      ...sandboxArguments,
      ...browserArguments,
    ],
  });
}

async function capturePage(
  page: Page,
  url: URL,
  handleRequest: RequestHandler,
  maxWaitMs: number,
): Promise<Resource> {
  const monitor = createActivityMonitor();
  await page.setBypassServiceWorker(true);
  await page.setRequestInterception(true);
  const requestFailure = new Promise<never>((_resolve, reject) => {
    page.on('request', (request) => void monitor.trackRequest(handleRequest(request)).catch(reject));
  });

  async function readMarkup(): Promise<Buffer> {
    await page.goto(url.href, { waitUntil: 'domcontentloaded', timeout: 0 });
    await monitor.waitUntilIdle(NETWORK_IDLE_TIME_MS, maxWaitMs);
    return Buffer.from(await page.content());
  }

  const bytes = await Promise.race([readMarkup(), requestFailure]);
  assertWithinSizeLimit(bytes.length, { url, limits: DEFAULT_LIMITS.page });
  return { url: page.url(), contentType: 'text/html; charset=utf-8', bytes };
}

/** Renders each page in a new browser whose requests all go through `httpClient` and its checks. */
export function createPageRenderer(options: PageRendererOptions): PageRenderer {
  const { httpClient, timeoutMs = DEFAULT_RENDER_TIMEOUT_MS } = options;
  return {
    async renderPage(pageUrl) {
      const url = parseRequestUrl(pageUrl);
      // The browser loads other schemes without a request that could be intercepted.
      assertHttpProtocol(url);
      const browser = await launchBrowser(options);
      const controller = new AbortController();
      try {
        const handleRequest = createRequestHandler(httpClient.sendRequest, controller.signal);
        const result = capturePage(await browser.newPage(), url, handleRequest, timeoutMs / 2);
        return await enforceTimeout(result, url, timeoutMs);
      } finally {
        controller.abort();
        await browser.close();
      }
    },
  };
}

import parseRobots from 'robots-parser';
import { AccessBlockedError, TooManyRedirectsError } from './errors';
import type { RequestLimits } from './limits';
import { isSuccessStatus, type RequestSender } from './messages';
import { followRedirects } from './redirects';
import { assertSuccessResponse } from './responseStatus';
import { USER_AGENT_TOKEN } from './userAgent';

const CACHE_DURATION_MS = 24 * 3_600_000;

type RobotsRules = ReturnType<typeof parseRobots>;

/** RFC 9309: an unavailable file allows everything, and an unreachable one allows nothing. */
async function fetchRobotsText(sendRequest: RequestSender, url: URL, limits: RequestLimits): Promise<string> {
  try {
    const response = await followRedirects(sendRequest, { url, limits });
    const isUnreachable = response.status >= 500 || response.status === 429;
    if (isUnreachable) assertSuccessResponse(response);
    return isSuccessStatus(response.status) ? response.bytes.toString() : '';
  } catch (error) {
    if (error instanceof TooManyRedirectsError) return '';
    throw error;
  }
}

/** Wraps `sendRequest` so that it rejects a URL which its origin's robots.txt disallows. */
export function applyRobotsRules(
  sendRequest: RequestSender,
  limits: RequestLimits,
  getCurrentTime: () => Date,
): RequestSender {
  const cacheByOrigin = new Map<string, { rules: Promise<RobotsRules>; expiryTime: number }>();

  async function fetchRules(origin: string): Promise<RobotsRules> {
    const url = new URL('/robots.txt', origin);
    try {
      return parseRobots(url.href, await fetchRobotsText(sendRequest, url, limits));
    } catch (error) {
      cacheByOrigin.delete(origin);
      throw error;
    }
  }

  function getRules(origin: string): Promise<RobotsRules> {
    const currentTime = getCurrentTime().getTime();
    const cached = cacheByOrigin.get(origin);
    if (cached && currentTime < cached.expiryTime) return cached.rules;
    const rules = fetchRules(origin);
    cacheByOrigin.set(origin, { rules, expiryTime: currentTime + CACHE_DURATION_MS });
    return rules;
  }

  return async (request) => {
    const { origin, href } = request.url;
    const rules = await getRules(origin);
    if (rules.isAllowed(href, USER_AGENT_TOKEN) === false) {
      throw new AccessBlockedError(`robots.txt disallows url=${href}`);
    }
    return sendRequest(request);
  };
}

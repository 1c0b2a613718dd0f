import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { getIsoYear, getIstanbulDate } from '../../../domain/isoDates';
import { removeDuplicates } from '../announcements/extraction/collections';
import { loadHtml } from '../html/loadHtml';
import type { JobContext } from '../jobs/FederationJob';
import { canonicalizeUrl } from './canonicalUrl';
import { captureError } from './errors';
import { assertNotRedirectedHome, fetchHomePage } from './homePage';
import { findMenuLinks } from './menuLinks';
import type { RegistryEntry } from './registry';
import { getRolledOverUrls } from './yearRollover';

type UrlKind = 'documents' | 'calendar';

const MAX_DISCOVERED_URL_COUNT = 8;
/** The files of the next year or season appear up to this long before it starts. */
const ROLLOVER_LEAD_MONTHS = 6;

const discoveredUrlsSchema = z.object({ urls: z.array(z.string()) }).catch({ urls: [] });

function removeDuplicateUrls(urls: string[]): string[] {
  return removeDuplicates(urls, canonicalizeUrl);
}

async function readMenuUrls(homeUrl: string, kind: UrlKind, context: JobContext): Promise<string[]> {
  const homePage = await fetchHomePage(homeUrl, context);
  return findMenuLinks(loadHtml(homePage), homePage.url)
    .filter((link) => link.kind === kind)
    .map(({ url }) => url)
    .slice(0, MAX_DISCOVERED_URL_COUNT);
}

/** Returns the stored links when the home page fails or has no menu, as a maintenance page does. */
async function discoverUrls({ federation }: RegistryEntry, kind: UrlKind, context: JobContext) {
  if (!federation.sourceUrl) return [];
  const path = `crawlState/${federation.id}/discoveredUrls/${kind}`;
  const storedUrls = discoveredUrlsSchema.parse(await context.store.readDocument(path)).urls;
  const urls = await captureError(readMenuUrls(federation.sourceUrl, kind, context));
  if (urls instanceof Error) {
    context.logger.warn('Discovery failed', { federationId: federation.id, job: kind, error: String(urls) });
    return storedUrls;
  }
  if (urls.length === 0) return storedUrls;
  if (urls.join() !== storedUrls.join())
    await context.store.commitChanges({ writes: [{ path, data: { urls } }] });
  return urls;
}

async function fetchFinalUrl(url: string, { httpClient }: JobContext): Promise<string> {
  const response = await httpClient.fetchResource(url, 'document');
  assertNotRedirectedHome(url, response);
  return response.url;
}

async function findRolledOverUrls(urls: string[], context: JobContext): Promise<string[]> {
  const now = context.getCurrentTime();
  const years = [addMonths(now, ROLLOVER_LEAD_MONTHS), now].map((time) => getIsoYear(getIstanbulDate(time)));
  const candidateUrls = removeDuplicateUrls(urls.flatMap((url) => getRolledOverUrls(url, years)));
  const results = await Promise.all(candidateUrls.map((url) => captureError(fetchFinalUrl(url, context))));
  return results.filter((result) => typeof result === 'string');
}

/**
 * Returns the URLs that a daily job should read: later years of the registry URLs where the site has them, the
 * registry URLs, and the links of the home page's menu. Any of them can be dead or yield nothing.
 */
export async function getSourceUrls(
  entry: RegistryEntry,
  kind: UrlKind,
  context: JobContext,
): Promise<string[]> {
  const registryUrls = kind === 'documents' ? entry.documentUrls : entry.calendarUrls;
  return removeDuplicateUrls([
    ...(await findRolledOverUrls(registryUrls, context)),
    ...registryUrls,
    ...(await discoverUrls(entry, kind, context)),
  ]);
}

import { differenceInHours } from 'date-fns/differenceInHours';
import type { Resource } from '../../../http/HttpClient';
import { captureError } from '../../../sources/errors';
import { fetchHomePage } from '../../../sources/homePage';
import {
  findSourceCandidates,
  type DiscoveredSource,
  type SourceCandidate,
} from '../../../sources/sourceCandidates';
import type { CrawlRun } from '../CrawlRun';
import { getSourceKey } from './crawlSource';
import { getRequestUrl, isDatedListing, readListingPage, type ListedItem } from './listingPage';
import { getListedKeys, type SourceRead } from './readSource';

const DISCOVERY_INTERVAL_HOURS = 24;
const FAILING_DISCOVERY_INTERVAL_HOURS = 3;
const MAX_PROBE_COUNT = 16;
/** A pinned item or two can precede the newest ones in the news listing. */
const PINNED_ITEM_ALLOWANCE = 2;

/** Discovery runs daily, at once after a new failure, and every few hours while the failure lasts. */
export function isDiscoveryDue(reads: readonly SourceRead[], { state, now }: CrawlRun): boolean {
  if (!state.discoveredAt || reads.every(({ error }) => error)) return true;
  const failedReads = reads.filter(({ error, previous }) => error && !previous.isSuperseded);
  if (failedReads.some(({ previous }) => !previous.failingSince)) return true;
  const intervalHours = failedReads.length > 0 ? FAILING_DISCOVERY_INTERVAL_HOURS : DISCOVERY_INTERVAL_HOURS;
  return differenceInHours(now, state.discoveredAt) >= intervalHours;
}

/** Reads the candidate's first page, in the browser too if plain HTML has no items. */
async function probeSource(source: DiscoveredSource, run: CrawlRun) {
  const page = await captureError(readListingPage({ source, url: getRequestUrl(source) }, run));
  if (!page || page instanceof Error) return undefined;
  if (page.items.length > 0 || source.format !== 'html' || !run.pageRenderer) return { source, page };
  return probeSource({ ...source, format: 'rendered' }, run);
}

/**
 * A static section page yields its undated links (board members, forms) or the site's "latest news" box. As a
 * source it would store the first as announcements, and file the second under its section.
 */
function isListing(candidate: SourceCandidate, items: ListedItem[], newsListings: string[][]): boolean {
  if (items.length === 0 || (candidate.isSectionPage && !isDatedListing(items))) return false;
  if (candidate.source.section === 'news') return true;
  return !newsListings.some((newsKeys) => {
    const latestKeys = new Set(newsKeys.slice(0, items.length + PINNED_ITEM_ALLOWANCE));
    return items.every(({ key }) => latestKeys.has(key));
  });
}

/** Returns the listings that a section page links to. Those that name no section inherit the page's. */
function findNestedCandidates(sectionPage: Resource, { section }: DiscoveredSource): SourceCandidate[] {
  return findSourceCandidates(sectionPage)
    .filter(({ source, isSectionPage }) => source.format === 'html' && !isSectionPage)
    .map(({ source }) => ({ source: source.section === 'news' ? { ...source, section } : source }));
}

/** Returns the sources that the home page leads to and that yield items. Those of `reads` need no request. */
export async function discoverSources(
  homeUrl: string,
  reads: readonly SourceRead[],
  run: CrawlRun,
): Promise<DiscoveredSource[]> {
  const homePage = await fetchHomePage(homeUrl, run);
  const isNews = ({ source }: SourceCandidate | SourceRead) => source.section === 'news';
  const homeCandidates = findSourceCandidates(homePage);
  const queue = [
    ...homeCandidates.filter(isNews),
    ...homeCandidates.filter((candidate) => !isNews(candidate)),
  ];
  const newsListings = reads.filter(isNews).map(getListedKeys);
  const visitedKeys = new Set<string>();
  const sources: DiscoveredSource[] = [];

  for (const candidate of queue) {
    if (visitedKeys.size >= MAX_PROBE_COUNT || run.isOutOfTime()) break;
    const key = getSourceKey(candidate.source);
    const isSecondApiUrl =
      candidate.source.format === 'wordpress' && sources.some(({ format }) => format === 'wordpress');
    if (visitedKeys.has(key) || isSecondApiUrl) continue;
    visitedKeys.add(key);

    const read = reads.find(({ previous }) => previous.key === key);
    if (read) {
      if (!read.error && read.source.format !== 'json')
        sources.push({ ...candidate.source, format: read.source.format });
      continue;
    }
    const probe = await probeSource(candidate.source, run);
    if (probe && isListing(candidate, probe.page.items, newsListings)) {
      sources.push(probe.source);
      if (isNews(candidate)) newsListings.push(probe.page.items.map((item) => item.key));
    } else if (probe && candidate.isSectionPage) {
      queue.push(...findNestedCandidates(probe.page.response, candidate.source));
    }
  }
  if (sources.length > 0 || reads.some(({ error }) => !error)) return sources;

  // A small site lists its announcements only on the home page.
  const source: DiscoveredSource = { format: 'html', url: homePage.url, section: 'news' };
  const probe = await probeSource(source, run);
  return probe && isListing({ source, isSectionPage: true }, probe.page.items, []) ? [probe.source] : [];
}

import { captureError } from '../../../sources/errors';
import type { CrawlRun } from '../CrawlRun';
import type { CrawlState } from '../state/crawlState';
import { getSourceKey, listCrawlSources, type CrawlSource } from './crawlSource';
import { discoverSources, isDiscoveryDue } from './discoverSources';
import { readSource, type SourceRead } from './readSource';

export interface SourcesResult extends Pick<CrawlState, 'discoveredAt' | 'discoveredSources'> {
  reads: SourceRead[];
  discoveryError?: Error;
}

const MAX_DISCOVERED_SOURCE_COUNT = 12;

/** Formats that carry whole announcements come first, so that their items need no request of their own. */
const FORMAT_ORDER: CrawlSource['format'][] = ['wordpress', 'json', 'feed', 'html', 'rendered'];

async function readEachSource(
  discoveredSources: CrawlState['discoveredSources'],
  completedReads: readonly SourceRead[],
  run: CrawlRun,
): Promise<SourceRead[]> {
  const sources = listCrawlSources(run.entry, discoveredSources, run.now).sort(
    (left, right) => FORMAT_ORDER.indexOf(left.format) - FORMAT_ORDER.indexOf(right.format),
  );
  const reads: SourceRead[] = [];
  for (const source of sources) {
    const completedRead = completedReads.find(({ previous }) => previous.key === getSourceKey(source));
    reads.push(completedRead ? { ...completedRead, source } : await readSource(source, run));
  }
  return reads;
}

/** Reads every source on every run, so that one which answers with old items cannot hide a current one. */
export async function readSources(run: CrawlRun): Promise<SourcesResult> {
  const { federationId, logger } = run;
  const { discoveredAt, discoveredSources } = run.state;
  const homeUrl = run.entry.federation.sourceUrl;
  const reads = await readEachSource(discoveredSources, [], run);
  const result = { reads, discoveredAt, discoveredSources };
  if (!homeUrl || !isDiscoveryDue(reads, run)) return result;

  const foundSources = await captureError(discoverSources(homeUrl, reads, run));
  if (foundSources instanceof Error) {
    logger.warn('Discovery failed', { federationId, job: 'announcements', error: String(foundSources) });
    return { ...result, discoveryError: foundSources };
  }

  // A source that was not found again can be down for an hour. It is dropped only once others replace it.
  const obsoleteKeys = new Set([
    ...foundSources.map(getSourceKey),
    ...reads
      .filter(({ error, previous }) => error && previous.isSuperseded)
      .map(({ previous }) => previous.key),
  ]);
  const keptSources = discoveredSources.filter((source) => !obsoleteKeys.has(getSourceKey(source)));
  const nextSources = [...foundSources, ...keptSources].slice(0, MAX_DISCOVERED_SOURCE_COUNT);
  logger.info('Discovery finished', { federationId, sources: nextSources });
  return {
    reads: await readEachSource(nextSources, reads, run),
    discoveredAt: run.now.toISOString(),
    discoveredSources: nextSources,
  };
}

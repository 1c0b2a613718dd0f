import { getIsoYear, getIstanbulDate } from '../../../../../domain/isoDates';
import { canonicalizeUrl } from '../../../sources/canonicalUrl';
import { getSourceSection } from '../../../sources/menuLinks';
import type { AnnouncementSource, RegistryEntry } from '../../../sources/registry';
import type { DiscoveredSource } from '../../../sources/sourceCandidates';
import { getRolledOverUrls } from '../../../sources/yearRollover';
import type { SourceSection } from '../../article';

export type CrawlSource = AnnouncementSource & {
  section: SourceSection;
  /** A news listing from the site's menu. It is the current one even when the site rarely publishes. */
  isMainListing?: boolean;
};

export function getSourceKey({ url }: Pick<CrawlSource, 'url'>): string {
  return canonicalizeUrl(url);
}

/** Returns the registry's sources, their later years, and the discovered sources, each once. */
export function listCrawlSources(
  entry: RegistryEntry,
  discoveredSources: readonly DiscoveredSource[],
  now: Date,
): CrawlSource[] {
  const year = getIsoYear(getIstanbulDate(now));
  const sourcesByKey = new Map<string, CrawlSource>();
  for (const source of entry.announcementSources) {
    for (const url of [...getRolledOverUrls(source.url, [year, year - 1]), source.url]) {
      sourcesByKey.set(getSourceKey({ url }), { ...source, url, section: getSourceSection(url) });
    }
  }
  for (const source of discoveredSources) {
    const isMainListing = source.section === 'news' && ['html', 'rendered'].includes(source.format);
    // The menu label gives the section of a registry URL such as `?cat=21`.
    const key = getSourceKey(source);
    sourcesByKey.set(key, { ...(sourcesByKey.get(key) ?? source), section: source.section, isMainListing });
  }
  return [...sourcesByKey.values()];
}

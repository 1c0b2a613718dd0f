import { extractListing } from '../../functions/src/announcements/extraction/extractListing';
import type { Resource } from '../../functions/src/http/HttpClient';
import { loadRegistry, type FieldMapping } from '../../functions/src/sources/registry';

function findFieldMapping(url: string): FieldMapping | undefined {
  const sources = loadRegistry().flatMap(({ announcementSources }) => announcementSources);
  const source = sources.find((candidate) => candidate.url === url);
  return source?.format === 'json' ? source.fieldMapping : undefined;
}

export function inspectListing(resource: Resource) {
  const items = extractListing(resource, { now: new Date(), fieldMapping: findFieldMapping(resource.url) });
  return { items: items.map(({ title, sourceUrl, publishedAt }) => ({ title, sourceUrl, publishedAt })) };
}

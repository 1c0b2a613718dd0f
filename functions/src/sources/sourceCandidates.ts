import type { CheerioAPI } from 'cheerio';
import { z } from 'zod';
import { webUrlSchema } from '../../../domain/primitives';
import { SOURCE_SECTIONS } from '../announcements/article';
import { getBaseUrl, resolveUrl } from '../html/links';
import { loadHtml } from '../html/loadHtml';
import type { Resource } from '../http/HttpClient';
import { findMenuLinks, getSourceSection, isSameSite } from './menuLinks';

export const discoveredSourceSchema = z.object({
  format: z.enum(['wordpress', 'feed', 'html', 'rendered']),
  url: webUrlSchema,
  section: z.enum(SOURCE_SECTIONS),
});
export type DiscoveredSource = z.infer<typeof discoveredSourceSchema>;

export interface SourceCandidate {
  source: DiscoveredSource;
  /** The label names a section ("Hakem", "Eğitim"), so the page can be static or only link to listings. */
  isSectionPage?: boolean;
}

const WORDPRESS_API_ROOTS = ['/wp-json/', '/?rest_route=/'];
const WORDPRESS_MARKERS = '[href*="/wp-content/"], [src*="/wp-content/"], meta[content^="WordPress"]';
const FEED_LINKS = 'link[type="application/rss+xml"], link[type="application/atom+xml"]';
const FEED_ANCHORS = 'a[href$="/rss"], a[href$="/rss.xml"], a[href$="/feed"], a[href$="/feed/"]';
const COMMENT_FEED = /comments|yorum/i;

function findWordpressUrls($: CheerioAPI, baseUrl: string): string[] {
  const declaredRoot = $('link[rel="https://api.w.org/"]').attr('href');
  if (!declaredRoot && $(WORDPRESS_MARKERS).length === 0) return [];
  const roots = declaredRoot ? [declaredRoot, ...WORDPRESS_API_ROOTS] : WORDPRESS_API_ROOTS;
  return roots.flatMap((root) => resolveUrl(`${root.replace(/\/$/, '')}/wp/v2/posts`, baseUrl) ?? []);
}

function findFeedUrls($: CheerioAPI, baseUrl: string): string[] {
  return $(`${FEED_LINKS}, ${FEED_ANCHORS}`)
    .toArray()
    .flatMap(({ attribs }) => resolveUrl(attribs.href, baseUrl) ?? [])
    .filter((url) => !COMMENT_FEED.test(url));
}

/** Returns the announcement sources that `page` points to. Formats that carry whole announcements come first. */
export function findSourceCandidates(page: Resource): SourceCandidate[] {
  const $ = loadHtml(page);
  const baseUrl = getBaseUrl($, page.url);
  const candidates: SourceCandidate[] = [];
  for (const url of findWordpressUrls($, baseUrl)) {
    candidates.push({ source: { format: 'wordpress', url, section: 'news' } });
  }
  for (const url of findFeedUrls($, baseUrl).filter((feedUrl) => isSameSite(feedUrl, page.url))) {
    candidates.push({ source: { format: 'feed', url, section: getSourceSection(url) } });
  }
  for (const { url, kind, section } of findMenuLinks($, page.url)) {
    if (kind !== 'listing' && kind !== 'section') continue;
    candidates.push({ source: { format: 'html', url, section }, isSectionPage: kind === 'section' });
  }
  return candidates;
}

import { SOURCE_SECTIONS, type SourceSection } from '../../functions/src/announcements/article';
import type { SiteProfile } from './siteProfiles';

export const DOCUMENT_INDEX_PATHS = { regulation: '/mevzuat/', gameRule: '/oyun-kurallari/' };
export const CALENDAR_PATH = '/faaliyet-programi/';

export const SOURCE_PATHS = {
  wordpressPosts: '/wp-json/wp/v2/posts',
  wordpressFeed: '/feed/',
  wordpressPlainPosts: '/?rest_route=/wp/v2/posts',
  wordpressPlainFeed: '/?feed=rss2',
  rss: '/rss.xml',
  atom: '/atom.xml',
  json: '/api/v1/news',
};

const SECTION_SLUGS: Record<SourceSection, string> = {
  news: 'duyurular',
  education: 'egitim',
  referee: 'mhk',
};

export interface UrlScheme {
  profile: SiteProfile;
  migrationCount: number;
}

function getPathPrefix(migrationCount: number): string {
  return migrationCount === 0 ? '' : `/v${migrationCount + 1}`;
}

export function getSections({ hasSections }: SiteProfile): readonly SourceSection[] {
  return hasSections ? SOURCE_SECTIONS : ['news'];
}

export function getListingPath({ profile, migrationCount }: UrlScheme, section: SourceSection): string {
  const prefix = getPathPrefix(migrationCount);
  switch (profile.platform) {
    case 'wordpress':
      return `${prefix}/category/${SECTION_SLUGS[section]}/`;
    case 'wordpressPlain':
      return `${prefix}/?cat=${SOURCE_SECTIONS.indexOf(section) + 1}`;
    case 'tables':
      return `${prefix}/${SECTION_SLUGS[section]}.aspx`;
    default:
      return `${prefix}/${SECTION_SLUGS[section]}`;
  }
}

export function getItemPath(scheme: UrlScheme, item: { id: string; slug: string }): string {
  const prefix = getPathPrefix(scheme.migrationCount);
  switch (scheme.profile.platform) {
    case 'wordpress':
      return `${prefix}/${item.slug}/`;
    case 'wordpressPlain':
      return `${prefix}/?p=${item.id}`;
    case 'tables':
      return `${prefix}/default.aspx?pageID=204&ftxtID=${item.id}`;
    case 'pdfLinks':
      return `${prefix}/dosyalar/duyuru/${item.slug}.pdf`;
    case 'headings':
      return getListingPath(scheme, 'news');
    case 'json':
      return `${prefix}/haber/${item.slug}`;
    default:
      return `${prefix}/duyuru/${item.id}/${item.slug}`;
  }
}

/** Percent-encodes spaces and Turkish letters in `path`. */
export function resolveUrl({ origin }: { origin: string }, path: string): string {
  return new URL(path, origin).href;
}

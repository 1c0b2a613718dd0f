import { parseFeed, type AtomFeed, type RssFeed } from 'feedsmith';
import type { Attachment } from '../../../../domain/announcement';
import { getLinkedFileFormat } from '../../html/fileLinks';
import { resolveUrl } from '../../html/links';
import { decodeText } from '../../html/loadHtml';
import type { Resource } from '../../http/HttpClient';
import type { ArticleContent, ListingItem } from '../article';
import { readEmbeddedContent, readEmbeddedTitle } from './articleContent';
import { deduplicateAttachments, getFileTitle } from './attachments';
import { assertWithinItemLimit, ExtractionError } from './errors';
import { createInlineItemUrl } from './inlineItemUrl';
import { parseFirstTime } from './publicationTime';
import { isTruncated } from './titleText';

interface FeedEntry {
  title?: string;
  link?: string;
  dateTexts: (string | undefined)[];
  contentHtml?: string;
  /** Usually an excerpt, so it is the content only for an entry without a link. */
  summaryHtml?: string;
  enclosureUrls: (string | undefined)[];
}

interface Feed {
  entries: FeedEntry[];
  nextPageHref?: string;
  generator?: string;
}

function convertRssItem(item: RssFeed.Item<string>): FeedEntry {
  const guid = item.guid?.isPermaLink === false ? undefined : item.guid?.value;
  return {
    title: item.title,
    link: item.link ?? (guid?.startsWith('http') ? guid : undefined),
    dateTexts: [item.pubDate, item.dc?.dates?.[0], item.atom?.updated],
    contentHtml: item.content?.encoded,
    summaryHtml: item.description,
    enclosureUrls: item.enclosures?.map(({ url }) => url) ?? [],
  };
}

function convertAtomEntry({ links = [], ...entry }: AtomFeed.Entry<string>): FeedEntry {
  return {
    title: entry.title?.value,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    dateTexts: [entry.published, entry.updated],
    contentHtml: entry.content?.value,
    summaryHtml: entry.summary?.value,
    enclosureUrls: links.filter(({ rel }) => rel === 'enclosure').map(({ href }) => href),
  };
}

function parseFeedResource(resource: Resource) {
  try {
    return parseFeed(decodeText(resource));
  } catch (error) {
    throw new ExtractionError(`Feed at ${resource.url} is malformed or truncated XML`, { cause: error });
  }
}

export function readFeed(resource: Resource): Feed {
  const { format, feed } = parseFeedResource(resource);
  if (format === 'json')
    throw new ExtractionError(`Feed at ${resource.url} has unsupported format=${format}`);
  const links = format === 'atom' ? feed.links : feed.atom?.links;
  return {
    entries:
      (format === 'atom' ? feed.entries?.map(convertAtomEntry) : feed.items?.map(convertRssItem)) ?? [],
    nextPageHref: links?.find(({ rel }) => rel === 'next')?.href,
    generator: format === 'rss' ? feed.generator : undefined,
  };
}

/** An image enclosure is a cover photo, and not an attachment. */
function readEnclosure(href: string | undefined, baseUrl: string): Attachment[] {
  const url = resolveUrl(href, baseUrl);
  const format = url && getLinkedFileFormat(url);
  return url && format && format !== 'image' ? [{ title: getFileTitle(url), url, format }] : [];
}

function readEntryContent(
  html: string | undefined,
  entry: FeedEntry,
  baseUrl: string,
): ArticleContent | undefined {
  const content = readEmbeddedContent(html, baseUrl);
  if (!content || isTruncated(content.body)) return undefined;
  const enclosures = entry.enclosureUrls.flatMap((href) => readEnclosure(href, baseUrl));
  return { ...content, attachments: deduplicateAttachments([...content.attachments, ...enclosures]) };
}

function createItem(entry: FeedEntry, feedUrl: string, now: Date): ListingItem {
  const title = readEmbeddedTitle(entry.title ?? '');
  const publishedAt = parseFirstTime(entry.dateTexts, now);
  const sourceUrl = resolveUrl(entry.link, feedUrl);
  if (sourceUrl) {
    return { title, sourceUrl, publishedAt, content: readEntryContent(entry.contentHtml, entry, sourceUrl) };
  }
  return {
    title,
    sourceUrl: createInlineItemUrl(new URL('/', feedUrl).href, title, publishedAt),
    publishedAt,
    content: readEmbeddedContent(entry.contentHtml ?? entry.summaryHtml, feedUrl) ?? {
      body: '',
      attachments: [],
    },
  };
}

/** Identifies entries by their links and never by guid, which some feeds repeat. */
export function extractFeedListing(resource: Resource, now: Date): ListingItem[] {
  const { entries } = readFeed(resource);
  assertWithinItemLimit(entries.length, resource.url);
  return entries.map((entry) => createItem(entry, resource.url, now));
}

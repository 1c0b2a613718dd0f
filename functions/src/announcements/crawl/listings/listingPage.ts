import type { CacheValidators, HttpResponse } from '../../../http/HttpClient';
import { SpamContentError, UnexpectedContentError } from '../../../sources/errors';
import type { Article, ListingItem } from '../../article';
import { EXTRACTOR_VERSION } from '../../extraction/contentHash';
import { extractListing } from '../../extraction/extractListing';
import { detectListingFormat } from '../../extraction/listingFormat';
import { computeFingerprint, MAX_URL_LENGTH, sanitizeArticle } from '../content/articleContent';
import { fetchPage } from '../content/fetchPage';
import { isSpam } from '../content/spam';
import type { CrawlRun } from '../CrawlRun';
import { getItemKey } from '../state/storedItem';
import type { CrawlSource } from './crawlSource';

export interface ListedItem extends Omit<ListingItem, 'sourceUrl' | 'content'> {
  key: string;
  url: string;
  /** Set when the listing carries the whole announcement. */
  article?: Article;
  /** Changes with `article` and with the extractor version. */
  hash?: string;
}

export interface ListingPage {
  response: HttpResponse;
  items: ListedItem[];
}

const WORDPRESS_FIELDS = '_fields=date,date_gmt,link,title,content';

export function getRequestUrl({ format, url }: CrawlSource): string {
  return format === 'wordpress' ? `${url}${url.includes('?') ? '&' : '?'}${WORDPRESS_FIELDS}` : url;
}

export function isDatedListing(items: readonly ListedItem[]): boolean {
  return items.filter(({ publishedAt }) => publishedAt).length > items.length / 2;
}

/** On a page whose dated list is empty, the extractor can find another group of links, such as a menu. */
export function isOtherLinkGroup({ items }: ListingPage, knownKeys: ReadonlySet<string>): boolean {
  return items.every(({ key, publishedAt }) => !publishedAt && !knownKeys.has(key));
}

function createListedItem({ sourceUrl, content, ...fields }: ListingItem, federationId: string): ListedItem {
  const article = content && sanitizeArticle({ ...fields, ...content });
  const hash = article && `${EXTRACTOR_VERSION}:${computeFingerprint(article)}`;
  return { ...fields, key: getItemKey(federationId, sourceUrl), url: sourceUrl, article, hash };
}

/** Returns the items of one page without spam, or `undefined` when `validators` still match. */
export async function readListingPage(
  { source, url, validators }: { source: CrawlSource; url: string; validators?: CacheValidators },
  run: CrawlRun,
): Promise<ListingPage | undefined> {
  const needsRendering = source.format === 'rendered';
  const response = await fetchPage({ url, kind: 'page', needsRendering, validators }, run);
  if (!response) return undefined;
  if (source.format !== 'html' && !needsRendering && detectListingFormat(response) === 'html') {
    throw new UnexpectedContentError(
      `Response from ${url} is HTML, but the source has format=${source.format}`,
    );
  }

  const fieldMapping = source.format === 'json' ? source.fieldMapping : undefined;
  const allItems = extractListing(response, { now: run.now, fieldMapping });
  const genuineItems = allItems.filter(({ title, content }) => !isSpam(title, content?.body));
  const spamCount = allItems.length - genuineItems.length;
  if (spamCount > genuineItems.length) {
    throw new SpamContentError(`Listing ${url} has spamCount=${spamCount} of itemCount=${allItems.length}`);
  }
  if (spamCount > 0)
    run.logger.warn('Source serves spam', { federationId: run.federationId, url, spamCount });

  const items = genuineItems
    .filter(({ sourceUrl }) => sourceUrl.length <= MAX_URL_LENGTH)
    .map((item) => createListedItem(item, run.federationId));
  return { response, items };
}

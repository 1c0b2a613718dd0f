import { detectFileFormat } from '../../../documents/text/fileFormat';
import { loadHtml } from '../../../html/loadHtml';
import { getInlineText } from '../../../html/text';
import type { CacheValidators, Resource } from '../../../http/HttpClient';
import { SpamContentError, UnexpectedContentError } from '../../../sources/errors';
import type { Article } from '../../article';
import { getResourceKind } from '../../extraction/attachments';
import { readAnnouncement } from '../../extraction/readAnnouncement';
import { getTextKey, splitWords } from '../../extraction/titleText';
import type { CrawlRun } from '../CrawlRun';
import type { StoredItem } from '../state/storedItem';
import { sanitizeArticle } from './articleContent';
import { fetchPage } from './fetchPage';
import { isSpam } from './spam';
import { getWordOverlap } from './wordOverlap';

export interface ItemPage {
  /** The URL after redirects. */
  url: string;
  article: Article;
  validators: CacheValidators;
}

const MAX_NOTICE_LENGTH = 400;
const MIN_WORD_OVERLAP = 0.5;

/** Folded wording of the maintenance and error pages that sites serve with HTTP 200. */
const ERROR_NOTICES = [
  /\b(site|sitemiz|sitemizde|sayfamiz) (\w+ ){0,4}(bakim|yapim asamasinda)|\bbakim modu/,
  /\b(sayfa|icerik|kayit|haber|duyuru) bulunama|\bbir hata olustu/,
  /\b(under|scheduled) maintenance|\bpage not found|\bdatabase connection|\baccount (has been )?suspended/,
];

function mentionsTitle(page: Resource, title: string): boolean {
  const $ = loadHtml(page);
  const pageWords = new Set(splitWords(`${$('title').text()} ${getInlineText($('body').toArray())}`));
  const titleWords = splitWords(title);
  return titleWords.filter((word) => pageWords.has(word)).length >= titleWords.length * MIN_WORD_OVERLAP;
}

function isUnrelatedPage(page: Resource, { body, attachments }: Article, item: StoredItem): boolean {
  if (detectFileFormat(page) !== 'html' || (item.contentRoute && body === item.body)) return false;
  const isNotice = body.length <= MAX_NOTICE_LENGTH && attachments.length === 0;
  if (isNotice && ERROR_NOTICES.some((pattern) => pattern.test(getTextKey(body)))) return true;
  const isSuspect = isNotice || getWordOverlap(body, item.body) < MIN_WORD_OVERLAP;
  return isSuspect && !mentionsTitle(page, item.announcement.title);
}

/**
 * Reads the page or file of `item`, and rejects when the response is something else. Resolves to `undefined`
 * when `validators` still match.
 */
export async function readItemPage(
  item: StoredItem,
  run: CrawlRun,
  { url = item.announcement.sourceUrl, validators }: { url?: string; validators?: CacheValidators } = {},
): Promise<ItemPage | undefined> {
  const kind = getResourceKind(url);
  const needsRendering = item.needsRendering && kind === 'page';
  const response = await fetchPage({ url, kind, needsRendering, validators }, run);
  if (!response) return undefined;

  const listingTitle = item.announcement.title;
  const article = sanitizeArticle(await readAnnouncement(response, { now: run.now, listingTitle }));
  if (isSpam(article.title, article.body)) throw new SpamContentError(`Page ${url} is gambling spam`);
  if (isUnrelatedPage(response, article, item)) {
    throw new UnexpectedContentError(`Page ${url} does not show the announcement with title=${listingTitle}`);
  }
  return { url: response.url, article, validators: response.validators };
}

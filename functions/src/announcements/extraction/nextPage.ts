import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { isAssistiveText } from '../../html/contentFilter';
import { findClosest, getElementNames, getParentElement } from '../../html/dom';
import { extractLinks, getBaseUrl, resolveUrl, type Link } from '../../html/links';
import { loadHtml } from '../../html/loadHtml';
import { getInlineText } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import type { Resource } from '../../http/HttpClient';
import { foldAligned } from '../../text/alignedFolding';
import { readFeed } from './feedListing';
import { parseJson, readFields } from './jsonListing';
import { detectListingFormat } from './listingFormat';
import { findPageParameter, getFirstPageUrl, getPageNumber } from './pageNumber';

const NEXT_LABEL_PATTERN =
  /^(sonraki( sayfa)?|ileri|next( page)?|(daha )?eski (yazilar|haberler|duyurular)|older (posts|entries))\W*$/;
const LAST_LABEL_PATTERN = /\b(son|last)\b/;
const NEXT_SYMBOLS = ['›', '>', '→', '❯'];
/** Beside page numbers these mean the last page, so they are tried after everything else. */
const AMBIGUOUS_NEXT_SYMBOLS = ['»', '>>'];
/** Their arrows and numbers select a month or a slide. */
const OTHER_CONTROL_PATTERN = /calendar|takvim|carousel|slider|swiper/;

const MAX_PAGE_LABEL_LENGTH = 30;
const CURRENT_PAGE_SELECTOR = '[aria-current], .active, .current, .selected, .aktif';
const JSON_NEXT_PAGE_PATHS = ['next', 'next_page_url', 'nextPageUrl', 'links.next', 'data.next_page_url'];

function incrementPageParameter(pageUrl: string, defaultParameter?: string): string | undefined {
  const url = new URL(pageUrl);
  const parameter = findPageParameter(url) ?? defaultParameter;
  if (!parameter) return undefined;
  url.searchParams.set(parameter, String((getPageNumber(url) ?? 1) + 1));
  return url.href;
}

function findNextJsonPage(resource: Resource): string | undefined {
  const json = parseJson(resource);
  if (Array.isArray(json) && json.length === 0) return undefined;
  const declaredHref = readFields(json, JSON_NEXT_PAGE_PATHS).find((value) => /[/?]/.test(value));
  const isWordPress = readFields(json, ['0.title.rendered']).length > 0;
  return (
    resolveUrl(declaredHref, resource.url) ??
    incrementPageParameter(resource.url, isWordPress ? 'page' : undefined)
  );
}

function findNextFeedPage(resource: Resource): string | undefined {
  const { entries, nextPageHref, generator = '' } = readFeed(resource);
  if (nextPageHref) return resolveUrl(nextPageHref, resource.url);
  const isWordPress = entries.length > 0 && /wordpress/i.test(generator);
  return isWordPress ? incrementPageParameter(resource.url, 'paged') : undefined;
}

function getSiteHost(url: string): string {
  return new URL(url).host.replace(/^www\./, '');
}

function getLabels({ text, element }: Link): string[] {
  return [text, element.attribs.title ?? '', element.attribs['aria-label'] ?? ''].map(foldAligned);
}

/** Pagers put their class names on the link or on its list item. */
function getControlNames(element: Element): string {
  const parent = getParentElement(element);
  return `${getElementNames(element)} ${parent?.name === 'li' ? getElementNames(parent) : ''}`;
}

function isOtherControl(link: Link): boolean {
  if ([...getLabels(link), getControlNames(link.element)].some((label) => LAST_LABEL_PATTERN.test(label))) {
    return !/^\d+$/.test(link.text);
  }
  const isControl = (element: Element) =>
    element.name !== 'body' && OTHER_CONTROL_PATTERN.test(getElementNames(element));
  return findClosest(link.element, isControl) !== undefined;
}

/** Returns the number that the pager highlights. */
function findCurrentPageLabel($: CheerioAPI): number | undefined {
  const label = $(CURRENT_PAGE_SELECTOR)
    .toArray()
    .filter((element) => getTextStatistics(element).plainTextLength <= MAX_PAGE_LABEL_LENGTH)
    .map((element) => getInlineText(element, isAssistiveText))
    .findLast((text) => /^\d{1,3}$/.test(text));
  return label ? Number(label) : undefined;
}

function findNextHtmlPage(resource: Resource): string | undefined {
  const $ = loadHtml(resource);
  const declaredUrl = resolveUrl(
    $('link[rel~=next], a[rel~=next]').attr('href'),
    getBaseUrl($, resource.url),
  );
  if (declaredUrl) return declaredUrl;

  const links = extractLinks($, resource.url).filter(
    ({ url }) => getSiteHost(url) === getSiteHost(resource.url),
  );
  const nextPageNumber = (getPageNumber(new URL(resource.url)) ?? 1) + 1;
  const nextPageLabel = String(Math.max(findCurrentPageLabel($) ?? nextPageNumber - 1, 1) + 1);
  const rules: ((link: Link) => boolean)[] = [
    (link) => getLabels(link).some((label) => NEXT_LABEL_PATTERN.test(label)),
    ({ text }) => NEXT_SYMBOLS.includes(text),
    ({ text }) => text === nextPageLabel,
    ({ url }) =>
      getPageNumber(new URL(url)) === nextPageNumber &&
      getFirstPageUrl(url).pathname === getFirstPageUrl(resource.url).pathname,
    ({ text, element }) => AMBIGUOUS_NEXT_SYMBOLS.includes(text) || /\bnext\b/.test(getControlNames(element)),
  ];
  // The pager follows the items, whose row numbers and day badges can be links too.
  const matches = rules.map((isMatch) => links.findLast((link) => isMatch(link) && !isOtherControl(link)));
  return matches.find(Boolean)?.url;
}

const NEXT_PAGE_FINDERS = { json: findNextJsonPage, feed: findNextFeedPage, html: findNextHtmlPage };

/** Returns the URL of the page with older items. For WordPress it can lie past the last page. */
export function findNextPageUrl(resource: Resource): string | undefined {
  const nextPageUrl = NEXT_PAGE_FINDERS[detectListingFormat(resource)](resource);
  return nextPageUrl === resource.url ? undefined : nextPageUrl;
}

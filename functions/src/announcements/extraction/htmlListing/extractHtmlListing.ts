import type { Element } from 'domhandler';
import type { Region } from '../../../html/boilerplate';
import { listElements } from '../../../html/dom';
import { getBaseUrl } from '../../../html/links';
import { loadHtml } from '../../../html/loadHtml';
import type { Resource } from '../../../http/HttpClient';
import type { ListingItem } from '../../article';
import { groupByKey } from '../collections';
import { isApproximateDate } from '../dateline';
import { assertWithinItemLimit } from '../errors';
import { createInlineItemUrl } from '../inlineItemUrl';
import { parseFirstTime } from '../publicationTime';
import { readCandidateItems, type CandidateItem } from './candidateItems';
import { readInlineContent } from './inlineContent';
import { findRepeatedGroups, getBlockRegion, listExtendedBlocks } from './itemBlocks';
import { scoreList } from './listScore';
import { findContinuationItems, findFeaturedItems } from './unlistedItems';

/** Reads `group` as it is and, when its items lack a date or a link, also with the nodes between them. */
function readCandidateLists(group: Element[], baseUrl: string): CandidateItem[][] {
  const items = readCandidateItems(
    group.map((element) => ({ element, siblingNodes: [] })),
    baseUrl,
  );
  if (items.length > 0 && items.every(({ url, dateText }) => url && dateText)) return [items];
  return [items, ...listExtendedBlocks(group).map((blocks) => readCandidateItems(blocks, baseUrl))];
}

function getGroupRegion([element]: Element[]): Region | undefined {
  return element && getBlockRegion(element);
}

/** Returns the plausible lists of announcements, best first. */
function rankLists(groups: Element[][], pageUrl: string, baseUrl: string): CandidateItem[][] {
  return groups
    .flatMap((group) => readCandidateLists(group, baseUrl))
    .map((items) => ({ items, score: scoreList(items, pageUrl) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ items }) => items);
}

function findLists(rootElements: Element[], pageUrl: string, baseUrl: string): CandidateItem[][] {
  const groups = findRepeatedGroups(rootElements).flatMap((group) => groupByKey(group, getBlockRegion));
  // Menus hold most of a page's groups, and none of them outranks a dated list elsewhere.
  const lists = rankLists(
    groups.filter((group) => getGroupRegion(group) !== 'navigation'),
    pageUrl,
    baseUrl,
  );
  const datedItemCount = lists[0]?.filter(({ dateText }) => dateText).length ?? 0;
  return datedItemCount > 1 ? lists : rankLists(groups, pageUrl, baseUrl);
}

interface ListingPage {
  url: string;
  baseUrl: string;
  /** Every element, in document order. */
  elements: Element[];
}

function findItems({ url, baseUrl, elements }: ListingPage, now: Date): CandidateItem[] {
  const rootElements = elements.filter(({ name }) => name === 'body');
  const [listItems = [], ...otherLists] = findLists(rootElements, url, baseUrl);
  const listStartIndex = elements.findIndex((element) => element === listItems[0]?.block.element);
  const precedingElements = new Set(elements.slice(0, listStartIndex));
  const otherItems = otherLists.flat();
  const precedingItems = otherItems.filter(({ block }) => precedingElements.has(block.element));
  return [
    ...findFeaturedItems(listItems, precedingItems, now),
    ...listItems,
    ...findContinuationItems(listItems, otherItems),
  ];
}

function createListingItem(item: CandidateItem, page: ListingPage, now: Date): ListingItem {
  const { title, url, dateText } = item;
  const publishedAt = parseFirstTime([dateText], now);
  const isDateApproximate = dateText && isApproximateDate(dateText) ? true : undefined;
  if (url) return { title, sourceUrl: url, publishedAt, isDateApproximate };
  const sourceUrl = createInlineItemUrl(page.url, title, isDateApproximate ? undefined : publishedAt);
  const content = readInlineContent(item, page.elements, page.baseUrl);
  return { title, sourceUrl, publishedAt, isDateApproximate, content };
}

/** Finds the page's repeated item block by its structure, without selectors for any site. */
export function extractHtmlListing(resource: Resource, now: Date): ListingItem[] {
  const { url } = resource;
  const $ = loadHtml(resource);
  const page = { url, baseUrl: getBaseUrl($, url), elements: listElements($.root().toArray()) };
  const items = findItems(page, now);
  assertWithinItemLimit(items.length, url);
  return items.map((item) => createListingItem(item, page, now));
}

import type { Element } from 'domhandler';
import { getRegion } from '../../../html/boilerplate';
import { readContentLines } from '../../../html/contentLines';
import { getParentElement, listElements } from '../../../html/dom';
import { getBaseUrl } from '../../../html/links';
import { loadHtml } from '../../../html/loadHtml';
import type { Resource } from '../../../http/HttpClient';
import type { ArticleContent, ListingItem } from '../../article';
import { createContent, trimBodyLines } from '../articleContent';
import { groupByKey } from '../collections';
import { isApproximateDate } from '../dateline';
import { assertWithinItemLimit } from '../errors';
import { createInlineItemUrl } from '../inlineItemUrl';
import { parseFirstTime } from '../publicationTime';
import { readCandidateItems, type CandidateItem } from './candidateItems';
import { findFeaturedItems } from './featuredItems';
import { findRepeatedGroups, listExtendedBlocks } from './itemBlocks';
import { scoreList } from './listScore';

/** Reads `group` as it is and, when its items lack a date or a link, also with the nodes between them. */
function readCandidateLists(group: Element[], baseUrl: string): CandidateItem[][] {
  const items = readCandidateItems(
    group.map((element) => ({ element, siblingNodes: [] })),
    baseUrl,
  );
  if (items.length > 0 && items.every(({ url, dateText }) => url && dateText)) return [items];
  return [items, ...listExtendedBlocks(group).map((blocks) => readCandidateItems(blocks, baseUrl))];
}

function findItems(rootElements: Element[], pageUrl: string, baseUrl: string, now: Date): CandidateItem[] {
  const lists = findRepeatedGroups(rootElements)
    .flatMap((group) => groupByKey(group, (element) => getRegion(getParentElement(element) ?? element)))
    .flatMap((group) => readCandidateLists(group, baseUrl))
    .map((items) => ({ items, score: scoreList(items, pageUrl) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  const [listItems = [], ...otherLists] = lists.map(({ items }) => items);

  const elements = listElements(rootElements);
  const listStartIndex = elements.findIndex((element) => element === listItems[0]?.block.element);
  const precedingElements = new Set(elements.slice(0, listStartIndex));
  const precedingItems = otherLists.flat().filter(({ block }) => precedingElements.has(block.element));
  return [...findFeaturedItems(listItems, precedingItems, now), ...listItems];
}

function readInlineContent({ block, title, titleField }: CandidateItem, baseUrl: string): ArticleContent {
  const nodes = [block.element, ...block.siblingNodes];
  const lines = readContentLines(nodes);
  const titleText = titleField?.text ?? title;
  const titleIndex = lines.findIndex(({ text }) => text.includes(titleText) && !text.endsWith('.'));
  return createContent(trimBodyLines(lines.slice(titleIndex + 1), title), nodes, baseUrl);
}

function createListingItem(item: CandidateItem, pageUrl: string, baseUrl: string, now: Date): ListingItem {
  const { title, url, dateText } = item;
  const publishedAt = parseFirstTime([dateText], now);
  const isDateApproximate = dateText && isApproximateDate(dateText) ? true : undefined;
  if (url) return { title, sourceUrl: url, publishedAt, isDateApproximate };
  const sourceUrl = createInlineItemUrl(pageUrl, title, isDateApproximate ? undefined : publishedAt);
  return { title, sourceUrl, publishedAt, isDateApproximate, content: readInlineContent(item, baseUrl) };
}

/** Finds the page's repeated item block by its structure, without selectors for any site. */
export function extractHtmlListing(resource: Resource, now: Date): ListingItem[] {
  const $ = loadHtml(resource);
  const baseUrl = getBaseUrl($, resource.url);
  const items = findItems($.root().children().toArray(), resource.url, baseUrl, now);
  assertWithinItemLimit(items.length, resource.url);
  return items.map((item) => createListingItem(item, resource.url, baseUrl, now));
}

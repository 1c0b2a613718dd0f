import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { getOwnRegion, getRegion, type Region } from '../../../html/boilerplate';
import { getElementNames, getParentElement, isHeading, listElements } from '../../../html/dom';
import { NON_TEXT_TAGS } from '../../../html/text';
import { getTextStatistics } from '../../../html/textStatistics';
import { groupByKey } from '../collections';
import { MAX_LISTING_ITEM_COUNT } from '../errors';

/** An element with more links or descendants than this holds a list, and is not an item of one. */
const MAX_BLOCK_LINK_COUNT = 30;
const MAX_BLOCK_ELEMENT_COUNT = 3000;
/** Enough rows to tell that a listing exceeds the item limit, even at three rows per item. */
const MAX_GROUP_SIZE = 4 * MAX_LISTING_ITEM_COUNT;
const MAX_PAGER_TEXT_LENGTH = 20;

const SKIPPED_TAGS = new Set([...NON_TEXT_TAGS, 'thead', 'tfoot']);
/** Their class names tell rows apart (`odd`, `post-12`) more often than they tell lists apart. */
const ROW_TAGS = new Set(['li', 'tr', 'article']);
const STATE_CLASS_PATTERN = /^(odd|even|first|last|active|aktif|current|selected|show|sticky|featured)$/i;
const ITEM_NAME_PATTERN = /item|post|card|entry|duyuru|haber|news|announcement/;
const PAGER_HREF_PATTERN = /\b(paged?|sayfa)[=/]\d+\/?$/i;

/** The markup of one candidate item. */
export interface ItemBlock {
  element: Element;
  /** The item's other parts, when no element wraps them: a `<dt>` date, the paragraphs below a heading. */
  siblingNodes: AnyNode[];
}

/** Returns a text that is equal for elements that one template may have produced. */
export function getSignature({ name, attribs }: Element): string {
  if (!attribs.class || ROW_TAGS.has(name)) return name;
  const className = attribs.class.split(/\s+/).find((token) => token && !STATE_CLASS_PATTERN.test(token));
  return className ? `${name}.${className.replace(/\d+/g, '')}` : name;
}

/** The element's own names do not count, because `menu-item` and `slide` also style real lists. */
export function getBlockRegion(element: Element): Region {
  return getRegion(getParentElement(element) ?? element);
}

function countLinks(element: Element): number {
  const { pageLinkCount, fileLinkCount } = getTextStatistics(element);
  return pageLinkCount + fileLinkCount;
}

function hasItemSize(element: Element): boolean {
  return (
    countLinks(element) <= MAX_BLOCK_LINK_COUNT &&
    getTextStatistics(element).elementCount <= MAX_BLOCK_ELEMENT_COUNT
  );
}

function hasContent(element: Element): boolean {
  return (
    !SKIPPED_TAGS.has(element.name) && countLinks(element) + getTextStatistics(element).plainTextLength > 0
  );
}

function isRepeated(group: Element[]): boolean {
  return group.some((element, index) => element.parent === group[index + 1]?.parent);
}

/** A list of one item shows no repetition, so the item's own markup must identify it. */
function isSingleItem([element, ...others]: Element[]): boolean {
  if (!element || others.length > 0) return false;
  return ROW_TAGS.has(element.name) || ITEM_NAME_PATTERN.test(getElementNames(element));
}

/**
 * Returns the groups of elements that one template may have produced. Elements with equal signatures under
 * equal ancestors form one group, so the cards of a grid stay together across its rows.
 */
export function findRepeatedGroups(parents: Element[]): Element[][] {
  const children = parents.flatMap((parent) => parent.children.filter(isTag)).filter(hasContent);
  return groupByKey(children, ({ name }) => name).flatMap((tagGroup) => {
    const signatureGroups = groupByKey(tagGroup, getSignature);
    // Rows can also alternate between class names, as `left` and `right` do in a timeline.
    const groups = signatureGroups.length > 1 ? [...signatureGroups, tagGroup] : signatureGroups;
    const candidateGroups = groups
      .filter((group) => isRepeated(group) || isSingleItem(group))
      .map((group) => group.filter(hasItemSize).slice(0, MAX_GROUP_SIZE));
    return [...candidateGroups, ...signatureGroups.flatMap(findRepeatedGroups)];
  });
}

type Direction = 'prev' | 'next';

function isPager(element: Element): boolean {
  const { plainTextLength, pageLinkCount } = getTextStatistics(element);
  if (pageLinkCount === 0 || plainTextLength > MAX_PAGER_TEXT_LENGTH) return false;
  return listElements([element]).some(({ attribs }) => PAGER_HREF_PATTERN.test(attribs.href ?? ''));
}

function endsList(node: AnyNode): boolean {
  return isTag(node) && (getOwnRegion(node) !== 'content' || isPager(node));
}

function listSiblingsUntil(element: Element, direction: Direction, members: Set<AnyNode>) {
  const nodes: AnyNode[] = [];
  let node = element[direction];
  for (; node && !members.has(node) && !endsList(node); node = node[direction]) nodes.push(node);
  return { element, nodes, isBetweenMembers: node !== null && members.has(node) };
}

function extendBlocks(members: Element[], direction: Direction): ItemBlock[] {
  const memberSet = new Set(members);
  const gaps = members.map((member) => listSiblingsUntil(member, direction, memberSet));
  // The outermost item gets no more nodes than the others, unless it is free text below a heading.
  const maxNodeCount = gaps.reduce(
    (count, gap) => (gap.isBetweenMembers ? Math.max(count, gap.nodes.length) : count),
    0,
  );
  return gaps.map(({ element, nodes }) => {
    const siblingNodes = isHeading(element) ? nodes : nodes.slice(0, maxNodeCount);
    return { element, siblingNodes: direction === 'prev' ? siblingNodes.reverse() : siblingNodes };
  });
}

function hasSiblingContent({ siblingNodes }: ItemBlock): boolean {
  return siblingNodes.some((node) => (isTag(node) ? hasContent(node) : isText(node) && node.data.trim()));
}

/** Where headings stand between the links, the headings start the items. */
function isCutAcrossSections(blocks: ItemBlock[]): boolean {
  const hasSiblingHeading = ({ element, siblingNodes }: ItemBlock) =>
    !isHeading(element) && siblingNodes.filter(isTag).some(isHeading);
  return blocks.filter(hasSiblingHeading).length > blocks.length / 2;
}

/** Returns the ways to cut the markup around `group` into blocks that include the nodes between its members. */
export function listExtendedBlocks(group: Element[]): ItemBlock[][] {
  const members = group.filter((element) => isHeading(element) || countLinks(element) > 0);
  if (!isRepeated(members)) return [];
  const directions: Direction[] = ['next', 'prev'];
  return directions
    .map((direction) => extendBlocks(members, direction))
    .filter((blocks) => blocks.some(hasSiblingContent) && !isCutAcrossSections(blocks));
}

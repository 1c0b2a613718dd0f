import { isTag, type AnyNode, type Element } from 'domhandler';
import { getElementNames, isHeading } from '../../../html/dom';
import { NON_TEXT_TAGS } from '../../../html/text';
import { getTextStatistics } from '../../../html/textStatistics';
import { groupByKey } from '../collections';

/** An element with more links than this holds a list, and is not an item of one. */
const MAX_BLOCK_LINK_COUNT = 30;

const SKIPPED_TAGS = new Set([...NON_TEXT_TAGS, 'thead', 'tfoot']);
/** Their class names tell rows apart (`odd`, `post-12`) more often than they tell lists apart. */
const ROW_TAGS = new Set(['li', 'tr', 'article']);
const STATE_CLASS_PATTERN = /^(odd|even|first|last|active|aktif|current|selected|show|sticky|featured)$/i;
const ITEM_NAME_PATTERN = /item|post|card|entry|duyuru|haber|news|announcement/;

/** The markup of one candidate item. */
export interface ItemBlock {
  element: Element;
  /** The item's other parts, when no element wraps them: a `<dt>` date, the paragraphs below a heading. */
  siblingNodes: AnyNode[];
}

function getSignature({ name, attribs }: Element): string {
  if (!attribs.class || ROW_TAGS.has(name)) return name;
  const className = attribs.class.split(/\s+/).find((token) => token && !STATE_CLASS_PATTERN.test(token));
  return className ? `${name}.${className.replace(/\d+/g, '')}` : name;
}

function countLinks(element: Element): number {
  const { pageLinkCount, fileLinkCount } = getTextStatistics(element);
  return pageLinkCount + fileLinkCount;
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
      .map((group) => group.filter((element) => countLinks(element) <= MAX_BLOCK_LINK_COUNT));
    return [...candidateGroups, ...signatureGroups.flatMap(findRepeatedGroups)];
  });
}

function listSiblingsUntil(
  element: Element,
  direction: 'prev' | 'next',
  boundaries: Set<AnyNode>,
): AnyNode[] {
  const siblings: AnyNode[] = [];
  for (let node = element[direction]; node && !boundaries.has(node); node = node[direction])
    siblings.push(node);
  return direction === 'prev' ? siblings.reverse() : siblings;
}

/** Returns the ways to cut the markup around `group` into blocks that include the nodes between its members. */
export function listExtendedBlocks(group: Element[]): ItemBlock[][] {
  const members = group.filter((element) => isHeading(element) || countLinks(element) > 0);
  if (!isRepeated(members)) return [];
  const boundaries = new Set<AnyNode>(members);
  const directions = members.every(isHeading) ? (['next'] as const) : (['next', 'prev'] as const);
  return directions.map((direction) =>
    members.map((element) => ({ element, siblingNodes: listSiblingsUntil(element, direction, boundaries) })),
  );
}

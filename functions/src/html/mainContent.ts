import type { CheerioAPI } from 'cheerio';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { isNonContent } from './contentFilter';
import { readContentLines } from './contentLines';
import { memoizeByElement } from './dom';
import { joinLines, NON_TEXT_TAGS } from './text';
import { getTextStatistics } from './textStatistics';

/** The share of its parent's text that makes a child the container of the content. */
const MIN_DOMINANT_TEXT_SHARE = 0.8;
/** More text than this beside the dominant child is content too. */
const MAX_DISCARDED_TEXT_LENGTH = 300;

const CONTAINER_TAGS = new Set('html body form div main section article center table tbody tr td'.split(' '));

const getElementContentLength: (element: Element) => number = memoizeByElement((element) => {
  if (NON_TEXT_TAGS.has(element.name) || isNonContent(element)) return 0;
  return sumContentLengths(element.children);
});

function getContentLength(node: AnyNode): number {
  if (isText(node)) return node.data.trim().length;
  return isTag(node) ? getElementContentLength(node) : 0;
}

function sumContentLengths(nodes: AnyNode[]): number {
  return nodes.reduce((sum, node) => sum + getContentLength(node), 0);
}

function findContentContainer(nodes: AnyNode[]): Element | undefined {
  const contentNodes = nodes.filter((node) => getContentLength(node) > 0);
  const containers = contentNodes.filter(isTag).filter(({ name }) => CONTAINER_TAGS.has(name));
  const mainContainer = containers.find((container) => getTextStatistics(container).hasMainElement);
  if (mainContainer) return mainContainer;
  if (containers.length < contentNodes.length) return undefined;

  const totalLength = sumContentLengths(containers);
  const minLength = Math.max(totalLength * MIN_DOMINANT_TEXT_SHARE, totalLength - MAX_DISCARDED_TEXT_LENGTH);
  return containers.find((container) => getContentLength(container) >= minLength);
}

/** Returns the children of the innermost element that holds nearly all text outside the boilerplate. */
export function findMainContent($: CheerioAPI): AnyNode[] {
  let nodes: AnyNode[] = $.root().contents().toArray();
  for (let container = findContentContainer(nodes); container; container = findContentContainer(nodes)) {
    nodes = container.children;
  }
  return nodes;
}

/** Returns the page's own text, one paragraph per line, without menus, counters or share bars. */
export function extractMainText($: CheerioAPI): string {
  return joinLines(readContentLines(findMainContent($)));
}

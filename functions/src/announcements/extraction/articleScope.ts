import { isTag, type AnyNode, type Element } from 'domhandler';
import { getRegion, MIN_MENU_LINK_COUNT } from '../../html/boilerplate';
import { isNonContent } from '../../html/contentFilter';
import { readContentLines } from '../../html/contentLines';
import { findClosest, getElementNames, getParentElement, listElements, listSiblings } from '../../html/dom';
import { joinLines, type TextLine } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import { extractFiles, extractImages } from './attachments';
import { isProseLine } from './metadataLines';
import { findHighestScoring } from './collections';

/** This many short lines are a list or a table, and not a byline. */
const MIN_BODY_LINE_COUNT = 5;
const MAX_BANNER_TEXT_LENGTH = 200;

const TEXT_CONTAINER_TAGS = new Set(['p', 'ul', 'ol', 'table']);
const BODY_NAME_PATTERN =
  /\b(entry|post|article|news|blog|haber|duyuru|detail|details|detay)-*(content|body|text|icerik|metin|metni)\b/;

/** The part of a page that holds an announcement. */
export interface ArticleScope {
  nodes: AnyNode[];
  lines: TextLine[];
  /** What stands above the title within the same container, in document order. */
  precedingNodes: AnyNode[];
}

/** The nodes that follow the title within one of its ancestors. */
interface Level {
  container: Element;
  nodes: AnyNode[];
  precedingNodes: AnyNode[];
}

/** Returns one level per ancestor of `titleNode`, innermost first. */
function listLevels(titleNode: AnyNode): Level[] {
  const levels: Level[] = [];
  let node = titleNode;
  for (let container = getParentElement(node); container; container = getParentElement(node)) {
    const precedingNodes = listSiblings(node, 'prev').reverse();
    levels.push({ container, nodes: narrowToMainElement(listSiblings(node, 'next')), precedingNodes });
    if (container.name === 'main') break;
    node = container;
  }
  return levels;
}

function narrowToMainElement(nodes: AnyNode[]): AnyNode[] {
  const container = nodes.filter(isTag).find((element) => getTextStatistics(element).hasMainElement);
  return container ? narrowToMainElement(container.children) : nodes;
}

function findBodyElement(nodes: AnyNode[]): Element | undefined {
  const bodyElements = listElements(
    nodes,
    (element) => TEXT_CONTAINER_TAGS.has(element.name) || isNonContent(element),
  ).filter(
    (element) =>
      element.attribs.itemprop === 'articleBody' || BODY_NAME_PATTERN.test(getElementNames(element)),
  );
  return findHighestScoring(bodyElements, (element) => getTextStatistics(element).plainTextLength);
}

/** True when the container also holds the site's menu, so that its other children are page sections. */
function isPageLevel({ container, precedingNodes }: Level): boolean {
  const linkCounts = precedingNodes.filter(isTag).map((element) => getTextStatistics(element).pageLinkCount);
  return container.name === 'body' || linkCounts.some((count) => count >= MIN_MENU_LINK_COUNT);
}

/** A page banner holds the title together with a slogan, a date or the breadcrumbs, and never the body. */
function isBanner({ container }: Level, lines: TextLine[]): boolean {
  const hasBody =
    getTextStatistics(container).fileLinkCount > 0 || joinLines(lines).length > MAX_BANNER_TEXT_LENGTH;
  return getRegion(container) !== 'content' && !hasBody;
}

/** Decides whether `level`, with its `lines`, continues the announcement that `scope` holds so far. */
function continuesScope(scope: ArticleScope, level: Level, lines: TextLine[], baseUrl: string): boolean {
  if (findClosest(level.container, ({ name }) => name === 'article')) return true;
  const proseLineCount = scope.lines.filter(isProseLine).length;
  if (proseLineCount > 1) return false;

  const hasBody =
    proseLineCount > 0 ||
    scope.lines.length >= MIN_BODY_LINE_COUNT ||
    extractFiles(scope.nodes, baseUrl).length + extractImages(scope.nodes, baseUrl).length > 0;
  if (!hasBody) return true;
  // One paragraph or an image beside the title is either the whole announcement or only its lead.
  if (findBodyElement(scope.nodes)) return false;
  if (findBodyElement(level.nodes)) return true;
  return !isPageLevel(level) && lines.some(isProseLine);
}

/** Drops the lines after an element that is named as the body: tags, an author box, a newsletter form. */
function trimAfterBodyElement({ nodes, lines }: ArticleScope): TextLine[] {
  const bodyElement = findBodyElement(nodes);
  if (!bodyElement) return lines;
  const isBodyPart = ({ attribs }: Element) =>
    attribs.class === bodyElement.attribs.class &&
    attribs.id === bodyElement.attribs.id &&
    attribs.itemprop === bodyElement.attribs.itemprop;
  const lastIndex = lines.findLastIndex(({ textNodes }) =>
    textNodes.some((node) => findClosest(node, isBodyPart)),
  );
  return lastIndex < 0 ? lines : lines.slice(0, lastIndex + 1);
}

/**
 * Widens from the title through its ancestors until they hold a body. Starting at the title keeps a short
 * announcement from losing to a longer text elsewhere on the page.
 */
export function findArticleScope(titleNode: AnyNode, baseUrl: string): ArticleScope {
  const scope: ArticleScope = { nodes: [], lines: [], precedingNodes: [] };
  for (const level of listLevels(titleNode)) {
    const lines = readContentLines(level.nodes);
    if (isBanner(level, lines)) {
      scope.precedingNodes = level.precedingNodes.concat(scope.precedingNodes, level.nodes);
      continue;
    }
    const isContinuation = continuesScope(scope, level, lines, baseUrl);
    if (!isContinuation && (isPageLevel(level) || lines.some(isProseLine))) break;
    // A level that does not continue the text can still hold the list of attachments.
    scope.nodes = scope.nodes.concat(level.nodes);
    if (isContinuation) scope.lines = scope.lines.concat(lines);
    if (!isPageLevel(level)) scope.precedingNodes = level.precedingNodes.concat(scope.precedingNodes);
  }
  return { ...scope, lines: trimAfterBodyElement(scope) };
}

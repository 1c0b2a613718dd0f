import type { AnyNode, Element } from 'domhandler';
import { isNonContent } from '../../../html/contentFilter';
import { readContentLines } from '../../../html/contentLines';
import { findClosest, listElements } from '../../../html/dom';
import type { ArticleContent } from '../../article';
import { createContent, trimBodyLines } from '../articleContent';
import type { CandidateItem } from './candidateItems';

function getTargetId({ attribs }: Element): string | undefined {
  return /^#(.+)/.exec(attribs['data-bs-target'] ?? attribs['data-target'] ?? attribs.href ?? '')?.[1];
}

/** Returns the content of the dialog that a control among `nodes` opens. */
function findDialogContent(nodes: AnyNode[], pageElements: Element[]): AnyNode[] | undefined {
  const targetId = listElements(nodes).map(getTargetId).find(Boolean);
  const dialog = targetId && pageElements.find(({ attribs }) => attribs.id === targetId);
  if (!dialog || !isNonContent(dialog)) return undefined;
  const dialogBody = listElements([dialog]).find(({ attribs }) => attribs.class?.includes('body'));
  return (dialogBody ?? dialog).children;
}

function isWithin(node: AnyNode, ancestor: AnyNode | undefined): boolean {
  return node === ancestor || findClosest(node, (element) => element === ancestor) !== undefined;
}

/** Reads the content of an item that has no page of its own. */
export function readInlineContent(
  { block, title, titleField }: CandidateItem,
  pageElements: Element[],
  baseUrl: string,
): ArticleContent {
  const blockNodes = [block.element, ...block.siblingNodes];
  const nodes = findDialogContent(blockNodes, pageElements) ?? blockNodes;
  const lines = readContentLines(nodes);
  const titleIndex = lines.findIndex(({ textNodes }) =>
    textNodes.some((node) => isWithin(node, titleField?.lastNode)),
  );
  return createContent(trimBodyLines(lines.slice(titleIndex + 1), title), nodes, baseUrl);
}

import { hasChildren, isTag, isText, type AnyNode, type Element, type Text } from 'domhandler';
import type { ElementPredicate } from './dom';

/** Their text content is code, a form value or a fallback that a browser does not display. */
export const NON_TEXT_TAGS = new Set(
  'head title script style noscript template svg iframe object canvas audio video select textarea'.split(' '),
);

export const BLOCK_TAGS = new Set(
  `address article aside blockquote body br caption center dd details dialog div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main marquee nav ol p pre section summary table
  tbody td tfoot th thead tr ul`.split(/\s+/),
);

/** A larger cell is page layout, and its line breaks are paragraph breaks. */
const MAX_DATA_CELL_LINE_COUNT = 4;

/** Soft hyphens, zero-width characters and the private-use glyphs of icon fonts. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ue000-\uf8ff]/g;

/** A paragraph, heading, list item or table row. */
export interface TextLine {
  text: string;
  textNodes: Text[];
}

export function normalizeWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize('NFC');
}

export function joinLines(lines: TextLine[], separator = '\n'): string {
  return lines.map(({ text }) => text).join(separator);
}

function isDataCell(lines: TextLine[]): boolean {
  return lines.length <= MAX_DATA_CELL_LINE_COUNT && lines.every(({ text }) => !text.includes('\t'));
}

function readRow(row: Element, isExcluded?: ElementPredicate): TextLine[] {
  const cells = row.children.map((cell) => readLines([cell], isExcluded)).filter((lines) => lines.length > 0);
  if (cells.length < 2 || !cells.every(isDataCell)) return cells.flat();
  const text = cells.map((lines) => joinLines(lines, ' ')).join('\t');
  return [{ text, textNodes: cells.flat().flatMap(({ textNodes }) => textNodes) }];
}

/** Returns the non-blank lines of `nodes`, without the subtrees that `isExcluded` matches. */
export function readLines(nodes: AnyNode[], isExcluded?: ElementPredicate): TextLine[] {
  const lines: TextLine[] = [];
  let textNodes: Text[] = [];

  function endLine(): void {
    if (textNodes.length === 0) return;
    const text = normalizeWhitespace(textNodes.map(({ data }) => data).join(''));
    if (text) lines.push({ text, textNodes });
    textNodes = [];
  }

  function visitElement(element: Element): void {
    if (NON_TEXT_TAGS.has(element.name) || isExcluded?.(element)) return;
    if (element.name !== 'tr') return element.children.forEach(visitNode);
    for (const line of readRow(element, isExcluded)) lines.push(line);
  }

  function visitNode(node: AnyNode): void {
    if (isText(node)) {
      if (textNodes.length > 0 || /\S/.test(node.data)) textNodes.push(node);
    } else if (isTag(node)) {
      const isBlock = BLOCK_TAGS.has(node.name);
      if (isBlock) endLine();
      visitElement(node);
      if (isBlock) endLine();
    } else if (hasChildren(node)) {
      node.children.forEach(visitNode);
    }
  }

  nodes.forEach(visitNode);
  endLine();
  return lines;
}

/** Returns NFC text with one paragraph, list item or table row per line. A tab separates table cells. */
export function getBlockText(nodes: AnyNode | AnyNode[]): string {
  return joinLines(readLines([nodes].flat()));
}

/** Returns NFC text on one line. */
export function getInlineText(nodes: AnyNode | AnyNode[], isExcluded?: ElementPredicate): string {
  return joinLines(readLines([nodes].flat(), isExcluded), ' ').replaceAll('\t', ' ');
}

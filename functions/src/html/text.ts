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

/** Soft hyphens, zero-width characters, the private-use glyphs of icon fonts, and control characters. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ue000-\uf8ff]|[^\P{Cc}\s]/gu;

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

interface LineReader {
  lines: TextLine[];
  /** The text nodes of the unfinished line. */
  textNodes: Text[];
  isExcluded?: ElementPredicate;
}

function endLine(reader: LineReader): void {
  const { textNodes } = reader;
  if (textNodes.length === 0) return;
  const text = normalizeWhitespace(textNodes.reduce((rawText, { data }) => rawText + data, ''));
  if (text) reader.lines.push({ text, textNodes });
  reader.textNodes = [];
}

function readElement(element: Element, reader: LineReader): void {
  if (NON_TEXT_TAGS.has(element.name) || reader.isExcluded?.(element)) return;
  if (element.name !== 'tr') return readNodes(element.children, reader);
  for (const line of readRow(element, reader.isExcluded)) reader.lines.push(line);
}

function readNodes(nodes: AnyNode[], reader: LineReader): void {
  for (const node of nodes) {
    if (isText(node)) {
      if (reader.textNodes.length > 0 || /\S/.test(node.data)) reader.textNodes.push(node);
    } else if (isTag(node)) {
      const isBlock = BLOCK_TAGS.has(node.name);
      if (isBlock) endLine(reader);
      readElement(node, reader);
      if (isBlock) endLine(reader);
    } else if (hasChildren(node)) {
      readNodes(node.children, reader);
    }
  }
}

/** Returns the non-blank lines of `nodes`, without the subtrees that `isExcluded` matches. */
export function readLines(nodes: AnyNode[], isExcluded?: ElementPredicate): TextLine[] {
  const reader: LineReader = { lines: [], textNodes: [], isExcluded };
  readNodes(nodes, reader);
  endLine(reader);
  return reader.lines;
}

/** Returns NFC text with one paragraph, list item or table row per line. A tab separates table cells. */
export function getBlockText(nodes: AnyNode | AnyNode[]): string {
  return joinLines(readLines(Array.isArray(nodes) ? nodes : [nodes]));
}

/** Returns NFC text on one line. */
export function getInlineText(nodes: AnyNode | AnyNode[], isExcluded?: ElementPredicate): string {
  const lines = readLines(Array.isArray(nodes) ? nodes : [nodes], isExcluded);
  return joinLines(lines, ' ').replaceAll('\t', ' ');
}

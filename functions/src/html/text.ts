import { hasChildren, isTag, isText, type AnyNode } from 'domhandler';

/** Their text content is code, a form value or a fallback that a browser does not display. */
export const NON_TEXT_TAGS = new Set(
  'head script style noscript template svg iframe object canvas audio video select textarea'.split(' '),
);

export const BLOCK_TAGS = new Set(
  `address article aside blockquote body br caption center dd details dialog div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main marquee nav ol p pre section summary table
  tbody tfoot thead tr ul`.split(/\s+/),
);

export const CELL_TAGS = new Set(['td', 'th']);

/** A longer row is page layout, and the line breaks in its cells are paragraph breaks. */
const MAX_DATA_ROW_LENGTH = 300;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff\ue000-\uf8ff]/g;

export function normalizeWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

function serializeRow(cellNodes: AnyNode[]): string {
  const cells = cellNodes.map((node) => serializeNode(node).trim()).filter(Boolean);
  const isDataRow = cells.length > 1 && cells.every((cell) => cell.length <= MAX_DATA_ROW_LENGTH);
  return isDataRow ? cells.map((cell) => cell.replaceAll('\n', ' ')).join('\t') : cells.join('\n');
}

function serializeNode(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, ' ');
  if (!hasChildren(node)) return '';
  const tagName = isTag(node) ? node.name : '';
  if (NON_TEXT_TAGS.has(tagName)) return '';
  const text = tagName === 'tr' ? serializeRow(node.children) : serializeNodes(node.children);
  return BLOCK_TAGS.has(tagName) || CELL_TAGS.has(tagName) ? `\n${text}\n` : text;
}

function serializeNodes(nodes: AnyNode | AnyNode[]): string {
  if (!Array.isArray(nodes)) return serializeNode(nodes);
  let text = '';
  for (const node of nodes) text += serializeNode(node);
  return text;
}

/** Returns NFC text with one paragraph, list item or table row per line. A tab separates table cells. */
export function getBlockText(nodes: AnyNode | AnyNode[]): string {
  return serializeNodes(nodes)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ {2,}/g, ' ')
    .replace(/ ?\t ?/g, '\t')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n')
    .normalize('NFC');
}

/** Returns NFC text on one line. */
export function getInlineText(nodes: AnyNode | AnyNode[]): string {
  return normalizeWhitespace(serializeNodes(nodes));
}

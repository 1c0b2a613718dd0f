import { isText, type AnyNode, type Element } from 'domhandler';
import { listElements } from '../../../html/dom';
import { getLinkUrl, resolveUrl } from '../../../html/links';
import { readTextFields, type TextField } from '../textFields';
import { getTextKey } from '../titleText';
import type { ItemBlock } from './itemBlocks';

const MAX_FIELD_COUNT = 40;
const MIN_BODY_TEXT_LENGTH = 40;
/** A link with this much text beside it is part of a sentence. */
const MIN_SURROUNDING_PROSE_LENGTH = 15;

const SHARE_URL_PATTERN =
  /(facebook|twitter|\bx|linkedin|pinterest|whatsapp|telegram)\.(com|me)\/(shar|intent|dialog|pin\/create|send)|\/\/(wa|t)\.me\/|[?&]share=/;
const SCRIPTED_URL_PATTERN = /(?:location(?:\.href)?\s*=|window\.open\()\s*['"]([^'"]+)['"]/;

export interface BlockLink {
  url: string;
  element: Element;
  isInProse: boolean;
}

export interface BlockField extends TextField {
  textKey: string;
  /** True for a field of `siblingNodes`. */
  isSibling: boolean;
}

/** Everything that the choice of an item's title, URL and date draws on. */
export interface BlockContent extends ItemBlock {
  fields: BlockField[];
  links: BlockLink[];
  /** `title`, `aria-label` and `alt` values, which often hold the title in full. */
  attributeTexts: string[];
}

function getScriptedUrl({ attribs }: Element, baseUrl: string): string | undefined {
  return resolveUrl(attribs.onclick && SCRIPTED_URL_PATTERN.exec(attribs.onclick)?.[1], baseUrl);
}

/** True for a link such as `/duyurular#panel-3`, which opens a part of the listing itself. */
function isSamePageAnchor(url: string, baseUrl: string): boolean {
  return url.startsWith(baseUrl) && /^#(?![/!])/.test(url.slice(baseUrl.length));
}

function isProse(node: AnyNode | null): boolean {
  return node !== null && isText(node) && node.data.trim().length >= MIN_SURROUNDING_PROSE_LENGTH;
}

function readLink(element: Element, baseUrl: string): BlockLink[] {
  const url = getLinkUrl(element, baseUrl) ?? getScriptedUrl(element, baseUrl);
  if (!url || SHARE_URL_PATTERN.test(url) || isSamePageAnchor(url, baseUrl)) return [];
  return [{ url, element, isInProse: isProse(element.prev) || isProse(element.next) }];
}

function readFields(nodes: AnyNode[], isSibling: boolean): BlockField[] {
  return readTextFields(nodes, MAX_FIELD_COUNT).map((field) => ({
    ...field,
    textKey: getTextKey(field.text),
    isSibling,
  }));
}

export function readBlockContent(block: ItemBlock, baseUrl: string): BlockContent {
  const elements = listElements([block.element, ...block.siblingNodes]);
  return {
    ...block,
    fields: [...readFields([block.element], false), ...readFields(block.siblingNodes, true)],
    links: elements.flatMap((element) => readLink(element, baseUrl)),
    attributeTexts: elements.flatMap(
      ({ attribs }) => attribs.title ?? attribs['aria-label'] ?? attribs.alt ?? [],
    ),
  };
}

/** Returns the fields that are long enough to be an excerpt or a paragraph. */
export function listBodyFields({ fields }: BlockContent, titleField: BlockField | undefined): BlockField[] {
  return fields.filter((field) => field !== titleField && field.text.length >= MIN_BODY_TEXT_LENGTH);
}

export function isEmphasized({ heading, link, role, isBold }: BlockField): boolean {
  return heading !== undefined || link !== undefined || role === 'title' || isBold === true;
}

import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { isAssistiveText } from '../../html/contentFilter';
import { getElementNames, isHeading, type ElementPredicate } from '../../html/dom';
import { BLOCK_TAGS, getInlineText, NON_TEXT_TAGS } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import { foldAligned } from '../../text/alignedFolding';
import { isDateText } from './dateline';

const MAX_BADGE_LENGTH = 60;

export type FieldRole = 'title' | 'excerpt' | 'metadata';

/** The markup around a field. */
interface FieldContext {
  /** The tag names from the outermost element down. One template gives a field the same path in each item. */
  path: string;
  link?: Element;
  heading?: Element;
  isBold?: boolean;
  /** Declared by the nearest class name or id. */
  role?: FieldRole;
}

/** A piece of text that a template fills on its own: a title, a date, a badge, an excerpt. */
export interface TextField extends FieldContext {
  text: string;
  lastNode: AnyNode;
}

/** The first match wins: `title-date` is a date, and `title-text` a title. */
const ROLE_PATTERNS: [FieldRole, RegExp][] = [
  [
    'metadata',
    /\bdate|tarih|\btime\b|badge|\bcat(egor|\b)|kategori|\btags?\b|etiket|author|\byazar|\bviews?-count/,
  ],
  ['title', /(?<!sub-?)title|(?<!alt-?)baslik|headline|heading|\b(haber|duyuru)-?adi\b/],
  ['excerpt', /excerpt|summary|\bdesc|ozet|aciklama|\bspot\b|\bintro|\blead\b|card-text/],
];
/** Editors vary these from item to item, so they are no part of a path. */
const FORMATTING_TAGS = new Set(['b', 'strong', 'i', 'em', 'u', 'font', 'span']);
const BOLD_TAGS = new Set(['b', 'strong', 'summary', 'dt']);
const BOLD_NAME_PATTERN = /bold|\bh[1-6]\b/;
const STATUS_BADGE_PATTERN = /^\W*(yeni|new|onemli|guncel|sabit)\W*$/;
const WORD_PATTERN = /[\p{L}\d]/u;

function getOwnRole(element: Element, names = getElementNames(element)): FieldRole | undefined {
  if (element.name === 'time') return 'metadata';
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(names))?.[0];
}

function extendContext(context: FieldContext, element: Element): FieldContext {
  const names = getElementNames(element);
  const heading = isHeading(element) ? element : undefined;
  const inheritedRole = heading && context.role !== 'title' ? undefined : context.role;
  return {
    path: FORMATTING_TAGS.has(element.name) ? context.path : `${context.path}/${element.name}`,
    link: element.name === 'a' ? element : context.link,
    heading: heading ?? context.heading,
    isBold: context.isBold || BOLD_TAGS.has(element.name) || BOLD_NAME_PATTERN.test(names),
    role: getOwnRole(element, names) ?? inheritedRole,
  };
}

function hasWords(node: AnyNode): boolean {
  return isText(node) && WORD_PATTERN.test(node.data);
}

/** True for an inline element that stays a field of its own even when text is glued to it. */
function isSeparateField(element: Element): boolean {
  if (element.name === 'a' || element.name === 'small' || getOwnRole(element) === 'metadata') return true;
  if (
    element.children.some((child) => isTag(child) && (BLOCK_TAGS.has(child.name) || isSeparateField(child)))
  ) {
    return true;
  }
  // Bold text is emphasis within a title: "<b>29 Ekim</b> Cumhuriyet Kupası".
  if (BOLD_TAGS.has(element.name) || getTextStatistics(element).plainTextLength > MAX_BADGE_LENGTH)
    return false;
  const text = getInlineText(element);
  const isStyled = element.name !== 'span' || element.attribs.class !== undefined;
  return isDateText(text) || (isStyled && STATUS_BADGE_PATTERN.test(foldAligned(text)));
}

/** Text that is pasted from a word processor is split into styled spans, even within a word. */
function isPastedText(element: Element): boolean {
  const { style, class: className, id } = element.attribs;
  return element.name === 'span' && style !== undefined && !className && !id && !isSeparateField(element);
}

/** Splits `nodes` into runs of consecutive nodes. Each separator is a run of its own. */
function splitRuns(nodes: AnyNode[], isSeparator: ElementPredicate): AnyNode[][] {
  const runs: AnyNode[][] = [[]];
  for (const node of nodes) {
    if (isTag(node) && isSeparator(node)) runs.push([node], []);
    else runs.at(-1)?.push(node);
  }
  return runs;
}

/** Returns up to `maxFieldCount` fields of `nodes` in document order. */
export function readTextFields(
  nodes: AnyNode[],
  maxFieldCount: number,
  isExcluded?: ElementPredicate,
): TextField[] {
  const fields: TextField[] = [];

  function visitElement(element: Element, context: FieldContext): void {
    if (fields.length >= maxFieldCount || element.children.length === 0) return;
    if (NON_TEXT_TAGS.has(element.name) || isAssistiveText(element) || isExcluded?.(element)) return;
    visitNodes(element.children, extendContext(context, element));
  }

  function visitPhrase(phrase: AnyNode[], context: FieldContext): void {
    const elements = phrase.filter(isTag);
    const lastNode = phrase.findLast((node) =>
      isText(node) ? /\S/.test(node.data) : isTag(node) && node.children.length > 0,
    );
    // Elements without text between them are separate fields, except in a heading.
    const isOneField =
      phrase.some(hasWords) || (elements.length > 1 && (context.heading ?? elements.every(isPastedText)));
    const text = isOneField && getInlineText(phrase, isAssistiveText);
    if (text && lastNode) fields.push({ ...context, text, lastNode });
    else elements.forEach((element) => visitElement(element, context));
  }

  function visitNodes(siblings: AnyNode[], context: FieldContext): void {
    const isTitle = context.heading !== undefined;
    const hasOwnText = isTitle || siblings.some(hasWords);
    const phrases = splitRuns(siblings, (element) => {
      if (BLOCK_TAGS.has(element.name)) return !(isTitle && element.name === 'br');
      return hasOwnText && isSeparateField(element);
    });
    for (const phrase of phrases) {
      if (phrase.length > 0 && fields.length < maxFieldCount) visitPhrase(phrase, context);
    }
  }

  visitNodes(nodes, { path: '' });
  return fields;
}

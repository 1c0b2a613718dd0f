import { isTag, isText, type Element } from 'domhandler';
import { getOwnRegion } from './boilerplate';
import { getElementNames, memoizeByElement } from './dom';
import { isRelatedItem } from './relatedItems';
import { getTextStatistics } from './textStatistics';

const MAX_WIDGET_TEXT_LENGTH = 200;
const MAX_FOOTER_TEXT_LENGTH = 1200;
const MAX_LINK_LIST_LABEL_LENGTH = 30;
const MIN_LINK_LIST_LINK_COUNT = 3;

/** Without attributes these declare nothing, and they make up most of a long page. */
const TEXT_TAGS = new Set(['p', 'span', 'strong', 'b', 'em', 'br', 'li', 'tr', 'td']);
const CONTAINER_TAGS = new Set(['div', 'section', 'ul', 'ol', 'table', 'tr', 'td', 'center']);

const ASSISTIVE_CLASS_PATTERN = /sr-only|screen-reader|visually-?hidden|material-(icons|symbols)/;
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;
/** A script reveals these, so they are content even while hidden. */
const PANEL_NAME_PATTERN = /collapse|accordion|toggle|\btab|panel|content|icerik|body|detay|detail/;
const WIDGET_NAME_PATTERN =
  /\bshar(e|ing|edaddy)|paylas|social|sosyal|addtoany|\btags\b|etiket|\bauthor|byline|\byazar\b|\bcat-links|(^|\s|post-|entry-)views(\s|$|-count)|(view|read|hit|download)-?count|counter|sayac|countdown|okunma|goruntulenme|\bhits?\b|reading-time|\brating|\blikes?\b|\bbegen|\b(next|prev)-?(prev|next|post)|\badvert|reklam/;
const COPYRIGHT_PATTERN = /hakk?(lar)?[ıi] sakl[ıi]d[ıi]r|all rights reserved|(©|copyright) ?(©|20\d\d)/i;

/** Text for screen readers only, or the ligature name of an icon. */
export function isAssistiveText({ attribs }: Element): boolean {
  return ASSISTIVE_CLASS_PATTERN.test(attribs.class ?? '');
}

function isHidden({ attribs }: Element, names: string): boolean {
  const hasHiddenAttribute = attribs.hidden !== undefined || HIDDEN_STYLE_PATTERN.test(attribs.style ?? '');
  return hasHiddenAttribute && !PANEL_NAME_PATTERN.test(names);
}

/** A share bar, counter, tag list or small form. */
function isWidget(element: Element, names: string): boolean {
  if (element.name !== 'form' && !WIDGET_NAME_PATTERN.test(names)) return false;
  return getTextStatistics(element).plainTextLength <= MAX_WIDGET_TEXT_LENGTH;
}

function isDeclaredNonContent(element: Element): boolean {
  if (TEXT_TAGS.has(element.name) && Object.keys(element.attribs).length === 0) return false;
  if (element.name === 'button' || isAssistiveText(element)) return true;
  const names = getElementNames(element);
  return getOwnRegion(element) !== 'content' || isHidden(element, names) || isWidget(element, names);
}

/** Links to other pages with nothing but labels and dates between them. */
function isLinkList(element: Element): boolean {
  const statistics = getTextStatistics(element);
  return (
    statistics.pageLinkCount >= MIN_LINK_LIST_LINK_COUNT &&
    statistics.fileLinkCount + statistics.mediaCount === 0 &&
    statistics.longestPlainTextLength <= MAX_LINK_LIST_LABEL_LENGTH &&
    statistics.plainTextLength <= MAX_LINK_LIST_LABEL_LENGTH * statistics.pageLinkCount
  );
}

const hasCopyrightNotice: (element: Element) => boolean = memoizeByElement((element) =>
  element.children.some((child) =>
    isTag(child)
      ? hasCopyrightNotice(child) && !isDeclaredNonContent(child)
      : isText(child) && COPYRIGHT_PATTERN.test(child.data),
  ),
);

function isFooter(element: Element): boolean {
  const { plainTextLength, hasArticleMarkup, hasMainElement } = getTextStatistics(element);
  if (hasArticleMarkup || hasMainElement || plainTextLength > MAX_FOOTER_TEXT_LENGTH) return false;
  return hasCopyrightNotice(element);
}

/** A menu, a footer or a section of other items that no tag or class name declares. */
export function isUndeclaredBoilerplate(element: Element): boolean {
  if (isRelatedItem(element)) return true;
  return CONTAINER_TAGS.has(element.name) && (isLinkList(element) || isFooter(element));
}

/** True for a subtree that is no part of the page's own text. The ancestors of `element` are not examined. */
export const isNonContent = memoizeByElement(
  (element) => isDeclaredNonContent(element) || isUndeclaredBoilerplate(element),
);

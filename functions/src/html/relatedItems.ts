import { isTag, type Element } from 'domhandler';
import { foldAligned } from '../text/alignedFolding';
import { getParentElement, memoizeByElement } from './dom';
import { getInlineText } from './text';
import { getTextStatistics } from './textStatistics';

const MAX_TRAILER_HEADING_LENGTH = 40;
const MAX_TEASER_TEXT_LENGTH = 400;

const TEASER_TAGS = new Set(['div', 'li', 'article']);
const TRAILER_HEADING_TAG_PATTERN = /^(h[1-6]|div|header|p|span|strong|b)$/;

/** The folded heading of what a template appends to the content. */
const TRAILER_HEADING_PATTERN =
  /^\W*((diger|benzer|ilgili|son|en son|guncel|populer|onceki|sonraki|en cok okunan) ?(haber|duyuru|icerik|gonderi|yazi(?=lar))(l[ae]r(imiz)?)?|(onceki|sonraki) yazi|(bunlar da )?ilginizi cekebilir|yorumlar|yorum (yap|yaz)(in)?|bir (yanit|cevap) yazin|related (posts|news|articles))\W*(tumu(nu gor)?\W*)?$/;

function isTrailerHeading(element: Element): boolean {
  if (!TRAILER_HEADING_TAG_PATTERN.test(element.name)) return false;
  const { plainTextLength, pageLinkCount } = getTextStatistics(element);
  if (plainTextLength === 0 || plainTextLength > MAX_TRAILER_HEADING_LENGTH || pageLinkCount > 1)
    return false;
  return TRAILER_HEADING_PATTERN.test(foldAligned(getInlineText(element)));
}

/** A card that leads to another item: a linked heading with at most an excerpt. */
function isTeaser(element: Element): boolean {
  if (!TEASER_TAGS.has(element.name)) return false;
  const { linkedHeadingCount, plainTextLength } = getTextStatistics(element);
  return linkedHeadingCount === 1 && plainTextLength <= MAX_TEASER_TEXT_LENGTH;
}

const getRelatedChildren = memoizeByElement((parent) => {
  const children = parent.children.filter(isTag);
  const headingIndex = children.findIndex(isTrailerHeading);
  if (headingIndex >= 0) return new Set(children.slice(headingIndex));
  const teasers = children.filter(isTeaser);
  return teasers.length > 1 ? new Set(teasers) : null;
});

/** True for one of several teasers, and for a heading such as "Diğer Haberler" and the siblings after it. */
export function isRelatedItem(element: Element): boolean {
  const parent = getParentElement(element);
  if (!parent || parent.name === 'tr' || parent.children.length === 1) return false;
  return getRelatedChildren(parent)?.has(element) ?? false;
}

import { isTag, isText, type Element } from 'domhandler';
import { isHeading, listElements, memoizeByElement } from './dom';
import { getLinkedFileFormat } from './fileLinks';
import { NON_TEXT_TAGS } from './text';

/** Totals over a subtree. Plain text is the text outside links to pages. */
export interface TextStatistics {
  elementCount: number;
  plainTextLength: number;
  longestPlainTextLength: number;
  pageLinkCount: number;
  fileLinkCount: number;
  /** Headings that consist of a link to a page. */
  linkedHeadingCount: number;
  /** Images and embedded documents outside links to pages. */
  mediaCount: number;
  hasMainElement: boolean;
  /** True when the subtree has an `<h1>` or an `<article>`. */
  hasArticleMarkup: boolean;
}

const MEDIA_TAGS = new Set(['img', 'iframe', 'embed', 'object']);

function addStatistics(total: TextStatistics, child: TextStatistics): void {
  total.elementCount += child.elementCount;
  total.plainTextLength += child.plainTextLength;
  total.longestPlainTextLength = Math.max(total.longestPlainTextLength, child.longestPlainTextLength);
  total.pageLinkCount += child.pageLinkCount;
  total.fileLinkCount += child.fileLinkCount;
  total.linkedHeadingCount += child.linkedHeadingCount;
  total.mediaCount += child.mediaCount;
  total.hasMainElement ||= child.hasMainElement;
  total.hasArticleMarkup ||= child.hasArticleMarkup;
}

/** The heading of an accordion panel links to a fragment, and not to another page. */
function isLinkedHeading(element: Element): boolean {
  return (
    isHeading(element) && listElements([element]).some(({ attribs }) => attribs.href?.includes('#') === false)
  );
}

function computeStatistics(element: Element): TextStatistics {
  const { name, attribs, children } = element;
  const href = name === 'a' ? attribs.href : undefined;
  const isFileLink = href !== undefined && getLinkedFileFormat(href.trim()) !== undefined;
  const isPageLink = href !== undefined && !isFileLink;
  const statistics: TextStatistics = {
    elementCount: 1,
    plainTextLength: 0,
    longestPlainTextLength: 0,
    pageLinkCount: Number(isPageLink),
    fileLinkCount: Number(isFileLink),
    linkedHeadingCount: 0,
    mediaCount: Number(MEDIA_TAGS.has(name)),
    hasMainElement: name === 'main' || attribs.role === 'main',
    hasArticleMarkup: name === 'h1' || name === 'article',
  };
  if (isPageLink || NON_TEXT_TAGS.has(name)) return statistics;

  for (const child of children) {
    if (isTag(child)) addStatistics(statistics, getTextStatistics(child));
    if (!isText(child)) continue;
    const textLength = child.data.trim().length;
    statistics.plainTextLength += textLength;
    statistics.longestPlainTextLength = Math.max(statistics.longestPlainTextLength, textLength);
  }
  if (statistics.plainTextLength === 0 && isLinkedHeading(element)) statistics.linkedHeadingCount = 1;
  return statistics;
}

export const getTextStatistics = memoizeByElement(computeStatistics);

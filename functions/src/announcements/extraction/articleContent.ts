import type { AnyNode } from 'domhandler';
import { readContentLines } from '../../html/contentLines';
import { loadHtmlFragment } from '../../html/loadHtml';
import { getInlineText, joinLines, normalizeWhitespace, type TextLine } from '../../html/text';
import type { ArticleContent } from '../article';
import { extractFiles, extractImages } from './attachments';
import { isMetadataLine } from './metadataLines';
import { getTextKey, isGenericLabel } from './titleText';

/** The WordPress REST API leaves the shortcodes of page builders unexpanded. */
const SHORTCODE_PATTERN = /\[\/?(?:[a-z]+[_-][\w-]+|caption|gallery|embed)(?: [^[\]]*)?\]/g;

/** The images of `nodes` become attachments only when they are all that the announcement has. */
export function createContent(lines: TextLine[], nodes: AnyNode[], baseUrl: string): ArticleContent {
  const files = extractFiles(nodes, baseUrl);
  const isImageOnly = lines.length === 0 && files.length === 0;
  return { body: joinLines(lines), attachments: isImageOnly ? extractImages(nodes, baseUrl) : files };
}

/** Removes the title, labels and dates that a template puts before and after the body. */
export function trimBodyLines(lines: TextLine[], title: string): TextLine[] {
  const titleKey = getTextKey(title);
  function isBodyLine({ text }: TextLine, index: number): boolean {
    const textKey = getTextKey(text);
    return textKey !== titleKey && !isGenericLabel(textKey) && !isMetadataLine(lines, index);
  }
  const startIndex = lines.findIndex(isBodyLine);
  return startIndex < 0 ? [] : lines.slice(startIndex, lines.findLastIndex(isBodyLine) + 1);
}

/** Reads the markup that a feed or an API carries. Returns `undefined` when it holds no content. */
export function readEmbeddedContent(html: string | undefined, baseUrl: string): ArticleContent | undefined {
  if (!html) return undefined;
  const nodes = loadHtmlFragment(html.replace(SHORTCODE_PATTERN, '')).root().toArray();
  const content = createContent(readContentLines(nodes), nodes, baseUrl);
  return content.body || content.attachments.length > 0 ? content : undefined;
}

/** Returns the text of a title that may hold tags and character references. */
export function readEmbeddedTitle(html: string): string {
  return /[<&]/.test(html)
    ? getInlineText(loadHtmlFragment(html).root().toArray())
    : normalizeWhitespace(html);
}

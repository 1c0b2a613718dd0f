/** Find scrolls to the top of a paragraph, so a paragraph must fit on the screen. */
const MAX_PARAGRAPH_LENGTH = 500;
const MAX_HEADING_LENGTH = 100;
const CELL_SEPARATOR = '  ·  ';
/** Folding drops these, which would shift the indexes of find matches. Composed Turkish text needs none. */
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const ARTICLE_LABEL = /^(?:(?:GEÇİCİ|Geçici|EK|Ek) )?(?:MADDE|Madde|KURAL|Kural) ?\d+(?:\.\d+)*/;

export interface Paragraph {
  text: string;
  pageNumber: number;
  isPageStart: boolean;
}

/** Returns the index after the last sentence, or else the last word, that fits in `maxText`. */
function findBreakIndex(maxText: string): number {
  const sentenceEndIndex = maxText.lastIndexOf('. ') + 1;
  if (sentenceEndIndex > maxText.length / 4) return sentenceEndIndex;
  const spaceIndex = maxText.lastIndexOf(' ');
  return spaceIndex > 0 ? spaceIndex : maxText.length;
}

function splitLongLine(line: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (line.length - startIndex > MAX_PARAGRAPH_LENGTH) {
    const endIndex = startIndex + findBreakIndex(line.slice(startIndex, startIndex + MAX_PARAGRAPH_LENGTH));
    parts.push(line.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...parts, line.slice(startIndex)];
}

/** `pages` has one paragraph per line and a tab between table cells. */
export function splitIntoParagraphs(pages: readonly string[]): Paragraph[] {
  return pages.flatMap((page, pageIndex) =>
    page
      .replace(COMBINING_MARKS, '')
      .split('\n')
      .flatMap(splitLongLine)
      .map((text) => text.trim().replace(/\t+/g, CELL_SEPARATOR))
      .filter(Boolean)
      .map((text, index) => ({ text, pageNumber: pageIndex + 1, isPageStart: index === 0 })),
  );
}

/** Returns the index of the first paragraph on or after `pageNumber`, or else of the last paragraph. */
export function findPageStartIndex(paragraphs: readonly Paragraph[], pageNumber: number): number {
  const index = paragraphs.findIndex((paragraph) => paragraph.pageNumber >= pageNumber);
  return index >= 0 ? index : paragraphs.length - 1;
}

/** Returns how many leading characters are bold: all of a heading in capitals, or an article's label. */
export function getBoldLength(text: string): number {
  const isHeading = text.length <= MAX_HEADING_LENGTH && /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);
  return isHeading ? text.length : (ARTICLE_LABEL.exec(text)?.[0].length ?? 0);
}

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
  /** A `runningLine` is a header or footer that the pages repeat. */
  role: 'body' | 'heading' | 'runningLine';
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

function splitPage(page: string): string[] {
  return page
    .replace(COMBINING_MARKS, '')
    .split('\n')
    .flatMap(splitLongLine)
    .map((text) => text.trim().replace(/\t+/g, CELL_SEPARATOR))
    .filter(Boolean);
}

function maskNumbers(text: string): string {
  return text.replace(/\d+/g, '#');
}

/** Returns the lines, with masked numbers, that start or end most of the pages. */
function findRunningLines(pageLines: string[][]): Set<string> {
  const pageCounts = new Map<string, number>();
  for (const lines of pageLines) {
    for (const line of new Set([...lines.slice(0, 1), ...lines.slice(-1)].map(maskNumbers))) {
      pageCounts.set(line, (pageCounts.get(line) ?? 0) + 1);
    }
  }
  const threshold = Math.max(1, pageLines.length / 2);
  return new Set([...pageCounts].filter(([, pageCount]) => pageCount > threshold).map(([line]) => line));
}

/** A heading is a short line in capitals, or the title that precedes an article. */
function isHeading(text: string, nextText = ''): boolean {
  if (text.length > MAX_HEADING_LENGTH || /[.,;]$/.test(text)) return false;
  return ARTICLE_LABEL.test(nextText) || (/\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text));
}

/** `pages` has one paragraph per line and a tab between table cells. */
export function splitIntoParagraphs(pages: readonly string[]): Paragraph[] {
  const pageLines = pages.map(splitPage);
  const runningLines = findRunningLines(pageLines);

  function getRole(text: string, index: number, lines: string[]): Paragraph['role'] {
    const isAtPageEdge = index === 0 || index === lines.length - 1;
    if (isAtPageEdge && runningLines.has(maskNumbers(text))) return 'runningLine';
    return isHeading(text, lines[index + 1]) ? 'heading' : 'body';
  }

  return pageLines.flatMap((lines, pageIndex) =>
    lines.map((text, index) => ({
      text,
      pageNumber: pageIndex + 1,
      isPageStart: index === 0,
      role: getRole(text, index, lines),
    })),
  );
}

/** Returns the index of the first paragraph on or after `pageNumber`, or else of the last paragraph. */
export function findPageStartIndex(paragraphs: readonly Paragraph[], pageNumber: number): number {
  const index = paragraphs.findIndex((paragraph) => paragraph.pageNumber >= pageNumber);
  return index >= 0 ? index : paragraphs.length - 1;
}

/** Returns the length of a leading label such as "MADDE 9", or 0. */
export function getArticleLabelLength(text: string): number {
  return ARTICLE_LABEL.exec(text)?.[0].length ?? 0;
}

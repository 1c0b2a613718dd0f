import { groupBy } from '../../groupBy';
import { foldAligned } from '../../text/alignedFolding';
import { startsWithMarker } from '../text/paragraphRules';

/** A header or a footer has at most this many lines. */
const EDGE_LINE_COUNT = 3;
const MAX_RUNNING_LINE_LENGTH = 160;
/** In a longer document, two equal lines at page edges are a coincidence. */
const MIN_REPEAT_COUNT = 3;
const MAX_SHORT_DOCUMENT_PAGE_COUNT = 3;
/** A table row or a stock phrase also reaches page edges, but most of its occurrences are elsewhere. */
const MIN_EDGE_SHARE = 0.66;
/** Front matter shifts the printed numbers. A number farther from its page's position is a table cell. */
const MAX_PAGE_NUMBER_OFFSET = 10;

// The patterns match folded text.
const PAGE_NUMBER =
  /^[-[ |]*(?:(?:sayfa|page|s\.) ?(?:no)?[ :|]*)?(?:(\d{1,4})|[ivx]{1,5})(?: ?(?:\/|of|-) ?\d{1,4})?[-\] |]*(?:s ?a ?y ?f ?a)?$/;
/** A file that is generated on request can carry the time of the request. */
const PRINT_STAMPS = [
  /^(?:belge )?(?:yazdir|olustur|indir|cikti|baski|erisim|printed|generated)\w*(?: tarihi| zamani| on| at)? ?:? ?\d/,
  /\d tarihinde (?:olusturul|yazdiril|indiril|uretil)\w+\.?$/,
];

function splitLines(page: string): string[] {
  return page.split('\n').filter(Boolean);
}

function foldShortLine(line: string): string {
  return line.length <= MAX_RUNNING_LINE_LENGTH ? foldAligned(line) : '';
}

function maskNumbers(line: string): string {
  return line.replace(/\d+/g, '#');
}

function listShortLines(page: string) {
  return splitLines(page).flatMap((line, index, lines) => {
    if (line.length > MAX_RUNNING_LINE_LENGTH || startsWithMarker(line) || !/\p{L}/u.test(line)) return [];
    // The offset counts from the nearer edge, and is negative at the bottom.
    const edgeOffset = index < lines.length / 2 ? index + 1 : index - lines.length;
    return [{ maskedLine: maskNumbers(line), edgeOffset }];
  });
}

/** Returns the running headers and footers of `pages`, with their numbers masked. */
export function findRunningLines(pages: string[]): string[] {
  const minRepeatCount = pages.length <= MAX_SHORT_DOCUMENT_PAGE_COUNT ? 2 : MIN_REPEAT_COUNT;
  const occurrencesByLine = groupBy(pages.flatMap(listShortLines), ({ maskedLine }) => maskedLine);
  return [...occurrencesByLine].flatMap(([maskedLine, occurrences]) => {
    const minCount = Math.max(minRepeatCount, occurrences.length * MIN_EDGE_SHARE);
    const isRunning = [...groupBy(occurrences, ({ edgeOffset }) => edgeOffset)].some(
      ([edgeOffset, group]) => Math.abs(edgeOffset) <= EDGE_LINE_COUNT && group.length >= minCount,
    );
    return isRunning ? [maskedLine] : [];
  });
}

function isPageNumber(line: string, pageNumber: number): boolean {
  const match = PAGE_NUMBER.exec(foldShortLine(line));
  return match !== null && Math.abs(Number(match[1] ?? pageNumber) - pageNumber) <= MAX_PAGE_NUMBER_OFFSET;
}

function removeEdgeLines(lines: string[], pageNumber: number, runningLines: Set<string>): string[] {
  function countEdgeLines(linesFromEdge: string[]): number {
    const pageNumberIndex = linesFromEdge.findIndex((line) => isPageNumber(line, pageNumber));
    const bodyIndex = linesFromEdge.findIndex(
      (line, index) => index !== pageNumberIndex && !runningLines.has(maskNumbers(line)),
    );
    return bodyIndex < 0 ? linesFromEdge.length : bodyIndex;
  }
  const headerLineCount = countEdgeLines(lines.slice(0, EDGE_LINE_COUNT));
  const footerLineCount = countEdgeLines(lines.slice(-EDGE_LINE_COUNT).reverse());
  return lines.slice(headerLineCount, lines.length - footerLineCount);
}

function isPrintStamp(line: string): boolean {
  const foldedLine = /\d/.test(line) && !startsWithMarker(line) ? foldShortLine(line) : '';
  return PRINT_STAMPS.some((pattern) => pattern.test(foldedLine));
}

/** Returns the lines of `page` without its header, footer, page number and print stamp. */
export function removeRunningLines(page: string, pageNumber: number, runningLines: Set<string>): string[] {
  // A running line without a number is removed at any position, so a heading mistaken for one is no change.
  const lines = splitLines(page).filter((line) => !runningLines.has(line) && !isPrintStamp(line));
  return removeEdgeLines(lines, pageNumber, runningLines);
}

import type { AnyNode, Element } from 'domhandler';
import { getOwnRegion } from '../../html/boilerplate';
import { isUndeclaredBoilerplate } from '../../html/contentFilter';
import { findClosest } from '../../html/dom';
import { readLines, type TextLine } from '../../html/text';
import { findDateText, parseDateline, refineDateText } from './dateline';
import type { ArticleScope } from './articleScope';
import { canHoldDateline, isProseLine, splitLine } from './metadataLines';

/** How far from the title, or from the end of the body, a dateline can stand. */
const MAX_LINE_DISTANCE = 8;

function belongsToOtherItem(element: Element): boolean {
  return getOwnRegion(element) !== 'content' || isUndeclaredBoilerplate(element);
}

/** Unlike the body, these lines include bylines and hidden elements. */
function readMetadataLines(nodes: AnyNode[]): TextLine[] {
  return readLines(nodes, belongsToOtherItem);
}

function selectLines(lines: TextLine[], startIndex: number, endIndex: number): TextLine[] {
  return lines.slice(startIndex, endIndex).filter((_, offset) => canHoldDateline(lines, startIndex + offset));
}

function selectLeadingLines(lines: TextLine[]): TextLine[] {
  const proseIndex = lines.slice(0, MAX_LINE_DISTANCE).findIndex(isProseLine);
  return selectLines(lines, 0, proseIndex < 0 ? MAX_LINE_DISTANCE : proseIndex);
}

function selectTrailingLines(lines: TextLine[]): TextLine[] {
  const startIndex = Math.max(lines.findLastIndex(isProseLine) + 1, lines.length - MAX_LINE_DISTANCE);
  return selectLines(lines, startIndex, lines.length);
}

function findDateElement({ textNodes }: TextLine): Element | undefined {
  const isDateElement = ({ name, attribs }: Element) =>
    name === 'time' || /\b(date|tarih|meta|published)|_(date|tarih|meta)/i.test(attribs.class ?? '');
  return textNodes.map((node) => findClosest(node, isDateElement)).find(Boolean);
}

function findDateInLines(lines: TextLine[]): string | undefined {
  const textNodes = lines.flatMap((line) => line.textNodes);
  return refineDateText(findDateText(lines.flatMap(splitLine)), textNodes);
}

/** Returns the publication date that the page displays. A date within the body is never one. */
export function findDisplayedDateText(scope: ArticleScope): string | undefined {
  const lines = readMetadataLines(scope.nodes);
  const lineGroups = [
    selectLeadingLines(lines),
    selectTrailingLines(readMetadataLines(scope.precedingNodes)),
    // A byline below the lead paragraph.
    selectLines(lines, 0, MAX_LINE_DISTANCE).filter(findDateElement),
    selectTrailingLines(lines),
  ];
  const labelledDateline = lineGroups
    .flat()
    .map((line) => parseDateline(splitLine(line).join(' ')))
    .find((dateline) => dateline?.isLabelled);
  return labelledDateline?.dateText ?? lineGroups.map(findDateInLines).find(Boolean);
}

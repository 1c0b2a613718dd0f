import type { Element } from 'domhandler';
import { findClosest } from '../../html/dom';
import { normalizeWhitespace, type TextLine } from '../../html/text';
import { getTextStatistics } from '../../html/textStatistics';
import { foldAligned } from '../../text/alignedFolding';
import { findDateText, isDateText, isOtherDateLabel } from './dateline';

const MIN_SENTENCE_LENGTH = 20;
const MAX_METADATA_LINE_LENGTH = 100;
const MAX_DATE_LIST_LENGTH = 20;

/** Beside one of these, "Tarih: …" is the date of an event. */
const EVENT_LABEL_PATTERN = /^(\w+ )?(yeri?|saati?|salon|tesis|il|sehir|kontenjan|ucreti?)\s*[:\t]/;

const LINK_LABEL_PATTERN = /^(kategori(ler)?)?\W*$/;

export function isProseLine({ text }: TextLine): boolean {
  if (text.length > MAX_METADATA_LINE_LENGTH) return true;
  return text.length >= MIN_SENTENCE_LENGTH && /\p{L}[.!?;,]["”)]?$/u.test(text);
}

/** Returns the texts of the separate inline elements of `line`. */
export function splitLine({ textNodes }: TextLine): string[] {
  return textNodes.map(({ data }) => normalizeWhitespace(data)).filter((text) => /[\p{L}\d]/u.test(text));
}

/** True within the dates that a line such as "Sınav günleri:" introduces. */
function isListedDate(lines: TextLine[], index: number): boolean {
  const precedingLines = lines.slice(Math.max(0, index - MAX_DATE_LIST_LENGTH), index);
  const introduction = precedingLines.findLast(({ text }) => !/^\d/.test(text))?.text ?? '';
  return (
    /[:;]$/.test(introduction) && isOtherDateLabel(foldAligned(introduction.slice(-MAX_METADATA_LINE_LENGTH)))
  );
}

/** False for prose, for a row of a table and for the details of an event, whose dates are not datelines. */
export function canHoldDateline(lines: TextLine[], index: number): boolean {
  const line = lines[index];
  if (!line || isProseLine(line)) return false;
  const neighbourTexts = [lines[index - 1]?.text ?? '', lines[index + 1]?.text ?? ''];
  const isTableRow = line.text.includes('\t') && neighbourTexts.some((text) => text.includes('\t'));
  const isEventDetail = neighbourTexts.some((text) =>
    EVENT_LABEL_PATTERN.test(foldAligned(text.slice(0, MAX_METADATA_LINE_LENGTH))),
  );
  return !isTableRow && !isEventDetail && !isListedDate(lines, index);
}

function isPageLinkLine({ textNodes }: TextLine): boolean {
  const isPageLink = (element: Element) =>
    element.name === 'a' && getTextStatistics(element).pageLinkCount > 0;
  return textNodes.every(
    (node) => LINK_LABEL_PATTERN.test(foldAligned(node.data.trim())) || findClosest(node, isPageLink),
  );
}

/** True for a dateline, a part of a date badge, a bare counter, or a link to a category or another item. */
export function isMetadataLine(lines: TextLine[], index: number): boolean {
  const line = lines[index];
  if (!line || !canHoldDateline(lines, index)) return false;
  if (isPageLinkLine(line) || /^[\d.,]*\W*$/.test(foldAligned(line.text))) return true;
  return isDateText(line.text) || findDateText(splitLine(line)) !== undefined;
}

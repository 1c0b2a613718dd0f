import { normalizeWhitespace, type TextLine } from '../../html/text';
import { foldAligned } from '../../text/alignedFolding';
import { findDateText, isDateText } from './dateline';

const MIN_SENTENCE_LENGTH = 20;
const MAX_METADATA_LINE_LENGTH = 100;

/** Beside one of these, "Tarih: …" is the date of an event. */
const EVENT_LABEL_PATTERN = /^(\w+ )?(yeri?|saati?|salon|tesis|il|sehir|kontenjan|ucreti?)\s*[:\t]/;

export function isProseLine({ text }: TextLine): boolean {
  if (text.length > MAX_METADATA_LINE_LENGTH) return true;
  return text.length >= MIN_SENTENCE_LENGTH && /\p{L}[.!?;,]["”)]?$/u.test(text);
}

/** Returns the texts of the separate inline elements of `line`. */
export function splitLine({ textNodes }: TextLine): string[] {
  return textNodes.map(({ data }) => normalizeWhitespace(data)).filter((text) => /[\p{L}\d]/u.test(text));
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
  return !isTableRow && !isEventDetail;
}

/** True for a dateline, a part of a date badge or a bare counter. */
export function isMetadataLine(lines: TextLine[], index: number): boolean {
  const line = lines[index];
  if (!line || !canHoldDateline(lines, index)) return false;
  return !/\p{L}/u.test(line.text) || isDateText(line.text) || findDateText(splitLine(line)) !== undefined;
}

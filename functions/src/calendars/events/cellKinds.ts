import { foldAligned } from '../../text/alignedFolding';
import { MONTH_SOURCE, WEEKDAY_SOURCE } from '../../text/dateVocabulary';

/** The text of a cell that stands for a date which is not known. */
export const UNKNOWN_DATE = 'Belirsiz';

const MAX_DATE_PART_LENGTH = 40;
const YEARS = '20\\d\\d(?: ?[-/] ?20\\d\\d)?';

const CELL_RULES = [
  // Alone, an abbreviated month can be a town: Kaş, Niş.
  ['other', /^(?:kas|nis)$/],
  ['days', /^\d\d?(?: ?(?:[-/,]|ve) ?\d\d?){0,9}$/],
  ['year', new RegExp(`^${YEARS}$`)],
  [
    'month',
    new RegExp(`^(?:${YEARS} )?${MONTH_SOURCE}(?: ?[-/ ] ?${MONTH_SOURCE})?(?:[- ]{1,3}${YEARS})?(?: ayi)?$`),
  ],
  ['weekday', new RegExp(`^${WEEKDAY_SOURCE}(?:[-/, ]{1,3}${WEEKDAY_SOURCE})*$`)],
  [
    'unknown',
    /^(?:muhtelif|belirsiz|belli degil|tb[acd]|(?:\w+ ){0,3}(?:belirlenecek|belirlenmedi|duyurulacak|ilan edilecek))\b/,
  ],
] as const;

export type CellKind = (typeof CELL_RULES)[number][0];

/** Tells the cells that hold one part of a date from all others. */
export function getCellKind(text: string): CellKind {
  if (text === '' || text.length > MAX_DATE_PART_LENGTH) return 'other';
  const foldedText = foldAligned(text);
  return CELL_RULES.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? 'other';
}

/** Folded spellings, one row per month, with the full Turkish name first. OCR reads "I" as "l": "KASlM". */
const MONTH_SPELLINGS = [
  ['ocak', 'oca', 'ock', 'january', 'jan'],
  ['subat', 'sub', 'sbt', 'february', 'feb'],
  ['mart', 'mrt', 'march', 'mar'],
  ['nisan', 'nis', 'nsn', 'april', 'apr'],
  ['mayis', 'mayls', 'mys', 'may'],
  ['haziran', 'haz', 'hzr', 'june', 'jun'],
  ['temmuz', 'tem', 'tmz', 'july', 'jul'],
  ['agustos', 'agust', 'agus', 'agu', 'ags', 'august', 'aug'],
  ['eylul', 'eyl', 'september', 'sept', 'sep'],
  ['ekim', 'eki', 'ekm', 'october', 'oct'],
  ['kasim', 'kaslm', 'kas', 'ksm', 'november', 'nov'],
  ['aralik', 'arallk', 'ara', 'arl', 'december', 'dec'],
] as const;

const WEEKDAY_SPELLINGS = [
  ['pazartesi', 'pzt', 'pts', 'monday', 'mon'],
  ['sali', 'sal', 'tuesday', 'tue'],
  ['carsamba', 'car', 'crs', 'wednesday', 'wed'],
  ['persembe', 'per', 'prs', 'thursday', 'thu'],
  ['cuma', 'cum', 'friday', 'fri'],
  ['cumartesi', 'cmt', 'cts', 'saturday', 'sat'],
  ['pazar', 'paz', 'pzr', 'sunday', 'sun'],
] as const;

const monthNumbers = new Map<string, number>(
  MONTH_SPELLINGS.flatMap((spellings, index) => spellings.map((spelling) => [spelling, index + 1] as const)),
);

/** Regular expression sources for folded text. */
export const MONTH_SOURCE = `(?:${MONTH_SPELLINGS.flat().join('|')})`;
export const WEEKDAY_SOURCE = `(?:${WEEKDAY_SPELLINGS.flat().join('|')})`;

/** Returns the folded Turkish name of `month`, which is 1 to 12. */
export function getMonthName(month: number): string | undefined {
  return MONTH_SPELLINGS[month - 1]?.[0];
}

/** Returns 1 to 12 for a folded month name or abbreviation. */
export function getMonthNumber(foldedName: string): number | undefined {
  return monthNumbers.get(foldedName);
}

import { foldAligned } from './alignedFolding';
import { getMonthNumber, MONTH_SOURCE, WEEKDAY_SOURCE } from './dateVocabulary';
import { readTimeOfDay, type TimeOfDay } from './timeOfDay';

export interface DateParts {
  day: number;
  month: number;
  year?: number;
}

/** A date or a range as it is written, before a missing year is inferred. */
export interface DateMention {
  startIndex: number;
  /** Exclusive. The mention includes a weekday and a time of day that follow the date. */
  endIndex: number;
  start: DateParts;
  /** Present only in a range. */
  end?: DateParts;
  time?: TimeOfDay;
}

const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const YEAR = '(?:19|20)\\d\\d(?!\\d)';
/** Excludes the tail of a longer number, of a time of day, and of an age group such as "U-17". */
const NUMBER_START = '(?<!\\d|\\d[.:]|\\bu-?)';
/** The days before the last one in "24-25", "24-25-26" and "24, 25 ve 26". */
const LEADING_DAYS = `(?<firstDay>${DAY})(?: ?[-,/] ?${DAY}){0,8}(?: {0,2}[-/] {0,2}|,| (?:ve|ile|ila) )`;
/** A case suffix may follow without an apostrophe: "Kasımda". */
const MONTH_END = '(?=(?:[dt][ae]n?|(?<=[a-z]{4})[ae])?(?![a-z]))';
/** The abbreviations "ara" and "eki" are also ordinary words: "2 ara sınav". */
const NOT_ORDINARY_WORD = '(?!(?:ara|eki)(?:[dt][ae]n?)? (?!tarih|saat)[a-z])';

/** Where two formats match at one index, the earlier format wins. */
const DATE_FORMATS = [
  // 2027-04-24
  `(?<year>${YEAR})(?<separator>[-./])(?<month>${MONTH_NUMBER})\\k<separator>(?<day>${DAY})(?!\\d)`,
  // 24.04.2027-26.04.227: the first year stands in for a mistyped second one.
  `(?<firstDay>${DAY})[./](?<firstMonth>${MONTH_NUMBER})[./](?<firstYear>${YEAR}) ?- ?(?<day>${DAY})[./](?<month>${MONTH_NUMBER})[./](?:\\d{3}|\\d{5})(?!\\d)`,
  // 24.04.2027, 24/4/2027, 24-04-2027
  `(?<day>${DAY}) ?[-./] ?(?<month>${MONTH_NUMBER}) ?[-./] ?(?<year>${YEAR})`,
  // 30.04-02.05.2027
  `(?<firstDay>${DAY})[./](?<firstMonth>${MONTH_NUMBER})\\.? ?- ?(?<day>${DAY})[./](?<month>${MONTH_NUMBER})[./](?<year>${YEAR})`,
  // 24-25.04.2027
  `${LEADING_DAYS}(?<day>${DAY})[./](?<month>${MONTH_NUMBER})[./](?<year>${YEAR})`,
  // 24.04.27
  `(?<!saat:? )(?<day>[0-3]\\d)(?<separator>[./])(?<month>0[1-9]|1[0-2])\\k<separator>(?<year>[1-3]\\d)(?![./]?\\d)`,
  // 29 - 02 Nisan / Mayıs 2027, 28 - 03 Aralık / Ocak 2026 / 2027
  `${LEADING_DAYS}(?<day>${DAY}) (?<firstMonth>${MONTH_SOURCE}) ?[-/ ] ?(?<month>${MONTH_SOURCE})\\b(?: (?:(?<firstYear>${YEAR}) ?[-/] ?)?(?<year>${YEAR}))?`,
  // 24 Nisan 2027, 24-25 Nisan 2027, 24.Nis.2027
  `(?:${LEADING_DAYS})?(?<day>${DAY})[-./ ]{0,3}(?<month>${MONTH_SOURCE})[-.,/ ]{0,3}(?<year>${YEAR})`,
  // 24-Nis-27
  `(?<day>${DAY})(?<separator>[-.])(?<month>${MONTH_SOURCE})\\k<separator>(?<year>[1-3]\\d)(?!\\d|[-. ]?${MONTH_SOURCE}\\b)`,
  // 24 Nisan, 24-25 Nisan
  `(?:${LEADING_DAYS})?(?<day>${DAY}) {0,2}${NOT_ORDINARY_WORD}(?<month>${MONTH_SOURCE})${MONTH_END}`,
]
  .map((source) => new RegExp(`(?=\\d)${NUMBER_START}${source}`, 'g'))
  // Nisan 24, 2027
  .concat(
    new RegExp(
      `\\b(?<month>${MONTH_SOURCE})\\.? (?:${LEADING_DAYS})?(?<day>${DAY})(?:st|nd|rd|th)?,? (?<year>${YEAR})`,
      'g',
    ),
  );

const TRAILING_WEEKDAY = new RegExp(
  `[ ,]{0,3}(?:${WEEKDAY_SOURCE}\\b|\\(${WEEKDAY_SOURCE}\\))(?: gunu\\b)?`,
  'y',
);
const RANGE_CONNECTOR =
  /^ {0,2}(?:[-/]|(?:tarihi )?(?:ile|ila)|(?:'?[dt][ae]n|tarihinden|gununden)(?: itibaren)?) {0,2}$/;
const TWO_DIGIT_YEAR_BASE = 2000;

function parseMonth(month: string): number {
  return getMonthNumber(month) ?? Number(month);
}

function parseYear(year: string | undefined): number | undefined {
  if (!year) return undefined;
  return Number(year) + (year.length === 2 ? TWO_DIGIT_YEAR_BASE : 0);
}

function readDateParts(groups: Partial<Record<string, string>>): Pick<DateMention, 'start' | 'end'> {
  const { firstDay, firstMonth, firstYear, day, month = '', year } = groups;
  const lastDate = { day: Number(day), month: parseMonth(month), year: parseYear(year) };
  if (!firstDay) return { start: lastDate };

  // "30-02 Mayıs" starts in April.
  const previousMonth = lastDate.month === 1 ? 12 : lastDate.month - 1;
  const impliedMonth = Number(firstDay) > lastDate.day ? previousMonth : lastDate.month;
  const startMonth = firstMonth ? parseMonth(firstMonth) : impliedMonth;
  return { start: { day: Number(firstDay), month: startMonth, year: parseYear(firstYear) }, end: lastDate };
}

function createMention(match: RegExpExecArray): DateMention {
  const dateEndIndex = match.index + match[0].length;
  TRAILING_WEEKDAY.lastIndex = dateEndIndex;
  const weekdayEndIndex = dateEndIndex + (TRAILING_WEEKDAY.exec(match.input)?.[0].length ?? 0);
  const timeMatch = readTimeOfDay(match.input, weekdayEndIndex);
  return {
    startIndex: match.index,
    endIndex: timeMatch?.endIndex ?? weekdayEndIndex,
    time: timeMatch?.time,
    ...readDateParts(match.groups ?? {}),
  };
}

function isRange(first: DateMention, second: DateMention, foldedText: string): boolean {
  return (
    !first.end && !second.end && RANGE_CONNECTOR.test(foldedText.slice(first.endIndex, second.startIndex))
  );
}

/** Returns the dates and ranges of `text` in order. Numeric dates are read day first. */
export function findDateMentions(text: string): DateMention[] {
  if (!/\d/.test(text)) return [];
  const foldedText = foldAligned(text);
  const matches = DATE_FORMATS.filter((format) => foldedText.search(format) >= 0)
    .flatMap((format) => [...foldedText.matchAll(format)])
    .sort((left, right) => left.index - right.index);

  const mentions: DateMention[] = [];
  for (const match of matches) {
    const previous = mentions.at(-1);
    if (previous && match.index < previous.endIndex) continue;
    const mention = createMention(match);
    if (previous && isRange(previous, mention, foldedText)) {
      previous.end = mention.start;
      previous.endIndex = mention.endIndex;
    } else {
      mentions.push(mention);
    }
  }
  return mentions;
}

/** Returns `text` with "#" in place of each of its `mentions`. */
export function maskDateMentions(text: string, mentions: DateMention[]): string {
  const gapStartIndexes = [0, ...mentions.map(({ endIndex }) => endIndex)];
  return gapStartIndexes
    .map((startIndex, index) => text.slice(startIndex, mentions[index]?.startIndex))
    .join('#');
}

import type { AnyNode } from 'domhandler';
import { findClosest } from '../../html/dom';
import { foldAligned } from '../../text/alignedFolding';
import { findDateMentions } from '../../text/dateMentions';
import { MONTH_SOURCE, WEEKDAY_SOURCE } from '../../text/dateVocabulary';

/** A dateline is a short text that states when an item was published. All patterns are for folded text. */
const MAX_DATELINE_LENGTH = 120;

const PUBLICATION_LABEL =
  '(yayi[mn](lanma|lama|landi|landigi)?|eklenme|ekleme|eklendi|olusturul?ma|olusturma|olusturuldu|gonderim|published|posted|created)( (tarihi?|zamani|on))?|(haber|duyuru|ilan|giris) tarihi';
const PUBLICATION_LABEL_PATTERN = new RegExp(`\\b(${PUBLICATION_LABEL})\\W*(${WEEKDAY_SOURCE}\\W*)?$`);
const PUBLICATION_VERB_PATTERN =
  /^ ?(tarihinde|'?[dt][ae]) (yayi[mn]lan|eklen|olusturul|gonderil|paylasil)(di|mistir)\W*$/;

/** What may stand before and after an unlabelled date: nothing, or other metadata behind a separator. */
const NEUTRAL_PREFIX_PATTERN = new RegExp(
  `(^|[|•·/]|\\btarih|\\bdate|^(yazar|yazan|ekleyen|by)\\b.* -)\\W*(${WEEKDAY_SOURCE}\\W*)?$`,
);
const NEUTRAL_SUFFIX_PATTERN = /^\W*($|[|•·/]|(\d[\d.]* (kez )?)?(okun|goruntulen)|yazar|ekleyen|kategori)/;
const OTHER_DATE_LABEL_PATTERN =
  /([:;]|\btarihi|\btarihleri|\bguncelle\w+|\bbasvuru|\bbaslangic|\bbitis|\bupdated)$/;

const RELATIVE_TIME_PATTERN = /^((\d{1,3}|bir) [a-z]{2,6} once|bugun|dun)$/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const DAY_PATTERN = /^(0?[1-9]|[12]\d|3[01])\.?$/;
const YEAR_PATTERN = /^20\d\d$/;
const BADGE_MONTH_PATTERN = new RegExp(
  `^(?:(?<day>\\d{1,2}) ?)?(?<month>${MONTH_SOURCE})[ .,']{0,2}(?:(?<year>20\\d\\d)|(?<trailingNumber>\\d{1,2}))?$`,
);
const NUMERIC_BADGE_PATTERN = /^\d\d[ ./]\d\d[ ./]20\d\d$/;

export interface Dateline {
  /** The date alone, with its time of day. */
  dateText: string;
  /** True when a label such as "Yayın tarihi" names it as the publication date. */
  isLabelled: boolean;
}

/** Returns the publication date that `text` states. A date in a sentence or a title is not one. */
export function parseDateline(text: string): Dateline | undefined {
  if (text.length > MAX_DATELINE_LENGTH) return undefined;
  const foldedText = foldAligned(text);
  if (RELATIVE_TIME_PATTERN.test(foldedText)) return { dateText: text, isLabelled: false };

  for (const { startIndex, endIndex, end } of findDateMentions(text)) {
    const prefix = foldedText.slice(0, startIndex);
    const suffix = foldedText.slice(endIndex);
    const isLabelled = PUBLICATION_LABEL_PATTERN.test(prefix) || PUBLICATION_VERB_PATTERN.test(suffix);
    const isStandalone = NEUTRAL_PREFIX_PATTERN.test(prefix) && NEUTRAL_SUFFIX_PATTERN.test(suffix);
    if (!end && (isLabelled || isStandalone))
      return { dateText: text.slice(startIndex, endIndex), isLabelled };
  }
  return undefined;
}

/** True for a dateline and for the month of a date badge. */
export function isDateText(text: string): boolean {
  if (text.length > MAX_DATELINE_LENGTH) return false;
  return BADGE_MONTH_PATTERN.test(foldAligned(text)) || parseDateline(text) !== undefined;
}

/** Joins a badge whose day, month and year are separate elements around `index`. */
function joinBadge(foldedTexts: string[], index: number): string | undefined {
  const [previous = '', current = '', next = '', afterNext = ''] = [-1, 0, 1, 2].map(
    (offset) => foldedTexts[index + offset],
  );
  const numericBadge = [`${current} ${next}`, `${current} ${next} ${afterNext}`].find((text) =>
    NUMERIC_BADGE_PATTERN.test(text),
  );
  if (numericBadge) return numericBadge.replaceAll(' ', '.');

  const parts = BADGE_MONTH_PATTERN.exec(current)?.groups;
  if (!parts) return undefined;
  // The number in "Mar 27" is the day, unless the badge has another day.
  const separateDay = parts.day ?? [previous, next].find((text) => DAY_PATTERN.test(text));
  const day = separateDay ?? parts.trailingNumber;
  const shortYear =
    separateDay && parts.trailingNumber?.length === 2 ? `20${parts.trailingNumber}` : undefined;
  const year = parts.year ?? shortYear ?? [next, afterNext, previous].find((text) => YEAR_PATTERN.test(text));
  return day && `${parseInt(day)} ${parts.month} ${year ?? ''}`.trim();
}

/** True for a label that introduces a date other than the publication date: "Son başvuru:". */
export function isOtherDateLabel(foldedText: string): boolean {
  if (!OTHER_DATE_LABEL_PATTERN.test(foldedText)) return false;
  return !PUBLICATION_LABEL_PATTERN.test(foldedText) && !NEUTRAL_PREFIX_PATTERN.test(foldedText);
}

/** Returns the first publication date in the texts of consecutive elements. */
export function findDateText(texts: string[]): string | undefined {
  const foldedTexts = texts.map((text) => (text.length > MAX_DATELINE_LENGTH ? '' : foldAligned(text)));
  for (const [index, text] of foldedTexts.entries()) {
    if (isOtherDateLabel(foldedTexts[index - 1] ?? '')) continue;
    const dateText = joinBadge(foldedTexts, index) ?? parseDateline(text)?.dateText;
    if (dateText) return dateText;
  }
  return undefined;
}

/** True when the meaning of `dateText` depends on the day it is read: "25 Kas", "3 gün önce". */
export function isApproximateDate(dateText: string): boolean {
  return findDateMentions(dateText)[0]?.start.year === undefined;
}

/**
 * Returns the `datetime` of the `<time>` element around one of `nodes` that displays `dateText`, or else
 * `dateText`. The attribute adds the year and the time of day.
 */
export function refineDateText(dateText: string | undefined, nodes: AnyNode[]): string | undefined {
  if (!dateText) return undefined;
  const displayedDay = findDateMentions(dateText)[0]?.start.day;
  const datetime = nodes
    .map((node) => findClosest(node, ({ name }) => name === 'time')?.attribs.datetime ?? '')
    .find(
      (value) =>
        ISO_DATE_PATTERN.test(value) &&
        (!displayedDay || findDateMentions(value)[0]?.start.day === displayedDay),
    );
  return datetime ?? dateText;
}

import { findDateMentions } from '../../../text/dateMentions';
import type { CandidateItem } from './candidateItems';

/** With this share of the titles affected, the date comes from the template and not from an editor. */
const MIN_TEMPLATE_DATE_SHARE = 0.8;

interface SplitTitle {
  title: string;
  dateText: string;
}

/** Returns the single date with a year that `text` starts with. */
function readLeadingDate(text: string): string | undefined {
  const [mention] = findDateMentions(text);
  const isFullDate = mention?.startIndex === 0 && !mention.end && mention.start.year !== undefined;
  return isFullDate ? text.slice(0, mention.endIndex) : undefined;
}

/** Splits "Title (12.01.2027)". */
function splitTrailingDate(text: string): SplitTitle | undefined {
  const match = / ?[[(]([^[(]{8,30})[\])]$/.exec(text);
  const dateText = readLeadingDate(match?.[1] ?? '');
  return dateText ? { dateText, title: text.slice(0, match?.index) } : undefined;
}

/** Splits "12.01.2027 - Title". In "12.01.2027 Tarihli Karar", the date is part of the title. */
function splitLeadingDate(text: string): SplitTitle | undefined {
  const unbracketedText = text.replace(/^[[(]/, '');
  const dateText = readLeadingDate(unbracketedText.split(/ [-–—] /, 1).join());
  const title = unbracketedText.slice(dateText?.length).replace(/^[-–—\s\]):|/]+/, '');
  return dateText && title && !/^tar[iİ]h/i.test(title) ? { dateText, title } : undefined;
}

/**
 * Moves a date out of the titles when the listing prints both as one text. One title that starts with a date,
 * such as "29 Ekim 2027 Cumhuriyet Kupası", keeps it.
 */
export function separateTitleDates(items: CandidateItem[]): CandidateItem[] {
  const splitTitles = items.map(({ title, dateText }) =>
    dateText ? undefined : (splitTrailingDate(title) ?? splitLeadingDate(title)),
  );
  const splitCount = splitTitles.filter(Boolean).length;
  if (splitCount < 2 || splitCount < items.length * MIN_TEMPLATE_DATE_SHARE) return items;
  return items.map((item, index) => ({ ...item, ...splitTitles[index] }));
}

import { findDateMentions } from '../../../text/dateMentions';
import type { CandidateItem } from './candidateItems';

/** With this share of the titles affected, the date comes from the template and not from an editor. */
const MIN_TEMPLATE_DATE_SHARE = 0.8;

interface SplitTitle {
  title: string;
  dateText: string;
}

/** Splits "12.01.2027 - Title" and "Title (12.01.2027)". */
function splitTitle(text: string): SplitTitle | undefined {
  for (const { startIndex, endIndex, end } of findDateMentions(text)) {
    if (end) continue;
    const dateText = text.slice(startIndex, endIndex);
    const prefix = text.slice(0, startIndex);
    const suffix = text.slice(endIndex);
    if (/^[[(]?$/.test(prefix)) return { dateText, title: suffix.replace(/^[-–—\s\]):|/]+/, '') };
    if (/[[(]$/.test(prefix) && /^[\])]$/.test(suffix))
      return { dateText, title: prefix.slice(0, -1).trim() };
  }
  return undefined;
}

/**
 * Moves a date out of the titles when the listing prints both as one text. One title that starts with a date,
 * such as "29 Ekim Cumhuriyet Kupası", keeps it.
 */
export function separateTitleDates(items: CandidateItem[]): CandidateItem[] {
  const splitTitles = items.map(({ title, dateText }) => (dateText ? undefined : splitTitle(title)));
  const splitCount = splitTitles.filter((split) => split?.title).length;
  if (splitCount < 2 || splitCount < items.length * MIN_TEMPLATE_DATE_SHARE) return items;
  return items.map((item, index) => ({ ...item, ...splitTitles[index] }));
}

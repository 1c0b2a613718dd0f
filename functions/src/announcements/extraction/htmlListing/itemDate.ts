import { foldAligned } from '../../../text/alignedFolding';
import { findDateMentions } from '../../../text/dateMentions';
import { findDateText, isDateText, refineDateText } from '../dateline';
import type { BlockContent, BlockField } from './blockContent';

const MAX_BYLINE_LENGTH = 80;
/** Matches a sentence, and any text whose date is a deadline, an event or an update. */
const NON_BYLINE_PATTERN =
  /[.…]$|basvuru|guncelle|tarihli|kadar|baslangic|bitis|etkinlik|yarisma|sinav|\byer\b|[ae]c[ae]k/;

/** Reads a date that shares its text with an author or a department. */
function readBylineDate({ text, role }: BlockField): string | undefined {
  if (role === 'excerpt' || text.length > MAX_BYLINE_LENGTH) return undefined;
  const mention = findDateMentions(text).find(({ start, end }) => start.year && !end);
  if (!mention || isDateText(text) || NON_BYLINE_PATTERN.test(foldAligned(text))) return undefined;
  return text.slice(mention.startIndex, mention.endIndex);
}

/** Returns the item's publication date as the listing prints it. A date in the title is never one. */
export function findItemDateText(
  { fields }: BlockContent,
  titleField: BlockField | undefined,
): string | undefined {
  const isTitle = (field: BlockField) => field.textKey === titleField?.textKey;
  const otherFields = fields.filter((field) => !isTitle(field));
  const dateText =
    findDateText(fields.map((field) => (isTitle(field) ? '' : field.text))) ??
    otherFields.map(readBylineDate).find(Boolean);
  return refineDateText(
    dateText,
    otherFields.map(({ lastNode }) => lastNode),
  );
}

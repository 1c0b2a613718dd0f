import { unescape as decodePercentEncoding } from 'node:querystring';
import { foldAligned } from '../../text/alignedFolding';

const ELLIPSIS_PATTERN = /(\.{2,4}|…|\[…\]|\[\.{3}\])$/;
const MIN_SLUG_WORD_COUNT = 2;
const MIN_SLUG_WORD_LENGTH = 3;

const ACTION_WORDS =
  'devami?(ni)?|detay(i|lar|lari|li)?|ayrinti(lar|lari|li)?|daha|fazla(si|sini)?|tamamini|oku(yun|mak)?|incele(yin|mek)?|gor(un|mek)?|goster|goruntule(yin|mek)?|tikla(yin|yiniz)?|indir(in|iniz|mek)?|git|ac|buraya|buradan|read|more|continue|reading|details?|view|download';
const ACTION_OBJECTS =
  'haber(i|in|e)?|duyuru(yu|nun|ya)?|yazi(yi|nin)|icerigi|ilan[ia]?|dosya(yi)?|belge(yi)?|bilgi|icin|pdf';
const ACTION_LABEL_PATTERN = new RegExp(
  `^((${ACTION_OBJECTS}) )?(${ACTION_WORDS})( (${ACTION_WORDS}|${ACTION_OBJECTS})){0,5}$`,
);

const SECTION_LABEL_PATTERN =
  /^((tum|butun|diger|son|guncel|genel|onceki|sonraki) )?((haber|duyuru|etkinlik|ilan|icerik|yazi|sayfa)(l[ae]ri?)?( ve)? ?){1,2}(detay(i|lari)?|arsivi?|listesi|gor|goster)?$|^(ana ?sayfa|home|news|announcements?|tumu(nu gor(untule)?)?|hepsi|arsiv|onceki|sonraki|ileri|geri|ilk|son|next|previous|yeni|new|pdf|menu|paylas)$/;

/** Returns the folded words of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return foldAligned(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns a key that is equal for texts that differ only in case, diacritics and punctuation. */
export function getTextKey(text: string): string {
  return splitWords(text).join(' ');
}

/** "Devamı", "Haberi oku", "İndirmek için tıklayınız". */
export function isActionLabel(textKey: string): boolean {
  return ACTION_LABEL_PATTERN.test(textKey);
}

/** An action label, or the name of a section or a control: "Duyurular", "Haber Detayı", "Sonraki". */
export function isGenericLabel(textKey: string): boolean {
  return isActionLabel(textKey) || SECTION_LABEL_PATTERN.test(textKey);
}

export function isTruncated(text: string): boolean {
  return ELLIPSIS_PATTERN.test(text);
}

/** Returns the first of `candidates` that continues a truncated `title`, or else `title`. */
export function completeTitle(title: string, candidates: string[]): string {
  if (!isTruncated(title)) return title;
  const prefix = getTextKey(title);
  return candidates.find((text) => !isTruncated(text) && getTextKey(text).startsWith(prefix)) ?? title;
}

/** Returns the decoded last path segment of `url`, without its extension. */
export function getUrlStem(url: string): string {
  const segment = new URL(url).pathname.split('/').findLast(Boolean) ?? '';
  return decodePercentEncoding(segment)
    .normalize('NFC')
    .replace(/\.\w{2,5}$/, '');
}

/** Returns the words of the slug in `url`, or none when it is too short to derive from a title. */
export function getSlugWords(url: string): string[] {
  const words = splitWords(getUrlStem(url)).filter(
    (word) => word.length >= MIN_SLUG_WORD_LENGTH && !/\d/.test(word),
  );
  return words.length >= MIN_SLUG_WORD_COUNT ? words : [];
}

/** Returns the Dice coefficient of two word lists: 0 for no common word, 1 for the same words. */
export function measureSimilarity(leftWords: string[], rightWords: string[]): number {
  if (leftWords.length === 0 || rightWords.length === 0) return 0;
  const leftSet = new Set(leftWords);
  const rightSet = new Set(rightWords);
  const commonCount = [...leftSet].filter((word) => rightSet.has(word)).length;
  return (2 * commonCount) / (leftSet.size + rightSet.size);
}

import { unescape } from 'node:querystring';
import { normalizeWhitespace } from '../../html/text';
import { foldAligned } from '../../text/alignedFolding';
import { MONTH_SOURCE } from '../../text/dateVocabulary';
import { repairText } from '../text/repairText';

export const MAX_TITLE_LENGTH = 300;

// The patterns match folded text.
const DATE = String.raw`(?:\d{1,2}[./-]\d{1,2}[./-](?:\d{4}|\d\d)|\d{4}-\d\d-\d\d|\d{1,2} (?:${MONTH_SOURCE}) \d{4})`;
const DATE_LABEL = String.raw`(?:(?:son |gsb |bakanlik )?(?:onay|yayi[mn]|yururluk|guncelle|revizyon|degisiklik|kabul|eklenme|yukleme)\w* ?)?(?:tarihi?)? ?:? ?`;
const LABELLED_DATE = String.raw`${DATE_LABEL}${DATE}(?: tarihli)?(?: onayli| guncel\w*| itibar\w+)?`;
const FILE_TYPE = '(?:pdf|docx?|word)';
const FILE_SIZE = String.raw`\d+(?:[.,]\d+)? ?[kmg]i?b`;
const OBJECT = String.raw`(?:belge(?:yi)?|dosya(?:yi)?|dokumani?|detay(?:li|lari)?|icerigi|metni|talimati(?<=^talimati)|pdf(?:'y?i| olarak)?|buradan?|hemen|yeni sekmede)`;
const ACTION = String.raw`(?:(?:indir|incele|goruntule|tikla|onizle)(?:y?in(?:iz)?)?|ac|oku|gor|goster|download|view)`;
const PURPOSE = String.raw`(?:(?:(?:indir|goruntule|incele|oku|ulas|gor)m[ae]k |detay\w* )?icin (?:lutfen )?)`;
const LINK_LABEL = String.raw`(?:${PURPOSE}?(?:${OBJECT} )?${ACTION}|detay(?:lar)?|ayrinti(?:lar)?|devami(?:ni oku)?|daha fazla(?: bilgi)?|read more)`;
const DECORATION = `(?:${LINK_LABEL}|${FILE_TYPE}(?: dosyasi| belgesi)?|${FILE_SIZE}|${LABELLED_DATE})`;
const SEPARATORS = String.raw`[\s\-|/:;,.…·•*>›→↓_\p{So}\ufe0f]`;

const LEADING_DECORATIONS = [
  new RegExp(`^${SEPARATORS}+`, 'u'),
  new RegExp(String.raw`^[([]?(?:${FILE_TYPE}|${FILE_SIZE}|indir|download|goruntule)\b[)\]]?`),
  new RegExp(String.raw`^${DATE}\b(?! tarih)`),
  // A row number. "1. Lig" and "2. Kademe" are ordinals of the name.
  /^(?:\d{1,3} ?[-)](?! ?\d)|\d{1,3}\.(?! ?(?:\d|lig|kademe|bolum|etap|donem|ayak))|0\d )/,
];
const TRAILING_DECORATIONS = [
  new RegExp(`${SEPARATORS}+$`, 'u'),
  new RegExp(String.raw`[([] ?(?:${DECORATION}[ ,/|-]{0,3}){1,3}[)\]]$`),
  new RegExp(String.raw`\b${DECORATION}$`),
  /[([]yeni!?[)\]]$/,
];

function removeDecoration(title: string): string {
  const foldedTitle = foldAligned(title);
  for (const pattern of TRAILING_DECORATIONS) {
    const match = pattern.exec(foldedTitle);
    if (match) return removeDecoration(title.slice(0, match.index));
  }
  for (const pattern of LEADING_DECORATIONS) {
    const match = pattern.exec(foldedTitle);
    if (match) return removeDecoration(title.slice(match[0].length));
  }
  return title;
}

/** Returns the name in `text` without link decoration and approval date, or '' when it holds no name. */
export function cleanTitle(text: string): string {
  const title = removeDecoration(normalizeWhitespace(repairText(text)).slice(0, MAX_TITLE_LENGTH));
  const isFileName = !title.includes(' ');
  return /\p{L}{3}/u.test(title) ? title.replace(isFileName ? /[-_]+/g : /_+/g, ' ') : '';
}

/** Returns the words of the file name in `url`, without the numbers and hashes that an upload adds. */
export function getFileNameTitle(url: string): string {
  const fileName = unescape(new URL(url).pathname.split('/').findLast(Boolean) ?? '');
  const words = cleanTitle(fileName.replace(/\.\w{3,4}$/, ''))
    .replace(/[-_+]+/g, ' ')
    .replace(/\b(?=[a-f]*\d)[\da-f]{6,}\b|\d{5,}|\(\d\)/g, '');
  return cleanTitle(words);
}

import { MONTH_SOURCE } from '../../text/dateVocabulary';

// What sites print around a document's name. Every pattern matches folded text.
const DATE = String.raw`(?:\d{1,2}[./-]\d{1,2}[./-]\d{4}|\d\d[./]\d\d[./]\d\d|\d{4}-\d\d-\d\d|\d{1,2} ${MONTH_SOURCE},? \d{4}|${MONTH_SOURCE} \d{1,2}, \d{4})(?: \d\d:\d\d)?`;
const DATE_EVENT = String.raw`(?:son |gsb |bakanlik |yonetim kurulu )?(?:onay|yayi[mn]|yururlu|guncelle|revi[zs]|degisiklik|kabul|karar|ilan|eklen?me|yuklen?me|gecerlilik|resmi gazete)\w*`;
const LABELLED_DATE = String.raw`(?:${DATE_EVENT}(?: tarihi)?|tarihi?) ?:? ?${DATE}|${DATE_EVENT}(?: tarihi)? ?: ?\d{4}`;

const FILE_TYPE = String.raw`(?:pdf|docx?|word)(?: dosyasi| belgesi| dokumani| formatinda)?`;
const FILE_DETAIL = String.raw`(?:(?:dosya )?boyutu? ?:? ?)?\d+(?:[.,]\d+)? ?(?:[kmg]i?b|sayfa|indirme|goruntulen?me|downloads?|files?|dosya)`;

const OBJECT = String.raw`(?:(?:resmi )?belge(?:yi)?|dosya(?:yi|sini)?|dokumani?|detay(?:li|lari|i)?|icerigi|metni|(?<=^|talimati )talimati|pdf(?:'y?i| olarak)?|bura(?:dan|ya)|hemen|simdi|online|yeni (?:sekmede|pencerede))`;
const PURPOSE = String.raw`(?:(?:(?:indir|goruntule|incele|oku|ulas|gor)m[ae]k |detay\w* )?icin (?:lutfen )?)`;
const ACTION = String.raw`(?:(?:indir|incele|goruntule|tikla|onizle)(?:y?in(?:iz)?)?|onizleme|ac|acilir|oku|gor|goster|goz at|download|view)`;
const LINK_LABEL = String.raw`${PURPOSE}?(?:${OBJECT} ){0,2}${ACTION}(?: ve ${ACTION})?|detay(?:lar|li bilgi)?|ayrinti(?:lar)?|devami(?:ni oku)?|daha fazla(?:si| bilgi)?|(?:belgeye|sayfaya|detaya) git|read more`;
/** Icon fonts draw these words as pictures. */
const ICON_LIGATURE = String.raw`picture_as_pdf|(?:file|cloud)_download|open_in_new|arrow_\w+|chevron_right|description|visibility`;

const CATEGORY = String.raw`(?:(?:talimat|mevzuat|kanun|dokuman)lar|(?:yonetmelik|yonerge|genelge)ler|mevzuat|dokuman)`;
const SEPARATOR = String.raw`[\s\-|/:;,.…*>›→↓_\p{So}\ufe0f]`;

/** Never part of a name, wherever it stands. */
export const DECORATION = new RegExp(
  String.raw`\([^()]*?\b${DATE}[^()]*\)|[|·•]|\b(?:${ICON_LIGATURE}|${LINK_LABEL}|${FILE_TYPE}|${FILE_DETAIL}|${LABELLED_DATE})\b`,
  'g',
);

export const LEADING_DECORATIONS = [
  new RegExp(String.raw`^(?:${SEPARATOR}|[)\]])+`, 'u'),
  new RegExp(String.raw`^${DATE}\b(?! tarih)`),
  new RegExp(String.raw`^${CATEGORY}:? (?!ve |ile |&)(?=\S+ \S)`),
  // The type of the document, before a name that ends with it too.
  /^(talimat|yonetmeli|yonerge|genelge|kanun)k?:? (?=.+\1(?:i|gi|si|u)\b)/,
  // A row number. "1. Lig" and "2. Kademe" are ordinals of the name.
  new RegExp(
    String.raw`^(?:\d{1,3} ?[-)](?! ?\d)|\d{1,3}\.(?! ?(?:\d|lig|kademe|bolum|etap|donem|ayak))|0\d (?!${MONTH_SOURCE}\b))`,
  ),
  // The number that an upload puts before a file name.
  /^\d{5,}(?=[a-z])/,
];

export const TRAILING_DECORATIONS = [
  new RegExp(String.raw`(?:${SEPARATOR}|[(\[]| ")+$`, 'u'),
  new RegExp(String.raw`\b(?:\d{1,2}-)?${DATE}(?: tarihli)?(?: onayli| guncel\w*| itibar\w+)?$`),
  new RegExp(
    String.raw`(?<=(?:talimati|meligi|gesi|statusu?|kanunu|kurallari|[\d)])[ -]{1,3})(?:${CATEGORY}|talimat|yonetmelik|belge|yeni)$`,
  ),
  // The reference of the approval.
  new RegExp(String.raw`\b${DATE} tarih(?:li)? (?:ve )?\S+ sayili (?:\w+ ){0,2}(?:olur|onay|karar)\w*$`),
  /[([]yeni!?[)\]]$/,
  // The hash that an upload puts after a file name.
  / (?=\d*[a-f])(?=[a-f]*\d)[\da-f]{8,}$/,
];

import { joinPatterns } from '../../text/patterns';

/** A date with the folded text around it, within one sentence or one labelled table cell. */
export interface DateContext {
  precedingText: string;
  followingText: string;
  isRange: boolean;
}

/** In order of precedence: a fee or a document can be due on another day than the application. */
export const DEADLINE_KINDS = [
  'extension',
  'applicationLabel',
  'application',
  'submissionLabel',
  'submission',
] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

type Action = 'application' | 'submission';

/** Most ranges are event dates, so the word that makes one an application period must be this near. */
const MAX_PERIOD_SUBJECT_DISTANCE = 100;

const APPLICATION = joinPatterns(
  /\b(?:basvur|muracaat|(?:on)?kayit|kayd(?:ini|ol)|tercih(?:ler| islem)|registration)/,
  /\b(?:vize|lisans|tescil|akreditasyon|yenileme) (?:islem|sure|donem|tarih)|\bvizeler/,
);
const SUBMISSION = joinPatterns(
  /\b(?:ode(?:me|n|y)|yatir|ucret(?!siz)|dekont)/,
  /\b(?:gonder|teslim|bildir|ulastir|ilet(?!isim)|doldur|yukle|ibraz|sunul|sunma|beyan|itiraz|teklif|rezervasyon)/,
  /\b(?:tamamla(?:malari|nmasi)|giris(?:ler|i yap)|girilme|girmeleri|yaptirma|ulasmasi|onaylama)/,
);
const EVENT =
  /\b(?:kurs|seminer|sinav|egitim|kamp|yaris|yarisma|musabaka|sampiyona|turnuva|toplanti|etkinlik|organizasyon|mac|lig)(?:l[ae]r)?(?:s?[iu]|[iu]?m[iu]z)?\b(?! icin)/g;

/** Phrases that mention an application without asking for one. */
const INCIDENTAL_MENTION = new RegExp(
  joinPatterns(
    /yeterli (?:sayida )?(?:basvuru|kayit|muracaat)/,
    /\b(?:basvuru|kay[di])\w* (?:onaylanan|kabul edilen|tamamlanan|alinan|biten|sona eren|uygun|yapan|yaptiran|bulunan|devam eden|suren|baslayan|sayisi|sonuc)/,
    /\bkayitli|\bbildiril(?:en|di|mis)/,
  ),
  'g',
);

/** A label that ends right before the date. */
const LABEL_END =
  /[a-z]*(?: (?:ve|\/) [a-z]+)?,?(?: (?:tarih|gun|sure|saat)[a-z]*| ve| ise| olarak| olan| en gec)*\W{0,5}$/;
const LABEL_ACTION = /(?:basvuru|muracaat|kayit|odeme|bildirim|teslim|gonderim|yatirma|katilim|itiraz|giris)/;
const LAST_DAY_LABEL = new RegExp(`\\bson (?:[a-z]+ ){0,2}?${LABEL_ACTION.source}${LABEL_END.source}`);
const END_LABEL = new RegExp(`\\b(?:son (?:gun|tarih)|bitis|bitim|kapanis|deadline)${LABEL_END.source}`);
const TRAILING_LABEL = new RegExp(
  `^\\S*(?: tarihi)?,? son ${LABEL_ACTION.source} (?:tarihi|gunu)(?:d[iu]r| olarak)`,
);

const AT_THE_LATEST = /\ben gec\W{1,3}$/;
/** "…'ye kadar", also after a weekday, an hour or "mesai bitimine". */
const UNTIL =
  /^(?:[\W\d]|tarih[a-z]*|gun[a-z]*|saat[a-z]*|mesai|biti[ms][a-z]*|sonu[a-z]*|aksam[a-z]*|gece[a-z]*|yarisina|ogle[a-z]*|dahil|tsi|[yn]?[ae]\b){0,40}?(?:kadar|dek|degin)\b/;
const CLOSES =
  /^[^,;]{0,45}?\b(?:sona er|son bul|bitecek|bitiyor|bitmekte|kapan|kapatil|dolacak|doluyor|dolmakta|sonlan|tamamlanacak)/;
const EXTENDED = /^[^,;]{0,60}?\b(?:uzatil|uzadi|uzatti)/;
const MOVED = /^[^,;]{0,30}?\b(?:ertelen|olarak (?:guncellen|degis|revize))/;

/** Text after a date that shows that the date is not a deadline. */
const NOT_A_DEADLINE = joinPatterns(
  /^\S* (?:tarihi(?:nde)? )?(?:olarak (?:belirlenen|duyurulan|aciklanan|ilan edilen)|olan\b|sona er(?:en|ecek olan)|biten)/,
  /^[^,;]{0,30}?\b(?:gecerli(?:dir| ol)|dogan\b|dogumlu|dogmus|aciklanacak|ilan edilecek|yayi[mn]lanacak|iade edil)/,
);
/** Text after a range that shows that it is an event's own date, or a period that is over. */
const NOT_AN_OPEN_PERIOD = joinPatterns(
  /^[^,;]{0,70}?(?:\bduzenlen|\boynan|\bil(?:cesi|i)nde\b|(?<!devlet|sistemi)'n?[dt][ae] (?:yapil|gercekles|acil))/,
  /^[^,;]{0,25}?\b(?:yapil|gerceklestiril|alin)(?:[ae]n\b|di\b|mistir|m[ae]si planlanan|[ae]c[ae]k (?!olup|ve\b)[a-z\d])/,
);
/** The reader is asked to act: "göndermeleri gerekmektedir", "başvurabilir", "alınacaktır". */
const REQUEST = /\bgerek|m[ae]lidir|[ae]bil(?:ir|ece)|\balinacak|\bkabul edil|\brica|\bzorunlu|\bacik\b/;

function findAction(text: string): Action | undefined {
  if (APPLICATION.test(text)) return 'application';
  return SUBMISSION.test(text) ? 'submission' : undefined;
}

/** Returns the action that is named after the last event: "kurs başvuruları", but not "başvurulan kurs". */
function findSubjectAction(precedingText: string): Action | undefined {
  const lastEventIndex = [...precedingText.matchAll(EVENT)].at(-1)?.index;
  return findAction(precedingText.slice(lastEventIndex));
}

function findLabelAction({ precedingText, followingText }: DateContext): Action | undefined {
  const label = LAST_DAY_LABEL.exec(precedingText) ?? TRAILING_LABEL.exec(followingText);
  if (label) return findAction(label[0]) ?? 'submission';
  return END_LABEL.test(precedingText) ? findSubjectAction(precedingText) : undefined;
}

function findSentenceAction({ precedingText, followingText, isRange }: DateContext): Action | undefined {
  const subjectAction = findSubjectAction(precedingText);
  const requestedAction = REQUEST.test(followingText) ? findAction(precedingText + followingText) : undefined;
  if (AT_THE_LATEST.test(precedingText) || UNTIL.test(followingText)) {
    const isDuration = /^.{0,40}?kadar (?:surecek|devam ed)/.test(followingText);
    return isDuration ? subjectAction : (requestedAction ?? subjectAction ?? findAction(followingText));
  }
  if (!isRange) return CLOSES.test(followingText) || MOVED.test(followingText) ? subjectAction : undefined;
  if (NOT_AN_OPEN_PERIOD.test(followingText)) return undefined;
  const [followingClause = ''] = followingText.split(/;|\bolup\b/);
  const periodAction = findSubjectAction(precedingText.slice(-MAX_PERIOD_SUBJECT_DISTANCE));
  return periodAction ?? (REQUEST.test(followingClause) ? findAction(followingClause) : undefined);
}

/** Returns what is due on the date, or `undefined` when the date is not a deadline. */
export function getDeadlineKind(dateContext: DateContext): DeadlineKind | undefined {
  const precedingText = dateContext.precedingText.replace(INCIDENTAL_MENTION, '');
  const followingText = dateContext.followingText.replace(INCIDENTAL_MENTION, '');
  if (NOT_A_DEADLINE.test(followingText)) return undefined;

  const context = { ...dateContext, precedingText, followingText };
  const labelAction = findLabelAction(context);
  const action = labelAction ?? findSentenceAction(context);
  if (!action) return undefined;
  const isExtension =
    EXTENDED.test(followingText) || MOVED.test(followingText) || /\b(?:yeni son|uzatil)/.test(precedingText);
  if (isExtension) return 'extension';
  return labelAction ? `${labelAction}Label` : action;
}

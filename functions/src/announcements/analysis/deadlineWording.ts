import { joinPatterns } from '../../text/patterns';

// What is due.

export const APPLICATION = joinPatterns(
  /basvur|\b(?:muracaat|(?:on)?kayit|kayd(?:ini|ol)|tercih(?:ler| islem)|registration)/,
  /\b(?:vize|lisans|tescil|akreditasyon|yenileme) (?:islem|sure|donem|tarih)|\bvizeler/,
);

export const SUBMISSION = joinPatterns(
  /\b(?:ode(?:me|n|y)|yatir|ucret(?!siz)|bedel|dekont|evrak|dilekce)/,
  /\b(?:gonder|teslim|bildir|ulastir|ilet(?!isim)|doldur|yukle|ibraz|sunma|beyan|itiraz|teklif|talepler|rezervasyon)/,
  /\b(?:tamamla(?:malari|nmasi)|giris(?:ler|i yap)|girilme|girmeleri|yaptirma|ulasmasi|onaylama)/,
);

/** The subject or the label of a period: "başvurular", "kayıt tarihleri", but not "başvuru formu". */
export const PERIOD_SUBJECT = joinPatterns(
  /(?:basvuru|muracaat|kayit|tercih|vize|odeme|bildirim|itiraz)(?:l[ae]r|su\b)/,
  /(?:basvuru|muracaat|kayit|tercih|vize|lisans|tescil|yenileme|odeme|yatirma|teslim|bildirim),? (?:tarih|sure|donem|islem|takvim|arali|baslangic|sistemi\b)/,
  /(?:basvuru|muracaat|kayit)\W*$/,
);

/** A date after one of these words belongs to the event, whatever was named before it. */
export const EVENT =
  /\b(?:kurs|seminer|sinav|egitim|kamp|yaris|yarisma|musabaka|sampiyona|turnuva|toplanti|etkinlik|organizasyon|mac|lig)(?:l[ae]r)?(?:s?[iu]|[iu]?m[iu]z)?\b(?! icin| (?:yonetim|bilgi) sistem)/;

/** Text that ends a heading such as "Başvurular Başladı", or that opens the description of an event. */
export const NEW_STATEMENT =
  /\b(?:basladi|basliyor|acildi|aciliyor|ediyor|duyurusu|faaliyet (?:program|takvim))/;

/** Phrases that mention an application without asking for one. */
export const INCIDENTAL_MENTION = joinPatterns(
  /yeterli (?:sayida )?(?:basvuru|kayit|muracaat)/,
  /\b(?:basvuru|kay[di])\w* (?:onaylanan|kabul edilen|tamamlanan|alinan|biten|sona eren|uygun|yapan|yaptiran|bulunan|devam eden|suren|baslayan|sayisi|sonuc\w*)\b/,
  /\bkayitli|\bbildiril(?:en|di|mis)/,
);

/** The reader is asked to act: "göndermeleri gerekmektedir", "başvurabilir", "alınacaktır". */
export const REQUEST =
  /\bgerek|m[ae]lidir|[ae]bil(?:ir|ece)|\b(?:alinacak|yatirilacak|odenecek|kabul edil|rica|zorunlu|acik\b)/;

// Text right before the date.

const LABEL_ACTION = '(?:basvuru|muracaat|kayit|odeme|bildirim|teslim|gonderim|yatirma|katilim|itiraz|giris)';
const LABEL_END =
  '[a-z]*(?: (?:ve|/) [a-z]+)?,?(?: (?:tarih|gun|sure|saat)[a-z]*| ve| ise| olarak| olan| en gec)*\\W{0,5}$';

export const LAST_DAY_LABEL = new RegExp(`son (?:[a-z]+ ){0,2}?${LABEL_ACTION}${LABEL_END}`);
export const END_LABEL = new RegExp(`\\b(?:son (?:gun|tarih)|bitis|bitim|kapanis|deadline)${LABEL_END}`);
export const AT_THE_LATEST = /\ben (?:gec|son)\W{1,3}$/;

export const AFTER_OPENING = /\b(?:baslayip|baslayacak(?: olup| ve)?|baslamis olup),? $/;
/** It makes a time limit one for applications, even where the verb names no action. */
export const APPLICANTS = /\b(?:katilmak|olmak|almak) isteyen/;

/** The start of a period, or a standing rule that holds for every season. */
export const NON_DEADLINE_PREFIX =
  /\b(?:baslangic|baslama|acilis)(?: tarihi)?\W*$|\bher (?:yil|sezon|sene)\w* $/;

// Text right after the date.

export const TRAILING_LABEL = new RegExp(
  `^\\S*(?: tarihi)?,? son ${LABEL_ACTION} (?:tarihi|gunu)(?:d[iu]r| olarak)`,
);

/** "…'ye kadar", also after an hour or "mesai bitimine". */
export const UNTIL =
  /^(?:[^a-z]{0,20}(?:(?:tarih|gun|saat|mesai|biti[ms]|sonu|aksam|gece|yarisi|ogle|dahil|tsi)[a-z]*|bu|[yn]?[ae])\b){0,8}[^a-z]{0,20}(?:kadar|dek|degin)/;
export const BETWEEN = /^.{0,15}arasi|^ tarihlerinde/;
export const CONTINUES = /^.{0,40}?kadar (?:surecek|devam ed|ertelen)/;
export const CLOSES =
  /^[^;]{0,45}?\b(?:sona\b|son bul|bitecek|bitiyor|bitmekte|kapan|kapatil|dolacak|doluyor|dolmakta|sonlan|tamamlanacak)/;
export const LATE_REFUSAL =
  /^.{0,25}?[dt][ae]n sonra.{0,80}?(?:edilme|alinma|degerlendirilme|yapilama)(?:yecek|yacak|z)/;
export const EXTENDED = /^[^;]{0,60}?\b(?:uzatil|uzadi|uzatti)/;
export const MOVED = /^[^;]{0,30}?\b(?:ertelen|olarak (?:guncellen|degis|revize))/;

/** A superseded date, a period of validity, a condition, or the federation's own task. */
export const NON_DEADLINE_SUFFIX = joinPatterns(
  /^\S* (?:tarihi(?:nde)? )?(?:olarak (?:belirlenen|duyurulan|aciklanan|ilan edilen)|sona er(?:en|ecek olan|mesi)|biten)/,
  /^[^,;]{0,30}?\b(?:gecerli(?:dir| ol)|dogan\b|dogumlu|dogmus|durdurul|kapali\b)/,
  /^[^,;]{0,30}?\b(?:aciklanacak|ilan edilecek|yayi[mn]lanacak|iade edil|sonuclandiril|incelenecek)/,
  /^[^,;]{0,60}?(?:m[iu]s olan|\bhazir (?:bulun|olma))/,
);

/** A range that is an event's own date, or a period that is over. */
export const NON_PERIOD_SUFFIX = joinPatterns(
  /^(?:(?! olup)[^,;]){0,70}?(?:\bduzenlen|\boynan|\bil(?:cesi|i|leri)nde\b|(?<!devlet|sistemi)'n?[dt][ae] (?:yapil|gercekles|acil))/,
  /^[^,;]{0,25}?\b(?:yapil|gerceklestiril|alin)(?:[ae]n\b|di\b|mistir|m[ae]si planlanan|[ae]c[ae]k (?!olup|ve\b)[a-z\d])/,
);

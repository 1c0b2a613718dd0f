import { joinPatterns } from '../../text/patterns';

// Every pattern in this directory is matched against folded text: lower case, without diacritics.

export const REFEREE = joinPatterns(
  // Not "muhakeme", "hakemli dergi" or "tüketici hakem heyeti".
  /(?<!mu|tuketici )hakem(?!li\b)/,
  /\b(?:gozlemci|gozetmen|juri|komiser|degerlendirici|kontrolor|istatistikci)/,
  /\b(?:mhk|mhgk|ihk|bhk)\b/,
  /\b(?:musabaka|mac|yaris|yarisma|masa|saha|teknik|istatistik) gorevli|\bgorevli (?:talep|liste|atama|basvuru)/,
  /\b(?:(?:yaris|protesto|temsilciler) (?:kurulu|komitesi|yonetimi?)|var) (?:seminer|kurs|egitim|atama)/,
  /\b(?:fifa kokart|duduk cal|(?:derbi|final|mac|musabaka)\w* (?:\S+ ){1,3}yonetecek)/,
  /\b(?:teknik delege|(?:musabaka|turnuva|yaris) direktor|(?:musabaka|mac) temsilci)/,
  /\b(?:referee|umpire|judge|arbiter|steward|technical official)/,
);

export const COACH = joinPatterns(
  // With its common misspellings. "Antrenörümüz" is news about one person.
  /ant[aeior]{1,3}no?r(?!umuz)/,
  /(?<!hakem |gozlemci )\b(?:bas)?(?:egitmen|egitici(?:si|ler|lik| egitim)|ogretici(?:si|ler|lik| kurs))/,
  /\b(?:teknik direktor(?!umuz)|teknik sorumlu|teknik adam|calistirici|kondisyoner|monitor(?:luk)? kurs)/,
  /\b(?:coach|instructor|pro lisans|uefa (?:pro|[abc]) (?:lisans|kurs)|grassroots [cd]\b)/,
);

/** People and certificates that have courses, exams and renewals of their own. */
export const OTHER_AUDIENCE = joinPatterns(
  /\b(?:(?<!ozel )sporcu|kulup|kulub|veli(?:ler|\b)|ogrenci|yonetici|personel|il temsilci|gonullu|medya|basin\b)/,
  /\b(?:pilot|dalici|brove|izci|lider|rehber(?:li|ler|i (?:vize|kurs))|cankurtaran|masor|ilk ?yardim|doping)/,
  /(?<!')\b(?:dan|dang|duan|khan|kyu|gup|pum|poom)\b|\bkusak|\bkemer sinav/,
  /\b(?:milli takim|kafile|pasaport|schengen|konsolosl)/,
);

/** Subjects that stay general whoever they name. */
export const GENERAL_SUBJECT = joinPatterns(
  /\b(?:genel kurul|mali kurul|delege liste)/,
  /\b(?:vefat|bas ?sagligi|taziye|aci kaybimiz|hayatini kaybet|kaybettik)/,
);

export const COURSE = joinPatterns(
  /\b(?:kurs(?!un\b)|yetistirme|sertifika(?:syon)? program|course\b)/,
  /\begitim(?!ci| (?:talimat|yonetmeli|yonerge|kurul|komisyon|daire|sistem|merkez|ogretim|ve egitmenlik|kamp))/,
);

/** "İlk sınavında" is sports news. */
export const EXAM = /(?<!ilk |zorlu |zor |bir |kritik )\b(?:sinav(?!inda)|butunleme)/;

export const SEMINAR = joinPatterns(
  /semi?ner|\bseminar/,
  /\b(?:calistay|webinar|klini[kg]|clinic|panel|konferans|sempozyum|forum|atolye|workshop)/,
  /\b(?:gelisim|uyum|guncelleme|yenileme|tazeleme|hizmet ?ici) (?:egitim|kurs|program|gun)/,
);

export const RENEWAL = joinPatterns(
  // Not "revize", and not a qualification: "olimpiyat vizesi".
  /(?<!(?:olimpiyat|final|sampiyonasi|kupasi|oyunlari) )\bvize/,
  /\b(?:lisans|belge|kart|kokart)\w* (?:yenile|guncelle|islem|basvuru)/,
);

export const PROMOTION = joinPatterns(
  /\b(?:terfi|denkli[kg]|intibak)/,
  /\b(?:kademe|derece|kategori|klasman|seviye)\w* (?:yuksel|atlama|gecis|ilerleme)/,
);

export const FITNESS_TEST =
  /\b(?:atletik|fiziksel|fiziki|kondisyon|kosu|fitness|yeterlilik|performans) (?:\S+ )?(?:test|sinav)/;

/** "Kuraları" are draws, and "kuralları" are rules. */
export const RULES_OF_PLAY = joinPatterns(
  /\b(?:oyun|yaris|yarisma|musabaka|teknik|puanlama|degerlendirme) kural(?!ar)/,
  /\bkural(?:lar)? (?:kita[bp]|degisik|guncelle|yorum|ozet|aciklama|yenilik)/,
  /\bkurallar\w* (?:\S+ ){0,3}(?:degis|guncel|yenilen|yayi[mn]lan|yururlu|turkce|revize|duzenleme)/,
  /\b(?:yeni|guncel|guncellenen|degisen|uluslararasi|20\d\d) (?:\S+ ){0,2}kural(?!ar)/,
  /\bkurallari \(?20\d\d|\b(?:resmi yorum|rule ?book|code of points)/,
  /\b(?:musabaka|yarisma) talimati\w* (?:degis|guncel|yenilen|yururlu)/,
);

/** Rules that are not about play, or that hold for one event only. */
export const OTHER_RULES = joinPatterns(
  /doping|\bwada\b/,
  /\b(?:katilim|basvuru|kayit|secme|secim|transfer|lisans|etik|disiplin|konaklama|kamp|gizlilik|ozel yaris) kural/,
  /\b(?:sampiyonasi|kupasi|ligi|turnuvasi) (?:musabaka|yarisma) talimat/,
);

import { joinPatterns } from '../../text/patterns';

/** A title made only of these words, such as "Antrenörlerimizin Dikkatine", states no subject. */
const FILLER_WORD = joinPatterns(
  /^(?:duyuru|onemli|acil|bilgilendirme|aciklama|dikkat|hakkinda|federasyonumuz|kamuoyu)/,
  /^(?:antrenorler|hakemler|mhg?k|katilimci|kursiyer|liste|sonuc|basvuru|tarih|degisikligi)/,
  /^(?:hk|ve|tum|yili|sezonu)$/,
);

const SITE_NAME_SUFFIX = / [-|] turkiye [a-z ,]{3,60} federasyonu(?: [-|].*)?$/;
const CUT_WORD = /\b([a-z]{2,}) ?(?:\.\.\.|…)$/;
/** The words that decide a label. */
const KEYWORDS = ['antrenor', 'hakem', 'kademe', 'kursu', 'semineri', 'vize'];

/** Removes the site's name from a folded title, and completes a keyword that a listing has cut: "Antrenör Kur…". */
export function normalizeTitle(title: string): string {
  return title
    .replace(SITE_NAME_SUFFIX, '')
    .replace(
      CUT_WORD,
      (_match, prefix: string) => KEYWORDS.find((keyword) => keyword.startsWith(prefix)) ?? prefix,
    );
}

export function hasSubject(text: string): boolean {
  return (text.match(/[a-z']+/g) ?? []).some((word) => !FILLER_WORD.test(word));
}
